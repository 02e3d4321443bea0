import { Refusal } from '../refusal.js';
import { listOf, optional, record, text } from '../schema.js';
import { ajv } from '../validation.js';

const MAX_PAGES = 200;
const MAX_ROWS = 5000;
const PATIENCE_MS = 10_000;

/**
 * Describes a call that answers `{[list]: [row], nextCursor}`. Rows are checked
 * one by one, so that an unreadable row never hides the others.
 */
export const listCall = ({ list, ...call }) => ({
  ...call,
  list,
  method: 'GET',
  answer: record({ [list]: listOf({}), nextCursor: optional(text) }),
});

const tooLong = () =>
  new Refusal('provider_unavailable', {
    cause: new Error(`the list is over ${MAX_PAGES} pages or ${MAX_ROWS} rows`),
  });

/** Every page of one contract's list, within one deadline: `{rows, incomplete}`. */
export async function readList(platform, call, params) {
  const deadline = performance.now() + PATIENCE_MS;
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
      throw tooLong();
    }
  } while (cursor);

  const rows = sent.filter(row => ajv.validate(call.row, row));
  return { rows, incomplete: rows.length < sent.length };
}
