import { createContext } from '../context.js';
import { checkMigrated } from '../database/migrate.js';
import { createLog } from '../log.js';
import { readSettings } from '../settings.js';

/** Runs a command that ends. It reports in its own words, so nothing is logged. */
export async function withContext(work, checkDatabase = checkMigrated) {
  const context = createContext({
    settings: readSettings(process.env),
    log: createLog('silent'),
  });
  try {
    await checkDatabase(context.db);
    await work(context);
  } finally {
    await context.close();
  }
}

/** Runs `work(context, provider)` for a provider in the directory. */
export const withProvider = (providerId, work) =>
  withContext(async context => {
    await context.directory.load();
    const provider = context.directory.get(providerId);
    if (!provider) {
      throw new Error(
        `There is no provider "${providerId}". "providers list" shows the ids.`,
      );
    }
    await work(context, provider);
  });
