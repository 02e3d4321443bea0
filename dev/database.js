import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEBIAN_SOCKETS = '/var/run/postgresql';

function localServerUrl() {
  const {
    PGUSER: user = userInfo().username,
    // Debian lets a user in without a password only through the socket.
    PGHOST: host = existsSync(DEBIAN_SOCKETS) ? DEBIAN_SOCKETS : 'localhost',
  } = process.env;
  return `postgresql://${encodeURIComponent(user)}@${encodeURIComponent(host)}/postgres`;
}

const serverUrl = process.env.DATABASE_URL || localServerUrl();

async function administer(work) {
  const client = new pg.Client({
    connectionString: serverUrl,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await work(client);
  } catch (cause) {
    throw new Error(
      `PostgreSQL is not usable (${cause.message || cause.code}). Start it, or set DATABASE_URL to a server where you may create databases.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing. Without a name, it is a throwaway one. */
export async function provideDatabase(
  name = `lampejo_test_${randomBytes(6).toString('hex')}`,
) {
  await administer(async client => {
    const { rowCount } = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${name}`);
    }
  });
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    /** Cuts every connection to this database, and lets none in while `during` runs. */
    async interrupt(during) {
      const allowConnections = allowed =>
        administer(client =>
          client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${allowed}`),
        );
      await allowConnections(false);
      await administer(client =>
        client.query(
          'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
          [name],
        ),
      );
      await during().finally(() => allowConnections(true));
    },
    drop: () =>
      administer(client => client.query(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
