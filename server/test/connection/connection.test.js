import assert from 'node:assert/strict';
import { test } from 'node:test';
import { confirmFlip } from '../../src/connection/flips.js';
import { assertRefused, LOGINS, MINUTE, startFor } from '../harness.js';
import { listenAsPhone } from '../support.js';

async function watching(t) {
  const stack = await startFor(t);
  const marina = await stack.signIn(LOGINS.upToDate);
  const phone = await listenAsPhone(stack, marina);

  /** Lets time pass, runs each queued check twice at once, and returns what the phone heard. */
  async function heardAfter(ms) {
    stack.clock.advance(ms);
    const queued = await stack.db.rows(
      'SELECT data FROM pgboss.job WHERE name = $1',
      [confirmFlip.name],
    );
    await Promise.all(
      [...queued, ...queued].map(({ data }) =>
        confirmFlip.run(stack.context, data),
      ),
    );
    return (await phone.news()).map(({ kind }) => kind);
  }
  return {
    ...stack,
    marina,
    heardAfter,
    setLine: online => stack.provider.setLine({ ...marina.ids, online }),
  };
}

test('GET /connection is live or it fails', async t => {
  const { marina, provider } = await watching(t);
  const { online, ipv4, bytesDown, bytesUp } = (
    await marina.get('/connection')
  ).json();
  assert.deepEqual(
    [online, ipv4, bytesDown > bytesUp],
    [true, '203.0.113.42', true],
  );
  provider.setFailure({ ...marina.ids, mode: 'down' });
  assertRefused(await marina.get('/connection'), 502, 'provider_unavailable');
});

test('a flip is announced once, after it has lasted 2 minutes', async t => {
  const { setLine, heardAfter } = await watching(t);
  await setLine(false);
  assert.deepEqual(await heardAfter(1.5 * MINUTE), []);
  assert.deepEqual(await heardAfter(0.6 * MINUTE), ['connection_lost']);
  assert.deepEqual(await heardAfter(5 * MINUTE), []);
  await setLine(true);
  assert.deepEqual(await heardAfter(2.1 * MINUTE), ['connection_restored']);
});

test('flapping sends nothing', async t => {
  const { setLine, heardAfter } = await watching(t);
  for (const online of [false, true, false, true]) {
    await setLine(online);
    assert.deepEqual(await heardAfter(1.5 * MINUTE), []);
  }
  assert.deepEqual(await heardAfter(5 * MINUTE), []);
});

test('a flap that is reported late restarts the 2 minutes', async t => {
  const { marina, provider, clock, setLine, heardAfter } = await watching(t);
  await setLine(false);
  clock.advance(MINUTE);
  const brieflyUpAt = clock.now();
  clock.advance(0.5 * MINUTE);
  await setLine(false);
  await provider.world.emit(
    marina.ids,
    'connection.changed',
    { ...marina.ids, online: true },
    brieflyUpAt,
  );
  assert.deepEqual(await heardAfter(MINUTE), []);
  assert.deepEqual(await heardAfter(1.1 * MINUTE), ['connection_lost']);
});

test('an event that a second reading contradicts sends nothing', async t => {
  const { marina, provider, heardAfter } = await watching(t);
  await provider.world.emit(marina.ids, 'connection.changed', {
    ...marina.ids,
    online: false,
  });
  assert.deepEqual(await heardAfter(3 * MINUTE), []);
});
