import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertRefused, eventually, LOGINS, times } from '../harness.js';
import { deployFor } from '../processes.js';

async function serving(t) {
  const { provider, serve } = await deployFor(t);
  const server = await serve();
  const marina = await server.signIn(LOGINS.upToDate);
  const { invoices } = (await marina.get('/invoices')).json();
  const sicken = (mode, only) =>
    provider.setFailure({ ...marina.ids, mode, only });
  const neighbour = await server.signIn(LOGINS.twoProviders, {
    providerId: 'vale-net',
  });

  async function assertSurvives(mode) {
    sicken(mode);
    const asked = marina.get('/invoices');
    assert.equal(await isLive(neighbour), true);
    const copy = (await asked).json();
    assert.deepEqual([copy.stale, copy.invoices], [true, invoices]);
  }
  return { provider, server, marina, neighbour, sicken, assertSurvives };
}

const isLive = async client =>
  (await client.get('/invoices')).json().stale === false;

// These wait out the server's real patience, so they do it side by side.
describe('a sick provider', { concurrency: true }, () => {
  test('that answers HTML or 100 MB, pages for ever or trickles costs its subscribers only freshness', async t => {
    const { marina, sicken, assertSurvives } = await serving(t);
    for (const mode of ['garbage', 'oversized', 'endless', 'trickling']) {
      await assertSurvives(mode);
    }
    sicken('healthy');
    assert.equal(await isLive(marina), true);
  });

  test('that hangs fills only its own queue, and the stored hash signs its subscribers in', async t => {
    const { provider, server, marina, neighbour, sicken, assertSurvives } =
      await serving(t);
    sicken('hanging');
    const signIns = [{}, { password: 'errada' }].map(typed =>
      server.trySignIn(LOGINS.upToDate, typed),
    );
    await eventually(() => provider.countCalls('s4821/verify-password') === 3);

    let answered = 0;
    const crowd = times(100, () =>
      marina.get('/connection').finally(() => answered++),
    );
    await eventually(() => provider.countCalls('/connection') >= 62);
    assert.deepEqual([await isLive(neighbour), answered], [true, 0]);
    await assertSurvives('hanging');

    const [right, wrong] = await Promise.all(signIns);
    assert.equal(right.json().contracts[0].stale, true);
    assertRefused(wrong, 401, 'wrong_password');
    assert.ok(
      server.logs.some(
        ({ cause }) => cause === 'no whole answer within 5000 ms',
      ),
    );
    (await crowd).forEach(response =>
      assertRefused(response, 502, 'provider_unavailable'),
    );

    sicken('healthy');
    await eventually(() => isLive(marina));
  });

  test('is not what silent routers make: they neither open the breaker nor hold up bills', async t => {
    const { provider, marina, sicken } = await serving(t);
    sicken('hanging', '/wifi');
    let answered = 0;
    const routers = times(100, () =>
      marina.get('/wifi').finally(() => answered++),
    );
    await eventually(() => provider.countCalls('/wifi') >= 32);
    assert.deepEqual([await isLive(marina), answered], [true, 0]);

    (await routers).forEach(response =>
      assertRefused(response, 502, 'router_unreachable'),
    );
    assert.equal(await isLive(marina), true);
  });
});
