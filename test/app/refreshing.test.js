import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { fetchNow, refresh } from '../../src/api/api';
import { selectBills, selectInvoiceAnswer } from '../../src/store/bills';
import { switchContract, unlinkContracts } from '../../src/store/links';
import { LOGINS, setUpWorld } from '../support/world';

const world = setUpWorld();
const [contract] = LOGINS.upToDate.contracts;

const interceptInvoices = answer =>
  world.intercept((config, send) =>
    config.url === '/invoices' ? answer(config, send) : send(config),
  );

test('a contract that left the screen keeps its bills across a return to the app', async () => {
  await world.launch();
  await world.signIn(LOGINS.upToDate);
  await screen.findByText('Vence em 3 dias');
  await world.signIn(LOGINS.newcomer);
  await screen.findByText('Nenhuma fatura ainda');

  world.phone.network.set('none');
  world.phone.foreground.set(false);
  world.phone.foreground.set(true);
  await act(() => world.dispatch(switchContract(contract)));
  expect(await screen.findByText('Vence em 3 dias')).toBeOnTheScreen();
});

test('one call that keeps being cut off is retried at a widening pace', async () => {
  let calls = 0;
  interceptInvoices(() => {
    calls += 1;
    return Promise.reject(new AxiosError('reset', AxiosError.ERR_NETWORK));
  });
  await world.launch();
  await world.signIn(LOGINS.upToDate);
  await screen.findByText('Não foi possível carregar suas faturas');

  for (let success = 0; success < 30; success++) {
    await world.dispatch(refresh('getContract', contract));
  }
  expect(calls).toBeLessThan(10);
});

test('a stale list is asked for again, even after a retry that failed', async () => {
  let timingOut = false;
  interceptInvoices((config, send) =>
    timingOut
      ? Promise.reject(new AxiosError('late', AxiosError.ETIMEDOUT))
      : send(config),
  );
  jest.useFakeTimers({ advanceTimers: true });
  await world.start();
  await world.dispatch(
    refresh('getInvoices', await world.signIn(LOGINS.upToDate)),
  );
  world.provider.setFailure({ ...contract, mode: 'down' });
  await world.dispatch(refresh('getInvoices', contract));

  timingOut = true;
  await jest.advanceTimersByTimeAsync(3000);
  timingOut = false;
  world.provider.setFailure({ ...contract, mode: 'healthy' });
  await jest.advanceTimersByTimeAsync(6000);
  await world.dispatch(fetchNow('getContract', contract));
  await waitFor(
    () => expect(world.select(selectInvoiceAnswer, contract).stale).toBe(false),
    { interval: 1 },
  );
});

test('a provider that has no PIX is not asked for it again at every refresh', async () => {
  world.provider.setPixMode({ ...contract, mode: 'none' });
  await world.start();
  await world.signIn(LOGINS.upToDate);
  for (let round = 0; round < 4; round++) {
    await world.runtime.refreshInBackground();
  }
  expect(world.provider.countCalls('/pix')).toBe(1);
});

test('signing in again does not wait on a call made before signing out', async () => {
  let calls = 0;
  interceptInvoices((config, send) =>
    calls++ === 0 ? new Promise(() => {}) : send(config),
  );
  await world.start();
  await world.signIn(LOGINS.upToDate);
  await waitFor(() => expect(calls).toBe(1));

  await world.dispatch(unlinkContracts([contract]));
  await world.signIn(LOGINS.upToDate);
  await waitFor(() =>
    expect(world.select(selectBills, contract)?.open).toHaveLength(6),
  );
});
