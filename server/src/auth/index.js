import { contractAnswer } from '../contracts/contract.js';
import { docHash } from '../directory/schemas.js';
import { flag, id, listOf, noContent, record, text } from '../schema.js';
import { applyPasswordChange } from './reported-changes.js';
import { revokeSession } from './sessions.js';
import { signIn } from './sign-in.js';

const credentials = {
  type: 'object',
  required: ['password', 'deviceId'],
  properties: {
    password: { type: 'string', minLength: 1, maxLength: 1024 },
    deviceId: id,
    providerId: id,
    docHash,
    expiredToken: id,
  },
  if: { required: ['expiredToken'] },
  else: { required: ['providerId', 'docHash'] },
};

async function publicRoutes(app, { context }) {
  app.post(
    '/auth/sign-in',
    {
      onRequest: app.limitByAddress,
      schema: {
        summary: "Opens the document's contracts at one provider",
        refusals: [
          'wrong_password',
          'session_revoked',
          'not_found',
          'locked',
          'rate_limited',
          'provider_unavailable',
        ],
        body: credentials,
        response: {
          200: record({
            contracts: listOf(
              record({ ...contractAnswer.properties, sessionToken: text }),
            ),
            incomplete: flag,
          }),
        },
      },
    },
    ({ body }) => signIn(context, body),
  );
}

async function routes(app, { context }) {
  app.post(
    '/auth/sign-out',
    {
      config: { allowExpired: true },
      schema: { summary: 'Revokes this token', response: { 204: noContent } },
    },
    async ({ session }, reply) => {
      await revokeSession(context.db, session);
      reply.code(204);
    },
  );
}

export const auth = {
  publicRoutes,
  routes,
  events: {
    'password.changed': {
      summary: "A subscriber's portal password changed",
      data: record({ subscriberId: id }),
      apply: applyPasswordChange,
    },
  },
};
