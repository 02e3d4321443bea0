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

/** Every page of one contract's list, within one deadline. */
export async function readPages(
  platform,
  call,
  { params, lastPages = [], patienceMs = PATIENCE_MS },
) {
  const deadline = performance.now() + patienceMs;
  const pages = [];
  let cursor;
  let rowCount = 0;
  do {
    const page = await platform.call(call, {
      params,
      query: cursor && { cursor },
      last: lastPages[pages.length],
      patienceMs: Math.max(1, Math.round(deadline - performance.now())),
    });
    pages.push(page);
    rowCount += page[call.list].length;
    cursor = page.nextCursor;
    if (pages.length > MAX_PAGES || rowCount > MAX_ROWS) {
      throw platform.failure(
        call,
        new Error(`the list is over ${MAX_PAGES} pages or ${MAX_ROWS} rows`),
      );
    }
  } while (cursor);
  return pages;
}

export const rowsOn = (call, pages) =>
  [].concat(...pages.map(page => page[call.list]));

/** One contract's list: `{rows, incomplete}`. It is the `last` one itself if no byte has changed. */
export async function readList(platform, call, params, last) {
  const pages = await readPages(platform, call, {
    params,
    lastPages: last?.pages,
  });
  if (pages.every((page, index) => page === last?.pages[index])) {
    return last;
  }
  const sent = rowsOn(call, pages);
  const rows = sent.filter(row => !rowFault(call, row));
  // Taken for an answer, it would replace the last good list with an empty one.
  if (rows.length === 0 && sent.length > 0) {
    throw platform.failure(
      call,
      new Error(`no row is readable: ${rowFault(call, sent[0])}`),
    );
  }
  return { pages, rows, incomplete: rows.length < sent.length };
}
