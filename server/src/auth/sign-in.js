import { contractCopy, describeContract } from '../contracts/contract.js';
import { Refusal } from '../refusal.js';
import { findSubscribers } from '../subscribers/subscriber-index.js';
import { linkContracts } from './accounts.js';
import {
  beginAttempt,
  failAttempt,
  passAttempt,
  withdrawAttempt,
} from './lockout.js';
import { hashPassword, judgePassword } from './passwords.js';
import { applyChangesSince } from './reported-changes.js';
import { findSessions, openSession } from './sessions.js';

/** Who is signing in, and where. An expired token stands in for the document. */
async function identify(
  { db, secrets },
  { providerId, docHash, expiredToken },
) {
  if (!expiredToken) {
    return { providerId, saltedHash: secrets.saltDocument(docHash) };
  }
  const [session] = await findSessions(db, [expiredToken]);
  if (!session) {
    throw new Refusal('session_revoked');
  }
  return db.row(
    `SELECT provider_id AS "providerId", doc_hash AS "saltedHash" FROM accounts
     WHERE account_id = $1`,
    [session.accountId],
  );
}

/** The document's subscriber ids that take the password, under the lockout. */
async function admit(context, providerId, credentials) {
  const known = await findSubscribers(context.db, credentials.saltedHash);
  const subscribers = known.filter(
    subscriber => subscriber.providerId === providerId,
  );
  if (subscribers.length === 0 || !context.directory.get(providerId)?.enabled) {
    throw new Refusal('not_found', {
      message: 'This provider does not know the document.',
    });
  }

  const attempt = await beginAttempt(
    context,
    credentials.saltedHash,
    providerId,
  );
  const judged = await Promise.all(
    subscribers.map(async subscriber => ({
      ...subscriber,
      verdict: await judgePassword(context, subscriber, credentials),
    })),
  );
  const admitted = judged.filter(
    ({ verdict }) => verdict === 'accepted' || verdict === 'provisional',
  );
  if (admitted.length > 0) {
    await passAttempt(context, attempt);
    return admitted;
  }
  if (judged.some(({ verdict }) => verdict === 'refused')) {
    throw await failAttempt(context, attempt);
  }
  await withdrawAttempt(context, attempt);
  throw new Refusal('provider_unavailable');
}

/** The contract with a new token, or null when nothing is known of it yet. */
async function openContract(context, link, { deviceId, provisional, now }) {
  // A provider that just failed the password check is not waited for again.
  const copy = provisional
    ? await context.copies.stored(contractCopy, link)
    : await context.copies.read(contractCopy, link).catch(() => null);
  if (!copy) {
    return null;
  }
  const sessionToken = await openSession(context.db, {
    ...link,
    deviceId,
    provisional,
    now,
  });
  return { ...describeContract(context, link, copy), sessionToken };
}

export async function signIn(context, { password, deviceId, ...identity }) {
  // Taken before the password is judged, so that a change reported meanwhile outranks it.
  const now = context.clock.now();
  const { providerId, saltedHash } = await identify(context, identity);

  const opened = [];
  for (const subscriber of await admit(context, providerId, {
    saltedHash,
    password,
  })) {
    const provisional = subscriber.verdict === 'provisional';
    const verified = provisional
      ? null
      : { passwordHash: await hashPassword(password) };
    const links = await linkContracts(context.db, subscriber, {
      saltedHash,
      verified,
      now,
    });
    opened.push(
      ...(await Promise.all(
        links.map(link =>
          openContract(context, link, { deviceId, provisional, now }),
        ),
      )),
    );
    await applyChangesSince(context, subscriber, now);
  }

  const contracts = opened.filter(Boolean);
  if (contracts.length === 0) {
    throw new Refusal('provider_unavailable');
  }
  return { contracts, incomplete: contracts.length < opened.length };
}
