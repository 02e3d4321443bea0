import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { provideDatabase } from '../../../dev/database.js';
import { environmentFor, startStack } from '../../../dev/stack.js';
import { createContext } from '../../src/context.js';
import { migrate } from '../../src/database/migrate.js';
import { createLog } from '../../src/log.js';
import { readSettings } from '../../src/settings.js';
import { clientsOver, LOGINS } from '../harness.js';
import { PDF_BYTES } from '../support.js';

const sample = name => readFile(new URL(name, import.meta.url), 'utf8');

test('a database from release 1.0.0 opens whole', async t => {
  const { frozenAt, sessionToken, pushToken } = JSON.parse(
    await sample('1.0.0.json'),
  );
  const { url: databaseUrl, drop } = await provideDatabase();
  const log = createLog('silent');
  const restored = createContext({
    settings: readSettings(environmentFor(databaseUrl)),
    log,
  });
  const stops = [restored.close];
  t.after(() => Promise.all(stops.map(stop => stop())).finally(drop));
  await restored.db.query(await sample('1.0.0.sql'));
  await migrate(databaseUrl);
  await restored.directory.load();
  assert.equal(
    restored.directory.get('vale-net').apiToken,
    'vale-net-development-token',
  );

  const stack = await startStack({
    databaseUrl,
    log,
    clock: { now: () => new Date(frozenAt) },
  });
  stops.push(stack.stop);
  // So that every answer comes from what was stored.
  stack.provider.setFailure({ providerId: 'vale-net', mode: 'down' });
  const { clientWith, trySignIn } = clientsOver(request =>
    stack.app.inject(request),
  );
  const helena = clientWith(sessionToken);
  const read = async url => (await helena.get(url)).json();

  assert.equal((await read('/contract')).address, 'Sítio Boa Vista');
  assert.deepEqual(
    (await read('/invoices')).invoices.map(({ status }) => status),
    ['open', 'overdue', 'paid', 'paid', 'paid'],
  );
  assert.equal((await read('/declarations')).declarations.length, 1);

  const [{ ticketId, unread }] = (await read('/tickets')).tickets;
  const { messages } = await read(`/tickets/${ticketId}`);
  assert.deepEqual(
    [unread, ...messages.map(({ body }) => body)],
    [true, 'A internet está lenta à noite.', 'Vamos verificar 😀'],
  );
  assert.ok(
    (await helena.get(messages[0].attachments[0].url)).rawPayload.equals(
      PDF_BYTES,
    ),
  );

  const feed = (await clientWith(pushToken).get('/push/messages')).json();
  assert.deepEqual(
    feed.messages.map(message => message.ticketId),
    [ticketId],
  );
  assert.equal(
    (await trySignIn(LOGINS.twoProviders, { providerId: 'vale-net' }))
      .statusCode,
    200,
  );
});
