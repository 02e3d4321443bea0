import { LINK_COLUMNS } from '../contracts/links.js';

/**
 * Finds or starts the subscriber's account, and returns a link for each of its
 * contracts. `verified` carries the hash of a password that the provider accepted.
 */
export const linkContracts = (db, subscriber, { saltedHash, verified, now }) =>
  db.transaction(async tx => {
    const { providerId, subscriberId, contractIds } = subscriber;
    // An id that the provider gave to another document is another person.
    await tx.query(
      `DELETE FROM accounts account USING subscriber_index subscriber
       WHERE (account.provider_id, account.subscriber_id) = ($1, $2)
         AND (subscriber.provider_id, subscriber.subscriber_id) = ($1, $2)
         AND account.deletion_requested_at IS NULL
         AND account.doc_hash <> subscriber.doc_hash
         AND account.doc_hash IS DISTINCT FROM subscriber.other_doc_hash`,
      [providerId, subscriberId],
    );
    const { accountId } = await tx.row(
      `INSERT INTO accounts AS known
         (provider_id, subscriber_id, doc_hash, password_hash, password_verified_at, created_at)
       VALUES ($1, $2, $3, $4, $5, $5)
       ON CONFLICT (provider_id, subscriber_id) WHERE deletion_requested_at IS NULL DO UPDATE SET
         password_hash = CASE WHEN $6 THEN $4 ELSE known.password_hash END,
         password_verified_at = CASE WHEN $6 THEN $5 ELSE known.password_verified_at END
       RETURNING account_id AS "accountId"`,
      [
        providerId,
        subscriberId,
        saltedHash,
        verified?.passwordHash,
        now,
        Boolean(verified),
      ],
    );
    await tx.query(
      `INSERT INTO contract_links (account_id, provider_id, contract_id)
       SELECT $1, $2, unnest($3::text[]) ON CONFLICT DO NOTHING`,
      [accountId, providerId, contractIds],
    );
    return tx.rows(
      `SELECT ${LINK_COLUMNS} FROM held_links WHERE account_id = $1
       ORDER BY array_position($2, contract_id)`,
      [accountId, contractIds],
    );
  });
