import { subHours } from 'date-fns/subHours';

const BYTES_PER_SECOND = { down: 673_000, up: 79_000 };

function describe(world, { line, state, outage }) {
  if (
    !line.online ||
    outage ||
    state === 'suspended' ||
    state === 'cancelled'
  ) {
    return {
      online: false,
      sessionStart: null,
      ipv4: null,
      ipv6: null,
      bytesDown: 0,
      bytesUp: 0,
    };
  }
  const seconds = Math.max(
    0,
    Math.floor((world.clock.now() - line.since) / 1000),
  );
  return {
    online: true,
    sessionStart: line.since,
    ipv4: '203.0.113.42',
    ipv6: '2001:db8:4f2a::/56',
    bytesDown: seconds * BYTES_PER_SECOND.down,
    bytesUp: seconds * BYTES_PER_SECOND.up,
  };
}

export const connection = {
  seed: (contract, world) => ({
    line: { online: true, since: subHours(world.clock.now(), 76) },
  }),

  routes(app, world) {
    app.get('/contracts/:contractId/connection', ({ params }) =>
      describe(world, world.contract(params)),
    );
  },

  actions: {
    /** Drops or restores the line, as of `secondsAgo`. */
    async setLine(world, { online, secondsAgo = 0, ...ids }) {
      const since = new Date(world.clock.now() - secondsAgo * 1000);
      world.contract(ids).line = { online, since };
      await world.emit(
        ids,
        'connection.changed',
        { contractId: ids.contractId, online },
        since,
      );
    },
  },
};
