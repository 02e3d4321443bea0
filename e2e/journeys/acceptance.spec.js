import { twoMegabytePhoto } from '../support/files.js';
import {
  expect,
  LOGINS,
  PASSWORDS,
  test,
  UNKNOWN_DOCUMENT,
} from '../support/test.js';
import { MINUTE } from '../../dev/time.js';

test('1. Identify an unknown document', async ({ phone }) => {
  await phone.launch();
  await phone.identify(UNKNOWN_DOCUMENT);
  await expect(
    phone.text('Nenhum provedor encontrado para este documento.'),
  ).toBeVisible();
  await expect(phone.heading('Vamos encontrar seu provedor')).toBeVisible();
});

test('2. Reject a malformed CPF', async ({ phone, page }) => {
  const calls = [];
  page.on(
    'request',
    request => request.url().includes('/api/') && calls.push(request.url()),
  );
  await phone.launch();
  await phone.identify('111.444.777-36');
  await expect(phone.text('Este CPF não é válido')).toBeVisible();
  expect(calls).toEqual([]);
});

test('3. Lock sign-in after failures', async ({ phone, page }) => {
  await page.clock.install();
  await phone.launch();
  await phone.identify(LOGINS.upToDate.document);
  for (const left of [4, 3, 2, 1]) {
    await phone.enterPassword('errada');
    await expect(phone.text(`${left} tentativa`)).toBeVisible();
  }
  await phone.enterPassword('errada');
  await expect(phone.text(/Tente de novo em 1[45] min/)).toBeVisible();
  await expect(phone.button(/^Entrar$/)).toBeDisabled();

  await phone.passTime(10 * MINUTE);
  await phone.launch();
  await phone.identify(LOGINS.upToDate.document);
  await phone.enterPassword(PASSWORDS['serra-azul']);
  await expect(phone.text(/Tente de novo em [45] min/)).toBeVisible();

  await phone.passTime(5 * MINUTE);
  await phone.tap(/^Entrar$/);
  await expect(phone.button('Copiar código PIX')).toBeVisible();
});

test('4. Copy a PIX code', async ({ phone, provider }) => {
  const contract = await phone.signIn(LOGINS.twoProviders);
  await phone.tap('Copiar código PIX');
  await expect(phone.toast('Código PIX copiado')).toContainText(
    'PIX Copia e Cola',
  );
  expect(await phone.clipboard()).toBe(provider.readInvoice(contract).pixCode);
});

test('5. Hide PIX actions on paid invoices', async ({ phone }) => {
  await phone.signIn(LOGINS.upToDate);
  await phone.openTab('Faturas');
  await phone.openTab('Pagas');
  await phone.button('paga em').first().click();
  await expect(phone.heading('Pagamento confirmado')).toBeVisible();
  await expect(phone.button(/PIX|QR|código/)).toHaveCount(0);

  const { name, bytes } = await phone.download('Baixar boleto');
  expect(name).toMatch(/^boleto-\d{4}-\d\d\.pdf$/);
  expect(bytes.toString('latin1')).toMatch(/^%PDF-/);
});

test('6. Create a ticket with an attachment', async ({ phone, provider }) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await phone.writeTicket('Internet lenta', 'Muito lenta.');
  await phone.pick('Galeria', await twoMegabytePhoto());
  await expect(phone.text('2 MB')).toBeVisible();
  await phone.sendTicket();

  await expect(phone.button('Abrir foto.png').locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );
  expect(
    provider.readTickets(contract)[0].messages[0].attachments[0].fileName,
  ).toBe('foto.png');
  await phone.tap('Voltar');
  await expect(phone.button('Internet lenta')).toContainText('Aberto');
});

test('7. Notify on agent reply', async ({ phone, provider }) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await phone.writeTicket('Outro', 'Quero mudar de plano.');
  await phone.sendTicket();
  await phone.tap('Voltar');
  await phone.set({ foreground: false });

  await provider.replyToTicket({ ...contract, body: 'Claro! Qual plano?' });
  const notification = phone.notification('O suporte respondeu');
  await expect(notification).not.toContainText('Qual plano');
  await notification.getByText('O suporte respondeu').click();
  await expect(phone.text('Claro! Qual plano?')).toBeVisible();
});

test('8. Expire speed test history', async ({ phone, page, provider }) => {
  await page.clock.install();
  provider.setSpeedLink({ downMbps: 600, upMbps: 300 });
  await phone.signIn(LOGINS.upToDate);
  await phone.tap('Velocidade');
  for (const [index, start] of ['Iniciar teste', 'Testar de novo'].entries()) {
    await phone.tap(start);
    await expect(phone.text(/^↓/)).toHaveCount(index + 1);
  }

  await phone.tap('Voltar');
  await phone.passTime(6 * MINUTE);
  await phone.tap('Velocidade');
  await expect(phone.text('Nenhum teste nos últimos 5 minutos.')).toBeVisible();
  await expect(phone.text(/^↓/)).toHaveCount(0);
});

test('9. Validate a short Wi-Fi password', async ({ phone }) => {
  await phone.signIn(LOGINS.upToDate);
  await phone.tap('Meu Wi-Fi');
  await phone.field('Nova senha').fill('1234567');
  await expect(phone.text('Use de 8 a 63 caracteres.')).toBeVisible();
  await expect(phone.button('Salvar')).toBeDisabled();
});

test('10. Hide network settings when unsupported', async ({ phone }) => {
  await phone.signIn(LOGINS.newcomer);
  await expect(phone.button('Meu Wi-Fi')).toHaveCount(0);
  await phone.openTab('Conexão');
  await expect(phone.button('Teste de velocidade')).toBeVisible();
  await expect(phone.button('Configurações de rede')).toHaveCount(0);
});

test('11. Switch providers without a password', async ({ phone, provider }) => {
  await phone.signIn(LOGINS.twoProviders);
  await phone.addProvider(LOGINS.twoProviders, 'vale-net');
  await expect(phone.text(/^Vencida há/)).toBeVisible();

  await phone.switchTo('Serra Azul Fibra');
  await phone.openTab('Faturas');
  await expect(phone.button('Vence em 12 dias')).toContainText('R$ 89,90');
  expect(provider.countCalls('verify-password')).toBe(2);
});

test('12. Request data deletion', async ({ phone, stack }) => {
  await phone.signIn(LOGINS.upToDate);
  await expect(phone.button('Copiar código PIX')).toBeVisible();
  await phone.download('2ª via');
  await phone.writeTicket('Outro', 'Um rascunho que não foi enviado.');
  await phone.pick('Galeria', await twoMegabytePhoto());
  await expect(phone.text('Anexos · 1 de 3')).toBeVisible();
  await phone.tap('Voltar');
  expect(await phone.everythingStored()).toMatch(
    /Marina[^]*rascunho|rascunho[^]*Marina/,
  );

  await phone.openTab('Perfil');
  await phone.tap('Solicitar exclusão de dados');
  await phone.answer('Excluir');
  await expect(phone.heading('Vamos encontrar seu provedor')).toBeVisible();
  await expect
    .poll(phone.everythingStored)
    .not.toMatch(/serra-azul|Marina|rascunho|keychain|"token":"/);
  await stack.context.jobs.idle();
  expect(await stack.context.db.rows('SELECT FROM accounts')).toEqual([]);
});
