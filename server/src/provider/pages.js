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

/** The rows on every page of one contract's list, as sent, within one deadline. */
export async function readPages(
  platform,
  call,
  { params, patienceMs = PATIENCE_MS },
) {
  const deadline = performance.now() + patienceMs;
  let sent = [];
  let cursor;
  let pages = 0;
  do {
    const page = await platform.call(call, {
      params,
      query: cursor && { cursor },
      patienceMs: Math.max(1, Math.round(deadline - performance.now())),
    });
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

/** One contract's list: `{rows, incomplete}`. */
export async function readList(platform, call, params) {
  const sent = await readPages(platform, call, { params });
  const rows = sent.filter(row => !rowFault(call, row));
  return { rows, incomplete: rows.length < sent.length };
}
