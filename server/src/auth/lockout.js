import { Refusal } from '../refusal.js';

const MAX_FAILURES = 5;
const LOCKOUT_MS = 15 * 60_000;
// An attempt still unjudged after this long died with its process.
const JUDGING_MS = 60_000;
const JUDGING_RETRY_SECONDS = 5;

const locked = (until, now) =>
  new Refusal('locked', { retryAfterSeconds: Math.ceil((until - now) / 1000) });

/** Runs `work(tx, standing)` with every other attempt on this document held back. */
const inTurn = (db, saltedHash, now, work) =>
  db.transaction(async tx => {
    await tx.query('SELECT pg_advisory_xact_lock($1)', [
      saltedHash.readBigInt64BE(),
    ]);
    const standing = await tx.row(
      `SELECT count(*) FILTER (WHERE failed AND attempted_at > $2)::int AS failures,
         count(*) FILTER (WHERE NOT failed AND attempted_at > $3)::int AS judging,
         max(locked_until) AS "lockedUntil"
       FROM sign_in_attempts WHERE doc_hash = $1`,
      [saltedHash, new Date(now - LOCKOUT_MS), new Date(now - JUDGING_MS)],
    );
    return work(tx, standing);
  });

/**
 * Takes one of the document's five tries before the password is judged, so
 * parallel guesses cannot outrun the count. Settle it with one of the three below.
 */
export function beginAttempt({ db, clock }, saltedHash, providerId) {
  const now = clock.now();
  return inTurn(
    db,
    saltedHash,
    now,
    async (tx, { failures, judging, lockedUntil }) => {
      if (lockedUntil > now) {
        throw locked(lockedUntil, now);
      }
      if (failures + judging >= MAX_FAILURES) {
        throw new Refusal('locked', {
          retryAfterSeconds: JUDGING_RETRY_SECONDS,
        });
      }
      const { attemptId } = await tx.row(
        `INSERT INTO sign_in_attempts (doc_hash, provider_id, attempted_at) VALUES ($1, $2, $3)
       RETURNING attempt_id AS "attemptId"`,
        [saltedHash, providerId, now],
      );
      return { attemptId, saltedHash, providerId };
    },
  );
}

/** Counts the attempt, and returns the refusal to answer with. */
export function failAttempt({ db, clock }, { attemptId, saltedHash }) {
  const now = clock.now();
  return inTurn(db, saltedHash, now, async (tx, { failures }) => {
    const attemptsLeft = MAX_FAILURES - failures - 1;
    const lockedUntil = attemptsLeft > 0 ? null : new Date(+now + LOCKOUT_MS);
    await tx.query(
      'UPDATE sign_in_attempts SET failed = true, locked_until = $2 WHERE attempt_id = $1',
      [attemptId, lockedUntil],
    );
    return lockedUntil
      ? locked(lockedUntil, now)
      : new Refusal('wrong_password', { attemptsLeft });
  });
}

/** Knowing the password at one provider forgives no guesses made at another. */
export const passAttempt = ({ db }, { attemptId, saltedHash, providerId }) =>
  db.query(
    `DELETE FROM sign_in_attempts
     WHERE doc_hash = $2 AND (attempt_id = $1 OR (failed AND provider_id = $3))`,
    [attemptId, saltedHash, providerId],
  );

export const withdrawAttempt = ({ db }, { attemptId }) =>
  db.query('DELETE FROM sign_in_attempts WHERE attempt_id = $1', [attemptId]);
