import { withoutSlashes } from '../http/send-file.js';
import { retryLater } from '../jobs/retry-later.js';
import { putTicketMessage } from '../provider/calls/tickets.js';
import { readSlices } from './attachments/stored-files.js';
import { readMessages } from './threads.js';

const PATIENCE_MS = { text: 10_000, files: 50_000 };
const LEASE_MS = 55_000;

export const UNDELIVERED_BY_PROVIDER = `
  SELECT provider_id, count(*) FILTER (WHERE delivery = 'pending') AS waiting,
    count(*) FILTER (WHERE delivery = 'refused') AS refused
  FROM ticket_messages JOIN tickets USING (ticket_id) JOIN contract_links USING (link_id)
  WHERE delivery <> 'delivered' GROUP BY provider_id`;

const oldestPending = (db, ticketId) =>
  db.row(
    `SELECT ticket_id AS "ticketId", message_id AS "messageId", sent_at AS "sentAt"
     FROM ticket_messages WHERE ticket_id = $1 AND delivery = 'pending' ORDER BY sequence LIMIT 1`,
    [ticketId],
  );

/** The ticket, unless another process is sending from it. A dead process's lease runs out. */
const takeLease = (db, ticketId, now) =>
  db.row(
    `UPDATE tickets SET delivering_until = $3 FROM contract_links link
     WHERE ticket_id = $1 AND link.link_id = tickets.link_id
       AND (delivering_until IS NULL OR delivering_until < $2)
     RETURNING provider_id AS "providerId", contract_id AS "contractId", protocol, subject,
       invoice_id AS "invoiceId", delivering_until AS "leasedUntil"`,
    [ticketId, now, new Date(+now + LEASE_MS)],
  );

/** Resolves to the message's new delivery state. */
async function send({ db, directory, log }, ticket, pending) {
  const { providerId, contractId, protocol, subject, invoiceId } = ticket;
  const [{ body, sentAt, attachments }] = await readMessages(db, pending);
  const form = [
    ...Object.entries({
      protocol,
      subject,
      body,
      sentAt: sentAt.toISOString(),
      ...(invoiceId && { invoiceId }),
    }),
    ...attachments.map(file => [
      'attachments',
      {
        name: withoutSlashes(file.fileName),
        type: file.mimeType,
        size: file.sizeBytes,
        stream: () => readSlices(db, file),
      },
    ]),
  ];
  const patienceMs =
    attachments.length > 0 ? PATIENCE_MS.files : PATIENCE_MS.text;
  try {
    await directory.get(providerId).platform.call(putTicketMessage, {
      params: { contractId, ...pending },
      form,
      patienceMs,
    });
    return 'delivered';
  } catch (error) {
    if (error.code !== 'invalid') {
      return 'pending';
    }
    log.warn({ providerId, protocol }, 'provider refused a ticket message');
    return 'refused';
  }
}

/** Sends the ticket's oldest waiting message. Resolves to false if it has to wait some more. */
async function sendOldest(context, ticketId) {
  const { db, clock } = context;
  const ticket = await takeLease(db, ticketId, clock.now());
  if (!ticket) {
    return false;
  }
  try {
    const pending = await oldestPending(db, ticketId);
    if (!pending) {
      return true;
    }
    const delivery = await send(context, ticket, pending);
    await db.query(
      `UPDATE ticket_messages SET delivery = $3
       WHERE ticket_id = $1 AND message_id = $2 AND delivery = 'pending'`,
      [ticketId, pending.messageId, delivery],
    );
    return delivery !== 'pending';
  } finally {
    await db.query(
      'UPDATE tickets SET delivering_until = NULL WHERE ticket_id = $1 AND delivering_until = $2',
      [ticketId, ticket.leasedUntil],
    );
  }
}

/** Takes a ticket's messages to the provider in order, one a run, for as long as that takes. */
export const deliverTicket = {
  name: 'deliver-ticket',
  concurrency: 50,
  options: {
    retryLimit: 2 ** 30,
    retryDelay: 5,
    retryBackoff: false,
    expireInSeconds: 60,
  },

  async run(context, { ticketId }) {
    const moved = await sendOldest(context, ticketId);
    const next = await oldestPending(context.db, ticketId);
    if (next && moved) {
      await context.jobs.enqueue(context.db, deliverTicket, { ticketId });
    } else if (next) {
      await retryLater(context, deliverTicket, { ticketId }, next.sentAt);
    }
  },
};
