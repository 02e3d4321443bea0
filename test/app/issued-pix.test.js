import { waitFor } from '@testing-library/react-native';
import { DAY } from '../../dev/time';
import { refresh } from '../../src/api/api';
import { selectBills } from '../../src/store/bills';
import { obtainPix } from '../../src/store/pixCodes';
import { LOGINS, setUpWorld } from '../support/world';

const world = setUpWorld();
const [contract] = LOGINS.suspended.contracts;
const LIST = '/invoices';
const CODE = '/invoices/5307-11/pix';

const oldestBill = () => world.select(selectBills, contract).overdue[0];
const tapCopy = () => world.dispatch(obtainPix(contract, oldestBill()));
const setPixMode = mode => world.provider.setPixMode({ ...contract, mode });

/** Holds back each answer to `url` until `isDue()`.  */
function holdAnswers(url, isDue) {
  const answered = [];
  world.intercept(async (config, send) => {
    const answer = await send(config);
    if (config.url === url) {
      await waitFor(() => expect(isDue(answered)).toBe(true));
    }
    answered.push(config.url);
    return answer;
  });
}

/** Saves the overdue bills, then leaves the app closed while their interest grows. */
async function comeBackDaysLater() {
  jest.useFakeTimers({ advanceTimers: true });
  await world.start();
  await world.signIn(LOGINS.suspended);
  await world.runtime.refreshInBackground();
  const { amountDueCents } = oldestBill();
  world.quit();
  world.stack.clock.advance(2 * DAY);
  jest.setSystemTime(world.stack.clock.now());
  return amountDueCents;
}

test.each([
  ['the code', () => holdAnswers(LIST, answered => answered.includes(CODE))],
  [
    "today's list",
    before => holdAnswers(CODE, () => oldestBill().amountDueCents > before),
  ],
])(
  'a code asked for from an older list is made once and kept, when %s arrives first',
  async (first, orderAnswers) => {
    setPixMode('onRequest');
    orderAnswers(await comeBackDaysLater());
    const madeBefore = world.provider.countCalls(CODE);
    await world.start();

    const { offer } = await tapCopy();
    await world.runtime.refreshInBackground();
    expect((await tapCopy()).offer.code).toBe(offer.code);
    expect(world.provider.countCalls(CODE) - madeBefore).toBe(1);
  },
);

test("a code for today's amount is not held against an older list", async () => {
  setPixMode('none');
  await comeBackDaysLater();
  setPixMode('listed');
  holdAnswers(LIST, answered => answered.includes(CODE));
  await world.start();

  const { amountDueCents } = world.provider.readInvoice(contract);
  expect(await tapCopy()).toMatchObject({
    offer: { amountCents: amountDueCents },
    invoice: { amountDueCents },
  });
});

test('a bill that was paid since the older list gets no code, and says why', async () => {
  setPixMode('onRequest');
  await comeBackDaysLater();
  await world.provider.payInvoice({ ...contract, quietly: true });
  // The server learns of the payment only after it has passed a code on.
  world.intercept(async (config, send) => {
    if (config.url === LIST) {
      await waitFor(() => expect(world.provider.countCalls(CODE)).toBe(2));
    }
    return send(config);
  });
  await world.start();

  expect(await tapCopy()).toEqual({ error: { code: 'not_payable' } });
});

test('a code is asked for again when the amount changes while it is on its way', async () => {
  setPixMode('none');
  let amountChanged = true;
  holdAnswers(CODE, () => amountChanged);
  await world.start();
  await world.signIn(LOGINS.suspended);
  await world.runtime.refreshInBackground();
  setPixMode('onRequest');

  amountChanged = false;
  const copying = tapCopy();
  await waitFor(() => expect(world.provider.countCalls(CODE)).toBe(2));
  await world.provider.repriceInvoice({ ...contract, amountCents: 5000 });
  await world.dispatch(refresh('getInvoices', contract));
  amountChanged = true;

  expect((await copying).invoice.amountCents).toBe(5000);
  expect(world.provider.countCalls(CODE)).toBe(3);
});
