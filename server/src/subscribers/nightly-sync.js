import { syncSubscribers } from './sync.js';

const SKIPS_LOGGED = 100;

export const syncProvider = {
  name: 'sync-provider',
  // Each holds a database connection from start to end.
  concurrency: 2,
  options: { retryLimit: 3, retryDelay: 600, expireInSeconds: 4 * 3600 },

  async run(context, { providerId }, signal) {
    const log = context.log.child({ providerId });
    let skips = 0;
    const counts = await syncSubscribers(context, providerId, {
      signal,
      onSkip(skip) {
        if (++skips <= SKIPS_LOGGED) {
          log.warn(skip, 'subscriber row skipped');
        }
      },
    });
    log.info(counts, 'subscribers synced');
  },
};

/** Queues a job for each provider, so that one's failure delays no other's sync. */
export const syncNightly = {
  name: 'sync-nightly',
  cron: '0 3 * * *',

  run: ({ db, directory, jobs }) =>
    db.transaction(async tx => {
      for (const { providerId } of directory.all()) {
        await jobs.enqueue(tx, syncProvider, { providerId });
      }
    }),
};
