import { photo } from '../support/files.js';
import { expect, LOGINS, test } from '../support/test.js';

const TABS = {
  Faturas: 'invoices',
  Suporte: 'support',
  Conexão: 'connection',
  Perfil: 'profile',
};

test('each tab while loading, and failed with nothing saved', async ({
  phone,
  page,
  capture,
}) => {
  async function captureTabs(state, sign) {
    for (const [tab, name] of Object.entries(TABS)) {
      await phone.openTab(tab);
      await expect(sign).toBeVisible();
      await capture(`${name}-${state}`);
    }
  }

  const release = await phone.holdCalls(
    '{invoices,tickets,connection,declarations}',
  );
  await phone.signIn(LOGINS.upToDate);
  await captureTabs('loading', page.getByRole('progressbar').first());
  await phone.set({ network: 'none' });
  release();
  await captureTabs('unreachable', phone.button('Tentar de novo'));
});

test('a ticket on its way, and one that failed', async ({
  phone,
  page,
  capture,
}) => {
  await phone.signIn(LOGINS.company);
  await phone.writeTicket('Cobrança', 'Paguei a fatura duas vezes.');
  await phone.pick(
    'Galeria',
    await photo(
      'comprovante do banco, segunda via, janeiro, enviado pelo financeiro.jpg',
    ),
  );
  const release = await phone.holdCalls('tickets');
  await phone.tap('Enviar chamado');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('ticket-sending');

  await phone.set({ network: 'none' });
  release();
  await expect(phone.text(/^Não enviado/).first()).toBeVisible();
  await capture('ticket-failed');
});

test('a speed test under way, and a Wi-Fi change with no answer', async ({
  phone,
  provider,
  capture,
}) => {
  provider.setSpeedLink({ downMbps: 10 });
  await phone.signIn(LOGINS.upToDate);
  await phone.set({ network: 'cellular' });
  await phone.tap('Velocidade');
  await phone.tap('Iniciar teste');
  await capture('speed-mobile-data');
  await phone.answer('Testar mesmo assim');
  await expect(phone.text(/^[\d,]+ Mbps$/)).toBeVisible();
  await capture('speed-running');
  await phone.tap('Voltar');

  await phone.tap('Meu Wi-Fi');
  await phone.field('Nome do Wi-Fi').fill('Casa Nova');
  await phone.tap('Salvar');
  await phone.loseSignalDuring('wifi', () => phone.answer('Salvar'));
  await phone.text('A resposta não chegou').scrollIntoViewIfNeeded();
  await capture('network-unsure');
});

test('an incomplete list, a stale one, a cancelled invoice and a free one', async ({
  phone,
  provider,
  capture,
}) => {
  const [contract] = LOGINS.upToDate.contracts;
  provider.world.contract(contract).invoices[1].referenceMonth = 'março';
  await phone.signIn(LOGINS.upToDate);
  await phone.openTab('Faturas');
  await expect(phone.text('Pode faltar alguma fatura.')).toBeVisible();
  await capture('invoices-incomplete');

  await provider.cancelInvoice({ ...contract, quietly: true });
  await phone.tap('Vence em 3 dias');
  await expect(phone.heading('Fatura cancelada')).toBeVisible();
  await capture('invoice-cancelled');

  await provider.repriceInvoice({ ...contract, amountCents: 0, quietly: true });
  await phone.tap('Voltar');
  await phone.button(/Vence em 3\d dias/).click();
  await expect(phone.heading('Nada a pagar')).toBeVisible();
  await capture('invoice-free');

  provider.setFailure({ ...contract, mode: 'down' });
  await phone.launch();
  await expect(phone.text('O provedor não respondeu.')).toBeVisible();
  await capture('home-stale');
});
