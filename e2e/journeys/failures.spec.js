import { scanQr } from '../support/qr.js';
import { expect, LOGINS, test } from '../support/test.js';
import { DAY, MINUTE } from '../../dev/time.js';

test('offline from a cold start, the saved bill can be copied and scanned', async ({
  phone,
  page,
  provider,
}) => {
  const { pixCode } = provider.readInvoice(
    await phone.signIn(LOGINS.suspended),
  );
  await expect(phone.button('Copiar código PIX')).toBeVisible();
  await phone.set({ network: 'none' });
  await phone.launch();

  await expect(
    phone.text(/Celular sem internet\. Atualizado às \d\d:\d\d/),
  ).toBeVisible();
  await phone.tap('Copiar código PIX');
  await expect.poll(phone.clipboard).toBe(pixCode);
  await phone.tap('Mostrar QR code');
  expect(await scanQr(page)).toBe(pixCode);

  await phone.tap('Fechar');
  await phone.set({ network: 'wifi' });
  await expect(phone.text('Celular sem internet')).toHaveCount(0);
});

test("with the provider down, a new phone signs in and gets the server's copy with its true age", async ({
  phone,
  page,
  provider,
}) => {
  await page.clock.install();
  const contract = await phone.signIn(LOGINS.suspended);
  await expect(phone.button('Copiar código PIX')).toBeVisible();
  provider.setFailure({ ...contract, mode: 'down' });
  await phone.signOutOfAll();
  await phone.passTime(DAY);

  await phone.link(LOGINS.suspended);
  await expect(
    phone.text(/O provedor não respondeu\. Atualizado ontem/),
  ).toBeVisible();
  await expect(phone.text(/Valor em \d\d\/\d\d/)).toBeVisible();
  await expect(phone.button('Copiar código PIX')).toBeVisible();

  provider.setFailure({ ...contract, mode: 'healthy' });
  await phone.passTime(MINUTE);
  await expect(phone.text('O provedor não respondeu')).toHaveCount(0);
});

test('garbage with nothing saved is a failure with a retry, never an empty list', async ({
  phone,
  provider,
}) => {
  provider.setFailure({
    providerId: 'serra-azul',
    mode: 'garbage',
    only: '/invoices',
  });
  await phone.signIn(LOGINS.upToDate);
  await expect(
    phone.text('Não foi possível carregar suas faturas'),
  ).toBeVisible();
  await expect(phone.text(/Tudo pago|Nenhuma fatura/)).toHaveCount(0);

  provider.setFailure({ providerId: 'serra-azul', mode: 'healthy' });
  await phone.tap('Tentar de novo');
  await expect(phone.button('Copiar código PIX')).toBeVisible();
});

test('an old list never says that everything is paid', async ({
  phone,
  page,
  provider,
}) => {
  await page.clock.install();
  await provider.payInvoice(LOGINS.twoProviders.contracts[0]);
  await phone.signIn(LOGINS.twoProviders);
  await expect(phone.text('Tudo pago')).toBeVisible();

  await phone.set({ network: 'none' });
  await phone.passTime(20 * DAY);
  await expect(
    phone.text(/^Nada em aberto em \d\d\/\d\d\/\d{4}$/),
  ).toBeVisible();
  await phone.openTab('Faturas');
  await phone.openTab('Vencidas');
  await expect(phone.text('na última atualização')).toBeVisible();
});

test('a slip that was downloaded once can be had with the provider down', async ({
  phone,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await expect(phone.button('Copiar código PIX')).toBeVisible();
  const first = await phone.download('2ª via');
  provider.setFailure({ ...contract, mode: 'down' });
  expect(await phone.download('2ª via')).toEqual(first);
});
