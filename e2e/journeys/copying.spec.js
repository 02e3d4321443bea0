import { readPix } from '@lampejo/domain/pix';
import { scanQr } from '../support/qr.js';
import { expect, LOGINS, test } from '../support/test.js';
import { HOUR } from '../../dev/time.js';

test('the QR, the visible code and the sent message are all exactly the copied text', async ({
  phone,
  page,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.twoProviders, 'vale-net');
  await phone.openTab('Faturas');
  await phone.tap('Copiar código PIX');
  await expect(phone.toast('Código PIX copiado')).toBeVisible();
  const code = await phone.clipboard();
  expect(readPix(code).payment).toBe('dynamic');
  expect(code).toContain('Comunicações');

  await phone.tap('Vencida');
  await phone.tap('Ver os códigos');
  await expect(phone.text(code)).toHaveCSS('user-select', 'text');
  await phone.tap('Enviar código');
  await expect(page.locator('output')).toHaveText(code);
  await page.getByRole('button', { name: 'Close' }).click();

  await phone.tap('Copiar código de barras');
  await expect
    .poll(phone.clipboard)
    .toBe(provider.readInvoice(contract).boletoLine.replace(/\D/g, ''));
  await phone.tap('Mostrar QR code');
  expect(await scanQr(page)).toBe(code);
});

test('a code made on request is there ahead of the tap, and is never offered once expired', async ({
  phone,
  page,
  provider,
}) => {
  await page.clock.install();
  const contract = await phone.signIn(LOGINS.twoProviders, 'vale-net');
  const { invoiceId } = provider.readInvoice(contract);
  await expect
    .poll(async () => (await phone.everythingStored()).match(/cobv/g)?.length)
    .toBe(2);
  expect(provider.countCalls('/pix')).toBe(2);

  await phone.set({ network: 'none' });
  await phone.launch();
  await phone.tap('Copiar código PIX');
  await expect(phone.toast('Código PIX copiado')).toBeVisible();
  const first = await phone.clipboard();

  await phone.tap('Mostrar QR code');
  await phone.passTime(24 * HOUR);
  await expect(phone.text('Sem conexão para gerar o PIX')).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code' })).toHaveCount(0);
  await expect(phone.button('Copiar código de barras')).toBeVisible();

  await phone.set({ network: 'wifi' });
  const renewed = await scanQr(page);
  expect(readPix(renewed).payment).toBe('dynamic');
  expect(renewed).not.toBe(first);
  expect(provider.countCalls(`${invoiceId}/pix`)).toBe(2);
});

test('with a corrupt PIX, Home says so and leads with the boleto', async ({
  phone,
  provider,
}) => {
  provider.setPixMode({ providerId: 'serra-azul', mode: 'corrupt' });
  await phone.signIn(LOGINS.upToDate);
  await expect(phone.text('PIX indisponível agora.')).toBeVisible();
  await expect(phone.button(/código PIX|QR/)).toHaveCount(0);
  await phone.tap('Copiar código de barras');
  await expect.poll(phone.clipboard).toMatch(/^\d{42}11990$/);
});

test('a code with no amount comes with the amount to type', async ({
  phone,
  provider,
}) => {
  provider.setPixMode({ providerId: 'serra-azul', mode: 'withoutAmount' });
  await phone.signIn(LOGINS.upToDate);
  await phone.tap('Copiar código PIX');
  await expect(phone.toast('Digite o valor: R$ 119,90.')).toBeVisible();
});

test('copying a later bill while an older one is overdue asks first, and never blocks', async ({
  phone,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.suspended);
  await phone.openTab('Faturas');
  await phone.button('Copiar código PIX').nth(1).click();
  await phone.answer('Ver a mais antiga');
  await expect(phone.text(/^Vencida há\s[56]\d\sdias/)).toBeVisible();
  await expect(phone.toast('copiado')).toHaveCount(0);

  await phone.tap('Voltar');
  await phone.button('Copiar código PIX').nth(1).click();
  await phone.answer('Continuar mesmo assim');
  await expect
    .poll(phone.clipboard)
    .toBe(provider.readInvoice({ ...contract, invoiceId: '5307-12' }).pixCode);
});

test('an error page is never saved as a slip', async ({ phone, provider }) => {
  provider.setFailure({
    providerId: 'serra-azul',
    mode: 'garbage',
    only: '/slip',
  });
  await phone.signIn(LOGINS.upToDate);
  await expect(phone.button('Copiar código PIX')).toBeVisible();
  await phone.tap('2ª via');
  await expect(
    phone.toast('O sistema do provedor não respondeu'),
  ).toBeVisible();
  expect(await phone.everythingStored()).not.toContain('.pdf');
});
