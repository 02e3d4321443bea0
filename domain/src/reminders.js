import { parseISO } from 'date-fns/parseISO';
import { shiftDay } from './dates.js';

const DAYS_AHEAD = [0, 3];
// Android holds 50 pending triggers and iOS 64.
const MAX_REMINDERS = 48;
// An inexact alarm may still be waiting to ring, so it stays in the plan for the rest of its day.
const LATE_MS = 15 * 3_600_000;

/**
 * One reminder a day, at 09:00 on the phone's own clock: `{day, at, due}`. Each
 * of `due` is one of the `bills` with its `daysAhead`, the most urgent first.
 */
export function planReminders(bills, now) {
  const byDay = new Map();
  for (const daysAhead of DAYS_AHEAD) {
    for (const bill of bills) {
      const day = shiftDay(bill.dueDate, -daysAhead);
      byDay.set(day, [...(byDay.get(day) ?? []), { ...bill, daysAhead }]);
    }
  }
  return [...byDay]
    .map(([day, due]) => ({ day, due, at: parseISO(`${day}T09:00`).getTime() }))
    .filter(({ at }) => at + LATE_MS > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
