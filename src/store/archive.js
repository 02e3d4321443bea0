import { createQueue } from '../utils/queue';

const PREFIX = 'lampejo/';

// To change what is stored, append a step `(value, key) => value` from the last version.
const UPGRADES = [];
const VERSION = UPGRADES.length + 1;

/** Versioned JSON on the phone's storage. Changes apply in the order they were asked for. */
export function createArchive(storage) {
  const faults = new Map();
  const inTurn = createQueue();

  async function keysUnder(folder) {
    const keys = await storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(PREFIX + folder))
      .map(key => key.slice(PREFIX.length));
  }

  async function read(key) {
    const { version, value } = JSON.parse(await storage.getItem(PREFIX + key));
    if (!(version <= VERSION)) {
      throw new Error(`${key} was written by a later release`);
    }
    return UPGRADES.slice(version - 1).reduce(
      (old, upgrade) => upgrade(old, key),
      value,
    );
  }

  return {
    /** Every readable entry by its key. One bad entry costs no other. */
    async readAll() {
      const entries = {};
      faults.clear();
      await Promise.all(
        (await keysUnder('')).map(key =>
          read(key).then(
            value => (entries[key] = value),
            error =>
              faults.set(
                key,
                error instanceof SyntaxError ? 'corrupt' : 'unread',
              ),
          ),
        ),
      );
      return entries;
    },

    /** 'corrupt', 'unread' for what a later launch or release may yet read, or undefined. */
    faultOf: key => faults.get(key),

    write: (key, value) =>
      inTurn(() =>
        storage.setItem(
          PREFIX + key,
          JSON.stringify({ version: VERSION, value }),
        ),
      ),

    removeFolder: folder =>
      inTurn(async () => {
        const keys = await keysUnder(folder);
        await storage.removeMany(keys.map(key => PREFIX + key));
        keys.forEach(key => faults.delete(key));
      }),
  };
}
