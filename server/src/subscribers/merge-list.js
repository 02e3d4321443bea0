import { revokeLostContracts } from '../contracts/links.js';

// In each statement $1 is the provider and $2 the sync's start. What an event changed since then stays.

// An id that now has another document has lost its subscriber just the same.
const COUNT_LEAVING = `
  SELECT count(*)::int AS known, count(*) FILTER (
    WHERE changed_at < $2 AND (listed.subscriber_id IS NULL OR (
      listed.contract_ids IS NOT NULL
      AND known.doc_hash IS DISTINCT FROM listed.doc_hash
    )))::int AS leaving
  FROM subscriber_index known LEFT JOIN listed USING (subscriber_id)
  WHERE provider_id = $1 AND known.doc_hash IS NOT NULL`;

// Rows that only marked a removal go too: from now on, synced_at holds older events back.
const REMOVE_UNLISTED = `
  WITH gone AS (
    DELETE FROM subscriber_index known
    WHERE provider_id = $1 AND changed_at < $2 AND NOT EXISTS (
      SELECT FROM listed
      WHERE subscriber_id = known.subscriber_id AND contract_ids IS DISTINCT FROM '{}')
    RETURNING doc_hash)
  SELECT count(doc_hash)::int AS removed FROM gone`;

const SAVE_CHANGED = `
  INSERT INTO subscriber_index AS known
    (provider_id, changed_at, salt, subscriber_id, doc_hash, other_doc_hash, contract_ids)
  SELECT $1, $2, $3, * FROM (
    SELECT * FROM listed WHERE doc_hash IS NOT NULL
    EXCEPT
    SELECT subscriber_id, doc_hash, other_doc_hash, contract_ids
    FROM subscriber_index WHERE provider_id = $1
  ) changed
  ON CONFLICT (provider_id, subscriber_id) DO UPDATE
    SET changed_at = $2, doc_hash = excluded.doc_hash,
      other_doc_hash = excluded.other_doc_hash, contract_ids = excluded.contract_ids
    WHERE known.changed_at < $2`;

/** Makes the provider's index match the table `listed`, as of `startedAt`. */
export async function mergeList(
  { secrets, clock },
  tx,
  { providerId, startedAt, allowMassRemoval },
) {
  const scope = [providerId, startedAt];
  // This row's lock also makes the provider's subscriber events wait their turn.
  await tx.query(
    'UPDATE providers SET synced_at = $2 WHERE provider_id = $1',
    scope,
  );

  const { known, leaving } = await tx.row(COUNT_LEAVING, scope);
  if (leaving > known / 2 && !allowMassRemoval) {
    throw new Error(
      `it would remove ${leaving} of ${known} subscribers. If they really left, sync with --allow-mass-removal`,
    );
  }
  const { removed } = await tx.row(REMOVE_UNLISTED, scope);
  const { rowCount: changed } = await tx.query(SAVE_CHANGED, [
    ...scope,
    secrets.saltFingerprint,
  ]);
  await revokeLostContracts(tx, { providerId, now: clock.now() });

  const { indexed } = await tx.row(
    'SELECT count(doc_hash)::int AS indexed FROM subscriber_index WHERE provider_id = $1',
    [providerId],
  );
  return { indexed, changed, removed };
}
