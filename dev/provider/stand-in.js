import Fastify from 'fastify';
import { directoryFor } from '../fixtures/providers.js';
import { SUBSCRIBERS } from '../fixtures/subscribers.js';
import { areas } from './areas.js';
import { misbehave } from './failures.js';
import { createWorld, found, refusal } from './world.js';

const fromAreas = part => areas.map(area => area[part]).filter(Boolean);

/**
 * Plays every provider's platform. Each area's actions are methods of the
 * result, and the control panel reaches them at `POST /actions/<name>`.
 */
export async function startStandIn({ clock, port = 0 }) {
  const world = createWorld(clock, fromAreas('seed'));
  SUBSCRIBERS.forEach(world.enrol);
  const actions = Object.fromEntries(
    fromAreas('actions')
      .flatMap(Object.entries)
      .map(([name, act]) => [name, input => act(world, input)]),
  );
  const callCounts = new Map();

  const app = Fastify({ forceCloseConnections: true });
  app.post(
    '/actions/:name',
    async ({ params, body }) => (await found(actions[params.name])(body)) ?? {},
  );
  fromAreas('openRoutes').forEach(routes =>
    app.register(async scope => routes(scope, world)),
  );
  app.register(
    async platform => {
      platform.addHook('onRequest', async (request, reply) => {
        const provider = world.provider(request.params);
        const call = `${request.method} ${request.url}`;
        callCounts.set(call, (callCounts.get(call) ?? 0) + 1);
        if (request.headers.authorization !== `Bearer ${provider.apiToken}`) {
          throw refusal(401, 'bad_token');
        }
        return misbehave(provider.failure, request, reply);
      });
      fromAreas('routes').forEach(routes =>
        platform.register(async scope => routes(scope, world)),
      );
    },
    { prefix: '/platforms/:providerId' },
  );
  const url = await app.listen({ host: '127.0.0.1', port });

  return {
    ...actions,
    url,
    world,
    directory: directoryFor(url),
    /** How many calls to the provider API had this text in "METHOD url". */
    countCalls: part =>
      [...callCounts]
        .filter(([call]) => call.includes(part))
        .reduce((total, [, count]) => total + count, 0),
    sendEventsTo: serverUrl => (world.eventsUrl = serverUrl),
    stop: () => app.close(),
  };
}
