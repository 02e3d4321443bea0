import bcrypt from 'bcrypt';
import { verifyPassword } from '../provider/calls/subscribers.js';

const BCRYPT_COST = 10;
const BCRYPT_MAX_BYTES = 72;

// bcrypt ignores the rest, so a longer password would be opened by its prefix.
const fitsBcrypt = password => Buffer.byteLength(password) <= BCRYPT_MAX_BYTES;

export const hashPassword = async password =>
  fitsBcrypt(password) ? bcrypt.hash(password, BCRYPT_COST) : null;

async function checkStoredHash(
  db,
  { providerId, subscriberId },
  { saltedHash, password },
) {
  const account = await db.row(
    `SELECT account_id AS "accountId", password_hash AS "passwordHash" FROM accounts
     WHERE provider_id = $1 AND subscriber_id = $2 AND doc_hash = $3
       AND password_hash IS NOT NULL AND deletion_requested_at IS NULL`,
    [providerId, subscriberId, saltedHash],
  );
  const matches =
    Boolean(account) &&
    fitsBcrypt(password) &&
    (await bcrypt.compare(password, account.passwordHash));
  return { account, matches };
}

/**
 * 'accepted' or 'refused' by the provider. When the provider cannot say, the
 * stored hash answers 'provisional' or 'refused', and without one it is 'unjudged'.
 */
export async function judgePassword(
  { db, directory },
  subscriber,
  credentials,
) {
  const answer = await directory
    .get(subscriber.providerId)
    .platform.call(verifyPassword, {
      params: subscriber,
      json: { password: credentials.password },
    })
    .catch(() => null);
  if (answer?.valid) {
    return 'accepted';
  }

  const { account, matches } = await checkStoredHash(
    db,
    subscriber,
    credentials,
  );
  if (answer && matches) {
    // The provider has moved on from this password, so it must not work during an outage.
    await db.query(
      'UPDATE accounts SET password_hash = NULL WHERE account_id = $1 AND password_hash = $2',
      [account.accountId, account.passwordHash],
    );
  }
  if (!answer && matches) {
    return 'provisional';
  }
  return answer || account ? 'refused' : 'unjudged';
}
