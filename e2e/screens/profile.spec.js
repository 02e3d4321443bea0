import { expect, LOGINS, test } from '../support/test.js';

test('profile screens', async ({ phone, page, capture }) => {
  await phone.signIn(LOGINS.upToDate);
  await phone.openTab('Perfil');
  await expect(phone.text('Emitida em')).toBeVisible();
  await capture('profile');

  await phone.set({ notificationsAllowed: false });
  await phone.tap('Emitida em');
  await expect(
    page.getByAltText('Declaração de indisponibilidade'),
  ).toBeAttached();
  await capture('viewer-declaration');
  await phone.tap('Fechar');

  await phone.tap('Solicitar exclusão de dados');
  await capture('profile-deletion');
  await phone.answer('Cancelar');
  await capture('profile-account');
  await phone.tap('Privacidade');
  await capture('privacy');
});
