import Fastify from 'fastify';
import { allEvents, areas } from './areas.js';
import { requireSession } from './auth/require-session.js';
import { eventRoutes } from './events/routes.js';
import { healthRoutes } from './http/health.js';
import { addRateLimits } from './http/rate-limits.js';

/** Every route of the API. Each gets the context in its plugin options. */
export async function allRoutes(app, { context }) {
  const registerAll = (scope, kind) =>
    areas
      .filter(area => area[kind])
      .forEach(area => scope.register(area[kind], { context }));

  await addRateLimits(app, context.settings);
  app.register(healthRoutes, { context });
  app.register(eventRoutes, { context, events: allEvents });
  registerAll(app, 'publicRoutes');
  app.register(async signedIn => {
    signedIn.decorateRequest('session', null);
    signedIn.addHook('onRequest', app.limitByToken);
    signedIn.addHook('onRequest', requireSession(context));
    signedIn.addHook('onRoute', ({ schema }) => {
      schema.security = [{ sessionToken: [] }];
    });
    registerAll(signedIn, 'routes');
  });
}

/** The route table, as Fastify's route options. It needs no database, because nothing is served. */
export async function listRoutes() {
  const routes = [];
  await Fastify({ exposeHeadRoutes: false })
    .addHook('onRoute', route => routes.push(route))
    .register(allRoutes, { context: { settings: {} } });
  return routes;
}

/** 'sessionToken', 'pushToken', 'signature', or undefined for an open route. */
export const credentialOf = ({ schema }) =>
  Object.keys(schema.security?.[0] ?? {})[0];
