import pg from 'pg';

const queriesOn = client => ({
  query: (sql, values) => client.query(sql, values),
  rows: async (sql, values) => (await client.query(sql, values)).rows,
  row: async (sql, values) => (await client.query(sql, values)).rows[0],
});

/** A pool with `query`, `rows`, `row` and `transaction`. */
export function connectDatabase(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
  });
  pool.on('error', err => log.warn({ err }, 'idle database connection lost'));
  // A connection cut while in use also fails its query, which reports it.
  pool.on('connect', client => client.on('error', () => {}));

  /** Runs `work(tx)` all or nothing. `tx.afterCommit(fn)` defers what must not happen sooner. */
  async function transaction(work) {
    const client = await pool.connect();
    const deferred = [];
    let broken;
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
      await client.query('ROLLBACK').catch(fault => (broken = fault));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    ...queriesOn(pool),
    afterCommit: step => step(),
    transaction,
    close: () => pool.end(),
  };
}
