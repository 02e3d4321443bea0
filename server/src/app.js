import { randomUUID } from 'node:crypto';
import Fastify, { LogController } from 'fastify';
import { closeConnectionsAsTheyIdle } from './http/drain.js';
import { ignoreTypeOfEmptyBody } from './http/empty-body.js';
import {
  handleBadUrl,
  handleBrokenRequest,
  handleError,
} from './http/errors.js';
import { recordRequest } from './http/request-log.js';
import { setStandardHeaders } from './http/standard-headers.js';
import { refuseForwarded, transportOptions } from './http/transport.js';
import { compileValidator } from './http/validators.js';
import { Refusal } from './refusal.js';
import { allRoutes } from './routes.js';
import { id } from './schema.js';

const MAX_JSON_BYTES = 256 * 1024;

/** Builds the API without listening. */
export async function buildApp(context) {
  const transport = transportOptions(context.settings);
  const app = Fastify({
    ...transport,
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BYTES,
    routerOptions: { maxParamLength: id.maxLength },
    frameworkErrors: handleBadUrl,
    clientErrorHandler: handleBrokenRequest,
    // The database outlives the listener, so a request that slips in can still be served.
    return503OnClosing: false,
  });

  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.addHook('onRequest', setStandardHeaders);
  if (!transport.trustProxy) {
    app.addHook('onRequest', refuseForwarded);
  }
  app.addHook('onRequest', ignoreTypeOfEmptyBody);
  app.addHook('onResponse', recordRequest(context));
  closeConnectionsAsTheyIdle(app);
  await app.register(allRoutes, { context });
  return app;
}
