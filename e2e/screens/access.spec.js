import { expect, LOGINS, test, UNKNOWN_DOCUMENT } from '../support/test.js';

test('access screens', async ({ phone, capture }) => {
  await phone.launch();
  await phone.field('CPF ou CNPJ').fill(LOGINS.upToDate.document);
  await capture('access-identify');

  await phone.identify(UNKNOWN_DOCUMENT);
  await expect(phone.text('Nenhum provedor encontrado')).toBeVisible();
  await capture('access-not-found');

  await phone.identify(LOGINS.twoProviders.document);
  await expect(phone.heading('Escolha o provedor')).toBeVisible();
  await capture('access-picker');

  await phone.tap('Serra Azul Fibra');
  await phone.tap('Não tem senha?');
  await capture('access-no-password');
  await phone.answer('Fechar');

  for (const left of [4, 3, 2, 1]) {
    await phone.enterPassword('errada');
    await expect(phone.text(`${left} tentativa`)).toBeVisible();
  }
  await capture('access-wrong-password');
  await phone.enterPassword('errada');
  await expect(phone.text('Acesso bloqueado')).toBeVisible();
  await capture('access-locked');
});

test('expired session screens', async ({ phone, provider, capture }) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await expect(phone.button('Copiar código PIX')).toBeVisible();
  await provider.changePassword(contract);
  await phone.launch();
  await expect(phone.heading('Entre de novo')).toBeVisible();
  await capture('access-expired');
  await phone.tap('Ver faturas salvas');
  await capture('home-expired');
});
