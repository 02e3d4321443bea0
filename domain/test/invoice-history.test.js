import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  amountParts,
  changeFromMonthBefore,
  paidByMonth,
  paidByYear,
} from '../src/invoice-history.js';

const paid = (referenceMonth, amountCents, rest) => ({
  status: 'paid',
  referenceMonth,
  amountCents,
  ...rest,
});

test('the chart adds up a month, shows a gap as a gap, and holds 12 months at most', () => {
  const bills = [
    paid('2027-01', 100),
    paid('2027-01', 30),
    paid('2026-12', 100),
    paid('2026-10', 90),
  ];
  assert.deepEqual(paidByMonth(bills), [
    { month: '2026-10', cents: 90, change: null },
    { month: '2026-11', cents: null, change: null },
    { month: '2026-12', cents: 100, change: null },
    { month: '2027-01', cents: 130, change: 30 },
  ]);
  assert.equal(paidByMonth([...bills, paid('2020-01', 1)])[0].month, '2026-02');
  assert.deepEqual(
    paidByYear(bills).map(({ year, cents }) => [year, cents]),
    [
      ['2027', 130],
      ['2026', 190],
    ],
  );
});

test('the parts of an amount add up, even when the items do not', () => {
  const bill = {
    status: 'open',
    amountCents: 100,
    amountDueCents: 95,
    items: [{ amountCents: 80 }],
  };
  assert.deepEqual(amountParts(bill), {
    items: bill.items,
    unlistedCents: 20,
    adjustmentCents: -5,
  });
});

test('a bill is compared with the month before only when that is one bill', () => {
  const plan = { description: 'Plano' };
  const january = paid('2027-01', 135, {
    items: [plan, { description: 'Visita' }],
  });
  const december = paid('2026-12', 100, { items: [plan] });
  const cancelled = { ...december, status: 'cancelled' };
  assert.deepEqual(
    changeFromMonthBefore(january, [january, december, cancelled]),
    { cents: 35, added: ['Visita'], removed: [] },
  );
  assert.equal(
    changeFromMonthBefore(january, [january, december, december]),
    null,
  );
  assert.equal(changeFromMonthBefore(january, [january, cancelled]), null);
});
