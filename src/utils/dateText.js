import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { t } from 'i18next';

const HALF_YEAR_MS = 180 * 24 * 3_600_000;
const NEARBY_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

// Days and months are YYYY-MM-DD and YYYY-MM texts, which no time zone can shift.

/** "10/01/2027" */
export const fullDay = day => day.split('-').reverse().join('/');

/** "10/01" */
export const shortDay = day => fullDay(day).slice(0, 5);

/** "janeiro" */
export const monthName = month =>
  t(`common.months.${Number(month.slice(5, 7)) - 1}`);

/** "janeiro de 2026" */
export const monthAndYear = month =>
  t('invoices.monthOfYear', {
    month: monthName(month),
    year: month.slice(0, 4),
  });

/** The month, with its year when it is far enough to be taken for another. */
export function monthText(month) {
  const isNear = Math.abs(Date.parse(month) - Date.now()) < HALF_YEAR_MS;
  return isNear ? monthName(month) : monthAndYear(month);
}

// Instants are shown on the phone's own clock.

/** "14:32" */
export const clockTime = instant => lightFormat(instant, 'HH:mm');

/** "14:32:05" */
export const exactTime = instant => lightFormat(instant, 'HH:mm:ss');

/** "12/11, 14:32" */
export const dayAndTime = instant => lightFormat(instant, 'dd/MM, HH:mm');

/** "às 14:32", "ontem, às 14:32" or "em 12/11, às 14:32", with the year when it is another. */
export function momentText(instant) {
  const date = new Date(instant);
  const now = new Date();
  return t(
    `common.moment.${NEARBY_DAYS[differenceInCalendarDays(date, now)] ?? 'other'}`,
    {
      time: clockTime(date),
      date: lightFormat(
        date,
        date.getFullYear() === now.getFullYear() ? 'dd/MM' : 'dd/MM/yyyy',
      ),
    },
  );
}
