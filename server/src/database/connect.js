import pg from 'pg';

export const connectionOptions = connectionString => ({
  connectionString,
  connectionTimeoutMillis: 10_000,
  // Notices a database that vanished without closing its sockets.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

// A lost connection also fails the query in hand, which reports it, and the pool drops it.
const ignoreLostConnection = () => {};

const queriesOn = client => ({
  query: (sql, values) => client.query(sql, values),
  rows: async (sql, values) => (await client.query(sql, values)).rows,
  row: async (sql, values) => (await client.query(sql, values)).rows[0],
});

async function inTransaction(client, work) {
  const deferred = [];
  try {
    await client.query('BEGIN');
    const result = await work({
      ...queriesOn(client),
      afterCommit: step => deferred.push(step),
    });
    await client.query('COMMIT');
    deferred.forEach(step => step());
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(ignoreLostConnection);
    throw error;
  }
}

async function onOneConnection(client, work) {
  try {
    return await work({
      ...queriesOn(client),
      transaction: steps => inTransaction(client, steps),
    });
  } finally {
    await client
      .query('DISCARD TEMP; SELECT pg_advisory_unlock_all()')
      .catch(ignoreLostConnection);
  }
}

/** A pool with `query`, `rows` and `row`. */
export function connectDatabase(connectionString, log) {
  const pool = new pg.Pool(connectionOptions(connectionString));
  pool.on('error', err => log.warn({ err }, 'idle database connection lost'));
  pool.on('connect', client => client.on('error', ignoreLostConnection));

  async function borrow(run, work) {
    const client = await pool.connect();
    return run(client, work).finally(() => client.release());
  }

  return {
    ...queriesOn(pool),
    afterCommit: step => step(),

    /** Runs `work(tx)` all or nothing. `tx.afterCommit(fn)` defers what must not happen sooner. */
    transaction: work => borrow(inTransaction, work),

    /** Runs `work(connection)`, whose temporary tables and advisory locks end with it. */
    withConnection: work => borrow(onOneConnection, work),

    close: () => pool.end(),
  };
}
