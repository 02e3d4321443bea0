import { Refusal } from '../refusal.js';

// A link is one account's hold on one contract. A session has the same four fields.
export const LINK_COLUMNS = `link_id AS "linkId", account_id AS "accountId",
  provider_id AS "providerId", contract_id AS "contractId"`;

export const findLink = (db, linkId) =>
  db.row(`SELECT ${LINK_COLUMNS} FROM held_links WHERE link_id = $1`, [linkId]);

/** The accounts that hold a contract now: none until someone has signed in to it. */
export const linksOfContract = (db, providerId, contractId) =>
  db.rows(
    `SELECT ${LINK_COLUMNS} FROM held_links WHERE provider_id = $1 AND contract_id = $2`,
    [providerId, contractId],
  );

/** Signs out the contracts that have left their holder: one subscriber's, or a whole provider's. */
export const revokeLostContracts = (
  tx,
  { providerId, subscriberId = null, now },
) =>
  tx.query(
    `WITH standing AS (
       SELECT link.link_id, held.link_id IS NULL AS lost
       FROM contract_links link
       JOIN accounts account USING (account_id)
       LEFT JOIN held_links held USING (link_id)
       WHERE account.provider_id = $1 AND ($2::text IS NULL OR account.subscriber_id = $2)
         AND account.deletion_requested_at IS NULL
     ), dated AS (
       UPDATE contract_links link SET lost_at = CASE WHEN lost THEN $3::timestamptz END
       FROM standing WHERE link.link_id = standing.link_id AND lost = (lost_at IS NULL)
     )
     DELETE FROM sessions USING standing WHERE sessions.link_id = standing.link_id AND lost`,
    [providerId, subscriberId, now],
  );

/** Makes writers to one link take turns, and refuses if it has just been erased. */
export async function lockLink(tx, { linkId }) {
  if (
    !(await tx.row(
      'SELECT 1 FROM contract_links WHERE link_id = $1 FOR NO KEY UPDATE',
      [linkId],
    ))
  ) {
    throw new Refusal('session_revoked');
  }
}
