import { buildApp } from './app.js';
import { allJobs } from './areas.js';
import { checkMigrated } from './database/migrate.js';
import { listen } from './http/listen.js';
import { buildMetricsApp } from './metrics/metrics-app.js';
import { checkSalt } from './subscribers/subscriber-index.js';

/** Starts the API, the metrics and the jobs. The caller still owns the context, and closes it last. */
export async function startServer(context) {
  const { settings, db, directory, jobs, log } = context;
  const app = await buildApp(context);
  try {
    await checkMigrated(db);
    await checkSalt(context);
    await directory.watch();

    let metricsUrl;
    if (settings.METRICS_PORT !== undefined) {
      const metricsApp = buildMetricsApp(context);
      app.addHook('onClose', () => metricsApp.close());
      metricsUrl = await listen(metricsApp, settings, [
        'METRICS_HOST',
        'METRICS_PORT',
      ]);
    }
    const url = await listen(app, settings, ['HOST', 'PORT']);
    await jobs.start(allJobs);
    log.info({ url, metricsUrl }, 'ready');
    return { app, url, metricsUrl };
  } catch (error) {
    await app.close();
    throw error;
  }
}
