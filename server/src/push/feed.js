import { EventEmitter } from 'node:events';
import { Refusal } from '../refusal.js';
import { hashToken } from '../secrets.js';
import { PUSH_CHANNEL } from './publish.js';

/** Serves long polls. A waiting phone holds a timer and a listener, and no database connection. */
export function createFeed({ db, clock, listener }) {
  const arrivals = new EventEmitter().setMaxListeners(0);
  const wakeAll = () =>
    arrivals.eventNames().forEach(tokenHash => arrivals.emit(tokenHash));
  let closed = false;

  // One statement, so that the cursor and the messages come from one snapshot.
  async function read(tokenHash, after) {
    const page = await db.row({
      name: 'read-feed',
      text: `SELECT last_sequence AS cursor, (
               SELECT coalesce(jsonb_agg(content || jsonb_build_object(
                 'sequence', sequence, 'silent', silent, 'sentAt', sent_at) ORDER BY sequence), '[]')
               FROM push_messages message
               JOIN push_registrations USING (install_id, link_id)
               JOIN sessions USING (session_id)
               WHERE message.install_id = install.install_id AND sequence > $2 AND expires_at > $3
             ) AS messages
             FROM push_installs install WHERE token_hash = $1`,
      values: [tokenHash, after, clock.now()],
    });
    if (!page) {
      throw new Refusal('session_revoked');
    }
    return page;
  }

  return {
    open: () =>
      listener.listen(PUSH_CHANNEL, tokenHash =>
        tokenHash ? arrivals.emit(tokenHash) : wakeAll(),
      ),

    /** Answers every poll, now and from now on, so that none holds up a shutdown. */
    async close() {
      closed = true;
      wakeAll();
    },

    /** The messages past the cursor `after`, waiting up to `wait` seconds, or until `response` closes. */
    async poll(pushToken, { after, wait }, response) {
      const tokenHash = hashToken(pushToken);
      // Listening starts before the first read, so nothing can slip between the two.
      let wake;
      const woken = new Promise(resolve => (wake = resolve));
      const timer = setTimeout(wake, wait * 1000);
      arrivals.on(tokenHash, wake);
      response.once('close', wake);
      try {
        const page = await read(tokenHash, after);
        if (page.messages.length > 0 || wait === 0 || closed) {
          return page;
        }
        await woken;
        // A cursor from before a database restore may be ahead of the feed.
        return response.destroyed
          ? page
          : await read(tokenHash, Math.min(after, page.cursor));
      } finally {
        clearTimeout(timer);
        arrivals.off(tokenHash, wake);
      }
    },
  };
}
