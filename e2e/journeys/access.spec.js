import { expect, LOGINS, PASSWORDS, test } from '../support/test.js';

test('the mask turns from CPF to CNPJ, and takes a paste as it comes', async ({
  phone,
}) => {
  await phone.launch();
  const field = phone.field('CPF ou CNPJ');
  await expect(field).toHaveAttribute('inputmode', 'numeric');
  await field.pressSequentially('11144477735');
  await expect(field).toHaveValue('111.444.777-35');
  await field.press('0');
  await expect(field).toHaveValue('11.144.477/7350');
  await field.press('Backspace');
  await expect(field).toHaveValue('111.444.777-35');

  await phone.identify('88.212.690/0001-931');
  await expect(phone.text('Há dígitos a mais')).toBeVisible();

  await phone.tap('Meu CNPJ tem letras');
  await expect(field).toHaveAttribute('inputmode', 'text');
  await phone.identify('\u200eCNPJ: b3.bpf.4wl/0001-92 ');
  await expect(phone.text('CNPJ ••.•••.•••/••01-92')).toBeVisible();
});

test('sign-in shows the password on request, gives the phone number, and offers a retry', async ({
  phone,
  page,
  provider,
}) => {
  await phone.launch();
  await phone.identify(LOGINS.upToDate.document);
  await phone.tap('Mostrar senha');
  await expect(phone.field('Senha')).toHaveJSProperty('type', 'text');
  await phone.tap('Não tem senha?');
  await expect(page.getByRole('dialog')).toContainText('0800 000 0101');
  await phone.answer('Fechar');

  provider.setFailure({ providerId: 'serra-azul', mode: 'garbage' });
  await phone.enterPassword(PASSWORDS['serra-azul']);
  await expect(phone.text('O sistema do provedor não respondeu')).toBeVisible();
  provider.setFailure({
    providerId: 'serra-azul',
    mode: 'slow',
    delayMs: 500,
    only: 'verify',
  });
  await phone.button('Tentar de novo').dblclick();
  await expect(phone.button('Copiar código PIX')).toBeVisible();
  expect(provider.countCalls('verify-password')).toBe(2);
});
