import pg from 'pg';
import { connectionOptions } from './connect.js';

const RECONNECT_MS = 500;
const REDELIVER_MS = 2000;

/**
 * One connection for every LISTEN of this process. A handler gets each payload,
 * and is called with none when some may have been missed: after a reconnection,
 * or after it failed.
 */
export function createListener(connectionString, log) {
  const handlers = new Map();
  const redeliveries = new Map();
  let connection;
  let retry;
  let closed = false;

  async function connect() {
    const client = new pg.Client(connectionOptions(connectionString));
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
      clearTimeout(redeliveries.get(channel));
      if (!closed) {
        redeliveries.set(channel, setTimeout(deliver, REDELIVER_MS, channel));
      }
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
      [retry, ...redeliveries.values()].forEach(clearTimeout);
      await connection?.then(
        client => client.end(),
        () => {},
      );
    },
  };
}
