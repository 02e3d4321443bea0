import { expect, LOGINS, PASSWORDS, test } from '../support/test.js';

test.use({ viewport: { width: 1400, height: 900 } });

test('the control panel plays the provider, the agent and the phone', async ({
  phone,
  page,
}) => {
  await page.goto('/');
  const app = page.frameLocator('iframe');
  const tap = name => app.getByRole('button', { name }).click();
  const control = name =>
    page.getByRole('button', { name, exact: true }).click();
  await app.getByLabel('CPF ou CNPJ').fill(LOGINS.newcomer.document);
  await tap('Continuar');
  await app.getByLabel('Senha', { exact: true }).fill(PASSWORDS['vale-net']);
  await tap('Entrar');
  await expect(app.getByText('Nenhuma fatura ainda')).toBeVisible();

  await phone.listening();
  await control('One invoice');
  await expect(app.getByText('Vence em 10 dias')).toBeVisible();
  await control('Mark paid');
  await expect(app.getByText('Tudo pago')).toBeVisible();

  await tap(/^Chamado$/);
  await app.getByRole('radio', { name: 'Outro' }).click();
  await app
    .getByLabel('O que está acontecendo?')
    .fill('Quero mudar o vencimento.');
  await tap('Enviar chamado');
  await expect(page.getByText('Quero mudar o vencimento.')).toBeVisible();
  await page.getByLabel("Agent's reply").fill('Para qual dia?');
  await control('Reply');
  await expect(app.getByText('Para qual dia?')).toBeVisible();

  await control('Offline');
  await expect(app.getByText('não dá para escrever')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('panel.png') });
});
