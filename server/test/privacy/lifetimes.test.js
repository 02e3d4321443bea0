import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enforceLifetimes } from '../../src/privacy/lifetimes.js';
import { DAY, LOGINS, MINUTE, startFor } from '../harness.js';
import { listenAsPhone, openTicket } from '../support.js';

const TABLES = [
  'sign_in_attempts',
  'push_messages',
  'stored_copies',
  'sessions',
  'push_installs',
  'tickets',
  'accounts',
];

async function withHistory(t) {
  const stack = await startFor(t);
  const marina = await stack.signIn(LOGINS.upToDate);
  await stack.trySignIn(LOGINS.upToDate, { password: 'errada' });
  await listenAsPhone(stack, marina);
  await openTicket(marina);
  await stack.context.jobs.idle();
  await stack.provider.replyToTicket({ ...marina.ids, body: 'Olá' });

  async function keptAfter(days) {
    stack.clock.advance(days * DAY + MINUTE);
    await enforceLifetimes.run(stack.context);
    const rows = await Promise.all(
      TABLES.map(table => stack.db.row(`SELECT 1 FROM ${table}`)),
    );
    return TABLES.filter((table, index) => rows[index]);
  }
  return { ...stack, marina, keptAfter };
}

test('each kind of record goes at the end of its lifetime, and not before', async t => {
  const { keptAfter } = await withHistory(t);
  let age = 0;
  for (const [days, gone] of [
    [0, 0],
    [1, 1],
    [29, 1],
    [30, 2],
    [179, 2],
    [180, 3],
    [454, 3],
    [455, 5],
  ]) {
    assert.deepEqual(
      await keptAfter(days - age),
      TABLES.slice(gone),
      `after ${days} days`,
    );
    age = days;
  }
});

test('an account is erased unasked once its subscriber has been out of the index for 15 days', async t => {
  const { marina, provider, keptAfter } = await withHistory(t);
  await provider.removeContract(marina.ids);
  assert.ok((await keptAfter(14)).includes('tickets'));
  assert.deepEqual(await keptAfter(1), ['push_installs']);
});

test('a subscriber who is put back in time loses nothing', async t => {
  const { marina, provider, keptAfter, signIn } = await withHistory(t);
  await provider.removeContract(marina.ids);
  await keptAfter(14);
  const record = {
    subscriberId: 's4821',
    document: LOGINS.upToDate.document,
    contractIds: ['4821'],
  };
  await provider.world.emit(marina.ids, 'subscriber.changed', record);
  await keptAfter(5);
  assert.equal(
    (await (await signIn(LOGINS.upToDate)).get('/tickets')).json().tickets
      .length,
    1,
  );
});
