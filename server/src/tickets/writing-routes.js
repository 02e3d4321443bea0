import multipart from '@fastify/multipart';
import {
  bodyFault,
  cleanBody,
  MAX_BODY_LENGTH,
  MIN_DESCRIPTION_LENGTH,
} from '@lampejo/domain/tickets';
import { bulkhead } from 'cockatiel';
import { ownItem } from '../copies/own-item.js';
import { invoicesCopy } from '../invoices/invoice-list.js';
import { Refusal } from '../refusal.js';
import { id, optional, record } from '../schema.js';
import { ajv, faultyFields } from '../validation.js';
import { acceptMessage } from './accept-message.js';
import { withForm } from './read-form.js';
import { message, replyForm, thread, ticketForm } from './schemas.js';
import { ownTicket, readMessages, readThread } from './threads.js';

// Only this many messages have their files in memory. The rest wait on disk.
const UPLOADS_IN_MEMORY = 3;
const UPLOADS_WAITING = 200;

const refusals = [
  'not_found',
  'ticket_closed',
  'attachment_too_large',
  'too_many_attachments',
  'attachment_type',
];
const headers = record({ 'idempotency-key': optional(id) });

function checkForm(form, { fields, files }) {
  if (!ajv.validate(form, fields)) {
    throw new Refusal('invalid', { fields: faultyFields(ajv.errors) });
  }
  const opensTicket = form === ticketForm;
  if (
    bodyFault(fields.body ?? '', { opensTicket, attachmentCount: files.length })
  ) {
    const shortest = opensTicket ? MIN_DESCRIPTION_LENGTH : 1;
    throw new Refusal('invalid', {
      fields: {
        body: `must have ${shortest} to ${MAX_BODY_LENGTH} characters`,
      },
    });
  }
}

export async function writingRoutes(app, { context }) {
  const { db } = context;
  const uploads = bulkhead(UPLOADS_IN_MEMORY, UPLOADS_WAITING);
  await app.register(multipart);

  const accept = request =>
    withForm(request, async ({ fields, files }) => {
      const { session, params, routeOptions } = request;
      checkForm(routeOptions.config.form, { fields, files });
      const { subject, invoiceId, body = '' } = fields;
      if (invoiceId) {
        await ownItem(context, invoicesCopy, session, invoiceId);
      }
      if (files.length > 0 && uploads.queueSlots === 0) {
        throw new Refusal('rate_limited', { retryAfterSeconds: 30 });
      }

      const idempotencyKey = request.headers['idempotency-key'];
      const store = () =>
        acceptMessage(context, session, {
          ticketId: params.ticketId,
          subject,
          invoiceId,
          body: cleanBody(body),
          idempotencyKey,
          files,
        });
      return files.length > 0 ? uploads.execute(store) : store();
    });

  app.post(
    '/tickets',
    {
      config: { form: ticketForm },
      schema: {
        summary: 'Opens a ticket',
        refusals: [...refusals, 'provider_unavailable'],
        headers,
        response: { 201: thread },
      },
    },
    async (request, reply) => {
      const { ticketId } = await accept(request);
      reply.code(201);
      return readThread(db, request.session, ticketId);
    },
  );

  app.post(
    '/tickets/:ticketId/messages',
    {
      config: { form: replyForm },
      schema: {
        summary: 'Replies to a ticket',
        refusals,
        headers,
        params: record({ ticketId: id }),
        response: { 201: message },
      },
    },
    async (request, reply) => {
      await ownTicket(db, request.session, request.params.ticketId);
      const [stored] = await readMessages(db, await accept(request));
      reply.code(201);
      return stored;
    },
  );
}
