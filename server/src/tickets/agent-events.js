import { cleanBody } from '@lampejo/domain/tickets';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { LINK_COLUMNS } from '../contracts/links.js';
import { publish } from '../push/publish.js';
import { Refusal } from '../refusal.js';
import { id, instant, listOf, optional, record, text } from '../schema.js';
import { fetchAgentFile, readFilePath } from './attachments/agent-files.js';
import { cleanFileName } from './attachments/file-checks.js';
import { insertAttachment } from './attachments/stored-files.js';

const MAX_AGENT_FILES = 10;

/** The ticket with its link. A provider can touch only its own. */
async function providersTicket(tx, providerId, ticketId) {
  const ticket = await tx.row(
    `SELECT ${LINK_COLUMNS}, created_at AS "createdAt"
     FROM tickets JOIN contract_links USING (link_id)
     WHERE ticket_id = $1 AND provider_id = $2 FOR KEY SHARE OF tickets`,
    [ticketId, providerId],
  );
  if (!ticket) {
    throw new Refusal('not_found', {
      message: 'There is no such ticket. Its subscriber may have erased it.',
    });
  }
  return ticket;
}

async function applyReply(context, tx, { providerId, timestamp, data }) {
  const { ticketId, messageId, body, sentAt } = data;
  const attachments = data.attachments ?? [];
  const stray = attachments.findIndex(({ path }) => !readFilePath(path));
  if (stray >= 0) {
    throw new Refusal('invalid', {
      fields: {
        [`data.attachments.${stray}.path`]: 'must be a path under apiBase',
      },
    });
  }

  const ticket = await providersTicket(tx, providerId, ticketId);
  // A reply dated in the future would stay last in the thread, whatever followed it.
  const latest = max([timestamp, context.clock.now()]);
  const shownAt = max([min([sentAt, latest]), ticket.createdAt]);
  const { rowCount: isNew } = await tx.query(
    `INSERT INTO ticket_messages (ticket_id, message_id, author, body, sent_at, unread)
     VALUES ($1, $2, 'agent', $3, $4, true) ON CONFLICT DO NOTHING`,
    [ticketId, messageId, cleanBody(body), shownAt],
  );
  if (!isNew) {
    return;
  }
  for (const [position, { fileName, path }] of attachments.entries()) {
    const added = await insertAttachment(tx, data, position, {
      fileName: cleanFileName(fileName),
      sourcePath: path,
    });
    await context.jobs.enqueue(tx, fetchAgentFile, added);
  }
  await publish(context, tx, ticket, {
    category: 'ticket',
    kind: 'ticket_replied',
    ticketId,
  });
}

async function applyClosing(
  context,
  tx,
  { providerId, timestamp, data: { ticketId } },
) {
  const ticket = await providersTicket(tx, providerId, ticketId);
  const { rowCount: isNew } = await tx.query(
    'UPDATE tickets SET closed_at = $2 WHERE ticket_id = $1 AND closed_at IS NULL',
    [ticketId, timestamp],
  );
  if (isNew) {
    // Not worth a buzz, but an open thread must stop taking replies.
    await publish(context, tx, ticket, {
      category: 'ticket',
      kind: 'ticket_closed',
      ticketId,
      silent: true,
    });
  }
}

export const agentEvents = {
  'ticket.replied': {
    summary: "An agent replied. Each attachment's `path` is under apiBase",
    data: record({
      ticketId: id,
      messageId: id,
      body: text,
      sentAt: instant,
      attachments: optional({
        ...listOf(record({ fileName: text, path: text })),
        maxItems: MAX_AGENT_FILES,
      }),
    }),
    apply: applyReply,
  },
  'ticket.closed': {
    summary: 'An agent closed a ticket',
    data: record({ ticketId: id }),
    apply: applyClosing,
  },
};
