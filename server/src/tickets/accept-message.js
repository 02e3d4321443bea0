import { hash } from 'node:crypto';
import { billingDay } from '@lampejo/domain/dates';
import { subDays } from 'date-fns/subDays';
import { lockLink } from '../contracts/links.js';
import { Refusal } from '../refusal.js';
import { prepareFile } from './attachments/prepare-file.js';
import { insertAttachment } from './attachments/stored-files.js';
import { deliverTicket } from './delivery.js';

const DAILY_UPLOAD_BYTES = 2 * 1024 ** 3;

async function openTicket(tx, { linkId }, { subject, invoiceId }, now) {
  const { serial } = await tx.row(
    "SELECT nextval('ticket_protocols') AS serial",
  );
  const protocol = `${billingDay(now).replaceAll('-', '')}-${serial.padStart(4, '0')}`;
  const { ticketId } = await tx.row(
    `INSERT INTO tickets (link_id, protocol, subject, invoice_id, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING ticket_id AS "ticketId"`,
    [linkId, protocol, subject, invoiceId, now],
  );
  return ticketId;
}

async function checkDailyUploads(tx, { linkId }, now) {
  const { bytes } = await tx.row(
    `SELECT sum(length(bytes)) AS bytes
     FROM tickets JOIN ticket_messages USING (ticket_id) JOIN attachments USING (ticket_id, message_id)
     WHERE link_id = $1 AND sent_at > $2`,
    [linkId, subDays(now, 1)],
  );
  if (Number(bytes) >= DAILY_UPLOAD_BYTES) {
    throw new Refusal('rate_limited', {
      message: 'A contract may attach 2 GiB in 24 hours.',
    });
  }
}

async function store({ clock, jobs }, tx, link, message) {
  const { body, idempotencyKey, digest, attachments } = message;
  await lockLink(tx, link);
  const now = clock.now();

  const earlier = await tx.rows(
    `SELECT ticket_id AS "ticketId", message_id AS "messageId", content_digest AS digest,
       subject, closed_at AS "closedAt"
     FROM ticket_messages JOIN tickets USING (ticket_id)
     WHERE idempotency_key = $1 AND link_id = $2 AND ticket_id = coalesce($3, ticket_id)`,
    [idempotencyKey, link.linkId, message.ticketId],
  );
  const repeated = earlier.find(sent => sent.digest === digest);
  if (repeated) {
    return repeated;
  }

  // A draft edited after a send that only seemed to fail joins the ticket that it opened.
  const joined = earlier.find(
    ({ subject, closedAt }) => subject === message.subject && !closedAt,
  );
  const ticketId =
    message.ticketId ??
    joined?.ticketId ??
    (await openTicket(tx, link, message, now));
  const stored = await tx.row(
    `INSERT INTO ticket_messages
       (ticket_id, author, body, sent_at, delivery, idempotency_key, content_digest)
     SELECT ticket_id, 'subscriber', $2,
       -- After every earlier message, even if an agent's clock runs ahead of ours.
       (SELECT greatest($3, max(sent_at)) FROM ticket_messages WHERE ticket_id = $1),
       'pending', $4, $5
     FROM tickets WHERE ticket_id = $1 AND closed_at IS NULL
     RETURNING ticket_id AS "ticketId", message_id AS "messageId"`,
    [ticketId, body, now, idempotencyKey, digest],
  );
  if (!stored) {
    throw new Refusal('ticket_closed');
  }
  if (attachments.length > 0) {
    await checkDailyUploads(tx, link, now);
  }
  for (const [position, attachment] of attachments.entries()) {
    await insertAttachment(tx, stored, position, attachment);
  }
  await jobs.enqueue(tx, deliverTicket, { ticketId });
  return stored;
}

/**
 * Commits a subscriber's message with its files and the job that delivers it.
 * Without `ticketId` it opens a ticket. Returns `{ticketId, messageId}`.
 */
export async function acceptMessage(context, link, { files, ...message }) {
  const digest = hash(
    'sha256',
    JSON.stringify([message.body, ...files.map(({ spool }) => spool.digest())]),
    'base64url',
  );
  const attachments = [];
  for (const { fileName, spool } of files) {
    attachments.push({
      fileName,
      ...(await prepareFile(fileName, await spool.read())),
    });
  }
  return context.db.transaction(tx =>
    store(context, tx, link, { ...message, digest, attachments }),
  );
}
