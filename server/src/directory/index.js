import { listOf, record } from '../schema.js';
import { findSubscribers } from '../subscribers/subscriber-index.js';
import { docHash, publicProvider } from './schemas.js';

async function publicRoutes(app, { context }) {
  app.post(
    '/directory/lookup',
    {
      onRequest: app.limitByAddress,
      schema: {
        summary: 'The providers that know a document',
        refusals: ['rate_limited'],
        body: record({ docHash }),
        response: { 200: record({ providers: listOf(publicProvider) }) },
      },
    },
    async ({ body }) => {
      const subscribers = await findSubscribers(
        context.db,
        context.secrets.saltDocument(body.docHash),
      );
      const providers = [
        ...new Set(subscribers.map(({ providerId }) => providerId)),
      ]
        .map(context.directory.get)
        .filter(provider => provider?.enabled);
      return { providers };
    },
  );
}

export const directory = { publicRoutes };
