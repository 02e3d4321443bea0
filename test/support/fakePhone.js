import { severable } from '../../dev/severable-adapter';

/** A value that the system owns, and tells listeners about. */
function systemValue(value) {
  const listeners = new Set();
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach(listener => listener(next));
    },
    onChange(listener) {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
  };
}

const fakeFiles = ({ files }) => ({
  async save({ path, bytes }) {
    files.set(path, bytes);
    return `file:///${path}`;
  },
  locate: async path => (files.has(path) ? `file:///${path}` : null),
  remove: async folder =>
    [...files.keys()]
      .filter(path => path.startsWith(folder))
      .forEach(path => files.delete(path)),
});

const fakeNotifications = phone => ({
  requestPermission: async () => (phone.permissionRequests += 1),
  isAllowed: async () => true,
  show: async notification => phone.tray.push(notification),
  schedule: async planned => (phone.reminders = planned),
  dismiss: async isUnwanted =>
    (phone.tray = phone.tray.filter(({ data }) => !isUnwanted(data))),
  onPress: listener =>
    (phone.press = ({ data }, action) => listener({ ...data, action })),
});

/** A phone in memory: the `services` to hand to the app, and what they hold. */
export function createFakePhone(apiUrl) {
  const phone = {
    storage: new Map(),
    keychain: new Map(),
    files: new Map(),
    clipboard: '',
    tray: [],
    reminders: [],
    permissionRequests: 0,
    network: systemValue('wifi'),
    foreground: systemValue(true),
  };

  phone.services = {
    apiUrl,
    httpAdapter: severable('fetch', () => phone.network.get() !== 'none'),
    storage: {
      getAllKeys: async () => [...phone.storage.keys()],
      getItem: async key => phone.storage.get(key) ?? null,
      setItem: async (key, value) => phone.storage.set(key, value),
      removeMany: async keys => keys.forEach(key => phone.storage.delete(key)),
    },
    keychain: {
      read: async id => phone.keychain.get(id) ?? null,
      write: async (id, secret) => phone.keychain.set(id, secret),
      remove: async id => phone.keychain.delete(id),
      list: async () => [...phone.keychain.keys()],
    },
    files: fakeFiles(phone),
    notifications: fakeNotifications(phone),
    clipboard: { write: async text => (phone.clipboard = text) },
    network: { onChange: phone.network.onChange },
    lifecycle: {
      isForeground: phone.foreground.get,
      onChange: phone.foreground.onChange,
    },
    backButton: {
      intercept(onPress) {
        phone.pressBack = onPress;
        return () => delete phone.pressBack;
      },
    },
  };
  return phone;
}
