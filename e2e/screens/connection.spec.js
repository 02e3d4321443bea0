import { expect, LOGINS, test } from '../support/test.js';

test('connection, speed test and network screens', async ({
  phone,
  provider,
  capture,
}) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await phone.openTab('Conexão');
  await expect(phone.text('Baixado na sessão')).toBeVisible();
  await capture('connection');

  await phone.tap('Teste de velocidade');
  await capture('speed-idle');
  for (const downMbps of [300, 500]) {
    provider.setSpeedLink({ downMbps, upMbps: 250 });
    await phone.tap(/Iniciar teste|Testar de novo/);
    await expect(phone.button('Cancelar')).toBeVisible();
    await expect(phone.text('Seu plano: 600 Mbps')).toBeVisible();
  }
  await capture('speed-done');
  provider.setSpeedLink({ fault: 'down' });
  await phone.tap('Testar de novo');
  await expect(phone.text('O teste falhou')).toBeVisible();
  await capture('speed-failed');
  await phone.tap('Voltar');

  provider.setRouter({ ...contract, answers: false });
  await phone.tap('Configurações de rede');
  await expect(phone.text('Seu equipamento não respondeu')).toBeVisible();
  await capture('network-silent');
  provider.setRouter({ ...contract, answers: true });
  await phone.tap('Tentar de novo');
  await phone.field('Nova senha').fill('1234567');
  await capture('network');
  await phone.field('Nova senha').fill('girassol-2027');
  await phone.tap('Salvar');
  await capture('network-confirm');
});

test('"Sem internet?" screens', async ({ phone, provider, capture }) => {
  const contract = await phone.signIn(LOGINS.suspended);
  await phone.openTab('Conexão');
  await expect(phone.text(/^Desconectada$/)).toBeVisible();
  await capture('connection-down');

  for (const [name, sign, arrange] of [
    ['debt', 'Pague para voltar', () => {}],
    [
      'fine',
      'Veja como ela chega',
      () => provider.setContractState({ ...contract, state: 'active' }),
    ],
    [
      'equipment',
      'Confira os cabos',
      () => provider.setLine({ ...contract, online: false }),
    ],
    [
      'outage',
      'Rompimento de fibra',
      () => provider.setOutage({ ...contract, active: true }),
    ],
    [
      'unknown',
      'O provedor não respondeu',
      () => provider.setFailure({ ...contract, mode: 'down' }),
    ],
    ['offline', /^Ligue os dados móveis/, () => phone.set({ network: 'none' })],
  ]) {
    await arrange();
    await phone.tap('Sem internet?');
    await expect(phone.text(sign)).toBeVisible();
    await capture(`diagnosis-${name}`);
    await phone.tap('Voltar');
    if (name === 'unknown' || name === 'offline') {
      await capture(`connection-${name}`);
    }
  }
});
