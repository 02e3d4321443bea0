import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import PgBoss from 'pg-boss';
import { allJobs } from '../areas.js';
import { causeOf } from '../refusal.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function checkReachable(db) {
  try {
    await db.query('SELECT 1');
  } catch (cause) {
    throw new Error(
      `Cannot connect to the database at DATABASE_URL: ${causeOf(cause)}.`,
      { cause },
    );
  }
}

async function holdsAll(db, table, names) {
  const { exists } = await db.row(
    'SELECT to_regclass($1) IS NOT NULL AS exists',
    [table],
  );
  const rows = exists ? await db.rows(`SELECT name FROM ${table}`) : [];
  return names.every(name => rows.some(row => row.name === name));
}

/** A database that is ahead passes, so that old processes can restart during an upgrade. */
export async function checkMigrated(db) {
  await checkReachable(db);
  const migrations = (await readdir(MIGRATIONS))
    .filter(file => file.endsWith('.sql'))
    .map(file => basename(file, '.sql'));
  const queues = allJobs.map(job => job.name);
  if (
    !(await holdsAll(db, 'migrations', migrations)) ||
    !(await holdsAll(db, 'pgboss.queue', queues))
  ) {
    throw new Error('The database is not up to date. Run "migrate" first.');
  }
}

/** Brings the tables and the job queues up to date, and returns the migrations applied. */
export async function migrate(databaseUrl) {
  const applied = await runner({
    databaseUrl,
    dir: MIGRATIONS,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });

  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 1,
    schedule: false,
    supervise: false,
  });
  await boss.start();
  try {
    for (const job of allJobs) {
      await boss.createQueue(job.name);
    }
  } finally {
    await boss.stop({ graceful: false });
  }
  return applied.map(migration => migration.name);
}
