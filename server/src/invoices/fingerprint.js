// A stored list's fingerprint lets any process recognize the provider's answer
// without parsing or checking it again. It is `{pages, from, through}`: the
// pages' hashes, and the days on which the list's statuses are right.
import { hash } from 'node:crypto';
import { createRequire } from 'node:module';

// Another release may check codes by other rules.
const { version } = createRequire(import.meta.url)('../../package.json');

const FOR_EVER = '9999-12-31';

export const holdsOn = (today, fingerprint) =>
  Boolean(fingerprint) &&
  fingerprint.from <= today &&
  today <= fingerprint.through;

/** Follows one reading of a list, page by page. */
export function traceList(today, known) {
  let pages = version;
  return {
    /** Whether this page completes the known list. */
    isKnown(bytes) {
      pages += ` ${hash('sha256', bytes, 'base64url')}`;
      return holdsOn(today, known) && pages === known.pages;
    },

    fingerprintOf(invoices) {
      const [through = FOR_EVER] = invoices
        .filter(({ status }) => status === 'open')
        .map(({ dueDate }) => dueDate)
        .sort();
      return { pages, from: today, through };
    },
  };
}
