import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billingDay, endOfBillingDay } from '../src/dates.js';
import { sortInvoices, statusOn, totalCents } from '../src/invoices.js';
import { formatMoney } from '../src/money.js';

test('a bill turns overdue at midnight in São Paulo', () => {
  const invoice = { status: 'open', dueDate: '2027-01-10' };
  assert.equal(statusOn(billingDay('2027-01-11T02:59:59Z'), invoice), 'open');
  assert.equal(
    statusOn(billingDay('2027-01-11T03:00:00Z'), invoice),
    'overdue',
  );
  assert.equal(
    endOfBillingDay('2027-01-10').toISOString(),
    '2027-01-11T03:00:00.000Z',
  );
});

test('the oldest overdue bill is the one to pay next', () => {
  const { unpaid, paid } = sortInvoices('2027-01-07', [
    { status: 'overdue', dueDate: '2027-02-10' },
    { status: 'paid', dueDate: '2026-09-10' },
    { status: 'open', dueDate: '2026-12-10' },
    { status: 'paid', dueDate: '2026-10-10' },
    { status: 'overdue', dueDate: '2026-11-10' },
  ]);
  assert.deepEqual(unpaid, [
    { status: 'overdue', dueDate: '2026-11-10' },
    { status: 'overdue', dueDate: '2026-12-10' },
    { status: 'open', dueDate: '2027-02-10' },
  ]);
  assert.deepEqual(
    paid.map(invoice => invoice.dueDate),
    ['2026-10-10', '2026-09-10'],
  );
});

test("totals use the provider's figure for today, or what was paid", () => {
  const total = totalCents([
    { status: 'overdue', amountCents: 10000, amountDueCents: 10470 },
    { status: 'paid', amountCents: 10000, amountDueCents: 1, paidCents: 9500 },
    { status: 'open', amountCents: 10000, amountDueCents: null },
  ]);
  assert.equal(total, 29970);
});

test('money reads as Brazilians write it', () => {
  assert.deepEqual([0, 5, 11990, 123456789, -500].map(formatMoney), [
    'R$ 0,00',
    'R$ 0,05',
    'R$ 119,90',
    'R$ 1.234.567,89',
    '-R$ 5,00',
  ]);
});
