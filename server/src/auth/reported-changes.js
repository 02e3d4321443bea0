import { revokeLostContracts } from '../contracts/links.js';

/** Ends what the old password opened. What was opened after the change stays. */
async function expireOldPassword(
  tx,
  { providerId, subscriberId },
  { changedAt, now },
) {
  await tx.query(
    `WITH account AS (
       UPDATE accounts
       SET password_hash = CASE WHEN password_verified_at > $3 THEN password_hash END
       WHERE provider_id = $1 AND subscriber_id = $2 AND deletion_requested_at IS NULL
       RETURNING account_id, password_hash IS NULL AS hash_dropped)
     UPDATE sessions SET expires_at = least(expires_at, $3, $4), renewable = false
     FROM account JOIN contract_links link USING (account_id)
     WHERE sessions.link_id = link.link_id
       AND (created_at <= $3 OR (hash_dropped AND NOT renewable))`,
    [providerId, subscriberId, changedAt, now],
  );
}

export async function applyPasswordChange(
  { clock },
  tx,
  { providerId, timestamp, data: { subscriberId } },
) {
  const now = clock.now();
  await tx.query(
    `UPDATE subscriber_index
     SET password_changed_at = greatest(password_changed_at, least($3::timestamptz, $4))
     WHERE provider_id = $1 AND subscriber_id = $2`,
    [providerId, subscriberId, timestamp, now],
  );
  await expireOldPassword(
    tx,
    { providerId, subscriberId },
    { changedAt: timestamp, now },
  );
}

/**
 * Applies to a sign-in's new tokens what the provider reported `since` it began,
 * which found nothing to end at the time.
 */
export async function applyChangesSince({ db, clock }, subscriber, since) {
  const now = clock.now();
  // The lock waits for a report that is being applied right now.
  const indexed = await db.row(
    `SELECT password_changed_at AS "changedAt" FROM subscriber_index
     WHERE provider_id = $1 AND subscriber_id = $2 FOR SHARE`,
    [subscriber.providerId, subscriber.subscriberId],
  );
  if (indexed?.changedAt > since) {
    await expireOldPassword(db, subscriber, { ...indexed, now });
  }
  await revokeLostContracts(db, { ...subscriber, now });
}
