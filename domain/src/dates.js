import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// São Paulo has kept this offset all year since 2019, and Hermes cannot resolve
// a named zone without polyfills.
const SAO_PAULO = '-03:00';

const toDay = date => lightFormat(date, 'yyyy-MM-dd');

export const inSaoPaulo = instant => new TZDate(new Date(instant), SAO_PAULO);

/** The YYYY-MM-DD that bills go by at this instant, whatever the local zone. */
export const billingDay = instant => toDay(inSaoPaulo(instant));

export const daysBetween = (fromDay, untilDay) =>
  differenceInCalendarDays(parseISO(untilDay), parseISO(fromDay));

export const shiftDay = (day, days) => toDay(addDays(parseISO(day), days));

export const shiftMonth = (month, months) =>
  lightFormat(addMonths(parseISO(month), months), 'yyyy-MM');

/** The instant at which this billing day gives way to the next. */
export const endOfBillingDay = day =>
  new Date(`${shiftDay(day, 1)}T00:00:00${SAO_PAULO}`);
