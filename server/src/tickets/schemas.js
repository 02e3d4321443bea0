import { TICKET_SUBJECTS } from '@lampejo/domain/tickets';
import {
  binary,
  count,
  flag,
  id,
  instant,
  listOf,
  oneOf,
  optional,
  record,
  text,
} from '../schema.js';

const attachment = record({
  attachmentId: id,
  fileName: text,
  url: text,
  state: oneOf(['stored', 'fetching', 'unavailable']),
  mimeType: optional(text),
  sizeBytes: optional(count),
});

export const message = record({
  messageId: id,
  ticketId: id,
  author: oneOf(['subscriber', 'agent']),
  body: text,
  sentAt: instant,
  delivery: optional(oneOf(['pending', 'delivered', 'refused', null])),
  attachments: listOf(attachment),
});

export const ticket = record({
  ticketId: id,
  contractId: id,
  protocol: text,
  subject: oneOf(TICKET_SUBJECTS),
  invoiceId: optional(id),
  status: oneOf(['open', 'answered', 'closed']),
  createdAt: instant,
  lastMessageAt: instant,
  unread: flag,
});

export const thread = record({
  ...ticket.properties,
  messages: listOf(message),
});

export const replyForm = record({
  body: optional(text),
  attachments: optional(listOf(binary)),
  fileName: optional({
    ...text,
    description: 'Sent just before an attachment, it names that file',
  }),
});

export const ticketForm = record({
  ...replyForm.properties,
  body: text,
  subject: oneOf(TICKET_SUBJECTS),
  invoiceId: optional(id),
});
