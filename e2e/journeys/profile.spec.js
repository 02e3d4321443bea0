import { expect, LOGINS, test } from '../support/test.js';

test('a declaration is viewed, downloaded, and still there offline', async ({
  phone,
  page,
}) => {
  await phone.signIn(LOGINS.upToDate);
  await phone.openTab('Perfil');
  await expect(phone.text('CPF •••.•••.•77-35')).toBeVisible();
  const { name, bytes } = await phone.download('Baixar a declaração');
  expect([
    name.startsWith('declaracao-'),
    bytes.subarray(0, 5).toString(),
  ]).toEqual([true, '%PDF-']);

  await phone.set({ network: 'none' });
  await phone.launch();
  await phone.openTab('Perfil');
  await expect(phone.text('Celular sem internet.')).toBeVisible();
  await phone.tap('Emitida em');
  await expect(
    page.getByAltText('Declaração de indisponibilidade'),
  ).toBeAttached();
});

test('a toggle reaches the server, and rolls back when it cannot', async ({
  phone,
  page,
  stack,
}) => {
  const onServer = async () =>
    (await stack.context.db.row('SELECT categories FROM push_registrations'))
      ?.categories;
  await phone.signIn(LOGINS.upToDate);
  await phone.openTab('Perfil');
  await page.getByRole('switch', { name: 'Respostas do suporte' }).click();
  await expect
    .poll(onServer)
    .toEqual({ invoice: true, due: true, ticket: false, connection: true });

  await phone.set({ network: 'none' });
  await page.getByRole('switch', { name: 'Mudanças na conexão' }).click();
  await expect(phone.toast('Não foi possível mudar esse aviso')).toBeVisible();
  await expect(
    page.getByRole('switch', { name: 'Mudanças na conexão' }),
  ).toBeChecked();
});

test('a denied permission shows a banner until it is granted in the settings', async ({
  phone,
}) => {
  await phone.signIn(LOGINS.upToDate);
  await phone.set({ notificationsAllowed: false });
  await phone.openTab('Perfil');
  await phone.tap('Abrir os ajustes');
  await phone.set({ foreground: true });
  await expect(phone.text('As notificações estão bloqueadas')).toHaveCount(0);
});

test('signing out of one provider moves to the other and takes its notifications back', async ({
  phone,
  provider,
}) => {
  const valeNet = LOGINS.twoProviders.contracts[1];
  await phone.signIn(LOGINS.twoProviders);
  await phone.addProvider(LOGINS.twoProviders, 'vale-net');
  await expect(phone.text(/^Vencida há/)).toBeVisible();
  await phone.download('2ª via');
  await provider.issueInvoices(valeNet);
  await expect(phone.notification('Sua nova fatura chegou')).toBeVisible();

  await phone.openTab('Perfil');
  await phone.tap('Sair deste provedor');
  await phone.answer('Sair');
  await expect(phone.text('89,90')).toBeVisible();
  await expect.poll(phone.everythingStored).not.toContain('vale-net');
  await expect
    .poll(async () => (await phone.everythingStored()).match(/keychain/g))
    .toHaveLength(1);
});

test("a deletion that does not arrive keeps everything, and one that does spares another person's account", async ({
  phone,
  page,
  stack,
}) => {
  await phone.signIn(LOGINS.newcomer);
  await phone.addProvider(LOGINS.upToDate);
  await phone.openTab('Perfil');
  await phone.set({ network: 'none' });
  await phone.tap('Solicitar exclusão de dados');
  await expect(page.getByRole('dialog')).toContainText(
    /Marina Duarte em Serra Azul Fibra:[^]*outras pessoas apenas saem/,
  );
  await phone.answer('Excluir');
  await expect(phone.text('Nada foi apagado deste celular')).toBeVisible();
  await phone.answer('Entendi');

  await phone.set({ network: 'wifi' });
  await phone.tap('Solicitar exclusão de dados');
  await phone.answer('Excluir');
  await expect(phone.heading('Vamos encontrar seu provedor')).toBeVisible();
  await expect
    .poll(() => stack.context.db.rows('SELECT provider_id FROM accounts'))
    .toEqual([{ provider_id: 'vale-net' }]);
  await expect
    .poll(() => stack.context.db.rows('SELECT FROM sessions'))
    .toEqual([]);
});
