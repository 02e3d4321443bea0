import { findLink, lockLink } from '../contracts/links.js';
import { getConnection } from '../provider/calls/connection.js';
import { publish } from '../push/publish.js';

const SETTLING_MS = 2 * 60_000;

const stateOf = (db, { linkId }) =>
  db.row(
    `SELECT online, since, observed_at AS "observedAt", announced_online AS announced
     FROM connection_states WHERE link_id = $1`,
    [linkId],
  );

const confirmOnceSettled = ({ jobs, clock }, tx, { linkId }, since) =>
  jobs.enqueue(
    tx,
    confirmFlip,
    { linkId },
    {
      startAfter: Math.max(
        0,
        Math.ceil((+since + SETTLING_MS + 1 - clock.now()) / 1000),
      ),
    },
  );

function afterReport(known, { online, at }) {
  if (at >= known.observedAt) {
    return {
      ...known,
      online,
      observedAt: at,
      since: online === known.online ? known.since : at,
    };
  }
  // A late report changes no state, but can show that the line flapped in between.
  return online !== known.online && at > known.since
    ? { ...known, since: known.observedAt }
    : known;
}

/** Records that the line was `online`, or not, `at` some time. `isChange` says it had been otherwise. */
export async function observeLine(context, tx, link, { online, at, isChange }) {
  await lockLink(tx, link);
  const before = isChange ? !online : online;
  const known = (await stateOf(tx, link)) ?? {
    online: before,
    announced: before,
    since: new Date(0),
    observedAt: at,
  };
  const state = afterReport(known, { online, at });

  await tx.query(
    `INSERT INTO connection_states (link_id, online, since, observed_at, announced_online)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (link_id) DO UPDATE SET online = $2, since = $3, observed_at = $4`,
    [link.linkId, state.online, state.since, state.observedAt, state.announced],
  );
  if (state.online !== known.online && state.online !== state.announced) {
    await confirmOnceSettled(context, tx, link, state.since);
  }
}

/** Asks the provider, never a stored copy: an old reading must not pass for a live one. */
export async function readLine(context, link) {
  const { db, clock, directory } = context;
  const fetchedAt = clock.now();
  const status = await directory
    .get(link.providerId)
    .platform.call(getConnection, { params: link });
  if ((await stateOf(db, link))?.online !== status.online) {
    await db.transaction(tx =>
      observeLine(context, tx, link, { online: status.online, at: fetchedAt }),
    );
  }
  return {
    sessionStart: null,
    ipv4: null,
    ipv6: null,
    ...status,
    contractId: link.contractId,
    fetchedAt,
  };
}

/** Announces a flip that has lasted, once a fresh reading agrees. */
export const confirmFlip = {
  name: 'confirm-connection-flip',

  async run(context, { linkId }) {
    const { db, clock } = context;
    const link = await findLink(db, linkId);
    const state = link && (await stateOf(db, link));
    if (!state || state.online === state.announced) {
      return;
    }
    if (clock.now() - state.since <= SETTLING_MS) {
      await confirmOnceSettled(context, db, link, state.since);
      return;
    }

    await readLine(context, link);
    await db.transaction(async tx => {
      const flipped = await tx.row(
        `UPDATE connection_states SET announced_online = online
         WHERE link_id = $1 AND announced_online <> online AND since = $2 RETURNING online`,
        [linkId, state.since],
      );
      if (flipped) {
        const kind = flipped.online ? 'connection_restored' : 'connection_lost';
        await publish(context, tx, link, { category: 'connection', kind });
      }
    });
  },
};
