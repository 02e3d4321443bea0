import { findSessions } from '../auth/sessions.js';

const JOB_SUBJECT =
  "coalesce(data ->> 'linkId', data ->> 'ticketId', data ->> 'attachmentId')";

/** Erases every account that asked for it. The job itself names nobody. */
export const eraseAccounts = {
  name: 'erase-accounts',
  concurrency: 1,
  // The schedule picks up an erasure that ran out of retries.
  cron: '15 * * * *',

  run: ({ db }) =>
    db.query(
      `WITH erased AS (
         DELETE FROM accounts WHERE deletion_requested_at IS NOT NULL RETURNING account_id
       ), named AS (
         SELECT unnest(ARRAY[link_id::text, ticket_id, attachment_id]) AS id
         FROM erased JOIN contract_links USING (account_id)
         LEFT JOIN tickets USING (link_id) LEFT JOIN attachments USING (ticket_id)
       ), waiting AS (
         DELETE FROM pgboss.job WHERE ${JOB_SUBJECT} IN (SELECT id FROM named)
       )
       DELETE FROM pgboss.archive WHERE ${JOB_SUBJECT} IN (SELECT id FROM named)`,
    ),
};

/**
 * Signs the caller's document out on every phone, and marks for erasure those of
 * its accounts that this phone holds a live token for.
 */
export async function requestDeletion(
  { db, clock, jobs },
  session,
  alsoTokens,
) {
  const now = clock.now();
  const live = (await findSessions(db, alsoTokens)).filter(
    other => other?.expiresAt > now,
  );
  const accountIds = [session, ...live].map(({ accountId }) => accountId);

  await db.transaction(async tx => {
    const phones = await tx.rows(
      `WITH own AS (
         SELECT account_id FROM accounts
         WHERE doc_hash = (SELECT doc_hash FROM accounts WHERE account_id = $1)
       ), marked AS (
         UPDATE accounts SET deletion_requested_at = $3, password_hash = NULL
         WHERE account_id IN (SELECT * FROM own) AND account_id = ANY ($2)
         RETURNING doc_hash, provider_id
       ), attempts AS (
         DELETE FROM sign_in_attempts WHERE (doc_hash, provider_id) IN (SELECT * FROM marked)
       )
       DELETE FROM sessions USING own JOIN contract_links link USING (account_id)
       WHERE sessions.link_id = link.link_id RETURNING device_id AS "deviceId"`,
      [session.accountId, accountIds, now],
    );
    // A push token stays only where it also serves another person's contract.
    await tx.query(
      `DELETE FROM push_installs install WHERE device_id = ANY ($1)
         AND NOT EXISTS (SELECT FROM push_registrations WHERE install_id = install.install_id)`,
      [phones.map(({ deviceId }) => deviceId)],
    );
    await jobs.enqueue(tx, eraseAccounts, {});
  });
}
