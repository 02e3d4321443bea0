import { fromAgent, pdf, photo, twoMegabytePhoto } from '../support/files.js';
import { expect, LOGINS, test } from '../support/test.js';

const DESCRIPTION = 'A luz "LOS" pisca às 3/4 da manhã 😟 <b>sempre</b>';

test('a draft survives a restart, and a send whose answer is lost makes one ticket', async ({
  phone,
  page,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await phone.writeTicket('Outro', DESCRIPTION);
  await phone.pick('Arquivos', await pdf('medição "1" 😀.pdf'));
  await expect(phone.text('Anexos · 1 de 3')).toBeVisible();

  await phone.launch();
  await phone.openTab('Suporte');
  await phone.tap('Abrir chamado');
  await expect(phone.field('O que está acontecendo?')).toHaveValue(DESCRIPTION);
  await phone.loseSignalDuring('tickets', () => phone.tap('Enviar chamado'));
  await expect(
    phone.text('Seu texto e seus anexos estão salvos'),
  ).toBeVisible();
  await expect.poll(() => provider.readTickets(contract)).toHaveLength(1);

  await phone.set({ network: 'wifi' });
  await phone.tap('Tentar de novo');
  await phone.tap('Abrir medição "1" 😀.pdf');
  await expect(page.getByAltText('Medições de velocidade')).toBeAttached();
  expect(
    provider
      .readTickets(contract)
      .flatMap(({ messages }) => messages.map(({ body }) => body)),
  ).toEqual([DESCRIPTION]);
  expect(await phone.everythingStored()).not.toContain('/drafts/');
});

test('a file that cannot go is named with its cause, and the rest is kept', async ({
  phone,
}) => {
  await phone.signIn(LOGINS.upToDate);
  await phone.writeTicket('Outro', DESCRIPTION);
  await phone.pick(
    'Arquivos',
    { name: 'planilha.csv', mimeType: 'text/csv', buffer: Buffer.from('a;b') },
    {
      name: 'enorme.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.alloc(11 * 2 ** 20),
    },
    {
      name: 'disfarce.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('MZ not a picture'),
    },
    await photo('1.jpg'),
    await photo('2.jpg'),
    await photo('3.jpg'),
  );
  await expect(
    phone.text(
      /planilha\.csv” não é aceito[^]*enorme\.pdf” passa de 10 MB[^]*3\.jpg” ficou de fora/,
    ),
  ).toBeVisible();

  await phone.tap('Enviar chamado');
  await expect(phone.text('“disfarce.jpg” não é aceito')).toBeVisible();
  await phone.tap('Remover disfarce.jpg');
  await phone.tap('Tentar de novo');
  await expect(phone.button(/^Abrir \d\.jpg/)).toHaveCount(2);
});

test('a thread is marked unread, updates by itself, reads offline, and closes without losing a reply', async ({
  phone,
  page,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await phone.writeTicket('Internet lenta', DESCRIPTION);
  await phone.sendTicket();
  await phone.tap('Copiar protocolo');
  await expect
    .poll(phone.clipboard)
    .toBe(provider.readTickets(contract)[0].protocol);
  await phone.tap('Voltar');

  await provider.replyToTicket({
    ...contract,
    body: 'Veja a foto.',
    attachments: [fromAgent(await photo())],
  });
  await expect(
    page.getByRole('tab', { name: 'Suporte, 1 novidade' }),
  ).toBeVisible();
  await phone.tap('Nova resposta');
  await expect(phone.button('Abrir roteador.jpg')).toBeVisible();
  await phone.field('Escreva sua resposta').fill('Obrigada!');
  await phone.tap('Enviar resposta');
  await expect(phone.field('Escreva sua resposta')).toHaveValue('');

  await phone.set({ network: 'none' });
  await phone.launch();
  await page.getByRole('tab', { name: 'Suporte', exact: true }).click();
  await expect(phone.button('Abrir chamado')).toBeDisabled();
  await phone.tap('Internet lenta');
  await expect(phone.text('Obrigada!')).toBeVisible();
  await expect(phone.field('Escreva sua resposta')).not.toBeEditable();

  await phone.set({ network: 'wifi' });
  await phone.field('Escreva sua resposta').fill('Voltou a ficar lenta hoje.');
  await provider.closeTicket(contract);
  await phone.tap('Abrir novo chamado');
  await expect(phone.field('O que está acontecendo?')).toHaveValue(
    'Voltou a ficar lenta hoje.',
  );
});

test('a ticket opens while the provider is down, and shows when it has arrived', async ({
  phone,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  provider.setFailure({ ...contract, mode: 'down' });
  await phone.writeTicket('Outro', DESCRIPTION);
  await phone.sendTicket();
  await expect(phone.text('A caminho do provedor')).toBeVisible();
  provider.setFailure({ ...contract, mode: 'healthy' });
  await expect(phone.text('· Entregue')).toBeVisible();
});

test('a slow upload shows its progress', async ({ phone, page }) => {
  await phone.signIn(LOGINS.upToDate);
  await phone.writeTicket('Outro', DESCRIPTION);
  await phone.pick('Galeria', await twoMegabytePhoto());
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 500_000,
  });

  await phone.tap('Enviar chamado');
  await expect(phone.text(/^Enviando anexos: [1-8]\d%$/)).toBeVisible();
  await expect(phone.button('Abrir foto.png')).toBeVisible();
});
