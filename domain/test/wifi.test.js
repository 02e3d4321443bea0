import assert from 'node:assert/strict';
import { test } from 'node:test';
import { subnetOf, wifiChanges, wifiFaults } from '../src/wifi.js';

const current = {
  ssid: 'Casa ',
  dhcpStart: '192.168.1.100',
  dhcpEnd: '192.168.1.200',
  lanCidr: '192.168.1.1/24',
};

for (const [changes, faults, lanCidr = current.lanCidr] of [
  [{ ssid: 'x'.repeat(32), password: ' 8 chars' }, {}],
  [{ ssid: '' }, { ssid: 'ssid_length' }],
  [{ ssid: 'x'.repeat(33) }, { ssid: 'ssid_length' }],
  [{ ssid: 'ç'.repeat(17) }, { ssid: 'ssid_bytes' }],
  [{ ssid: 'a\nb' }, { ssid: 'ssid_characters' }],
  [{ password: '1234567' }, { password: 'password_length' }],
  [{ password: 'x'.repeat(64) }, { password: 'password_length' }],
  [{ password: 'coração123' }, { password: 'password_characters' }],
  [{ dhcpStart: '192.168.1.20' }, {}],
  [{ dhcpStart: '192.168.1.200' }, {}],
  [{ dhcpEnd: '192.168.1.99' }, { dhcpEnd: 'before_start' }],
  [{ dhcpEnd: '192.168.2.5' }, { dhcpEnd: 'outside_subnet' }],
  [{ dhcpEnd: '192.168.2.255' }, {}, '192.168.0.1/22'],
  [
    { dhcpStart: '192.168.1.0', dhcpEnd: '192.168.1.255' },
    { dhcpStart: 'reserved_address', dhcpEnd: 'reserved_address' },
  ],
  [{ dhcpStart: '192.168.1.1' }, { dhcpStart: 'includes_router' }],
  [
    { dhcpStart: '192.168.1.10' },
    { dhcpStart: 'includes_router' },
    '192.168.1.50/24',
  ],
  [{ dhcpStart: '192.168.1' }, { dhcpStart: 'not_an_address' }],
]) {
  test(`${JSON.stringify(changes)} on ${lanCidr}`, () => {
    assert.deepEqual(wifiFaults(changes, { ...current, lanCidr }), faults);
  });
}

test('only what really changed is sent, tidied', () => {
  const typed = {
    ssid: 'Casa ',
    password: '',
    dhcpStart: ' 192,168,001,100',
    dhcpEnd: '192,168,1,010',
  };
  assert.deepEqual(wifiChanges(typed, current), { dhcpEnd: '192.168.1.10' });
  assert.deepEqual(
    wifiChanges({ ssid: 'Nova ', password: ' segredo ' }, current),
    { ssid: 'Nova', password: ' segredo ' },
  );
});

test('the subnet is named by its network address', () => {
  assert.equal(subnetOf('10.0.5.1/22'), '10.0.4.0/22');
});
