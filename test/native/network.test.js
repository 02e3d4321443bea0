import { expect, it, jest } from '@jest/globals';
import { emitter, settle, startPhone } from './support/phone';

it("reports the connection's type now and on change, and probes nobody", async () => {
  const phone = startPhone({
    modules: {
      RNCNetInfo: {
        ...emitter,
        configure() {},
        getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
      },
    },
  });
  global.fetch = jest.fn(async () => ({ status: 204 }));
  const listener = jest.fn();
  require('../../src/services/native/network').network.onChange(listener);

  await settle();
  expect(listener).toHaveBeenLastCalledWith('wifi');

  await phone.emit('netInfo.networkStatusDidChange', {
    type: 'none',
    isConnected: false,
  });
  expect(listener).toHaveBeenLastCalledWith('none');
  expect(global.fetch).not.toHaveBeenCalled();
});
