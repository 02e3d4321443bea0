import { expect, LOGINS, test } from '../support/test.js';
import { MINUTE, SECOND } from '../../dev/time.js';

test('the status refreshes every 15 s only in view, and an old reading never passes for a live one', async ({
  phone,
  page,
  provider,
}) => {
  await page.clock.install();
  const contract = await phone.signIn(LOGINS.upToDate);
  await phone.openTab('Conexão');
  await expect(phone.text('Há 3 dias e 4 h')).toBeVisible();
  await phone.tap('Copiar IPv4');
  await expect.poll(phone.clipboard).toBe('203.0.113.42');

  provider.setFailure({ ...contract, mode: 'down' });
  await phone.passTime(15 * SECOND);
  await expect(
    phone.text('Não conseguimos consultar o provedor'),
  ).toBeVisible();
  await expect(phone.text('estava conectada')).toBeVisible();
  await expect(phone.text('203.0.113.42')).toHaveCount(0);

  provider.setFailure({ ...contract, mode: 'healthy' });
  await phone.passTime(15 * SECOND);
  await expect(phone.text(/^Conectada$/)).toBeVisible();

  const readings = provider.countCalls('/connection');
  await phone.openTab('Faturas');
  await phone.passTime(MINUTE);
  await expect(phone.button('Atualizado')).toBeVisible();
  expect(provider.countCalls('/connection')).toBe(readings);

  await phone.openTab('Conexão');
  await expect(phone.text(/^Conectada$/)).toBeVisible();
  await phone.set({ foreground: false });
  await phone.passTime(MINUTE);
  await expect(phone.text('Consultando sua conexão…')).toBeVisible();
  await phone.set({ foreground: true, network: 'none' });
  await expect(phone.text('Seu celular está sem conexão')).toBeVisible();
});

test('a speed test asks on mobile data, can be cancelled, sends no token, and expires on screen', async ({
  phone,
  page,
  provider,
}) => {
  const transfers = [];
  page.on(
    'request',
    request => request.url().includes('/speed/') && transfers.push(request),
  );
  await page.clock.install();
  provider.setSpeedLink({ downMbps: 10 });
  await phone.signIn(LOGINS.upToDate);
  await phone.tap('Velocidade');
  await expect(phone.text('Servidor: Rede de Teste Local')).toBeVisible();

  await phone.set({ network: 'none' });
  await expect(phone.button('Iniciar teste')).toBeDisabled();
  await phone.set({ network: 'cellular' });
  await phone.tap('Iniciar teste');
  await expect(page.getByRole('dialog')).toContainText('35 MB');
  await phone.answer('Testar mesmo assim');
  await expect(phone.text(/^[\d,]+ Mbps$/)).toBeVisible();
  await phone.tap('Cancelar');
  await expect(phone.text(/\d Mbps$/)).toHaveCount(0);

  await phone.set({ network: 'wifi' });
  provider.setSpeedLink({ downMbps: 600, upMbps: 300 });
  transfers.length = 0;
  await phone.tap('Iniciar teste');
  await expect(phone.text('Seu plano: 600 Mbps')).toBeVisible();
  const chunks = transfers
    .map(request => Number(new URL(request.url()).searchParams.get('bytes')))
    .filter(bytes => bytes > 1);
  expect(chunks.reduce((total, bytes) => total + bytes)).toBe(25_000_000);
  expect(transfers.filter(request => request.headers().authorization)).toEqual(
    [],
  );

  await phone.passTime(5 * MINUTE);
  await expect(phone.text('Nenhum teste nos últimos 5 minutos.')).toBeVisible();
});

for (const [fault, link] of Object.entries({
  failed: { fault: 'down' },
  short: { fault: 'short' },
  stalled: { roundTripMs: 30_000 },
})) {
  test(`a ${fault} transfer ends in the message, never in a number`, async ({
    phone,
    page,
    provider,
  }) => {
    await page.clock.install();
    provider.setSpeedLink(link);
    await phone.signIn(LOGINS.upToDate);
    await phone.tap('Velocidade');
    await Promise.all([
      page.waitForRequest('**/speed/down*'),
      phone.tap('Iniciar teste'),
    ]);
    await phone.passTime(fault === 'stalled' ? 15 * SECOND : 1);
    await expect(phone.text('O teste falhou. Tente de novo.')).toBeVisible();
    await expect(phone.text(/\d (Mbps|ms)/)).toHaveCount(0);
  });
}

test('network settings check each field, confirm the password, and send only what changed', async ({
  phone,
  page,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await phone.tap('Meu Wi-Fi');
  await expect(phone.text('00:00:5E:00:53:02')).toBeVisible();
  await phone.field('Nome do Wi-Fi').fill('Conexão da família Conceição ÇÃ');
  await expect(phone.text('Acentos e emojis ocupam mais espaço')).toBeVisible();
  await phone.field('Nome do Wi-Fi').fill('Rede de Marina');
  await phone.field('Início do DHCP').fill('192.168.1.201');
  await expect(phone.text('O fim não pode vir antes do início.')).toBeVisible();
  await phone.field('Início do DHCP').fill('192,168,1,20');
  await phone.field('Nova senha').fill('girassol-2027');

  await phone.tap('Voltar');
  await phone.answer('Continuar');
  provider.setRouter({ ...contract, answers: false });
  await phone.tap('Salvar');
  await phone.answer('Copiar senha');
  await expect.poll(phone.clipboard).toBe('girassol-2027');
  await phone.answer('Salvar');
  await expect(
    phone.text('Seu equipamento não respondeu. Tente de novo mais tarde.'),
  ).toBeVisible();

  provider.setRouter({ ...contract, answers: true });
  await phone.tap('Salvar');
  const [saving] = await Promise.all([
    page.waitForRequest('**/api/wifi'),
    phone.answer('Salvar'),
  ]);
  expect(saving.postDataJSON()).toEqual({
    password: 'girassol-2027',
    dhcpStart: '192.168.1.20',
  });
  await expect(phone.text('Configurações salvas.')).toBeVisible();
  await expect(phone.field('Nova senha')).toHaveValue('');
  expect(await phone.everythingStored()).not.toContain('girassol');
});

test('a save that cuts the phone off may have been applied, and is not sent again', async ({
  phone,
  provider,
}) => {
  await phone.signIn(LOGINS.upToDate);
  await phone.tap('Meu Wi-Fi');
  await phone.field('Nome do Wi-Fi').fill('Casa Nova');
  await phone.tap('Salvar');
  await phone.loseSignalDuring('wifi', () => phone.answer('Salvar'));
  await expect(
    phone.text(/pode ter sido aplicada.*conecte-se à rede “Casa Nova”/),
  ).toBeVisible();

  await phone.set({ network: 'wifi' });
  await expect(phone.field('Nome do Wi-Fi')).toBeEditable();
  await expect(phone.button('Salvar')).toBeDisabled();
  expect(provider.countCalls('PUT')).toBe(1);
});
