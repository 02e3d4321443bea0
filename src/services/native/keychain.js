import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const PREFIX = 'br.app.lampejo.session.';

/** Session tokens by id. A missing one reads as null, and a fault rejects. */
export const keychain = {
  async read(id) {
    const entry = await getGenericPassword({ service: PREFIX + id });
    return entry ? entry.password : null;
  },

  async write(id, secret) {
    const stored = await setGenericPassword('session', secret, {
      service: PREFIX + id,
      // Readable by background refresh, and never carried to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!stored) {
      throw new Error('The keychain did not store the token.');
    }
  },

  remove: id => resetGenericPassword({ service: PREFIX + id }),

  list: async () =>
    (await getAllGenericPasswordServices())
      .filter(service => service.startsWith(PREFIX))
      .map(service => service.slice(PREFIX.length)),
};
