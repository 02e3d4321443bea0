import { causeOf } from '../refusal.js';
import { mergeList } from './merge-list.js';
import { stageList } from './stage-list.js';
import { checkSalt } from './subscriber-index.js';

async function rebuildIndex(context, connection, options) {
  const { isOurs } = await connection.row(
    `SELECT pg_try_advisory_lock(hashtext('sync'), hashtext($1)) AS "isOurs"`,
    [options.providerId],
  );
  if (!isOurs) {
    throw new Error('another sync of it is already running');
  }

  const startedAt = context.clock.now();
  const { read, skipped, repeated } = await stageList(
    context,
    connection,
    options,
  );
  if (read > 0 && skipped === read) {
    throw new Error('no row could be read');
  }
  const merged = await connection.transaction(tx =>
    mergeList(context, tx, { ...options, startedAt }),
  );
  return { ...merged, skipped, repeated };
}

/**
 * Rebuilds a provider's index, all or nothing, and returns the counts. Options:
 * `allowMassRemoval`, `signal`, `onProgress({read, isLast})` and `onSkip({row, cause})`.
 */
export async function syncSubscribers(context, providerId, options) {
  await checkSalt(context);
  try {
    return await context.db.withConnection(connection =>
      rebuildIndex(context, connection, { ...options, providerId }),
    );
  } catch (cause) {
    throw new Error(
      `The sync of ${providerId} stopped, and left the index as it was: ${causeOf(cause)}.`,
      { cause },
    );
  }
}
