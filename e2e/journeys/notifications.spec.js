import { expect, LOGINS, test } from '../support/test.js';

for (const closedMeanwhile of [false, true]) {
  test(`"Copiar PIX" on another contract's new invoice works from ${closedMeanwhile ? 'a cold start' : 'the background'}`, async ({
    phone,
    provider,
  }) => {
    const valeNet = await phone.signIn(LOGINS.newcomer);
    await expect(phone.text('Nenhuma fatura ainda')).toBeVisible();
    await phone.addProvider(LOGINS.upToDate);
    await phone.set({ foreground: false, closedMeanwhile });

    await provider.issueInvoices(valeNet);
    await phone
      .notification('Sua nova fatura chegou')
      .getByText('Copiar PIX')
      .click();
    await expect(phone.toast('Código PIX copiado')).toBeVisible();
    await expect(phone.text('Vale Net · Estrada da Cachoeira')).toBeVisible();
    expect(await phone.clipboard()).toContain('Vale Net Comunicações');
  });
}

test('a muted category shows no notification, and the open screen still updates', async ({
  phone,
  page,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.newcomer);
  await expect(phone.text('Nenhuma fatura ainda')).toBeVisible();
  await phone.openTab('Perfil');
  await page.getByRole('switch', { name: 'Novas faturas' }).click();
  await phone.openTab('Início');

  await provider.issueInvoices(contract);
  await expect(phone.text('Vence em 10 dias')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('a line that stays down is announced, and the bell leads to Connection', async ({
  phone,
  provider,
  stack,
}) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await expect(phone.text('Sua internet está conectada')).toBeVisible();
  stack.clock.advance(200_000);
  await provider.setLine({ ...contract, online: false, secondsAgo: 150 });

  await phone.notification('Sua internet caiu').getByText('Dismiss').click();
  await phone.tap('Avisos, 1 novidade');
  await phone.tap('Sua internet caiu');
  await expect(phone.text(/^Desconectada$/)).toBeVisible();
  await phone.openTab('Início');
  await expect(phone.button(/^Avisos$/)).toBeVisible();
});
