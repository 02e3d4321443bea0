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

/** A phone in memory: the `services` to hand to the app, and what they hold. */
export function createFakePhone(apiUrl) {
  const phone = {
    storage: new Map(),
    keychain: new Map(),
    files: new Map(),
    clipboard: '',
    shared: [],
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
    files: {
      async save({ path, bytes }) {
        phone.files.set(path, bytes);
        return `file:///${path}`;
      },
      removeFolder: async folder =>
        [...phone.files.keys()]
          .filter(path => path.startsWith(folder))
          .forEach(path => phone.files.delete(path)),
    },
    clipboard: { write: async text => (phone.clipboard = text) },
    share: {
      file: async file => phone.shared.push(file),
      text: async text => phone.shared.push(text),
    },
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
