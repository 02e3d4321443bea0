import { NOTICE_CATEGORIES } from '@lampejo/domain/notices';
import { bearerToken } from '../auth/require-session.js';
import {
  closed,
  count,
  flag,
  id,
  instant,
  listOf,
  noContent,
  oneOf,
  optional,
  record,
  text,
} from '../schema.js';
import { createFeed } from './feed.js';
import { issuePushToken, registerPush } from './installs.js';

const MAX_WAIT_SECONDS = 60;

const categories = closed(
  record(
    Object.fromEntries(NOTICE_CATEGORIES.map(category => [category, flag])),
  ),
);

const message = record({
  sequence: count,
  category: oneOf(NOTICE_CATEGORIES),
  kind: oneOf([
    'invoice_issued',
    'invoice_paid',
    'ticket_replied',
    'ticket_closed',
    'connection_lost',
    'connection_restored',
  ]),
  silent: flag,
  sentAt: instant,
  providerId: id,
  contractId: id,
  ticketId: optional(id),
  invoiceId: optional(id),
  referenceMonth: optional(text),
  count: optional(count),
});

async function publicRoutes(app, { context }) {
  const feed = createFeed(context);
  app.addHook('onReady', feed.open);
  app.addHook('preClose', feed.close);

  app.get(
    '/push/messages',
    {
      onRequest: app.limitByToken,
      schema: {
        summary: "An install's messages. The push token is the bearer",
        security: [{ pushToken: [] }],
        querystring: record({
          after: { ...count, maximum: 2 ** 31 - 1, default: 0 },
          wait: {
            type: 'number',
            minimum: 0,
            maximum: MAX_WAIT_SECONDS,
            default: 0,
          },
        }),
        response: { 200: record({ messages: listOf(message), cursor: count }) },
      },
      // `?after=&wait=` means the same as leaving them out.
      async preValidation({ query }) {
        query.after ||= undefined;
        query.wait ||= undefined;
      },
    },
    (request, reply) => {
      reply.header('cache-control', 'no-store');
      return feed.poll(bearerToken(request), request.query, reply.raw);
    },
  );
}

async function routes(app, { context }) {
  app.post(
    '/push/token',
    {
      schema: {
        summary: 'A push token, which an install asks for once and keeps',
        body: record({ deviceId: id }),
        response: { 200: record({ pushToken: text }) },
      },
    },
    async ({ body }) => ({
      pushToken: await issuePushToken(context, body.deviceId),
    }),
  );

  app.post(
    '/push/register',
    {
      schema: {
        summary:
          "Sends this contract's messages to an install. Muted categories arrive silent",
        refusals: ['not_found'],
        body: record({ deviceId: id, pushToken: id, categories }),
        response: { 204: noContent },
      },
    },
    async ({ session, body }, reply) => {
      await registerPush(context, session, body);
      reply.code(204);
    },
  );
}

export const push = { publicRoutes, routes };
