import assert from 'node:assert/strict';
import { test } from 'node:test';
import PgBoss from 'pg-boss';
import { findLink } from '../../src/contracts/links.js';
import {
  assertRefused,
  HOUR,
  LOGINS,
  MINUTE,
  startFor,
  times,
} from '../harness.js';

const { upToDate, suspended } = LOGINS;
const [contract] = upToDate.contracts;
const holder = { subscriberId: 's4821' };

test('an event with a bad signature gets 401 and changes nothing', async t => {
  const stack = await startFor(t);
  const { world } = stack.provider;
  const marina = await stack.signIn(upToDate);

  const event = {
    type: 'password.changed',
    timestamp: stack.clock.now(),
    data: holder,
  };
  assertRefused(
    await stack.anonymous.post('/providers/serra-azul/events', event),
    401,
    'bad_signature',
  );
  assertRefused(
    await stack.anonymous.post('/providers/nobody/events', event),
    401,
    'bad_signature',
  );
  world.provider(contract).webhookSecret = world.provider({
    providerId: 'vale-net',
  }).webhookSecret;
  assert.equal(
    (await world.emit(contract, 'password.changed', holder)).status,
    401,
  );
  assert.equal((await marina.get('/contract')).statusCode, 200);
});

test('a malformed event gets 400 and names the field', async t => {
  const { provider, clock } = await startFor(t);
  for (const [field, ...event] of [
    ['data.contractId', 'invoices.changed', {}],
    ['type', 'invoices.exploded', {}],
    ['timestamp', 'password.changed', holder, new Date(+clock.now() + HOUR)],
    [
      'data.document',
      'subscriber.changed',
      { ...holder, document: '123', contractIds: ['1'] },
    ],
  ]) {
    const response = await provider.world.emit(contract, ...event);
    assert.deepEqual(
      [response.status, Object.keys((await response.json()).fields)],
      [400, [field]],
    );
  }
});

test('invoices.changed and contract.changed refresh the stored copies', async t => {
  const stack = await startFor(t);
  const marina = await stack.signIn(upToDate);
  const { invoiceId } = await stack.provider.payInvoice(contract);
  await stack.provider.setContractState({ ...contract, state: 'reduced' });
  await stack.context.jobs.idle();

  stack.provider.setFailure({ ...contract, mode: 'down' });
  const { invoices } = (await marina.get('/invoices')).json();
  assert.equal(
    invoices.find(invoice => invoice.invoiceId === invoiceId).status,
    'paid',
  );
  assert.equal((await marina.get('/contract')).json().state, 'reduced');
});

test('password.changed expires older tokens and drops the hash, and its repeat spares newer ones', async t => {
  const stack = await startFor(t);
  const before = await stack.signIn(upToDate);
  const changedAt = stack.clock.now();
  const report = () =>
    stack.provider.world.emit(contract, 'password.changed', holder, changedAt);

  await report();
  assertRefused(await before.get('/invoices'), 401, 'session_expired');
  stack.provider.setFailure({ ...contract, mode: 'down' });
  assertRefused(await stack.trySignIn(upToDate), 502, 'provider_unavailable');

  stack.provider.setFailure({ ...contract, mode: 'healthy' });
  stack.clock.advance(MINUTE);
  const after = await stack.signIn(upToDate);
  await report();
  assert.equal((await after.get('/invoices')).statusCode, 200);
});

test('subscriber.changed revokes a lost contract, and an older event does not bring it back', async t => {
  const stack = await startFor(t);
  const marina = await stack.signIn(upToDate);
  const earlier = stack.clock.now();
  stack.clock.advance(MINUTE);

  await stack.provider.removeContract(contract);
  assertRefused(await marina.get('/invoices'), 401, 'session_revoked');
  const record = {
    ...holder,
    document: upToDate.document,
    contractIds: ['4821'],
  };
  await stack.provider.world.emit(
    contract,
    'subscriber.changed',
    record,
    earlier,
  );
  assertRefused(await stack.trySignIn(upToDate), 404, 'not_found');
});

test("a contract's next holder gets nothing that was stored for the last", async t => {
  const stack = await startFor(t);
  await (await stack.signIn(upToDate)).get('/invoices');
  await stack.provider.removeContract(contract);
  const record = {
    subscriberId: 's5307',
    document: suspended.document,
    contractIds: ['4821'],
  };
  await stack.provider.world.emit(contract, 'subscriber.changed', record);

  const rafael = await stack.signIn(suspended);
  assert.deepEqual(rafael.ids, contract);
  stack.provider.setFailure({ ...contract, mode: 'down' });
  assertRefused(await rafael.get('/invoices'), 502, 'provider_unavailable');
});

test("one provider's flood of events does not go ahead of another's single one", async t => {
  const { signIn, provider, context, db } = await startFor(t);
  const changed = ({ ids }) =>
    provider.world.emit(ids, 'invoices.changed', ids);
  const marina = await signIn(upToDate);
  const bruno = await signIn(LOGINS.newcomer);
  await context.jobs.stop();
  await times(10, () => changed(marina));
  await changed(bruno);

  const queue = new PgBoss({ db: { executeSql: db.query } });
  const next = await queue.fetch('refresh-invoices', { batchSize: 2 });
  const links = await Promise.all(
    next.map(({ data }) => findLink(db, data.linkId)),
  );
  assert.deepEqual(links.map(({ providerId }) => providerId).sort(), [
    'serra-azul',
    'vale-net',
  ]);
});
