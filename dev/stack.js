import { setTimeout as delay } from 'node:timers/promises';
import { billingDay, endOfBillingDay } from '@lampejo/domain/dates';
import { createContext } from '../server/src/context.js';
import { migrate } from '../server/src/database/migrate.js';
import { applyEntries } from '../server/src/directory/apply-entries.js';
import { createLog } from '../server/src/log.js';
import { startServer } from '../server/src/server.js';
import { readSettings } from '../server/src/settings.js';
import { syncSubscribers } from '../server/src/subscribers/sync.js';
import { provideDatabase } from './database.js';
import { startStandIn } from './provider/stand-in.js';

const DEV_SECRETS = {
  DOCUMENT_SALT: 'development-only-document-salt-0001',
  SECRET_KEY: 'development-only-secret-key-000001',
};

/** The settings of a development server on this database. */
export const environmentFor = (databaseUrl, settings) => ({
  ...DEV_SECRETS,
  DATABASE_URL: databaseUrl,
  PORT: 0,
  ...settings,
});

/** All that a server needs: a migrated database, with the stand-in as its synced providers. */
export async function prepareStack({
  databaseUrl,
  settings,
  providerPort,
  clock,
  log,
}) {
  const environment = environmentFor(databaseUrl, settings);
  await migrate(databaseUrl);
  const context = createContext({
    settings: readSettings(environment),
    clock,
    log,
  });
  const provider = await startStandIn({
    clock: context.clock,
    port: providerPort,
  });

  await applyEntries(context, provider.directory);
  await context.directory.load();
  for (const { providerId } of provider.directory) {
    // The stand-in starts afresh, whatever an earlier run left in the database.
    await syncSubscribers(context, providerId, { allowMassRemoval: true });
  }
  return { context, provider, environment };
}

/** The real server, in this process, on a prepared stack. */
export async function startStack(options) {
  const { context, provider, environment } = await prepareStack(options);
  const server = await startServer(context);
  provider.sendEventsTo(server.url);

  return {
    ...server,
    context,
    provider,
    environment,
    async stop() {
      await provider.stop();
      await server.app.close();
      await context.close();
    },
  };
}

/** Runs with real time, from wherever a test moves it to. */
function createMovableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance: ms => (offsetMs += ms),
  };
}

/** Fixtures are dated from today, so a test must not straddle the turn of the billing day. */
async function stayClearOfMidnight() {
  const msLeft = endOfBillingDay(billingDay(Date.now())) - Date.now();
  if (msLeft < 60_000) {
    await delay(msLeft);
  }
}

/** A stack of its own for one test: a throwaway database, a movable `clock`, and the `logs`. */
export async function startThrowawayStack(settings) {
  await stayClearOfMidnight();
  const database = await provideDatabase();
  const clock = createMovableClock();
  const logs = [];
  const log = createLog('debug', {
    write: line => logs.push(JSON.parse(line)),
  });
  const stack = await startStack({
    databaseUrl: database.url,
    settings,
    clock,
    log,
  });
  return {
    ...stack,
    clock,
    logs,
    stop: () => stack.stop().finally(database.drop),
  };
}
