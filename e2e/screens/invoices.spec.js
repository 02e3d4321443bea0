import { expect, LOGINS, test } from '../support/test.js';

test('paying screens', async ({ phone, provider, capture }) => {
  const contract = await phone.signIn(LOGINS.suspended);
  await phone.openTab('Faturas');
  await phone.button('Vencida').first().click();
  await capture('invoice-overdue');
  await phone.tap('Ver os códigos');
  await phone.text(/^Código de barras$/).scrollIntoViewIfNeeded();
  await capture('invoice-codes');
  await phone.tap('Mostrar QR code');
  await capture('invoice-qr');
  await phone.tap('Fechar');
  await phone.tap('Voltar');

  await phone.button('Copiar código PIX').last().click();
  await capture('invoices-older-question');
  await phone.answer('Continuar mesmo assim');
  await phone.button('Copiar código PIX').first().click();
  await capture('invoices-overdue');

  await provider.payInvoice({ ...contract, quietly: true });
  await provider.payInvoice({ ...contract, quietly: true });
  await expect(phone.text('Sua internet foi liberada.')).toBeVisible();
  await capture('invoice-paid');
});

test('list screens', async ({ phone, provider, capture }) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await phone.openTab('Faturas');
  await expect(phone.button('faturas futuras')).toBeVisible();
  await capture('invoices-open');

  provider.setPixMode({ ...contract, mode: 'none' });
  await phone.tap('Vence em 3 dias');
  await expect(phone.text('PIX indisponível agora.')).toBeVisible();
  await capture('invoice-no-pix');
  await phone.tap('Já paguei');
  await phone.button('Voltar').scrollIntoViewIfNeeded();
  await capture('invoice-awaiting');

  await phone.set({ network: 'none' });
  await phone.launch();
  await expect(phone.text('Celular sem internet.').first()).toBeVisible();
  await capture('home-offline');
  await phone.openTab('Faturas');
  await phone.openTab('Pagas');
  await capture('invoices-paid-offline');
});
