import PgBoss from 'pg-boss';
import { createFairPriority } from './fair-priority.js';
import { createWorker } from './worker.js';

const POLL_MS = 1000;
const USUAL_OPTIONS = {
  retryLimit: 10,
  retryDelay: 5,
  retryBackoff: true,
  expireInSeconds: 120,
};

/**
 * Background work on pg-boss. A job is `{name, run(context, data, signal)}`, with
 * pg-boss `options`, a `concurrency` and a `cron` schedule if it needs them.
 * A crash can make a job run twice, so `run` must be safe to repeat. A long one
 * heeds the `signal`, which says that the process is stopping.
 */
export function createJobs(context) {
  const { db, log } = context;
  const boss = new PgBoss({
    db: { executeSql: db.query },
    migrate: false,
    maintenanceIntervalSeconds: 30,
  });
  boss.on('error', err => log.warn({ err }, 'job queue fault'));
  const workers = new Map();
  let poll;

  const wakeAll = () => workers.forEach(worker => worker.wake());
  const allIdle = () =>
    Promise.all([...workers.values()].map(worker => worker.idle()));

  return {
    /** Queues a job through `tx`, so that it exists only if the transaction commits. */
    async enqueue(tx, job, data, options) {
      const jobId = await boss.send(job.name, data, {
        ...USUAL_OPTIONS,
        ...job.options,
        ...options,
        db: { executeSql: tx.query },
      });
      if (!jobId) {
        throw new Error(
          `The queue ${job.name} is missing. Run the migrate command.`,
        );
      }
      tx.afterCommit(() => workers.get(job.name)?.wake());
    },

    priorityFor: createFairPriority(context.clock),

    async start(jobs) {
      await boss.start();
      for (const job of jobs) {
        workers.set(job.name, createWorker(context, boss, job));
        if (job.cron) {
          await boss.schedule(
            job.name,
            job.cron,
            {},
            { ...USUAL_OPTIONS, ...job.options, tz: 'America/Sao_Paulo' },
          );
        }
      }
      poll = setInterval(wakeAll, POLL_MS);
      wakeAll();
    },

    /** Resolves once this process has no job in hand, including those that jobs queued. */
    async idle() {
      while ([...workers.values()].some(worker => worker.isBusy())) {
        await allIdle();
      }
    },

    async stop() {
      clearInterval(poll);
      workers.forEach(worker => worker.stop());
      await allIdle();
      await boss.stop({ graceful: false });
    },
  };
}
