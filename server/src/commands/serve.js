import closeWithGrace from 'close-with-grace';
import { createContext } from '../context.js';
import { startServer } from '../server.js';
import { readSettings } from '../settings.js';

const GRACE_MS = 30_000;

async function serve() {
  const context = createContext({ settings: readSettings(process.env) });
  const { log, jobs } = context;
  const started = startServer(context);

  const shutdown = closeWithGrace(
    { delay: GRACE_MS, logger: log },
    async ({ signal, err }) => {
      log[err ? 'fatal' : 'info']({ signal, ...(err && { err }) }, 'stopping');
      const { app } = await started;
      await Promise.all([app.close(), jobs.stop()]);
      await context.close();
    },
  );

  try {
    await started;
  } catch (error) {
    shutdown.uninstall();
    await context.close();
    throw error;
  }
}

export const addServe = parent =>
  parent
    .command('serve')
    .description('run the API and the jobs, until SIGTERM or SIGINT')
    .action(serve);
