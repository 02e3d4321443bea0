import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, LOGINS, startFor } from '../harness.js';

test('a trust unlock restores service once, and is what a stale read then shows', async t => {
  const stack = await startFor(t);
  const rafael = await stack.signIn(LOGINS.suspended);
  const before = (await rafael.get('/contract')).json();
  assert.deepEqual(
    [before.state, before.provider.name],
    ['suspended', 'Serra Azul Fibra'],
  );
  assert.equal(before.provider.apiToken, undefined);

  const { state, trustUnlock } = (
    await rafael.post('/contract/trust-unlock')
  ).json();
  assert.equal(state, 'active');
  assert.ok(new Date(trustUnlock.until) > stack.clock.now());
  assertRefused(
    await rafael.post('/contract/trust-unlock'),
    409,
    'unlock_unavailable',
  );

  stack.provider.setFailure({ ...rafael.ids, mode: 'down' });
  const after = (await rafael.get('/contract')).json();
  assert.deepEqual([after.state, after.stale], ['active', true]);
  assertRefused(
    await rafael.post('/contract/trust-unlock'),
    502,
    'provider_unavailable',
  );
});
