import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crowdMember } from '../../../dev/provider/subscribers.js';
import { syncNightly } from '../../src/subscribers/nightly-sync.js';
import { syncSubscribers } from '../../src/subscribers/sync.js';
import {
  assertRefused,
  docHashOf,
  dumpDatabase,
  eventually,
  LOGINS,
  MINUTE,
  startFor,
} from '../harness.js';
import { holdAnswers } from '../support.js';

const { upToDate, suspended, company } = LOGINS;
const [ids] = upToDate.contracts;

async function syncing(t) {
  const stack = await startFor(t);
  return {
    ...stack,
    holderOf: login => stack.provider.world.holderOf(login.contracts[0]),
    rowVersions: () =>
      stack.db.rows(
        'SELECT xmin, * FROM subscriber_index ORDER BY provider_id, subscriber_id',
      ),
    sync(options) {
      stack.clock.advance(MINUTE);
      return syncSubscribers(stack.context, ids.providerId, options);
    },
    async isKnown({ document }) {
      const response = await stack.anonymous.post('/directory/lookup', {
        docHash: docHashOf(document),
      });
      return response.json().providers.length > 0;
    },
  };
}

test('a sync adds, changes and removes, revokes what was lost, and rewrites nothing else', async t => {
  const { provider, signIn, sync, isKnown, holderOf, rowVersions } =
    await syncing(t);
  const [marina, atelier, rafael] = await Promise.all(
    [upToDate, company, suspended].map(login => signIn(login)),
  );
  provider.setCrowd({ ...ids, count: 1500, pageSize: 700 });
  holderOf(upToDate).contractIds = [];
  holderOf(company).contractIds.shift();

  const progress = [];
  const counts = await sync({ onProgress: ({ read }) => progress.push(read) });
  assert.deepEqual(counts, {
    indexed: 1503,
    changed: 1501,
    removed: 1,
    skipped: 0,
    repeated: 0,
  });
  assert.deepEqual(progress, [700, 1400, 1504]);
  assert.deepEqual(
    [await isKnown(crowdMember(1499)), await isKnown(upToDate)],
    [true, false],
  );
  assertRefused(await marina.get('/contract'), 401, 'session_revoked');
  assertRefused(await atelier.get('/contract'), 401, 'session_revoked');
  assert.equal((await rafael.get('/contract')).statusCode, 200);

  const before = await rowVersions();
  await sync();
  assert.deepEqual(await rowVersions(), before);
});

test('a skipped row is reported without its document, and its subscriber stays', async t => {
  const { provider, sync, isKnown, holderOf } = await syncing(t);
  holderOf(upToDate).document = '111.444.777-00';
  holderOf(suspended).contractIds = '5307';
  const { subscribers } = provider.world.provider(ids);
  subscribers.set('a', {
    subscriberId: 'c26209384901',
    document: '262.093.849-01',
    contractIds: ['1'],
  });
  subscribers.set('b', {
    subscriberId: 'nul\0',
    document: '262.093.849-00',
    contractIds: ['2'],
  });

  const skips = [];
  await sync({
    onSkip: ({ row, cause }) => skips.push(`${row}: ${cause.split(' "')[0]}`),
  });
  assert.deepEqual(skips, [
    'subscriber s4821 (row 1): document is not a CPF or CNPJ',
    'subscriber s5307 (row 2): contractIds must be array',
    'row 5: document is not a CPF or CNPJ',
    'row 6: subscriberId must match pattern',
  ]);
  assert.deepEqual(
    [await isKnown(upToDate), await isKnown(suspended)],
    [true, true],
  );
});

test('a sync that fails midway, never ends or would remove most subscribers changes nothing', async t => {
  const { provider, sync, rowVersions, holderOf } = await syncing(t);
  provider.setCrowd({ ...ids, count: 30, pageSize: 10 });
  await sync();
  const before = await rowVersions();
  holderOf(upToDate).contractIds.push('new');

  provider.setFailure({ ...ids, mode: 'down', only: 'cursor=20' });
  await assert.rejects(
    sync(),
    /left the index as it was: the answer has status 503/,
  );
  provider.setFailure({ ...ids, mode: 'endless', only: 'cursor=' });
  await assert.rejects(sync(), /as it was: the list does not end/);
  provider.setFailure({ ...ids, mode: 'healthy' });
  provider.setCrowd({ ...ids, count: 0 });
  await assert.rejects(
    sync(),
    /as it was: it would remove 30 of 34.*--allow-mass-removal/,
  );
  assert.deepEqual(await rowVersions(), before);

  assert.equal((await sync({ allowMassRemoval: true })).removed, 30);
});

test('a sync runs alone, and counts as of its start', async t => {
  const { provider, clock, db, sync, isKnown } = await syncing(t);
  const report = (row, at) =>
    provider.world.emit(ids, 'subscriber.changed', row, at);
  const [early, during, late] = [1, 2, 3].map(crowdMember);
  const beforeStart = clock.now();

  const list = holdAnswers(provider, ids, '/subscribers');
  const running = sync();
  await list.reached();
  await assert.rejects(sync(), /already running/);
  await report(early, beforeStart);
  await report(during);
  await report({ subscriberId: 's4821', document: '', contractIds: [] });
  list.release();
  await running;
  await report(late, beforeStart);
  assert.deepEqual(
    await Promise.all([early, during, late, upToDate].map(isKnown)),
    [false, true, false, false],
  );

  provider.world.provider(ids).subscribers.delete('s4821');
  await sync();
  assert.deepEqual(
    await db.rows('SELECT FROM subscriber_index WHERE doc_hash IS NULL'),
    [],
  );
});

test('an event that meets a merge is stored at once, and applied after it', async t => {
  const { provider, db, isKnown } = await syncing(t);
  const newcomer = crowdMember(1);
  await db.transaction(async merge => {
    await merge.query('UPDATE providers SET synced_at = synced_at');
    const response = await provider.world.emit(
      ids,
      'subscriber.changed',
      newcomer,
    );
    assert.equal(response.status, 204);
    assert.ok(!(await dumpDatabase(db)).includes(newcomer.document));
  });
  await eventually(() =>
    db.row("SELECT FROM subscriber_index WHERE subscriber_id = 'crowd-1'"),
  );
  assert.ok(await isKnown(newcomer));
});

test("the nightly job syncs each provider, whatever becomes of another's", async t => {
  const { provider, context, logs, isKnown } = await syncing(t);
  provider.setFailure({ ...ids, mode: 'down' });
  provider.setCrowd({ providerId: 'vale-net', count: 1 });
  await syncNightly.run(context);
  await context.jobs.idle();
  assert.ok(await isKnown(crowdMember(0)));
  assert.ok(
    logs.some(({ err }) => err?.message.includes('sync of serra-azul stopped')),
  );
});
