export const findSubscribers = (db, saltedHash) =>
  db.rows(
    `SELECT provider_id AS "providerId", subscriber_id AS "subscriberId",
       contract_ids AS "contractIds"
     FROM subscriber_index WHERE doc_hash = $1 OR other_doc_hash = $1
     ORDER BY provider_id, subscriber_id`,
    [saltedHash],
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
