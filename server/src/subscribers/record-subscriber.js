import { revokeLostContracts } from '../contracts/links.js';
import { Refusal } from '../refusal.js';
import { saltedHashesOf } from './subscriber-index.js';

/** Applies one subscriber's record, unless the index already holds a newer one. */
export async function recordSubscriber(
  { secrets, clock },
  tx,
  { providerId, timestamp, data },
) {
  const { subscriberId, document } = data;
  const contractIds = [...new Set(data.contractIds)];
  const hashes =
    contractIds.length > 0 ? saltedHashesOf(secrets, document) : [];
  if (contractIds.length > 0 && hashes.length === 0) {
    throw new Refusal('invalid', {
      fields: { 'data.document': 'is not a CPF or CNPJ' },
    });
  }

  // The lock waits out a sync that is replacing the index right now.
  const { syncedAt } = await tx.row(
    'SELECT synced_at AS "syncedAt" FROM providers WHERE provider_id = $1 FOR SHARE',
    [providerId],
  );
  if (syncedAt > timestamp) {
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
      hashes[0],
      hashes[1],
      secrets.saltFingerprint,
      contractIds,
      timestamp,
    ],
  );
  await revokeLostContracts(tx, { providerId, subscriberId, now: clock.now() });
}
