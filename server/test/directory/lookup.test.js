import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyEntries } from '../../src/directory/apply-entries.js';
import {
  assertRefused,
  docHashOf,
  LOGINS,
  startFor,
  UNKNOWN_DOCUMENT,
} from '../harness.js';

const lookUp = async ({ anonymous }, document) =>
  (
    await anonymous.post('/directory/lookup', { docHash: docHashOf(document) })
  ).json().providers;

test('POST /directory/lookup', async t => {
  const stack = await startFor(t);

  await t.test(
    'finds every provider, even where the leading zeros were lost',
    async () => {
      const providers = await lookUp(stack, LOGINS.twoProviders.document);
      assert.deepEqual(
        providers.map(({ name }) => name),
        ['Serra Azul Fibra', 'Vale Net'],
      );
    },
  );

  await t.test("keeps the provider's address and secrets back", async () => {
    const [provider] = await lookUp(stack, LOGINS.company.document);
    assert.deepEqual(Object.keys(provider).sort(), [
      'logoUrl',
      'name',
      'payeeName',
      'providerId',
      'speedTest',
      'supportPhone',
      'supportsNetworkConfig',
    ]);
  });

  await t.test('finds none for an unknown document', async () => {
    assert.deepEqual(await lookUp(stack, UNKNOWN_DOCUMENT), []);
  });

  await t.test('names the field of a malformed request', async () => {
    for (const [payload, field] of [
      [{}, 'docHash'],
      [{ docHash: '11144477735' }, 'docHash'],
      ['{"docHash', 'body'],
    ]) {
      const response = await stack.anonymous.post(
        '/directory/lookup',
        payload,
        { 'content-type': 'application/json' },
      );
      assert.deepEqual(
        Object.keys(assertRefused(response, 400, 'invalid').fields),
        [field],
      );
    }
  });

  await t.test(
    'hides a disabled provider from lookup and sign-in',
    async () => {
      await applyEntries(stack.context, [
        { ...stack.provider.directory[0], enabled: false },
      ]);
      await stack.context.directory.load();
      assert.deepEqual(await lookUp(stack, LOGINS.upToDate.document), []);
      assertRefused(await stack.trySignIn(LOGINS.upToDate), 404, 'not_found');
    },
  );
});

test('lookup and sign-in share one limit per address, and tokens have their own', async t => {
  const stack = await startFor(t, {
    PUBLIC_RATE_LIMIT: 3,
    TOKEN_RATE_LIMIT: 1,
  });
  const marina = await stack.signIn(LOGINS.upToDate);
  const rafael = await stack.signIn(LOGINS.suspended);
  await lookUp(stack, UNKNOWN_DOCUMENT);
  const refusal = assertRefused(
    await stack.trySignIn(LOGINS.company),
    429,
    'rate_limited',
  );
  assert.ok(refusal.retryAfterSeconds > 0);

  assert.equal((await marina.get('/contract')).statusCode, 200);
  assertRefused(await marina.get('/contract'), 429, 'rate_limited');
  assert.equal((await rafael.get('/contract')).statusCode, 200);
});
