import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { found } from './world.js';

const MODES = {
  healthy: () => {},
  slow: (reply, { delayMs = 4000 }) =>
    delay(delayMs, undefined, { ref: false }),
  down: reply =>
    reply.code(503).send({ code: 'unavailable', message: 'Em manutenção' }),
  garbage: reply =>
    reply.type('text/html').send('<html><h1>Erro interno</h1></html>'),
  hanging: reply => once(reply.hijack().raw, 'close'),
  rejectingToken: reply =>
    reply.code(401).send({ code: 'bad_token', message: 'Token inválido' }),
};

export function misbehave({ mode, only = '', ...options }, request, reply) {
  return request.url.includes(only) ? MODES[mode](reply, options) : undefined;
}

export const failures = {
  actions: {
    /** Makes a provider fail in one of the modes above, `only` on URLs that hold that text. */
    setFailure(world, { providerId, mode, only, delayMs }) {
      found(MODES[mode]);
      world.provider({ providerId }).failure = { mode, only, delayMs };
    },
  },
};
