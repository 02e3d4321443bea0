import { createStoredCopies } from './copies/stored-copies.js';
import { connectDatabase } from './database/connect.js';
import { createListener } from './database/listener.js';
import { createDirectory } from './directory/directory.js';
import { createJobs } from './jobs/jobs.js';
import { createLog } from './log.js';
import { createMetrics } from './metrics/metrics.js';
import { createSecrets } from './secrets.js';

const systemClock = { now: () => new Date() };

/** What routes, jobs and commands work with. Nothing connects until it is used. */
export function createContext({
  settings,
  clock = systemClock,
  log = createLog(settings.LOG_LEVEL),
}) {
  const context = {
    settings,
    clock,
    log,
    metrics: createMetrics(),
    secrets: createSecrets(settings),
    db: connectDatabase(settings.DATABASE_URL, log),
    listener: createListener(settings.DATABASE_URL, log),
    async close() {
      await context.jobs.stop();
      await context.listener.close();
      await context.directory.close();
      await context.db.close();
    },
  };
  context.directory = createDirectory(context);
  context.copies = createStoredCopies(context);
  context.jobs = createJobs(context);
  return context;
}
