import { hashToken, newToken } from '../secrets.js';

const HOUR_MS = 3_600_000;
const IDLE_LIFE_MS = 90 * 24 * HOUR_MS;
const PROVISIONAL_LIFE_MS = HOUR_MS;
// Use pushes the expiry back at most this often, which spares a write per request.
const RENEW_EVERY_MS = HOUR_MS;

/** Returns a new token. A provisional one was granted without the provider's word. */
export async function openSession(tx, { linkId, deviceId, provisional, now }) {
  const token = newToken();
  const expiresAt = new Date(
    +now + (provisional ? PROVISIONAL_LIFE_MS : IDLE_LIFE_MS),
  );
  await tx.query(
    `INSERT INTO sessions (token_hash, link_id, device_id, created_at, expires_at, renewable)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [hashToken(token), linkId, deviceId, now, expiresAt, !provisional],
  );
  return token;
}

/** The session of each token, expired or not, and undefined for an unknown token. */
export async function findSessions(db, tokens) {
  const hashes = tokens.map(hashToken);
  const rows = await db.rows({
    name: 'find-sessions',
    text: `SELECT token_hash AS "tokenHash", session_id AS "sessionId", link_id AS "linkId",
             account_id AS "accountId", provider_id AS "providerId", contract_id AS "contractId",
             expires_at AS "expiresAt", renewable
           FROM sessions JOIN contract_links USING (link_id) WHERE token_hash = ANY ($1)`,
    values: [hashes],
  });
  const byHash = new Map(rows.map(row => [row.tokenHash, row]));
  return hashes.map(tokenHash => byHash.get(tokenHash));
}

export const isDueForRenewal = (session, now) =>
  session.renewable && session.expiresAt - now < IDLE_LIFE_MS - RENEW_EVERY_MS;

export const renewSession = (db, { sessionId }, now) =>
  db.query(
    'UPDATE sessions SET expires_at = $2 WHERE session_id = $1 AND renewable',
    [sessionId, new Date(+now + IDLE_LIFE_MS)],
  );

export const revokeSession = (db, { sessionId }) =>
  db.query('DELETE FROM sessions WHERE session_id = $1', [sessionId]);
