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
