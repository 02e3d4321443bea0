import { linksOfContract } from '../contracts/links.js';
import { getConnection } from '../provider/calls/connection.js';
import { flag, id, instant, record } from '../schema.js';
import { confirmFlip, observeLine, readLine } from './flips.js';

const status = record({
  ...getConnection.answer.properties,
  contractId: id,
  fetchedAt: instant,
});

async function routes(app, { context }) {
  app.get(
    '/connection',
    {
      schema: {
        summary: "The line's state now",
        refusals: ['provider_unavailable'],
        response: { 200: status },
      },
    },
    ({ session }) => readLine(context, session),
  );
}

async function applyChange(
  context,
  tx,
  { providerId, timestamp, data: { contractId, online } },
) {
  for (const link of await linksOfContract(tx, providerId, contractId)) {
    await observeLine(context, tx, link, {
      online,
      at: timestamp,
      isChange: true,
    });
  }
}

export const connection = {
  routes,
  jobs: [confirmFlip],
  events: {
    'connection.changed': {
      summary: 'A line went down or came back',
      data: record({ contractId: id, online: flag }),
      apply: applyChange,
    },
  },
};
