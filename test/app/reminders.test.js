import { shiftDay } from '@lampejo/domain/dates';
import { screen, waitFor } from '@testing-library/react-native';
import { refresh } from '../../src/api/api';
import { markAsPaid } from '../../src/store/bills';
import { unlinkContracts } from '../../src/store/links';
import { setCategory } from '../../src/store/pushRegistration';
import { LOGINS, setUpWorld } from '../support/world';

const world = setUpWorld();
const [contract] = LOGINS.twoProviders.contracts;
const remindersNumber = count =>
  waitFor(() => expect(world.phone.reminders).toHaveLength(count));

beforeEach(async () => {
  await world.start();
  await world.signIn(LOGINS.twoProviders);
  await remindersNumber(2);
});

test("a bill is recalled 3 days ahead and on the day, at 09:00 on the phone's clock", () => {
  const { dueDate } = world.provider.readInvoice(contract);
  expect(world.phone.reminders).toMatchObject([
    {
      at: new Date(`${shiftDay(dueDate, -3)}T09:00`).getTime(),
      title: 'Sua fatura vence em 3 dias',
    },
    {
      at: new Date(`${dueDate}T09:00`).getTime(),
      title: 'Sua fatura vence hoje',
    },
  ]);
});

const atProvider = action => async () => {
  await world.provider[action]({ ...contract, quietly: true });
  await world.dispatch(refresh('getInvoices', contract));
};

test.each([
  ['the bill is paid', atProvider('payInvoice')],
  ['the bill is cancelled', atProvider('cancelInvoice')],
  [
    'the bill is marked as paid',
    () =>
      world.dispatch(
        markAsPaid(contract, world.provider.readInvoice(contract), true),
      ),
  ],
  ['the category is off', () => world.dispatch(setCategory('due', false))],
  ['the contract signs out', () => world.dispatch(unlinkContracts([contract]))],
])('reminders are withdrawn when %s', async (situation, bringAbout) => {
  await bringAbout();
  await remindersNumber(0);
});

test('"Copiar PIX" on a reminder copies the code offline too', async () => {
  world.phone.network.set('none');
  await world.launch();
  world.phone.press(world.phone.reminders[0], 'copyPix');
  await waitFor(() =>
    expect(world.phone.clipboard).toBe(
      world.provider.readInvoice(contract).pixCode,
    ),
  );
});

test('"Copiar PIX" on a reminder for a bill paid meanwhile copies nothing', async () => {
  const [reminder] = world.phone.reminders;
  world.quit();
  await world.provider.payInvoice({ ...contract, quietly: true });
  await world.launch();
  world.phone.press(reminder, 'copyPix');
  expect(await screen.findByText('Pagamento confirmado')).toBeOnTheScreen();
  expect(world.phone.clipboard).toBe('');
});
