import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linksOfContract } from '../../src/contracts/links.js';
import { publish } from '../../src/push/publish.js';
import { assertRefused, LOGINS, startFor } from '../harness.js';
import { listenAsPhone, openTicket } from '../support.js';

async function listening(t, options) {
  const stack = await startFor(t);
  const marina = await stack.signIn(LOGINS.upToDate);
  return {
    ...stack,
    stack,
    marina,
    phone: await listenAsPhone(stack, marina, options),
  };
}

test("a waiting phone hears of an agent's reply, without its text", async t => {
  const { marina, phone, provider, context } = await listening(t);
  const { ticketId } = await openTicket(marina);
  await context.jobs.idle();

  const waiting = phone.news(60);
  await provider.replyToTicket({
    ...marina.ids,
    body: 'Sua senha nova é segredo',
  });
  const [{ sentAt, ...message }] = await waiting;
  assert.deepEqual(message, {
    sequence: 1,
    category: 'ticket',
    kind: 'ticket_replied',
    silent: false,
    ...marina.ids,
    ticketId,
  });
  assert.deepEqual(await phone.news(), []);
});

test('old invoices are no news, a batch is one message, and a payment is announced once', async t => {
  const { marina, phone, provider, context } = await listening(t, {
    muted: ['invoice'],
  });
  const kinds = async () =>
    (await phone.news()).map(({ kind, count, invoiceId, silent }) => [
      kind,
      count,
      invoiceId,
      silent,
    ]);
  await marina.get('/invoices');
  assert.deepEqual(await kinds(), []);

  const [first] = await provider.issueInvoices({ ...marina.ids, count: 12 });
  await context.jobs.idle();
  assert.deepEqual(await kinds(), [
    ['invoice_issued', 12, first.invoiceId, true],
  ]);

  const paid = await provider.payInvoice(marina.ids);
  await Promise.all([
    marina.get('/invoices'),
    provider.world.emit(marina.ids, 'invoices.changed', marina.ids),
  ]);
  await context.jobs.idle();
  assert.deepEqual(await kinds(), [['invoice_paid', 1, paid.invoiceId, true]]);
});

test('a cursor never skips a message that committed late', async t => {
  const { marina, phone, context, db } = await listening(t);
  const [link] = await linksOfContract(
    db,
    marina.ids.providerId,
    marina.ids.contractId,
  );
  const send = (tx, ticketId) =>
    publish(context, tx, link, {
      category: 'ticket',
      kind: 'ticket_replied',
      ticketId,
    });

  let second;
  const early = await db.transaction(async tx => {
    await send(tx, 'slow to commit');
    second = db.transaction(other => send(other, 'quick'));
    return phone.news(0.2);
  });
  await second;
  assert.deepEqual(
    [...early, ...(await phone.news())].map(({ ticketId }) => ticketId),
    ['slow to commit', 'quick'],
  );
});

test("one feed serves all of a phone's contracts, and each one's messages end with its token", async t => {
  const { stack, marina, phone, provider, context } = await listening(t);
  const others = [
    await stack.signIn(LOGINS.newcomer),
    await stack.signIn(LOGINS.suspended),
  ];
  for (const client of [marina, ...others]) {
    await phone.register(client);
    await client.get('/invoices');
    await provider.issueInvoices(client.ids);
  }
  await context.jobs.idle();

  await marina.post('/auth/sign-out');
  await provider.changePassword(others[1].ids);
  assert.deepEqual(
    (await phone.news()).map(({ providerId }) => providerId),
    ['vale-net'],
  );
});

test('a push token and a session token do not stand in for each other', async t => {
  const { marina, phone } = await listening(t);
  assertRefused(await marina.get('/push/messages'), 401, 'session_revoked');
  assertRefused(await phone.feed.get('/invoices'), 401, 'session_revoked');
});
