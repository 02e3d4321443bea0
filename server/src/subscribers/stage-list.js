import { listSubscribers } from '../provider/calls/subscribers.js';
import {
  hasReadableId,
  nameRow,
  readListedRow,
  toIndexEntry,
} from './listed-row.js';

// Hashing this many rows holds the event loop for only a few milliseconds.
const BATCH_ROWS = 500;
const MAX_ROWS = 10_000_000;
const MAX_PAGES_WITHOUT_NEWS = 100;

// A skipped row is staged with its id alone, which keeps its subscriber as they were.
const CREATE_LISTED = `CREATE TEMPORARY TABLE listed (
  subscriber_id text PRIMARY KEY, doc_hash bytea, other_doc_hash bytea, contract_ids text[])`;

const INSERT_LISTED = `INSERT INTO listed
  SELECT * FROM json_to_recordset($1) AS entry
    ("subscriberId" text, "docHash" bytea, "otherDocHash" bytea, "contractIds" text[])
  ON CONFLICT DO NOTHING`;

/** Copies a provider's whole list into the temporary table `listed`, holding one page at a time. */
export async function stageList(
  { directory, secrets },
  connection,
  { providerId, signal, onProgress, onSkip },
) {
  const counts = { read: 0, staged: 0, skipped: 0, repeated: 0 };

  function entriesOf(row) {
    const { documents, fault } = readListedRow(row);
    counts.read += 1;
    if (!fault) {
      return [toIndexEntry(secrets, row, documents)];
    }
    counts.skipped += 1;
    onSkip?.({ row: nameRow(row, counts.read), cause: fault });
    return hasReadableId(row) ? [{ subscriberId: row.subscriberId }] : [];
  }

  async function stagePage(rows) {
    for (let start = 0; start < rows.length; start += BATCH_ROWS) {
      const entries = rows.slice(start, start + BATCH_ROWS).flatMap(entriesOf);
      const { rowCount } = await connection.query(INSERT_LISTED, [
        JSON.stringify(entries),
      ]);
      counts.staged += rowCount;
      counts.repeated += entries.length - rowCount;
    }
  }

  await connection.query(CREATE_LISTED);
  let cursor;
  let pagesWithoutNews = 0;
  do {
    signal?.throwIfAborted();
    const stagedBefore = counts.staged;
    const page = await directory
      .get(providerId)
      .platform.call(listSubscribers, { query: cursor && { cursor } });
    await stagePage(page.subscribers);
    cursor = page.nextCursor;

    pagesWithoutNews = counts.staged > stagedBefore ? 0 : pagesWithoutNews + 1;
    if (pagesWithoutNews >= MAX_PAGES_WITHOUT_NEWS) {
      throw new Error(
        `the list does not end, as ${MAX_PAGES_WITHOUT_NEWS} pages in a row brought no new subscriber`,
      );
    }
    if (counts.read > MAX_ROWS) {
      throw new Error(`the list is over ${MAX_ROWS} rows`);
    }
    onProgress?.({ read: counts.read, isLast: !cursor });
  } while (cursor);

  // Autovacuum cannot see a temporary table, and the merge needs its statistics.
  await connection.query('ANALYZE listed');
  return counts;
}
