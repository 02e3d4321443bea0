export const PUSH_CHANNEL = 'push_message';

/**
 * Adds `{category, kind, ...details}` to the feed of each phone signed in to the
 * link. It names things by id only: the phone writes the words.
 */
export function publish({ clock }, tx, link, { silent = false, ...content }) {
  const { linkId, providerId, contractId } = link;
  return tx.query(
    `WITH phones AS (
       SELECT install_id, $4 OR NOT (categories ->> ($2::jsonb ->> 'category'))::boolean AS silent
       FROM sessions
       JOIN push_registrations registration USING (session_id)
       JOIN push_installs install USING (install_id)
       WHERE sessions.link_id = $1 AND expires_at > $3
       ORDER BY install_id
       FOR NO KEY UPDATE OF install FOR KEY SHARE OF registration
     ), numbered AS (
       UPDATE push_installs install SET last_sequence = last_sequence + 1
       FROM phones WHERE install.install_id = phones.install_id
       RETURNING install.install_id, token_hash, last_sequence, silent
     ), added AS (
       INSERT INTO push_messages (install_id, sequence, link_id, silent, content, sent_at)
       SELECT install_id, last_sequence, $1, silent, $2, $3 FROM numbered
     )
     SELECT pg_notify('${PUSH_CHANNEL}', token_hash) FROM numbered`,
    [linkId, { ...content, providerId, contractId }, clock.now(), silent],
  );
}
