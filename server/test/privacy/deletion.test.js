import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eraseAccounts } from '../../src/privacy/deletion.js';
import { assertRefused, dumpDatabase, LOGINS, startFor } from '../harness.js';
import { formOf, listenAsPhone, openTicket, PDF_BYTES } from '../support.js';

const { upToDate, twoProviders, newcomer } = LOGINS;

async function exerciseEveryFeature(stack, login, deviceId) {
  const { provider, context } = stack;
  const client = await stack.signIn(login, { deviceId });
  await stack.trySignIn(login, { password: 'errada' });
  await listenAsPhone(stack, client, { deviceId });
  await Promise.all(
    ['/invoices', '/declarations', '/connection', '/wifi', '/devices'].map(
      url => client.get(url),
    ),
  );
  const { ticketId } = await openTicket(client, [['conta.pdf', PDF_BYTES]]);
  await context.jobs.idle();
  const attachments = [
    { fileName: 'laudo.pdf', base64: PDF_BYTES.toString('base64') },
  ];
  await provider.replyToTicket({
    ...client.ids,
    body: 'Recebido.',
    attachments,
  });
  await provider.payInvoice(client.ids);
  await provider.setLine({ ...client.ids, online: false });
  await context.jobs.idle();
  return { ...client, ticketId, attachments };
}

// pg-boss's own bookkeeping changes with time, and names no subscriber.
const subscriberRows = async db =>
  (await dumpDatabase(db))
    .split('\n')
    .filter(
      line =>
        !line.startsWith('pgboss.') ||
        /linkId|ticketId|attachmentId|accountId/.test(line),
    )
    .sort();

test("an erasure leaves nothing of the account in any table, and another subscriber's rows as they were", async t => {
  const stack = await startFor(t);
  await exerciseEveryFeature(stack, LOGINS.suspended, 'other-phone');
  const before = await subscriberRows(stack.db);

  const marina = await exerciseEveryFeature(stack, upToDate, 'her-phone');
  // These leave a job of each kind waiting.
  stack.provider.setFailure({ ...marina.ids, mode: 'down' });
  await marina.post(
    `/tickets/${marina.ticketId}/messages`,
    formOf({ body: 'Mais uma' }),
  );
  await stack.provider.replyToTicket({
    ...marina.ids,
    body: '',
    attachments: marina.attachments,
  });
  await stack.provider.issueInvoices(marina.ids);
  await stack.context.jobs.idle();
  assert.notDeepEqual(await subscriberRows(stack.db), before);

  assert.equal((await marina.post('/account/deletion')).statusCode, 202);
  await stack.context.jobs.idle();
  assert.deepEqual(await subscriberRows(stack.db), before);
});

test("deletion erases this phone's accounts of that document, and signs the document out everywhere", async t => {
  const stack = await startFor(t);
  const remaining = async () => {
    await stack.context.jobs.idle();
    const accounts = await stack.db.rows(
      "SELECT provider_id || ' ' || subscriber_id AS name FROM accounts ORDER BY 1",
    );
    return accounts.map(({ name }) => name);
  };
  const atValeNet = () =>
    stack.signIn(twoProviders, { providerId: 'vale-net' });
  const tablet = await atValeNet();
  const son = await stack.signIn(newcomer);

  await (
    await stack.signIn(twoProviders)
  ).post('/account/deletion', { alsoTokens: [son.token, 'unknown'] });
  assert.deepEqual(await remaining(), ['vale-net s1190', 'vale-net s2244']);
  assertRefused(await tablet.get('/contract'), 401, 'session_revoked');
  assert.equal((await son.get('/contract')).statusCode, 200);

  await (
    await stack.signIn(twoProviders)
  ).post('/account/deletion', { alsoTokens: [(await atValeNet()).token] });
  assert.deepEqual(await remaining(), ['vale-net s2244']);
});

test('a sign-in before the erasure runs starts an empty account that the erasure spares', async t => {
  const stack = await startFor(t);
  const before = await stack.signIn(upToDate);
  await openTicket(before);
  await stack.context.jobs.stop();
  await before.post('/account/deletion', {});

  const after = await stack.signIn(upToDate);
  assert.deepEqual((await after.get('/tickets')).json().tickets, []);
  await eraseAccounts.run(stack.context);
  assert.equal((await after.get('/contract')).statusCode, 200);
  assert.deepEqual(await stack.db.rows('SELECT FROM tickets'), []);
});
