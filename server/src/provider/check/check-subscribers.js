import { causeOf } from '../../refusal.js';
import {
  nameRow,
  readListedRow,
  revealsDocument,
} from '../../subscribers/listed-row.js';
import { listSubscribers } from '../calls/subscribers.js';
import { failed, judged } from './findings.js';

const SAMPLE_PAGES = 5;
const SAMPLE_CONTRACTS = 3;

async function readFirstPages(platform, patienceMs) {
  const pages = [];
  let cursor;
  do {
    const page = await platform.call(listSubscribers, {
      query: cursor && { cursor },
      patienceMs,
    });
    pages.push(page.subscribers);
    cursor = page.nextCursor;
  } while (cursor && pages.length < SAMPLE_PAGES);

  const countIds = rows => new Set(rows.map(row => row?.subscriberId)).size;
  if (cursor && countIds(pages.flat()) === countIds(pages[0])) {
    throw new Error(
      `nextCursor goes on, but pages 2 to ${SAMPLE_PAGES} bring no new subscriber`,
    );
  }
  return pages.flat();
}

function sampleFrom(row, position) {
  const [contractId] = row.contractIds;
  const name = revealsDocument(contractId, row)
    ? `the contract in row ${position}`
    : `contract ${contractId}`;
  return { params: { contractId }, name };
}

function inspect(rows) {
  const faults = [];
  const samples = [];
  for (const [index, row] of rows.entries()) {
    const { fault } = readListedRow(row);
    if (fault) {
      faults.push(`${nameRow(row, index + 1)} would be skipped: ${fault}`);
    } else if (
      row.contractIds.length > 0 &&
      samples.length < SAMPLE_CONTRACTS
    ) {
      samples.push(sampleFrom(row, index + 1));
    }
  }
  if (samples.length === 0) {
    faults.push('no readable subscriber has a contract');
  }
  return {
    findings: judged(listSubscribers, faults, `rows read: ${rows.length}`),
    samples,
  };
}

/** Judges the start of the subscriber list, and picks from it the `samples` to try the other calls on. */
export const checkSubscribers = ({ platform }, patienceMs) =>
  readFirstPages(platform, patienceMs).then(inspect, error => ({
    findings: [failed(listSubscribers, causeOf(error))],
    samples: [],
  }));
