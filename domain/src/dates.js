import { tzOffset } from '@date-fns/tz/tzOffset';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// São Paulo has kept this offset all year since 2019, and Hermes cannot resolve
// a named zone without polyfills.
const SAO_PAULO = '-03:00';
const OFFSET_MS = tzOffset(SAO_PAULO, new Date(0)) * 60_000;

const wallClock = instant =>
  new Date(+new Date(instant) + OFFSET_MS).toISOString();

/** The YYYY-MM-DD that bills go by at this instant, whatever the local zone. */
export const billingDay = instant => wallClock(instant).slice(0, 10);

/** The HH:mm that goes with `billingDay`. */
export const billingTime = instant => wallClock(instant).slice(11, 16);

export const daysBetween = (fromDay, untilDay) =>
  differenceInCalendarDays(parseISO(untilDay), parseISO(fromDay));

export const shiftDay = (day, days) =>
  lightFormat(addDays(parseISO(day), days), 'yyyy-MM-dd');

export const shiftMonth = (month, months) =>
  lightFormat(addMonths(parseISO(month), months), 'yyyy-MM');

/** The instant at which this billing day gives way to the next. */
export const endOfBillingDay = day =>
  new Date(`${shiftDay(day, 1)}T00:00:00${SAO_PAULO}`);
