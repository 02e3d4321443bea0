import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fetchNow } from '../../src/api/api';
import { markAsPaid, selectBills } from '../../src/store/bills';
import { selectLinks, unlinkContracts } from '../../src/store/links';
import { LOGINS, setUpWorld } from '../support/world';

const world = setUpWorld();
const sessionCount = async () =>
  (await world.stack.context.db.rows('SELECT FROM sessions')).length;

async function signedInWithBills() {
  await world.start();
  const contract = await world.signIn(LOGINS.upToDate);
  await world.dispatch(fetchNow('getInvoices', contract));
  return contract;
}

function failReadsOf(part) {
  const { storage } = world.phone.services;
  const { getItem } = storage;
  storage.getItem = key =>
    key.includes(part) ? Promise.reject(new Error('disk')) : getItem(key);
  return () => (storage.getItem = getItem);
}

test('the token goes to the keychain, and storage holds neither it nor the document', async () => {
  await signedInWithBills();
  const [token] = world.phone.keychain.values();
  const kept = JSON.stringify([
    ...world.phone.storage,
    world.runtime.store.getState(),
  ]);
  expect(kept).toContain('7735');
  expect(kept).not.toContain(token);
  expect(kept).not.toMatch(/11144477735|111\.444|serra123|[0-9a-f]{64}/);
});

test('a failed read of the contracts offers a retry and signs nobody out', async () => {
  await signedInWithBills();
  const mend = failReadsOf('links');
  await world.launch();
  await screen.findByText('Não conseguimos ler os dados deste celular');

  mend();
  fireEvent.press(screen.getByRole('button', { name: 'Tentar de novo' }));
  expect(
    await screen.findByRole('button', { name: 'Copiar código PIX' }),
  ).toBeOnTheScreen();
  expect(await sessionCount()).toBe(1);
});

test('a record that could not be read is not overwritten', async () => {
  const contract = await signedInWithBills();
  const [first, second] = world.select(selectBills, contract).open;
  await world.dispatch(markAsPaid(contract, first, true));

  const mend = failReadsOf('paidMarks');
  await world.start();
  expect(await world.dispatch(markAsPaid(contract, second, true))).toBe(false);
  mend();
  await world.start();
  expect(
    world.select(selectBills, contract).open[0].markedPaidAt,
  ).toBeDefined();
});

test('a keychain fault fails the call and keeps the contract', async () => {
  const contract = await signedInWithBills();
  world.phone.services.keychain.read = () =>
    Promise.reject(new Error('locked'));
  await world.start();
  expect(
    (await world.dispatch(fetchNow('getInvoices', contract))).error.code,
  ).toBe('keychain');
  expect(world.select(selectLinks)).toHaveLength(1);
});

test('a reinstall starts with no contracts, and hands back the tokens that iOS kept', async () => {
  await signedInWithBills();
  world.quit();
  world.phone.storage.clear();
  await world.start();
  expect(world.select(selectLinks)).toEqual([]);
  await waitFor(() => expect(world.phone.keychain.size).toBe(0));
  expect(await sessionCount()).toBe(0);
});

test('signing out offline clears the phone now and tells the server later', async () => {
  const contract = await signedInWithBills();
  world.phone.network.set('none');
  await world.dispatch(unlinkContracts([contract]));
  expect(JSON.stringify([...world.phone.storage])).not.toContain('serra-azul');
  expect(await sessionCount()).toBe(1);

  await world.start();
  world.phone.network.set('wifi');
  await waitFor(() => expect(world.phone.keychain.size).toBe(0));
  expect(await sessionCount()).toBe(0);
});

test('a reply that lands after sign-out is not saved', async () => {
  const contract = await signedInWithBills();
  let signedOut;
  world.intercept(async (config, send) => {
    const response = await send(config);
    if (config.url === '/invoices') {
      await (signedOut = world.dispatch(unlinkContracts([contract])));
    }
    return response;
  });
  await world.start();
  await world.dispatch(fetchNow('getInvoices', contract));
  await signedOut;
  await waitFor(() => expect(world.phone.keychain.size).toBe(0));

  expect(JSON.stringify([...world.phone.storage])).not.toContain('serra-azul');
  expect(world.select(selectBills, contract)).toBeUndefined();
});
