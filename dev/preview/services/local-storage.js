const KEYCHAIN = 'keychain/';

export const storage = {
  getAllKeys: async () => Object.keys(localStorage),
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
};

export const keychain = {
  read: id => storage.getItem(KEYCHAIN + id),
  write: (id, secret) => storage.setItem(KEYCHAIN + id, secret),
  remove: id => storage.removeMany([KEYCHAIN + id]),
  list: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEYCHAIN))
      .map(key => key.slice(KEYCHAIN.length)),
};
