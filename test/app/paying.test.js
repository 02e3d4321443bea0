import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fetchNow, refresh } from '../../src/api/api';
import { CrashBoundary, Text } from '../../src/components';
import { markAsPaid, selectBills } from '../../src/store/bills';
import { selectOffline } from '../../src/store/device';
import { LOGINS, setUpWorld } from '../support/world';

const world = setUpWorld();
const [contract] = LOGINS.upToDate.contracts;

beforeEach(async () => {
  await world.start();
  await world.signIn(LOGINS.upToDate);
  await world.dispatch(fetchNow('getInvoices', contract));
});

test('from launch, one tap copies the PIX with no request answered, and screen readers hear it', async () => {
  world.intercept(() => new Promise(() => {}));
  await world.launch();
  fireEvent.press(
    await screen.findByRole('button', { name: 'Copiar código PIX' }),
  );

  await screen.findByText('Código PIX copiado');
  expect(world.phone.clipboard).toBe(
    world.provider.readInvoice(contract).pixCode,
  );
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Código PIX copiado. No app do banco, escolha PIX Copia e Cola.',
  );
});

test('an older list never replaces a newer one on the phone', async () => {
  await world.provider.payInvoice({ ...contract, quietly: true });
  const { db } = world.stack.context;
  await db.query('CREATE TABLE backup AS TABLE stored_copies');
  await world.dispatch(refresh('getInvoices', contract));

  await db.query(
    'TRUNCATE stored_copies; INSERT INTO stored_copies TABLE backup',
  );
  world.provider.setFailure({ ...contract, mode: 'down' });
  const { data } = await world.dispatch(refresh('getInvoices', contract));
  expect(data.stale).toBe(true);
  expect(world.select(selectBills, contract).paid).toHaveLength(15);
});

test('requests go out although the system says that there is no network', async () => {
  world.phone.services.network = {
    onChange: listener => listener('none') ?? (() => {}),
  };
  await world.start();
  expect(
    (await world.dispatch(refresh('getInvoices', contract))).error,
  ).toBeUndefined();
  expect(world.select(selectOffline)).toBe(false);
});

test('a call that gets no answer times out at 15 s', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  world.provider.setFailure({ ...contract, mode: 'hanging' });
  const askedAt = Date.now();
  const asking = world.dispatch(fetchNow('getConnection', contract));
  await waitFor(() => expect(world.provider.countCalls('/connection')).toBe(1));
  const ended = asking.then(({ error }) => [error.code, Date.now() - askedAt]);
  await jest.advanceTimersByTimeAsync(15_000);
  const [code, waitedMs] = await ended;
  expect(code).toBe('timeout');
  expect(waitedMs).toBeGreaterThanOrEqual(15_000);
});

test("Android's back button closes a question without answering it", async () => {
  await world.dispatch(
    markAsPaid(contract, world.provider.readInvoice(contract), true),
  );
  await world.launch();
  fireEvent.press(
    await screen.findByRole('button', { name: 'Copiar código PIX' }),
  );
  await screen.findByText('Você marcou esta fatura como paga');

  await act(async () => world.phone.pressBack());
  expect(screen.queryByText('Você marcou esta fatura como paga')).toBeNull();
  expect([world.phone.clipboard, world.phone.pressBack]).toEqual([
    '',
    undefined,
  ]);
});

test('a screen that throws gives way to a message and a way back', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const state = {};
  const Fragile = () => <Text>{state.bill.name}</Text>;
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );

  state.bill = { name: 'Fatura' };
  fireEvent.press(screen.getByRole('button', { name: 'Abrir de novo' }));
  expect(screen.getByText('Fatura')).toBeOnTheScreen();
  logged.mockRestore();
});
