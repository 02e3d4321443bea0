import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';
import { found } from './world.js';

const MEGABYTE = Buffer.alloc(1_000_000, ' ');
const LISTS = /\/(subscribers|invoices|devices|declarations)(\?|$)/;

async function* trickle() {
  for (;;) {
    yield ' ';
    await delay(100, undefined, { ref: false });
  }
}

const stream = (reply, chunks) =>
  reply
    .type('application/json')
    .send(Readable.from(chunks, { objectMode: false }));

function pageForEver(reply) {
  const list = LISTS.exec(reply.request.url)?.[1];
  return list && reply.send({ [list]: [], nextCursor: randomUUID() });
}

const MODES = {
  healthy: () => {},
  slow: (reply, { delayMs = 4000 }) =>
    delay(delayMs, undefined, { ref: false }),
  held: (reply, { until }) => until,
  down: reply =>
    reply.code(503).send({ code: 'unavailable', message: 'Em manutenção' }),
  garbage: reply =>
    reply.type('text/html').send('<html><h1>Erro interno</h1></html>'),
  hanging: reply => once(reply.hijack().raw, 'close'),
  trickling: reply => stream(reply, trickle()),
  oversized: reply => stream(reply, Array(100).fill(MEGABYTE)),
  endless: pageForEver,
  rejectingToken: reply =>
    reply.code(401).send({ code: 'bad_token', message: 'Token inválido' }),
};

export function misbehave({ mode, only = '', ...options }, request, reply) {
  return request.url.includes(only) ? MODES[mode](reply, options) : undefined;
}

export const failures = {
  actions: {
    /**
     * Makes a provider fail in one of the modes above, `only` on URLs that hold that
     * text. 'held' keeps its answers back `until` a promise resolves.
     */
    setFailure(world, { providerId, mode, only, delayMs, until }) {
      found(MODES[mode]);
      world.provider({ providerId }).failure = { mode, only, delayMs, until };
    },
  },
};
