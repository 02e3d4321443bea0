import pg from 'pg';

const RECONNECT_MS = 500;

/**
 * One connection for every LISTEN of this process. A handler gets each payload,
 * and is called with none after a reconnection, when some may have been missed.
 */
export function createListener(connectionString, log) {
  const handlers = new Map();
  let connection;
  let retry;
  let closed = false;

  async function connect() {
    const client = new pg.Client({ connectionString, keepAlive: true });
    client.on('error', err => log.warn({ err }, 'listening connection lost'));
    client.on('notification', ({ channel, payload }) =>
      deliver(channel, payload),
    );
    client.once('end', () => {
      retry = closed ? undefined : setTimeout(reconnect, RECONNECT_MS);
    });
    await client.connect();
    return client;
  }

  async function subscribe(channel) {
    await (await connection).query(`LISTEN ${pg.escapeIdentifier(channel)}`);
  }

  async function deliver(channel, payload) {
    try {
      await handlers.get(channel)(payload);
    } catch (err) {
      log.warn({ err, channel }, 'notification not handled');
    }
  }

  async function reconnect() {
    connection = connect();
    try {
      for (const channel of handlers.keys()) {
        await subscribe(channel);
        await deliver(channel);
      }
    } catch (err) {
      log.warn({ err }, 'could not listen again yet');
    }
  }

  return {
    async listen(channel, handler) {
      handlers.set(channel, handler);
      connection ??= connect();
      await subscribe(channel);
    },

    async close() {
      closed = true;
      clearTimeout(retry);
      await connection?.then(
        client => client.end(),
        () => {},
      );
    },
  };
}
