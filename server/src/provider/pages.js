import { listOf, optional, record, text } from '../schema.js';
import { firstFault } from '../validation.js';

const MAX_PAGES = 200;
const MAX_ROWS = 5000;
const PATIENCE_MS = 10_000;

/**
 * Describes a call that answers `{[list]: [row], nextCursor}`. Rows are checked
 * one by one, so that an unreadable row never hides the others.
 */
export const listCall = ({ list, rowExtras = {}, ...call }) => ({
  ...call,
  list,
  method: 'GET',
  answer: record({ [list]: listOf({}), nextCursor: optional(text) }),
  extras: record(rowExtras),
  eachExtra: Object.entries(rowExtras).map(([name, schema]) => [
    name,
    record({ [name]: schema }),
  ]),
});

/** Why a row cannot be read, or null. */
export const rowFault = (call, row) => firstFault(call.row, row, 'the row');

/** What is wrong with the extras of a readable row, by name. */
export function extraFaults(call, row) {
  const suspects = firstFault(call.extras, row) ? call.eachExtra : [];
  return Object.fromEntries(
    suspects
      .map(([name, schema]) => [name, firstFault(schema, row)])
      .filter(([, fault]) => fault),
  );
}

/**
 * The rows on every page of one contract's list, within one deadline, or null
 * once `isKnown` recognizes a page's bytes.
 */
export async function readRows(
  platform,
  call,
  { params, isKnown, patienceMs = PATIENCE_MS },
) {
  const deadline = performance.now() + patienceMs;
  let sent = [];
  let cursor;
  let pages = 0;
  do {
    const page = await platform.call(call, {
      params,
      query: cursor && { cursor },
      isKnown,
      patienceMs: Math.max(1, Math.round(deadline - performance.now())),
    });
    if (!page) {
      return null;
    }
    sent = sent.concat(page[call.list]);
    cursor = page.nextCursor;
    if (++pages > MAX_PAGES || sent.length > MAX_ROWS) {
      throw platform.failure(
        call,
        new Error(`the list is over ${MAX_PAGES} pages or ${MAX_ROWS} rows`),
      );
    }
  } while (cursor);
  return sent;
}

/** One contract's list, `{rows, incomplete}`, or null as for `readRows`. */
export async function readList(platform, call, params, isKnown) {
  const sent = await readRows(platform, call, { params, isKnown });
  if (!sent) {
    return null;
  }
  const rows = sent.filter(row => !rowFault(call, row));
  // Taken for an answer, it would replace the last good list with an empty one.
  if (rows.length === 0 && sent.length > 0) {
    throw platform.failure(
      call,
      new Error(`no row is readable: ${rowFault(call, sent[0])}`),
    );
  }
  return { rows, incomplete: rows.length < sent.length };
}
