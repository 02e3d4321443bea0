import { expect, it } from '@jest/globals';
import { startPhone } from './support/phone';

const start = appState => ({
  phone: startPhone({ appState }),
  lifecycle: require('../../src/services/native/lifecycle').lifecycle,
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
  [null, false],
])('started as %s, is in the foreground: %s', (appState, foreground) => {
  expect(start(appState).lifecycle.isForeground()).toBe(foreground);
});

it('follows the app on and off the screen, until told to stop', async () => {
  const { phone, lifecycle } = start('background');
  const heard = [];
  const stop = lifecycle.onChange(foreground => heard.push(foreground));

  await phone.enter('active');
  await phone.enter('background');
  stop();
  await phone.enter('active');

  expect(heard).toEqual([true, false]);
  expect(lifecycle.isForeground()).toBe(true);
});
