import { expect, LOGINS, PASSWORDS, test } from '../support/test.js';

test('a suspended subscriber is told what to do, and can unlock with one confirmation', async ({
  phone,
  provider,
}) => {
  await provider.setOutage({ ...LOGINS.suspended.contracts[0], active: true });
  await phone.signIn(LOGINS.suspended);
  await expect(phone.text('Internet suspensa por atraso')).toBeVisible();
  await expect(phone.text('dados móveis')).toBeVisible();
  await expect(phone.text('A previsão do provedor é voltar')).toBeVisible();

  await phone.tap('Liberar por 3 dias');
  await phone.answer('Liberar');
  await expect(
    phone.text(/^Internet liberada até \d\d\/\d\d\/\d{4}$/),
  ).toBeVisible();
});

test('a refused unlock is explained, and no longer offered', async ({
  phone,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.suspended);
  await expect(phone.text('Internet suspensa por atraso')).toBeVisible();
  await phone.tap('Liberar por 3 dias');
  provider.withdrawTrustUnlock(contract);
  await phone.answer('Liberar');
  await expect(phone.heading('O provedor não liberou')).toBeVisible();
  await phone.answer('Entendi');
  await expect(phone.button('Liberar por')).toHaveCount(0);
});

test('a long list of contracts can be searched, marks the overdue, and each screen names the contract', async ({
  phone,
  page,
}) => {
  await phone.signIn(LOGINS.company);
  await phone.tap('Trocar de contrato');
  await expect(page.getByRole('radio')).toHaveCount(8);
  await page.getByPlaceholder('Buscar contrato').fill('sao JOAO');
  await expect(page.getByRole('radio')).toHaveText([
    /Praça São João.*1 vencida/,
  ]);
  await page.getByRole('radio').click();

  await phone.openTab('Faturas');
  await phone.tap('Vencida');
  await expect(
    phone.text('Serra Azul Fibra · Praça São João, 8'),
  ).toBeVisible();
});

test('a reply in flight during a switch never shows under the other contract', async ({
  phone,
  page,
}) => {
  await phone.signIn(LOGINS.twoProviders);
  await expect(phone.text('89,90')).toBeVisible();
  const release = await phone.holdCalls('invoices');
  await phone.addProvider(LOGINS.twoProviders, 'vale-net');
  await expect(phone.text('89,90')).toHaveCount(0);

  await phone.switchTo('Serra Azul Fibra');
  release();
  await phone.tap('Trocar de contrato');
  await expect(page.getByRole('radio', { name: '1 vencida' })).toContainText(
    'Vale Net',
  );
  await expect(phone.text('89,90')).toBeVisible();
});

test('"Adicionar provedor" can be cancelled, and picks up a new contract at a linked provider', async ({
  phone,
  page,
  provider,
  stack,
}) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await phone.tap('Trocar de contrato');
  await phone.tap('Adicionar provedor');
  await phone.tap('Voltar');
  await expect(phone.heading('Seus contratos')).toBeHidden();

  await provider.addContract(contract);
  await phone.addProvider(LOGINS.upToDate);
  await phone.tap(/Rua Nova.*Trocar de contrato/);
  await expect(page.getByRole('radio')).toHaveCount(2);
  await expect
    .poll(() => stack.context.db.rows('SELECT FROM sessions'))
    .toHaveLength(2);
});

test('an expired token asks only that contract for its password, and its bills stay payable', async ({
  phone,
  provider,
}) => {
  const serraAzul = await phone.signIn(LOGINS.twoProviders);
  await expect(phone.text('89,90')).toBeVisible();
  await phone.addProvider(LOGINS.twoProviders, 'vale-net');
  await provider.changePassword(serraAzul);

  await phone.switchTo('Serra Azul Fibra');
  await phone.tap('Ver faturas salvas');
  await phone.tap('Copiar código PIX');
  await expect
    .poll(phone.clipboard)
    .toBe(provider.readInvoice(serraAzul).pixCode);

  await phone.switchTo('Vale Net');
  await expect(phone.text('Sua internet está conectada')).toBeVisible();
  await phone.switchTo('Entrar de novo');
  await phone.enterPassword(PASSWORDS['serra-azul']);
  await expect(phone.text('Sua internet está conectada')).toBeVisible();
});

test('a contract that leaves its holder leaves the phone, with its data', async ({
  phone,
  provider,
}) => {
  await phone.signIn(LOGINS.twoProviders);
  await phone.addProvider(LOGINS.twoProviders, 'vale-net');
  await expect(phone.text(/^Vencida há/)).toBeVisible();
  await phone.set({ foreground: false });
  await provider.removeContract(LOGINS.twoProviders.contracts[1]);
  await phone.set({ foreground: true });
  await expect(
    phone.text('O acesso a um contrato com Vale Net terminou'),
  ).toBeVisible();
  await phone.answer('Entendi');
  await expect(phone.button('Trocar de contrato')).toContainText(
    'Serra Azul Fibra',
  );
  await expect.poll(phone.everythingStored).not.toContain('vale-net');
});
