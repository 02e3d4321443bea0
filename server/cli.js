#!/usr/bin/env node
import { readFile } from 'node:fs/promises';
import closeWithGrace from 'close-with-grace';
import { program } from 'commander';
import { createContext } from './src/context.js';
import { migrate } from './src/database/migrate.js';
import { applyEntries } from './src/directory/apply-entries.js';
import { startServer } from './src/server.js';
import { readSettings } from './src/settings.js';
import { syncSubscribers } from './src/subscribers/sync.js';

const openContext = () =>
  createContext({ settings: readSettings(process.env) });

async function withContext(work) {
  const context = openContext();
  await work(context).finally(context.close);
}

program.name('node server/cli.js').description("Runs Lampejo's server.");

program
  .command('migrate')
  .description('bring the database up to date')
  .action(async () => {
    const applied = await migrate(readSettings(process.env).DATABASE_URL);
    console.log(
      `The database is up to date. Migrations applied: ${applied.length}.`,
    );
  });

program
  .command('serve')
  .description('run the API and the jobs')
  .action(async () => {
    const context = openContext();
    const { app } = await startServer(context);
    closeWithGrace(() => app.close().then(context.close));
  });

program
  .command('providers')
  .description('manage the provider directory')
  .command('apply <file>')
  .description('add or update entries from a JSON array, all or none')
  .action(file =>
    withContext(async context => {
      const entries = JSON.parse(await readFile(file, 'utf8'));
      await applyEntries(context, entries);
      console.log(`Providers applied: ${entries.length}.`);
    }),
  );

program
  .command('subscribers')
  .description('manage the subscriber index')
  .command('sync <id>')
  .description("rebuild a provider's index")
  .action(providerId =>
    withContext(async context => {
      await context.directory.load();
      const { indexed } = await syncSubscribers(context, providerId);
      console.log(`Subscribers indexed: ${indexed}.`);
    }),
  );

await program
  .parseAsync()
  .catch(error => program.error(`error: ${error.message}`));
