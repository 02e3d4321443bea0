import { readBoleto } from './boleto.js';
import { billingDay } from './dates.js';
import { isUnpaid, shownCents } from './invoices.js';
import { readPix } from './pix.js';

const chargesThisBill = ({ amountCents }, invoice) =>
  [null, invoice.amountCents, invoice.amountDueCents].includes(amountCents);

function judge(reading, invoice) {
  if (!reading) {
    return { withheld: 'malformed' };
  }
  return chargesThisBill(reading, invoice)
    ? { offer: reading }
    : { withheld: 'wrong_amount' };
}

/** `{offer}` with the code's reading when it pays this invoice, else `{withheld}` with the cause. */
export function judgePix(text, invoice) {
  const pix = readPix(text);
  return pix?.payment === null
    ? { withheld: 'pays_nothing' }
    : judge(pix, invoice);
}

export const judgeBoleto = (text, invoice) => judge(readBoleto(text), invoice);

// A code this close to its end would lapse on the way to the bank.
const EXPIRY_MARGIN_MS = 60_000;

function liveOffer({ pixCode, pixExpiresAt }, invoice, now) {
  const usableUntil = pixExpiresAt
    ? Date.parse(pixExpiresAt) - EXPIRY_MARGIN_MS
    : Infinity;
  const offer =
    pixCode && now < usableUntil && judgePix(pixCode, invoice).offer;
  return offer ? { ...offer, usableUntil } : null;
}

/**
 * The PIX reading to offer now, or null: the invoice's own code, else one that
 * was `issued` on request for this same amount.
 */
export function usablePix(invoice, issued, now) {
  if (!isUnpaid(invoice)) {
    return null;
  }
  return (
    liveOffer(invoice, invoice, now) ??
    (issued?.cents === shownCents(invoice)
      ? liveOffer(issued, invoice, now)
      : null)
  );
}

/** Whether to ask for a code. One issued with no expiry is renewed daily, and serves meanwhile. */
export function needsPix(invoice, issued, now) {
  if (!usablePix(invoice, issued, now)) {
    return isUnpaid(invoice);
  }
  return (
    !liveOffer(invoice, invoice, now) &&
    !issued.pixExpiresAt &&
    issued.issuedOn < billingDay(now)
  );
}
