import { expect, LOGINS, test } from '../support/test.js';

test('Home, loading, failed and with a bill', async ({
  phone,
  provider,
  capture,
}) => {
  const failing = mode =>
    provider.setFailure({ providerId: 'serra-azul', mode, only: '/invoices' });
  failing('down');
  await phone.signIn(LOGINS.upToDate);
  await expect(
    phone.text('Não foi possível carregar suas faturas'),
  ).toBeVisible();
  await capture('home-failed');
  await phone.openTab('Faturas');
  await capture('invoices-failed');

  failing('slow');
  await phone.launch();
  await capture('home-loading');
  failing('healthy');
  await expect(phone.button('Copiar código PIX')).toBeVisible();
  await capture('home');
});

test('Home, suspended', async ({ phone, provider, capture }) => {
  await provider.setOutage({ ...LOGINS.suspended.contracts[0], active: true });
  await phone.signIn(LOGINS.suspended);
  await expect(phone.text('Internet suspensa por atraso')).toBeVisible();
  await capture('home-suspended');
  await phone.tap('Liberar por 3 dias');
  await capture('home-unlock-question');
  await phone.answer('Liberar');
  await expect(phone.text('Internet liberada até')).toBeVisible();
  await capture('home-unlocked');
});

test('Home, with several contracts', async ({ phone, capture }) => {
  await phone.signIn(LOGINS.newcomer);
  await expect(phone.text('Nenhuma fatura ainda')).toBeVisible();
  await capture('home-no-invoices');
  await phone.openTab('Faturas');
  await capture('invoices-empty');
  await phone.openTab('Início');

  await phone.addProvider(LOGINS.twoProviders, 'vale-net');
  await phone.addProvider(LOGINS.upToDate);
  await phone.tap('Trocar de contrato');
  await expect(phone.text('1 vencida')).toBeInViewport();
  await capture('home-switcher');

  await phone.tap('Adicionar provedor');
  await phone.link(LOGINS.company);
  await expect(phone.text('Vence hoje')).toBeVisible();
  await capture('home-company');
  await phone.switchTo('Rua do Comércio');
  await expect(phone.text('Tudo pago')).toBeVisible();
  await capture('home-all-paid');
  await phone.tap('Trocar de contrato');
  await expect(phone.heading('Seus contratos')).toBeInViewport();
  await capture('home-switcher-long');
});
