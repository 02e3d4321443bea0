import { hashDocument, possibleDocuments } from '@lampejo/domain/documents';

export const findSubscribers = (db, saltedHash) =>
  db.rows(
    `SELECT provider_id AS "providerId", subscriber_id AS "subscriberId",
       contract_ids AS "contractIds"
     FROM subscriber_index WHERE doc_hash = $1 OR other_doc_hash = $1
     ORDER BY provider_id, subscriber_id`,
    [saltedHash],
  );

/** The stored hash of each valid reading of a provider's `document`: none, one or two. */
export const saltedHashesOf = (secrets, document) =>
  possibleDocuments(String(document)).map(number =>
    secrets.saltDocument(hashDocument(number)),
  );

/** With another salt, every lookup would silently find nobody. */
export async function checkSalt({ db, secrets }) {
  const indexed = await db.row('SELECT salt FROM subscriber_index LIMIT 1');
  if (indexed && indexed.salt !== secrets.saltFingerprint) {
    throw new Error(
      'DOCUMENT_SALT is not the salt that the subscriber index was built with.',
    );
  }
}

/** Signs out the contracts that have left their holder: one subscriber's, or a whole provider's. */
export const revokeLostContracts = (tx, providerId, subscriberId = null) =>
  tx.query(
    `DELETE FROM sessions USING contract_links link JOIN accounts account USING (account_id)
     WHERE sessions.link_id = link.link_id
       AND account.provider_id = $1 AND ($2::text IS NULL OR account.subscriber_id = $2)
       AND account.deletion_requested_at IS NULL
       AND NOT EXISTS (SELECT FROM held_links held WHERE held.link_id = link.link_id)`,
    [providerId, subscriberId],
  );
