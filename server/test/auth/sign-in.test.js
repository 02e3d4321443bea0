import assert from 'node:assert/strict';
import { test } from 'node:test';
import { syncSubscribers } from '../../src/subscribers/sync.js';
import {
  assertRefused,
  docHashOf,
  dumpDatabase,
  HOUR,
  LOGINS,
  MINUTE,
  PASSWORDS,
  startFor,
} from '../harness.js';

const { upToDate, company, twoProviders } = LOGINS;
const [contract] = upToDate.contracts;

test('a sign-in opens every contract, each with its own token', async t => {
  const stack = await startFor(t);
  const { contracts } = (await stack.trySignIn(company)).json();
  assert.deepEqual(
    contracts.map(({ providerId, contractId }) => ({ providerId, contractId })),
    company.contracts,
  );
  for (const { sessionToken, contractId } of contracts) {
    assert.equal(
      (await stack.clientWith(sessionToken).get('/contract')).json().contractId,
      contractId,
    );
  }
});

test('a contract that the provider cannot describe is reported, and the others open', async t => {
  const stack = await startFor(t);
  stack.provider.setFailure({
    ...contract,
    mode: 'garbage',
    only: '/contracts/7002',
  });
  const { contracts, incomplete } = (await stack.trySignIn(company)).json();
  assert.deepEqual([contracts.length, incomplete], [7, true]);
});

test('a password opens only the subscriber ids that accept it', async t => {
  const stack = await startFor(t);
  stack.provider.world.enrol({
    providerId: 'serra-azul',
    subscriberId: 'second-record',
    document: upToDate.document,
    password: 'outra senha',
    contracts: [
      {
        contractId: '77',
        customerName: 'Marina',
        planName: 'Sítio',
        state: 'active',
        bills: {},
      },
    ],
  });
  await syncSubscribers(stack.context, 'serra-azul');

  const { contracts } = (
    await stack.trySignIn(upToDate, { password: 'outra senha' })
  ).json();
  assert.deepEqual(
    contracts.map(({ contractId }) => contractId),
    ['77'],
  );
  const elsewhere = {
    providerId: 'vale-net',
    password: PASSWORDS['serra-azul'],
  };
  assertRefused(
    await stack.trySignIn(twoProviders, elsewhere),
    401,
    'wrong_password',
  );
});

test('with the provider down, the stored hash grants one hour', async t => {
  const stack = await startFor(t);
  await stack.signIn(upToDate);
  stack.provider.setFailure({ ...contract, mode: 'down' });

  const wrong = await stack.trySignIn(upToDate, { password: 'errada' });
  assert.equal(assertRefused(wrong, 401, 'wrong_password').attemptsLeft, 4);
  const marina = await stack.signIn(upToDate);
  stack.clock.advance(HOUR - MINUTE);
  assert.equal((await marina.get('/contract')).json().stale, true);
  stack.clock.advance(MINUTE);
  assertRefused(await marina.get('/contract'), 401, 'session_expired');
});

test('the stored hash is dropped once the provider refuses that password', async t => {
  const stack = await startFor(t);
  await stack.signIn(upToDate);
  stack.provider.world.holderOf(contract).password = 'trocada sem aviso';
  assertRefused(await stack.trySignIn(upToDate), 401, 'wrong_password');

  stack.provider.setFailure({ ...contract, mode: 'down' });
  assertRefused(await stack.trySignIn(upToDate), 502, 'provider_unavailable');
});

test('a password too long for bcrypt gets no stored hash', async t => {
  const stack = await startFor(t);
  const password = 'ç'.repeat(37);
  await stack.provider.changePassword({ ...contract, password });
  await stack.signIn(upToDate, { password });

  stack.provider.setFailure({ ...contract, mode: 'down' });
  assertRefused(
    await stack.trySignIn(upToDate, { password: password.slice(1) }),
    502,
    'provider_unavailable',
  );
});

test("a provider that rejects our token is not the subscriber's fault", async t => {
  const stack = await startFor(t);
  stack.provider.setFailure({ ...contract, mode: 'rejectingToken' });
  assertRefused(await stack.trySignIn(upToDate), 502, 'provider_unavailable');
});

test('neither the database nor the logs hold a document, its hash, a password or a token', async t => {
  const stack = await startFor(t);
  await stack.trySignIn(upToDate, { password: 'senha-errada' });
  const marina = await stack.signIn(upToDate);
  await marina.get('/invoices');
  await stack.provider.addContract(contract);
  stack.provider.setFailure({ ...contract, mode: 'garbage' });
  await stack.signIn(upToDate);

  const kept = (await dumpDatabase(stack.db)) + JSON.stringify(stack.logs);
  assert.match(kept, /Marina Duarte/);
  const [{ apiToken, webhookSecret }] = stack.provider.directory;
  for (const secret of [
    upToDate.document,
    '11144477735',
    docHashOf(upToDate.document),
    PASSWORDS['serra-azul'],
    'senha-errada',
    marina.token,
    apiToken,
    webhookSecret,
  ]) {
    assert.ok(
      !kept.includes(secret) &&
        !kept.includes(Buffer.from(secret).toString('hex')),
      secret,
    );
  }
});
