import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { bearerToken } from '../auth/require-session.js';
import { Refusal } from '../refusal.js';

// A caller that is forgotten starts counting afresh, so this exceeds a busy minute's callers.
const REMEMBERED_CALLERS = 100_000;

// Some proxies forward the client's port too, which the client chooses.
const addressOf = ({ ip = '' }) =>
  normalizeIP(ip.replace(/^(?:\[(.+)]|([\d.]+)):\d+$/, '$1$2'));

/** Adds the hooks `app.limitByAddress` and `app.limitByToken`. */
export async function addRateLimits(app, settings) {
  await app.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    errorResponseBuilder: (request, { ttl }) =>
      new Refusal('rate_limited', { retryAfterSeconds: Math.ceil(ttl / 1000) }),
  });
  const limit = options =>
    app.rateLimit({ cache: REMEMBERED_CALLERS, ...options });

  app.decorate(
    'limitByAddress',
    limit({ max: settings.PUBLIC_RATE_LIMIT, keyGenerator: addressOf }),
  );
  // Subscribers share addresses behind carrier NAT, so tokens are counted where there is one.
  app.decorate(
    'limitByToken',
    limit({ max: settings.TOKEN_RATE_LIMIT, keyGenerator: bearerToken }),
  );
}
