import { randomUUID } from 'node:crypto';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { allEvents, areas } from './areas.js';
import { bearerToken, requireSession } from './auth/require-session.js';
import { eventRoutes } from './events/routes.js';
import { closeConnectionsAsTheyIdle } from './http/drain.js';
import { ignoreTypeOfEmptyBody } from './http/empty-body.js';
import { handleError } from './http/errors.js';
import { healthRoutes } from './http/health.js';
import { logRequest } from './http/request-log.js';
import { compileValidator } from './http/validators.js';
import { Refusal } from './refusal.js';
import { id } from './schema.js';

const MAX_JSON_BYTES = 256 * 1024;

/** Builds the API without listening. Routes get the context as their plugin options. */
export async function buildApp(context) {
  const { settings, log } = context;
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BYTES,
    routerOptions: { maxParamLength: id.maxLength },
  });

  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.addHook('onRequest', ignoreTypeOfEmptyBody);
  app.addHook('onResponse', logRequest);
  closeConnectionsAsTheyIdle(app);
  await app.register(helmet);
  await app.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    errorResponseBuilder: (request, { ttl }) =>
      new Refusal('rate_limited', { retryAfterSeconds: Math.ceil(ttl / 1000) }),
  });
  // Subscribers share addresses behind carrier NAT, so tokens are counted where there is one.
  app.decorate(
    'limitByAddress',
    app.rateLimit({ max: settings.PUBLIC_RATE_LIMIT }),
  );
  app.decorate(
    'limitByToken',
    app.rateLimit({
      max: settings.TOKEN_RATE_LIMIT,
      keyGenerator: bearerToken,
    }),
  );

  const registerAll = (scope, kind) =>
    areas
      .filter(area => area[kind])
      .forEach(area => scope.register(area[kind], { context }));

  app.register(healthRoutes, { context });
  app.register(eventRoutes, { context, events: allEvents });
  registerAll(app, 'publicRoutes');
  app.register(async signedIn => {
    signedIn.decorateRequest('session', null);
    signedIn.addHook('onRequest', app.limitByToken);
    signedIn.addHook('onRequest', requireSession(context));
    registerAll(signedIn, 'routes');
  });
  return app;
}
