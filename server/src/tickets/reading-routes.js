import { Readable } from 'node:stream';
import { sendFile } from '../http/send-file.js';
import { anyFile, flag, id, listOf, noContent, record } from '../schema.js';
import { ownAttachment, readSlices } from './attachments/stored-files.js';
import { thread, ticket } from './schemas.js';
import { listTickets, markRead, readThread } from './threads.js';

const params = record({ ticketId: id });

export async function readingRoutes(app, { context: { db } }) {
  app.get(
    '/tickets',
    {
      schema: {
        summary: 'The tickets, by latest message',
        response: { 200: record({ tickets: listOf(ticket) }) },
      },
    },
    async ({ session }) => ({ tickets: await listTickets(db, session) }),
  );

  app.get(
    '/tickets/:ticketId',
    {
      schema: {
        summary: 'A ticket with its messages',
        refusals: ['not_found'],
        params,
        response: { 200: thread },
      },
    },
    request => readThread(db, request.session, request.params.ticketId),
  );

  app.post(
    '/tickets/:ticketId/read',
    {
      schema: {
        summary: 'Marks a ticket read, up to the last message seen',
        refusals: ['not_found'],
        params,
        body: record({ messageId: id }),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await markRead(
        db,
        request.session,
        request.params.ticketId,
        request.body.messageId,
      );
      reply.code(204);
    },
  );

  app.get(
    '/attachments/:attachmentId',
    {
      schema: {
        summary: "An attachment, or an image's small JPEG",
        refusals: ['not_found'],
        params: record({ attachmentId: id }),
        querystring: record({ thumbnail: { ...flag, default: false } }),
        response: { 200: anyFile },
      },
    },
    async (request, reply) => {
      const file = await ownAttachment(
        db,
        request.session,
        request.params.attachmentId,
      );
      if (request.query.thumbnail && file.thumbnail) {
        return sendFile(reply, {
          ...file,
          mimeType: 'image/jpeg',
          bytes: file.thumbnail,
        });
      }
      reply.header('content-length', file.sizeBytes);
      return sendFile(reply, {
        ...file,
        bytes: Readable.from(readSlices(db, file), { objectMode: false }),
      });
    },
  );
}
