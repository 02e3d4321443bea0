import { expect, it, jest } from '@jest/globals';
import { startPhone } from './support/phone';

// Jest resolves the iOS file, which does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

it("keeps Android's back button from leaving, until released", async () => {
  const leave = jest.fn();
  const onPress = jest.fn();
  const phone = startPhone({
    os: 'android',
    modules: { DeviceEventManager: { invokeDefaultBackPressHandler: leave } },
  });
  const { backButton } = require('../../src/services/native/backButton');

  const release = backButton.intercept(onPress);
  await phone.emit('hardwareBackPress');
  expect(leave).not.toHaveBeenCalled();

  release();
  await phone.emit('hardwareBackPress');
  expect(leave).toHaveBeenCalledTimes(1);
  expect(onPress).toHaveBeenCalledTimes(1);
});
