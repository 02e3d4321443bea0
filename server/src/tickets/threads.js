import { Refusal } from '../refusal.js';

// The status follows from the messages and is never stored, so the order of arrival cannot matter.
const SELECT_TICKETS = `
  SELECT ticket_id AS "ticketId", contract_id AS "contractId", protocol, subject,
    invoice_id AS "invoiceId", created_at AS "createdAt", last.sent_at AS "lastMessageAt",
    CASE WHEN closed_at IS NOT NULL THEN 'closed'
      WHEN last.author = 'agent' THEN 'answered' ELSE 'open' END AS status,
    coalesce((SELECT true FROM ticket_messages
      WHERE ticket_id = ticket.ticket_id AND unread LIMIT 1), false) AS unread
  FROM tickets ticket JOIN contract_links USING (link_id),
    LATERAL (SELECT author, sent_at FROM ticket_messages WHERE ticket_id = ticket.ticket_id
      ORDER BY sent_at DESC, sequence DESC LIMIT 1) last
  WHERE link_id = $1`;

export const listTickets = (db, { linkId }) =>
  db.rows(`${SELECT_TICKETS} ORDER BY last.sent_at DESC`, [linkId]);

export async function ownTicket(db, { linkId }, ticketId) {
  const ticket = await db.row(`${SELECT_TICKETS} AND ticket_id = $2`, [
    linkId,
    ticketId,
  ]);
  if (!ticket) {
    throw new Refusal('not_found');
  }
  return ticket;
}

/** A ticket's messages in time order, or just the one with `messageId`. */
export const readMessages = (db, { ticketId, messageId = null }) =>
  db.rows(
    `SELECT message_id AS "messageId", ticket_id AS "ticketId", author, body,
       sent_at AS "sentAt", delivery, (
         SELECT coalesce(json_agg(json_build_object(
           'attachmentId', attachment_id, 'fileName', file_name, 'mimeType', mime_type,
           'sizeBytes', length(bytes), 'url', '/attachments/' || attachment_id,
           'state', CASE WHEN bytes IS NOT NULL THEN 'stored'
             WHEN source_path IS NOT NULL THEN 'fetching' ELSE 'unavailable' END
         ) ORDER BY position), '[]')
         FROM attachments WHERE (ticket_id, message_id) = (message.ticket_id, message.message_id)
       ) AS attachments
     FROM ticket_messages message
     WHERE ticket_id = $1 AND ($2::text IS NULL OR message_id = $2)
     ORDER BY sent_at, sequence`,
    [ticketId, messageId],
  );

export async function readThread(db, link, ticketId) {
  const ticket = await ownTicket(db, link, ticketId);
  return { ...ticket, messages: await readMessages(db, ticket) };
}

/** Marks the thread read as far as `messageId`. A reply that came after it stays unread. */
export async function markRead(db, link, ticketId, messageId) {
  await ownTicket(db, link, ticketId);
  const seen = await db.row(
    `WITH seen AS (
       SELECT sent_at, sequence FROM ticket_messages WHERE ticket_id = $1 AND message_id = $2
     ), marked AS (
       UPDATE ticket_messages SET unread = false
       WHERE ticket_id = $1 AND unread AND (sent_at, sequence) <= (SELECT * FROM seen)
     )
     SELECT 1 FROM seen`,
    [ticketId, messageId],
  );
  if (!seen) {
    throw new Refusal('not_found');
  }
}
