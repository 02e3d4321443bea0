import { buildApp } from './app.js';
import { allJobs } from './areas.js';
import { checkSalt } from './subscribers/subscriber-index.js';

/** Starts the API and the jobs. The caller still owns the context, and closes it last. */
export async function startServer(context) {
  const { HOST: host, PORT: port } = context.settings;
  await checkSalt(context);
  await context.directory.watch();
  const app = await buildApp(context);
  const url = await app.listen({ host, port });
  await context.jobs.start(allJobs);
  return { app, url };
}
