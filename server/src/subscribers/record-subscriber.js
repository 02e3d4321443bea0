import { revokeLostContracts } from '../contracts/links.js';
import { Refusal } from '../refusal.js';
import { readListedRow, toIndexEntry } from './listed-row.js';

const AFTER_SYNC = { startAfter: 2 };

async function saveEntry({ secrets, clock, jobs }, tx, change) {
  const { providerId, timestamp, subscriberId } = change;
  const provider = await tx.row(
    `SELECT synced_at > $2 AS "syncedSince" FROM providers
     WHERE provider_id = $1 FOR SHARE SKIP LOCKED`,
    [providerId, timestamp],
  );
  if (!provider) {
    // A sync is replacing the index. Waiting for it would hold a connection that every provider shares.
    await jobs.enqueue(tx, recordAfterSync, change, AFTER_SYNC);
    return;
  }
  if (provider.syncedSince) {
    return;
  }
  await tx.query(
    `INSERT INTO subscriber_index AS known
       (provider_id, subscriber_id, doc_hash, other_doc_hash, salt, contract_ids, changed_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (provider_id, subscriber_id) DO UPDATE
       SET doc_hash = $3, other_doc_hash = $4, contract_ids = $6, changed_at = $7
       WHERE known.changed_at <= $7`,
    [
      providerId,
      subscriberId,
      change.docHash,
      change.otherDocHash,
      secrets.saltFingerprint,
      change.contractIds,
      timestamp,
    ],
  );
  await revokeLostContracts(tx, { providerId, subscriberId, now: clock.now() });
}

export const recordAfterSync = {
  name: 'record-subscriber',
  concurrency: 2,
  run: (context, change) =>
    context.db.transaction(tx => saveEntry(context, tx, change)),
};

/** Applies one subscriber's record, unless the index already holds a newer one. */
export async function recordSubscriber(
  context,
  tx,
  { providerId, timestamp, data },
) {
  const { documents, fault } = readListedRow(data);
  if (fault) {
    throw new Refusal('invalid', {
      fields: { 'data.document': 'is not a CPF or CNPJ' },
    });
  }
  await saveEntry(context, tx, {
    providerId,
    timestamp,
    ...toIndexEntry(context.secrets, data, documents),
  });
}
