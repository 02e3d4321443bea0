import { id, listOf, noContent, optional, record } from '../schema.js';
import { eraseAccounts, requestDeletion } from './deletion.js';
import { enforceLifetimes } from './lifetimes.js';

const MAX_OTHER_TOKENS = 1000;

async function routes(app, { context }) {
  app.post(
    '/account/deletion',
    {
      schema: {
        summary:
          "Signs the document out everywhere, and erases its accounts among this phone's tokens",
        body: optional(
          record({
            alsoTokens: optional({ ...listOf(id), maxItems: MAX_OTHER_TOKENS }),
          }),
        ),
        response: { 202: noContent },
      },
    },
    async ({ session, body }, reply) => {
      await requestDeletion(context, session, body?.alsoTokens ?? []);
      return reply.code(202).send();
    },
  );
}

export const privacy = { routes, jobs: [eraseAccounts, enforceLifetimes] };
