import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import PgBoss from 'pg-boss';
import { allJobs } from '../areas.js';

/** Brings the tables and the job queues up to date, and returns the migrations applied. */
export async function migrate(databaseUrl) {
  const applied = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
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
