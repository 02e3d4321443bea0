import { MAX_ATTACHMENT_BYTES, TICKET_SUBJECTS } from '@lampejo/domain/tickets';
import {
  binary,
  id,
  instant,
  listOf,
  oneOf,
  optional,
  record,
  text,
} from '../../schema.js';

const all = (keys, refusal) =>
  Object.fromEntries(keys.map(key => [key, refusal]));

export const putTicketMessage = {
  summary:
    "A subscriber's message. The first opens the ticket, and a repeat changes nothing",
  method: 'PUT',
  path: '/contracts/{contractId}/tickets/{ticketId}/messages/{messageId}',
  form: record({
    protocol: text,
    subject: oneOf(TICKET_SUBJECTS),
    body: text,
    sentAt: instant,
    invoiceId: optional(id),
    attachments: optional(listOf(binary)),
  }),
  answer: 'none',
  // These are final. Anything else, such as a proxy's bare 404 or a rejected token, may pass.
  refusals: all([400, 409, 410, 413, 415, 422, 'not_found'], 'invalid'),
};

export const getAgentFile = {
  summary: "A file that an agent attached, at the event's `path`",
  method: 'GET',
  path: '/{path}',
  answer: 'bytes',
  maxBytes: MAX_ATTACHMENT_BYTES,
  patienceMs: 60_000,
  refusals: all([404, 410], 'not_found'),
};
