import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from '../src/dates.js';
import { planReminders } from '../src/reminders.js';

const local = time => new Date(time).getTime();
const outline = plan =>
  plan.map(({ day, due }) => [day, ...due.map(({ daysAhead }) => daysAhead)]);

test('reminders of one day are merged, the most urgent bill first', () => {
  const bills = [{ dueDate: '2027-01-13' }, { dueDate: '2027-01-10' }];
  assert.deepEqual(outline(planReminders(bills, local('2027-01-08T08:00'))), [
    ['2027-01-10', 0, 3],
    ['2027-01-13', 0],
  ]);
});

test("today's reminder stays planned past 09:00, since its alarm may be late", () => {
  const plan = planReminders(
    [{ dueDate: '2027-01-10' }],
    local('2027-01-10T09:20'),
  );
  assert.deepEqual(
    plan.map(({ at }) => at),
    [local('2027-01-10T09:00')],
  );
});

test("the nearest are kept within the systems' caps", () => {
  const bills = Array.from({ length: 90 }, (_, days) => ({
    dueDate: shiftDay('2027-06-01', -days),
  }));
  const plan = planReminders(bills, local('2027-01-01T00:00'));
  assert.deepEqual([plan.length, plan[0].day], [48, '2027-03-01']);
});
