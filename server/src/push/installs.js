import { Refusal } from '../refusal.js';
import { hashToken, newToken } from '../secrets.js';

export async function issuePushToken({ db, clock }, deviceId) {
  const pushToken = newToken();
  await db.query(
    'INSERT INTO push_installs (token_hash, device_id, created_at) VALUES ($1, $2, $3)',
    [hashToken(pushToken), deviceId, clock.now()],
  );
  return pushToken;
}

/** Ties a contract to an install's feed for as long as this session lasts. */
export async function registerPush(
  { db },
  { linkId, sessionId },
  { pushToken, categories },
) {
  const { rowCount } = await db.query(
    `INSERT INTO push_registrations (install_id, link_id, session_id, categories)
     SELECT install_id, $2, $3, $4 FROM push_installs WHERE token_hash = $1
     ON CONFLICT (install_id, link_id) DO UPDATE SET session_id = $3, categories = $4`,
    [hashToken(pushToken), linkId, sessionId, categories],
  );
  if (rowCount === 0) {
    throw new Refusal('not_found', {
      message: 'The push token is not known. Ask for a new one.',
    });
  }
}
