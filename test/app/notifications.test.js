import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fetchNow, refresh } from '../../src/api/api';
import { selectBills } from '../../src/store/bills';
import { unlinkContracts } from '../../src/store/links';
import { selectNotices } from '../../src/store/notices';
import { selectIssuedPix } from '../../src/store/pixCodes';
import { FakePushService } from '../FakePushService';
import { LOGINS, setUpWorld } from '../support/world';

const world = setUpWorld();
const registrations = () =>
  world.stack.context.db.rows('SELECT FROM push_registrations');

async function listening(login) {
  await world.start();
  const contract = await world.signIn(login);
  await world.dispatch(fetchNow('getInvoices', contract));
  await world.runtime.registerForPush();
  return contract;
}

async function handInFakePush() {
  await world.start();
  await world.signIn(LOGINS.newcomer);
  const push = new FakePushService(
    await world.runtime.push.register('another-phone'),
  );
  world.replacePhone();
  await world.stack.context.db.query('DELETE FROM sessions');
  world.phone.services.push = push;
  return push;
}

test('7. Notify on agent reply, with FakePushService', async () => {
  const push = await handInFakePush();
  await world.launch();
  const contract = await world.signIn(LOGINS.upToDate);
  fireEvent.press(await screen.findByLabelText('Suporte'));
  fireEvent.press(await screen.findByRole('button', { name: 'Abrir chamado' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Outro' }));
  fireEvent.changeText(
    screen.getByLabelText('O que está acontecendo?'),
    'Quero mudar de plano.',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Enviar chamado' }));
  await screen.findByText(/^Protocolo/);
  fireEvent.press(screen.getByRole('button', { name: 'Voltar' }));
  await world.stack.context.jobs.idle();
  world.phone.foreground.set(false);

  const [{ ticketId }] = world.provider.readTickets(contract);
  await world.provider.replyToTicket({
    ...contract,
    body: 'Claro! Qual plano?',
  });
  const tap = await push.emitAgentReply({ ...contract, ticketId });
  expect(world.phone.tray).toMatchObject([{ title: 'O suporte respondeu' }]);

  world.phone.foreground.set(true);
  tap();
  expect(await screen.findByText('Claro! Qual plano?')).toBeOnTheScreen();
});

test('a failed registration is retried at the next launch, and permission is asked once, after signing in', async () => {
  const push = await handInFakePush();
  push.failing = true;
  await world.start();
  expect(world.phone.permissionRequests).toBe(0);
  await world.signIn(LOGINS.upToDate);
  await waitFor(() => expect(push.registrations).not.toEqual([]));
  expect(await registrations()).toHaveLength(0);

  push.failing = false;
  await world.start();
  await waitFor(async () => expect(await registrations()).toHaveLength(1));
  expect(world.phone.permissionRequests).toBe(1);
});

test('a background refresh shows what came while the app was closed, once, and saves the bill with its code', async () => {
  const contract = await listening(LOGINS.newcomer);
  world.quit();
  const [invoice] = await world.provider.issueInvoices(contract);
  await world.stack.context.jobs.idle();

  world.phone.foreground.set(false);
  for (let wakes = 0; wakes < 2; wakes++) {
    await world.start();
    await world.runtime.refreshInBackground();
    expect(world.phone.tray).toMatchObject([
      { title: 'Sua nova fatura chegou', offersPix: true },
    ]);
  }
  expect(world.select(selectBills, contract).open).toHaveLength(1);
  expect(world.select(selectIssuedPix, contract, invoice).pixCode).toMatch(
    /^000201/,
  );
  expect(world.phone.reminders).toHaveLength(2);
});

test('a push token that the server has lost is replaced', async () => {
  const contract = await listening(LOGINS.newcomer);
  await world.stack.context.db.query('DELETE FROM push_installs');
  await world.start();
  await waitFor(async () => expect(await registrations()).toHaveLength(1));
  await world.provider.issueInvoices(contract);
  await waitFor(() => expect(world.phone.tray).toHaveLength(1));
});

test('a contract that signed out shows no notice, even before the server has been told', async () => {
  const leaving = await listening(LOGINS.newcomer);
  const staying = await world.signIn(LOGINS.upToDate);
  await world.dispatch(refresh('getInvoices', staying));
  await world.runtime.registerForPush();
  world.phone.services.keychain.list = () =>
    Promise.reject(new Error('locked'));
  await world.dispatch(unlinkContracts([leaving]));

  await world.provider.issueInvoices(leaving);
  await world.provider.issueInvoices(staying);
  await world.stack.context.jobs.idle();
  await world.runtime.push.catchUp();
  expect(await registrations()).toHaveLength(2);
  expect(world.phone.tray.map(({ data }) => data)).toMatchObject([staying]);
  expect(world.select(selectNotices)).toMatchObject([staying]);
});
