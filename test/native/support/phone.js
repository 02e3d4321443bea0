import { jest } from '@jest/globals';

jest.unmock('react-native/Libraries/AppState/AppState');

/** What NativeEventEmitter asks of a module that sends events. */
export const emitter = { addListener() {}, removeListeners() {} };

/** Lets every pending promise run. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/**
 * A fresh JavaScript runtime over these native modules. Require the code under
 * test afterwards: libraries read the platform and their module as they load.
 */
export function startPhone({ os = 'ios', appState = 'active', modules } = {}) {
  jest.resetModules();
  const reactNative = require('react-native');
  Object.assign(reactNative.Platform, {
    OS: os,
    select: choices => choices[os] ?? choices.native ?? choices.default,
  });
  Object.assign(reactNative.NativeModules, modules, {
    AppState: {
      ...emitter,
      getConstants: () => ({ initialAppState: appState }),
      getCurrentAppState() {},
    },
  });
  // React Native's own XMLHttpRequest, Blob, FormData and AbortController, in place of Node's.
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
  // Jest reads every global on reset, and its preset has no module behind this one.
  delete global.FileReader;

  function emit(event, payload) {
    reactNative.DeviceEventEmitter.emit(event, payload);
    return settle();
  }

  return {
    emit,
    enter: state => emit('appStateDidChange', { app_state: state }),
    runHeadless(task, data) {
      reactNative.AppRegistry.startHeadlessTask(1, task, data);
      return settle();
    },
  };
}
