import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { provideDatabase } from '../../../dev/database.js';
import { startStandIn } from '../../../dev/provider/stand-in.js';
import { environmentFor } from '../../../dev/stack.js';
import { LOGINS } from '../harness.js';
import {
  assertFailed,
  deployFor,
  runCli,
  scratchFolder,
} from '../processes.js';

const ANOTHER_SECRET = 'another-secret-of-enough-characters';

async function fileOf(t, entries) {
  const file = join(await scratchFolder(t), 'providers.json');
  await writeFile(file, JSON.stringify(entries));
  return file;
}

test('an operator goes from an empty database to a checked, synced provider', async t => {
  const database = await provideDatabase();
  const provider = await startStandIn({ clock: { now: () => new Date() } });
  t.after(() => provider.stop().then(database.drop));
  const cli = (...args) => runCli(environmentFor(database.url), ...args);
  async function outputOf(...args) {
    const { exitCode, stdout, stderr } = await cli(...args);
    assert.deepEqual([exitCode, stderr], [0, '']);
    return stdout;
  }

  assertFailed(await cli('serve'), /not up to date. Run "migrate"/);
  assert.match(await outputOf('migrate'), /0001_directory/);
  const file = await fileOf(t, provider.directory);
  assert.match(await outputOf('providers', 'apply', file), /Added vale-net/);
  assert.match(
    await outputOf('providers', 'check', 'serra-azul'),
    /^ok +GET \/subscribers/,
  );

  provider.world.holderOf(LOGINS.suspended.contracts[0]).document =
    '839.550.800-99';
  const report = await outputOf('subscribers', 'sync', 'serra-azul');
  assert.match(
    report,
    /Skipped subscriber s5307 \(row 2\): document is not a CPF or CNPJ/,
  );
  assert.match(report, /Rows read: 4\..*Subscribers indexed: 3\./s);
  assertFailed(await cli('providers', 'check', 'serra-azul'), /Faults: 1/);

  const listing = await outputOf('providers', 'list');
  assert.match(listing, /serra-azul +Serra Azul Fibra +yes +3 +\d{4}-\S+ +0 /);
  assert.match(listing, /vale-net +Vale Net +yes +0 +never +0 /);
});

test(
  'a failure is one line that names its cause',
  { concurrency: 2 },
  async t => {
    const { environment, provider } = await deployFor(t);
    const cases = [
      [/unknown command 'sevre'.*serve/, {}, 'sevre', 2],
      [
        /DATABASE_URL is not set.*SECRET_KEY must be a secret of 32/,
        { DATABASE_URL: '', SECRET_KEY: 'short' },
        'migrate',
      ],
      [
        /Cannot connect to the database.*does not exist/,
        {
          DATABASE_URL: environment.DATABASE_URL.replace(
            'lampejo_test',
            'lampejo_none',
          ),
        },
        'migrate',
      ],
      [
        /PORT \d+: the port is already in use/,
        { PORT: new URL(provider.url).port },
        'serve',
      ],
      [
        /DOCUMENT_SALT is not the salt/,
        { DOCUMENT_SALT: ANOTHER_SECRET },
        'serve',
      ],
      [/SECRET_KEY is not the key/, { SECRET_KEY: ANOTHER_SECRET }, 'serve'],
      [/no provider "serra"/, {}, 'subscribers sync serra'],
    ];
    await Promise.all(
      cases.map(([cause, settings, command, exitCode]) =>
        t.test(cause.source, async () => {
          const result = await runCli(
            { ...environment, ...settings },
            ...command.split(' '),
          );
          assertFailed(result, cause, exitCode);
        }),
      ),
    );
  },
);

test('applying every entry recovers from a lost SECRET_KEY', async t => {
  const { environment, provider, serve } = await deployFor(t);
  const newKey = { SECRET_KEY: ANOTHER_SECRET };
  const apply = async entries =>
    runCli(
      { ...environment, ...newKey },
      'providers',
      'apply',
      await fileOf(t, entries),
    );

  assertFailed(
    await apply(provider.directory.slice(0, 1)),
    /SECRET_KEY.*must also hold vale-net/,
  );
  assert.match(
    (await apply(provider.directory)).stdout,
    /Restart every server/,
  );
  const server = await serve(newKey);
  assert.equal((await server.trySignIn(LOGINS.newcomer)).statusCode, 200);
});
