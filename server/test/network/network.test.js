import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, dumpDatabase, LOGINS, startFor } from '../harness.js';

test('network settings', async t => {
  const { signIn, provider, db, logs } = await startFor(t);
  const marina = await signIn(LOGINS.upToDate);
  const { wifi } = provider.world.contract(marina.ids);

  await t.test(
    'are refused where the provider does not offer them',
    async () => {
      const bruno = await signIn(LOGINS.newcomer);
      for (const response of [
        await bruno.get('/wifi'),
        await bruno.put('/wifi', { ssid: 'x' }),
        await bruno.get('/devices'),
      ]) {
        assertRefused(response, 404, 'not_supported');
      }
    },
  );

  await t.test('name each faulty field, and send nothing', async () => {
    const response = await marina.put('/wifi', {
      ssid: 'Boa',
      password: '1234567',
      dhcpEnd: '192.168.2.1',
    });
    assert.deepEqual(assertRefused(response, 400, 'invalid').fields, {
      password: 'password_length',
      dhcpEnd: 'outside_subnet',
    });
    assertRefused(await marina.put('/wifi', { password: '' }), 400, 'invalid');
    assert.equal(provider.countCalls('PUT'), 0);
  });

  await t.test(
    'change only what is sent, and never keep or return the password',
    async () => {
      const response = await marina.put('/wifi', {
        password: 'nova senha!',
        dhcpStart: '192.168.1.020',
        lanCidr: '10.0.0.1/8',
      });
      assert.deepEqual(
        [wifi.ssid, wifi.password, wifi.dhcpStart, wifi.lanCidr],
        ['Rede de Marina', 'nova senha!', '192.168.1.20', '192.168.1.1/24'],
      );
      assert.equal(response.json().dhcpStart, '192.168.1.20');
      assert.doesNotMatch(
        response.body + JSON.stringify(logs) + (await dumpDatabase(db)),
        /nova senha/,
      );
    },
  );

  await t.test('list the devices', async () => {
    const { devices } = (await marina.get('/devices')).json();
    assert.deepEqual(devices.at(-1), {
      mac: '00:00:5E:00:53:17',
      hostname: null,
      ip: '192.168.1.117',
      band: '2.4',
    });
  });

  await t.test(
    "do not count a silent router against the provider's breaker",
    async () => {
      provider.setRouter({ ...marina.ids, answers: false });
      for (let call = 0; call < 30; call++) {
        assertRefused(await marina.get('/wifi'), 502, 'router_unreachable');
      }
      assert.equal((await marina.get('/invoices')).json().stale, false);
    },
  );
});
