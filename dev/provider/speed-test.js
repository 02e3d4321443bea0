import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';
import { refusal } from './world.js';

const SLICE = randomBytes(64 * 1024);
const MAX_BYTES = 25_000_000;
const USUAL_LINK = {
  downMbps: 120,
  upMbps: 60,
  roundTripMs: 10,
  fault: 'none',
};

/** One direction of a link that all streams share. A transfer calls `carry(bytes)` for each slice. */
function createWire() {
  let freeAt = 0;
  return mbps => {
    const startedAt = performance.now();
    return async bytes => {
      // Counted from the start and not from now, so that late timers cost no bandwidth.
      freeAt = Math.max(freeAt, startedAt) + (bytes * 8) / (mbps * 1000);
      const waitMs = freeAt - performance.now();
      if (waitMs >= 1) {
        await delay(waitMs);
      }
    };
  };
}

async function* slices(total, carry) {
  for (let sent = 0; sent < total; sent += SLICE.length) {
    const slice = SLICE.subarray(0, total - sent);
    await carry(slice.length);
    yield slice;
  }
}

const linkOf = world => ({ ...USUAL_LINK, ...world.speedLink });

/** A speed test endpoint behind a pretend link, whose speed and faults can be set. */
export const speedTest = {
  openRoutes(app, world) {
    const [down, up] = [createWire(), createWire()];
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', async () => null);
    app.addHook('onRequest', async (request, reply) => {
      reply.headers({
        'access-control-allow-origin': '*',
        'cache-control': 'no-store',
      });
      if (linkOf(world).fault === 'down') {
        throw refusal(503, 'unavailable');
      }
    });

    app.get('/speed/down', async ({ query }, reply) => {
      const { downMbps, roundTripMs, fault } = linkOf(world);
      const asked = Math.min(Number(query.bytes) || 0, MAX_BYTES);
      const total = fault === 'short' ? Math.ceil(asked / 2) : asked;
      await delay(roundTripMs);
      reply.type('application/octet-stream').header('content-length', total);
      return Readable.from(slices(total, down(downMbps)));
    });

    app.options('/speed/up', (request, reply) =>
      reply
        .code(204)
        .headers({
          'access-control-allow-headers': 'content-type',
          'access-control-max-age': 600,
        })
        .send(),
    );

    app.post('/speed/up', async ({ raw }, reply) => {
      const { upMbps, roundTripMs } = linkOf(world);
      const carry = up(upMbps);
      for await (const chunk of raw) {
        await carry(chunk.length);
      }
      await delay(roundTripMs);
      reply.code(204);
    });
  },

  actions: {
    /** Sets any of `downMbps`, `upMbps`, `roundTripMs` and `fault` ('none', 'down' or 'short'), and returns them all. */
    setSpeedLink: (world, changes) =>
      (world.speedLink = { ...linkOf(world), ...changes }),
  },
};
