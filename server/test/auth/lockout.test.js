import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, LOGINS, MINUTE, startFor } from '../harness.js';

const { upToDate, twoProviders } = LOGINS;
const wrong = { password: 'errada' };

const attemptsLeft = async response =>
  assertRefused(await response, 401, 'wrong_password').attemptsLeft;

test('the fifth failure locks the document for 15 minutes, and signs nobody out', async t => {
  const stack = await startFor(t);
  const marina = await stack.signIn(upToDate);
  for (const left of [4, 3, 2, 1]) {
    assert.equal(await attemptsLeft(stack.trySignIn(upToDate, wrong)), left);
    stack.clock.advance(3 * MINUTE);
  }
  const fifth = assertRefused(
    await stack.trySignIn(upToDate, wrong),
    429,
    'locked',
  );
  assert.equal(fifth.retryAfterSeconds, 900);

  stack.clock.advance(14 * MINUTE);
  assertRefused(await stack.trySignIn(upToDate), 429, 'locked');
  assert.equal((await marina.get('/contract')).statusCode, 200);
  stack.clock.advance(MINUTE);
  assert.equal(await attemptsLeft(stack.trySignIn(upToDate, wrong)), 4);
});

test('20 parallel wrong passwords reach the provider 5 times', async t => {
  const stack = await startFor(t);
  const responses = await Promise.all(
    Array.from({ length: 20 }, () => stack.trySignIn(upToDate, wrong)),
  );
  assert.equal(stack.provider.countCalls('verify-password'), 5);
  assert.equal(
    responses.filter(({ statusCode }) => statusCode === 429).length,
    16,
  );
  assert.ok(
    assertRefused(await stack.trySignIn(upToDate), 429, 'locked')
      .retryAfterSeconds > 800,
  );
});

test('a success clears only the failures made at that provider', async t => {
  const stack = await startFor(t);
  const atValeNet = { ...wrong, providerId: 'vale-net' };
  await stack.trySignIn(twoProviders, atValeNet);
  assert.equal(await attemptsLeft(stack.trySignIn(twoProviders, wrong)), 3);
  await stack.signIn(twoProviders);
  assert.equal(await attemptsLeft(stack.trySignIn(twoProviders, atValeNet)), 3);
});

test('an attempt that nobody could judge does not count', async t => {
  const stack = await startFor(t);
  stack.provider.setFailure({ providerId: 'serra-azul', mode: 'down' });
  for (let attempt = 0; attempt < 6; attempt++) {
    assertRefused(
      await stack.trySignIn(upToDate, wrong),
      502,
      'provider_unavailable',
    );
  }
  stack.provider.setFailure({ providerId: 'serra-azul', mode: 'healthy' });
  assert.equal(await attemptsLeft(stack.trySignIn(upToDate, wrong)), 4);
});
