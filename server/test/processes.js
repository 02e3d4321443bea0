// For tests that run the command line and the server as real processes.
import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import PgBoss from 'pg-boss';
import { provideDatabase } from '../../dev/database.js';
import { prepareStack } from '../../dev/stack.js';
import { createLog } from '../src/log.js';
import { clientsOver, eventually } from './harness.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

export const runCli = (settings, ...args) =>
  new Promise(resolve => {
    const options = { env: { ...process.env, ...settings }, timeout: 60_000 };
    execFile(
      process.execPath,
      [CLI, ...args],
      options,
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });

/** Checks that a command failed with one line, which matches `cause`. */
export function assertFailed({ exitCode, stderr }, cause, expectedCode = 1) {
  assert.match(stderr, /^error: .*\n$/);
  assert.match(stderr, cause);
  assert.equal(exitCode, expectedCode);
}

export async function scratchFolder(t) {
  const folder = await mkdtemp(join(tmpdir(), 'lampejo-test-'));
  t.after(() => rm(folder, { recursive: true }));
  return folder;
}

/** Like Fastify's `inject`, but through a socket. */
async function sendTo(origin, { method, url, payload, headers }) {
  const isJson = payload && !(payload instanceof FormData);
  const response = await fetch(origin + url, {
    method,
    headers: {
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isJson ? JSON.stringify(payload) : payload,
  });
  const body = await response.text();
  return { statusCode: response.status, body, json: () => JSON.parse(body) };
}

function spawnServer(settings) {
  const child = spawn(process.execPath, [CLI, 'serve'], {
    env: { ...process.env, LOG_LEVEL: 'info', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const logs = [];
  createInterface(child.stdout).on('line', line => logs.push(JSON.parse(line)));
  return {
    logs,
    /** Resolves to the exit code. */
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}

/** A database and the stand-in, for one test. `serve()` starts a server process, and `cli()` a command. */
export async function deployFor(t, settings) {
  const database = await provideDatabase();
  const { context, provider, environment } = await prepareStack({
    databaseUrl: database.url,
    settings,
    log: createLog('silent'),
  });
  const { db } = context;
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map(server => server.kill()));
    await provider.stop();
    await context.close();
    await database.drop();
  });

  async function serve(overrides) {
    const server = spawnServer({ ...environment, ...overrides });
    servers.push(server);
    const { url, metricsUrl } = await eventually(() =>
      server.logs.find(({ msg }) => msg === 'ready'),
    );
    provider.sendEventsTo(url);
    return {
      ...server,
      url,
      metricsUrl,
      ...clientsOver(request => sendTo(url, request)),
    };
  }

  /** Makes every queued job due, as waiting would. */
  const hurryJobs = () =>
    db.query(
      "UPDATE pgboss.job SET start_after = now() WHERE state < 'active' AND start_after > now()",
    );

  /** Ages what a killed process held, and runs the sweep that pg-boss makes every half minute. */
  async function outliveLeases() {
    await db.query(
      "UPDATE tickets SET delivering_until = delivering_until - interval '2 minutes'",
    );
    await db.query(
      "UPDATE pgboss.job SET started_on = started_on - interval '2 minutes'",
    );
    await new PgBoss({ db: { executeSql: db.query } }).expire();
    await hurryJobs();
  }

  return {
    context,
    db,
    database,
    provider,
    environment,
    serve,
    hurryJobs,
    outliveLeases,
    cli: (...args) => runCli(environment, ...args),
  };
}
