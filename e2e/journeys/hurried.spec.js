// What goes wrong when taps, switches and answers cross each other.
import { expect, LOGINS, PASSWORDS, test } from '../support/test.js';
import { MINUTE } from '../../dev/time.js';

test("a code that comes late does not replace another contract's on the clipboard", async ({
  phone,
  provider,
}) => {
  const serraAzul = await phone.signIn(LOGINS.twoProviders);
  const release = await phone.holdCalls('invoices/*/pix');
  await phone.addProvider(LOGINS.twoProviders, 'vale-net');
  await phone.tap('Copiar código PIX');
  await phone.switchTo('Serra Azul Fibra');
  await phone.tap('Copiar código PIX');

  release();
  await expect
    .poll(async () => (await phone.everythingStored()).match(/cobv/g)?.length)
    .toBe(2);
  expect(await phone.clipboard()).toBe(provider.readInvoice(serraAzul).pixCode);
});

test('a question closes when a notification leads to another contract', async ({
  phone,
  page,
  provider,
}) => {
  const valeNet = await phone.signIn(LOGINS.newcomer);
  await expect(phone.text('Nenhuma fatura ainda')).toBeVisible();
  await phone.addProvider(LOGINS.suspended);
  await phone.tap('Liberar por 3 dias');
  await phone.set({ foreground: false });

  await provider.issueInvoices(valeNet);
  await phone
    .notification('Sua nova fatura chegou')
    .getByText('Sua nova fatura')
    .click();
  await expect(phone.text('Vale Net · Estrada da Cachoeira')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

for (const [whose, providerId, contractName] of [
  ['its own', 'serra-azul', 'Serra Azul Fibra ·'],
  ["another contract's", 'vale-net', 'Vale Net ·'],
]) {
  test(`unsaved Wi-Fi changes are not lost to ${whose} notification without a question`, async ({
    phone,
    provider,
  }) => {
    const contract = LOGINS.twoProviders.contracts.find(
      ids => ids.providerId === providerId,
    );
    async function tapNewInvoiceNotice() {
      await provider.issueInvoices(contract);
      await phone
        .notification('Sua nova fatura chegou')
        .getByText('Sua nova fatura')
        .click();
    }
    await phone.signIn(LOGINS.twoProviders, 'vale-net');
    await expect(phone.button('Copiar código PIX')).toBeVisible();
    await phone.addProvider(LOGINS.twoProviders, 'serra-azul');
    await expect(phone.button('Copiar código PIX')).toBeVisible();
    await phone.tap('Meu Wi-Fi');
    await phone.field('Nome do Wi-Fi').fill('Casa Nova');

    await tapNewInvoiceNotice();
    await phone.answer('Continuar');
    await expect(phone.field('Nome do Wi-Fi')).toHaveValue('Casa Nova');
    await phone.tap('Voltar');
    await phone.answer('Sair');
    await phone.tap('Meu Wi-Fi');
    await phone.field('Nome do Wi-Fi').fill('Casa Nova');

    await tapNewInvoiceNotice();
    await phone.answer('Sair');
    await expect(phone.heading(/^Fatura de/)).toBeVisible();
    await expect(phone.text(contractName)).toBeVisible();
  });
}

test('the second half of a double tap does not answer a question', async ({
  phone,
  page,
  provider,
}) => {
  await page.clock.install();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.signIn(LOGINS.suspended);
  await expect(phone.text('Internet suspensa por atraso')).toBeVisible();
  await phone.callsAnswered();
  await page.clock.pauseAt(Date.now() + MINUTE);
  await phone.tap('Liberar por 3 dias');

  const { x, y } = await phone.button(/^Liberar$/).boundingBox();
  await page.mouse.click(x + 30, y + 20);
  await page.clock.resume();
  await phone.answer('Agora não');
  expect(provider.countCalls('trust-unlock')).toBe(0);
});

test('signing in again keeps what was being typed', async ({
  phone,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await phone.tap('Meu Wi-Fi');
  await phone.field('Nome do Wi-Fi').fill('Casa Nova');
  await expect(phone.text('TV da sala')).toBeVisible();
  await phone.tap('Salvar');
  await provider.changePassword(contract);
  await phone.answer('Salvar');

  await phone.enterPassword(PASSWORDS['serra-azul']);
  await phone.tap('Salvar');
  await phone.answer('Salvar');
  await expect(phone.text(/Configurações salvas.*“Casa Nova”/)).toBeVisible();
});
