import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertRefused,
  DAY,
  LOGINS,
  MINUTE,
  PASSWORDS,
  startFor,
} from '../harness.js';
import { holdAnswers } from '../support.js';

const { upToDate } = LOGINS;

test('a token expires after 90 days without use, then stands in for the document', async t => {
  const stack = await startFor(t);
  const marina = await stack.signIn(upToDate);
  for (const idleDays of [89, 89]) {
    stack.clock.advance(idleDays * DAY);
    assert.equal((await marina.get('/contract')).statusCode, 200);
  }
  stack.clock.advance(90 * DAY);
  assertRefused(await marina.get('/contract'), 401, 'session_expired');

  const renew = password =>
    stack.anonymous.post('/auth/sign-in', {
      expiredToken: marina.token,
      password,
      deviceId: 'test-phone',
    });
  assertRefused(await renew('errada'), 401, 'wrong_password');
  const [{ sessionToken }] = (await renew(PASSWORDS['serra-azul'])).json()
    .contracts;
  assert.equal(
    (await stack.clientWith(sessionToken).get('/contract')).json().contractId,
    '4821',
  );
});

test('signing out revokes that token alone, even an expired one', async t => {
  const stack = await startFor(t);
  const phone = await stack.signIn(upToDate);
  await stack.provider.changePassword(phone.ids);
  stack.clock.advance(MINUTE);
  const tablet = await stack.signIn(upToDate, { deviceId: 'tablet' });

  const labelled = { 'content-type': 'application/json' };
  assert.equal(
    (await phone.post('/auth/sign-out', undefined, labelled)).statusCode,
    204,
  );
  assertRefused(await phone.get('/contract'), 401, 'session_revoked');
  assertRefused(await stack.anonymous.get('/contract'), 401, 'session_revoked');
  assert.equal((await tablet.get('/contract')).statusCode, 200);
});

test('a password change reported during a sign-in ends what that sign-in opens', async t => {
  const { provider, clock, signIn, trySignIn } = await startFor(t);
  const [ids] = LOGINS.upToDate.contracts;
  const contract = holdAnswers(provider, ids, '/contracts/');
  const signingIn = signIn(LOGINS.upToDate);
  await contract.reached();
  clock.advance(1000);
  await provider.changePassword({ ...ids, password: 'outra-senha' });
  contract.release();

  assertRefused(
    await (await signingIn).get('/invoices'),
    401,
    'session_expired',
  );
  provider.setFailure({ ...ids, mode: 'down' });
  assertRefused(await trySignIn(LOGINS.upToDate), 502, 'provider_unavailable');
});
