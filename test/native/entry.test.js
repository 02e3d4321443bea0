import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { name } from '../../app.json';
import { createBackgroundFetch } from './support/backgroundFetch';
import { blobUtil } from './support/blobUtil';
import {
  createNotifee,
  EVENT_TYPES,
  NOTIFEE_EVENT,
  tapOn,
} from './support/notifee';
import { emitter, settle, startPhone } from './support/phone';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/disk'));

let modules, phone;

// As when Android wakes a closed app: the entry point runs, and nothing is mounted.
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  modules = {
    NotifeeApiModule: createNotifee(),
    ReactNativeBlobUtil: blobUtil,
    RNAsyncStorage: { legacy_getAllKeys: async () => [] },
    RNBackgroundFetch: createBackgroundFetch(),
    RNCClipboard: emitter,
    RNCNetInfo: { ...emitter, getCurrentState: async () => ({ type: 'wifi' }) },
    RNDocumentPicker: {},
    RNKeychainManager: { getAllGenericPasswordServices: async () => [] },
    RNShare: { getConstants: () => ({}) },
    RNViewShot: {},
  };
  phone = startPhone({ os: 'android', appState: 'background', modules });
  require('../../index');
  await settle();
});

afterEach(() => jest.useRealTimers());

it('registers the app under its name', () => {
  expect(require('react-native').AppRegistry.getAppKeys()).toContain(name);
});

it('runs a background refresh to its end', async () => {
  const { triggers } = modules.NotifeeApiModule;
  triggers.set('reminder of a contract that is gone');

  await phone.runHeadless('BackgroundFetch', { taskId: 'refresh' });

  expect(triggers.size).toBe(0);
  expect(modules.RNBackgroundFetch.finish).toHaveBeenCalledWith('refresh');
});

it('takes a tap on a notification', async () => {
  const { tray } = modules.NotifeeApiModule;
  tray.set('notice', {});

  await phone.runHeadless(NOTIFEE_EVENT, {
    type: EVENT_TYPES.press,
    detail: tapOn('notice', { providerId: 'vale', contractId: '1' }),
  });

  expect(tray.size).toBe(0);
});
