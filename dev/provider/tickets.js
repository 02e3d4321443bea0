import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { found, refusal } from './world.js';

// Files are kept in base64, which is how the agent's desk sends them.
async function readMessage(request) {
  const message = { attachments: [] };
  for await (const part of request.parts({
    preservePath: true,
    limits: { fileSize: Infinity },
  })) {
    if (part.type === 'file') {
      const base64 = (await part.toBuffer()).toString('base64');
      message.attachments.push({
        fileName: part.filename,
        mimeType: part.mimetype,
        base64,
      });
    } else {
      message[part.fieldname] = part.value;
    }
  }
  return message;
}

function fileOf(contracts, { messageId, position }) {
  const message = contracts
    .flatMap(contract => contract.tickets)
    .flatMap(ticket => ticket.messages)
    .find(known => known.messageId === messageId);
  return Buffer.from(found(message?.attachments[position]).base64, 'base64');
}

/** The ticket named, or else the contract's newest. */
const ticketOf = (world, ids) =>
  found(
    world
      .contract(ids)
      .tickets.findLast(
        ({ ticketId }) => ticketId === (ids.ticketId ?? ticketId),
      ),
  );

export const tickets = {
  seed: () => ({ tickets: [], refusesMessages: false }),

  async routes(app, world) {
    await app.register(multipart);

    app.put(
      '/contracts/:contractId/tickets/:ticketId/messages/:messageId',
      async (request, reply) => {
        const { ticketId, messageId } = request.params;
        const { protocol, subject, invoiceId, ...message } =
          await readMessage(request);
        const contract = world.contract(request.params);
        if (contract.refusesMessages) {
          throw refusal(422, 'refused');
        }
        if (!contract.tickets.some(ticket => ticket.ticketId === ticketId)) {
          contract.tickets.push({
            ticketId,
            protocol,
            subject,
            invoiceId,
            closed: false,
            messages: [],
          });
        }
        const { messages } = ticketOf(world, request.params);
        if (!messages.some(known => known.messageId === messageId)) {
          messages.push({ ...message, messageId, author: 'subscriber' });
        }
        reply.code(204);
      },
    );

    app.get('/contracts/:contractId/files/:messageId/:position', ({ params }) =>
      fileOf([world.contract(params)], params),
    );
  },

  openRoutes(app, world) {
    app.get('/desk/files/:messageId/:position', ({ params }) =>
      fileOf(world.allContracts(), params),
    );
  },

  actions: {
    readTickets: (world, ids) => world.contract(ids).tickets,

    /** An agent's reply. `attachments` are `{fileName, mimeType, base64}`. */
    async replyToTicket(world, { body, attachments = [], ...ids }) {
      const { ticketId, messages } = ticketOf(world, ids);
      const message = {
        messageId: randomUUID(),
        body,
        sentAt: world.clock.now(),
      };
      messages.push({ ...message, attachments, author: 'agent' });
      await world.emit(ids, 'ticket.replied', {
        ...message,
        ticketId,
        attachments: attachments.map(({ fileName }, position) => ({
          fileName,
          path: `/contracts/${ids.contractId}/files/${message.messageId}/${position}`,
        })),
      });
    },

    async closeTicket(world, ids) {
      const ticket = ticketOf(world, ids);
      ticket.closed = true;
      await world.emit(ids, 'ticket.closed', { ticketId: ticket.ticketId });
    },

    setRefusesMessages(world, { refuses, ...ids }) {
      world.contract(ids).refusesMessages = refuses;
    },
  },
};
