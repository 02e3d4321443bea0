import { expect, LOGINS, test } from '../support/test.js';

test('a block for debt leads to the oldest bill, or to the unlock', async ({
  phone,
}) => {
  await phone.signIn(LOGINS.suspended);
  await phone.tap('Sem internet?');
  await phone.tap('Pagar a fatura vencida');
  await expect(phone.text(/^Vencida há\s[56]\d\sdias/)).toBeVisible();
  await phone.tap('Voltar');

  await phone.tap('Liberar por 3 dias');
  await phone.answer('Liberar');
  await expect(
    phone.heading('Está tudo certo do lado do provedor'),
  ).toBeVisible();
});

test('an outage says to wait, with the forecast', async ({
  phone,
  provider,
}) => {
  await provider.setOutage({
    ...(await phone.signIn(LOGINS.upToDate)),
    active: true,
  });
  await phone.tap('Sem internet?');
  await expect(
    phone.text(/A previsão do provedor é voltar .* Não precisa mexer/),
  ).toBeVisible();
  await phone.tap('Entendi');
  await expect(phone.text('Rompimento de fibra no Centro')).toBeVisible();
});

test('a healthy line leads to the speed test', async ({ phone }) => {
  await phone.signIn(LOGINS.upToDate);
  await phone.openTab('Conexão');
  await phone.tap('Sem internet?');
  await phone.tap('Testar a velocidade');
  await expect(phone.button('Iniciar teste')).toBeVisible();
});

test('equipment that stays off ends in a ticket with the findings after what was typed', async ({
  phone,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await provider.setLine({ ...contract, online: false });
  await phone.writeTicket('Sem conexão', 'Caiu depois da chuva.');
  await phone.tap('Quer tentar resolver agora?');
  await expect(phone.text('2. Tire da tomada por 30 segundos')).toBeVisible();
  await phone.tap('Verificar de novo');
  await expect(phone.heading('Ele continua desconectado')).toBeVisible();

  await phone.tap('Abrir chamado');
  await phone.sendTicket();
  const [{ subject, messages }] = provider.readTickets(contract);
  expect(subject).toBe('no_connection');
  expect(messages[0].body).toMatch(
    /^Caiu depois da chuva\.[^]*Seu equipamento: Desconectado do provedor/,
  );
});

test('a provider that cannot be asked is never taken for a healthy line', async ({
  phone,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  provider.setFailure({ ...contract, mode: 'down' });
  await phone.tap('Sem internet?');
  await expect(phone.text('Não foi possível verificar')).toHaveCount(3);

  provider.setFailure({ ...contract, mode: 'healthy' });
  await phone.tap('Verificar de novo');
  await expect(phone.text('Conectado ao provedor')).toBeVisible();
});

test('coming back from paying checks again', async ({ phone, provider }) => {
  const contract = await phone.signIn(LOGINS.suspended);
  await phone.tap('Sem internet?');
  await phone.tap('Pagar a fatura vencida');
  await provider.payInvoice({ ...contract, quietly: true });
  await provider.payInvoice({ ...contract, quietly: true });
  await phone.tap('Voltar');
  await expect(phone.text('Sem bloqueio por atraso')).toBeVisible();
});

test('a cancelled contract is named as the cause, whatever it owes', async ({
  phone,
  provider,
}) => {
  await provider.setContractState({
    ...(await phone.signIn(LOGINS.suspended)),
    state: 'cancelled',
  });
  await phone.tap('Sem internet?');
  await expect(phone.text('Este contrato foi cancelado')).toBeVisible();
});
