import { shiftDay, shiftMonth } from './dates.js';
import { shownCents, totalCents } from './invoices.js';

const NEAR_DAYS = 45;
const CHART_MONTHS = 12;

function groupedBy(invoices, keyOf) {
  const groups = new Map();
  for (const invoice of invoices) {
    const key = keyOf(invoice);
    groups
      .set(key, groups.get(key) ?? [])
      .get(key)
      .push(invoice);
  }
  return groups;
}

/** How many of the open bills, nearest first, are worth showing unasked. */
export function nearCount(today, open) {
  const horizon = shiftDay(today, NEAR_DAYS);
  return Math.max(1, open.filter(({ dueDate }) => dueDate <= horizon).length);
}

/** Paid bills by the year they refer to, newest year first. */
export const paidByYear = paid =>
  [...groupedBy(paid, ({ referenceMonth }) => referenceMonth.slice(0, 4))]
    .map(([year, invoices]) => ({
      year,
      invoices,
      cents: totalCents(invoices),
    }))
    .sort((a, b) => b.year - a.year);

/**
 * Up to 12 months that end at the latest paid bill. `cents` is null for a month
 * with nothing paid, and `change` is null unless both it and the last had some.
 */
export function paidByMonth(paid) {
  const months = groupedBy(paid, invoice => invoice.referenceMonth);
  const centsIn = month =>
    months.has(month) ? totalCents(months.get(month)) : null;
  const known = [...months.keys()].sort();
  if (known.length === 0) {
    return [];
  }
  return Array.from({ length: CHART_MONTHS }, (_, index) =>
    shiftMonth(known.at(-1), index + 1 - CHART_MONTHS),
  )
    .filter(month => month >= known[0])
    .map(month => {
      const [cents, before] = [month, shiftMonth(month, -1)].map(centsIn);
      return {
        month,
        cents,
        change: cents === null || before === null ? null : cents - before,
      };
    });
}

/** The parts of an invoice's figure. They always add up to it, whatever the provider itemised. */
export function amountParts(invoice) {
  const items = invoice.items ?? [];
  return {
    items,
    unlistedCents: items.reduce(
      (rest, item) => rest - item.amountCents,
      invoice.amountCents,
    ),
    adjustmentCents: shownCents(invoice) - invoice.amountCents,
  };
}

/**
 * How a bill differs from the month before, fees aside. Null unless each month
 * has exactly one bill, since an extra charge has nothing to be compared with.
 */
export function changeFromMonthBefore(invoice, invoices) {
  const standing = invoices.filter(({ status }) => status !== 'cancelled');
  const inMonth = month =>
    standing.filter(({ referenceMonth }) => referenceMonth === month);
  const earlier = inMonth(shiftMonth(invoice.referenceMonth, -1));
  if (earlier.length !== 1 || inMonth(invoice.referenceMonth).length !== 1) {
    return null;
  }
  const [before] = earlier;
  const onlyIn = (one, other) =>
    one.items && other.items
      ? one.items
          .map(item => item.description)
          .filter(name => !other.items.some(item => item.description === name))
      : [];
  return {
    cents: invoice.amountCents - before.amountCents,
    added: onlyIn(invoice, before),
    removed: onlyIn(before, invoice),
  };
}
