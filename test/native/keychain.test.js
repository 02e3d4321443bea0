import { expect, it } from '@jest/globals';
import { startPhone } from './support/phone';

function start(faults) {
  const entries = new Map([['another.library', { password: 'theirs' }]]);
  startPhone({
    modules: {
      RNKeychainManager: {
        setGenericPasswordForOptions: async (options, username, password) =>
          entries.set(options.service, { ...options, password }),
        getGenericPasswordForOptions: async ({ service }) =>
          entries.get(service) ?? false,
        resetGenericPasswordForOptions: async ({ service }) =>
          entries.delete(service),
        getAllGenericPasswordServices: async () => [...entries.keys()],
        ...faults,
      },
    },
  });
  return { entries, ...require('../../src/services/native/keychain') };
}

it('keeps each token apart, and lists only its own', async () => {
  const { keychain } = start();
  await keychain.write('one', 'first');
  await keychain.write('two', 'second');
  await keychain.remove('one');

  expect(await keychain.list()).toEqual(['two']);
  expect(await keychain.read('one')).toBeNull();
  expect(await keychain.read('two')).toBe('second');
});

it('stores a token for this phone alone, readable while it is locked', async () => {
  const { entries, keychain } = start();
  await keychain.write('one', 'first');

  expect([...entries.values()].at(-1).accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

it('never takes a fault for a missing token', async () => {
  const { keychain } = start({
    getGenericPasswordForOptions: () => Promise.reject(new Error('Locked')),
  });

  await expect(keychain.read('one')).rejects.toThrow('Locked');
});

it('rejects a write that the keychain turned down', async () => {
  const { keychain } = start({
    setGenericPasswordForOptions: async () => false,
  });

  await expect(keychain.write('one', 'first')).rejects.toThrow('did not store');
});
