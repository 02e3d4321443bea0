import uuid from 'react-native-uuid';

/** Session tokens, each in the keychain under an id of its own. They never enter the store. */
export function createTokens(keychain) {
  const known = new Map();
  const beingLinked = new Set();

  return {
    /** The token, or null if the keychain has none. A keychain fault rejects. */
    async read(tokenId) {
      if (!known.has(tokenId)) {
        known.set(tokenId, await keychain.read(tokenId));
      }
      return known.get(tokenId);
    },

    /** Stores tokens, and hides them from `list` until `link(tokenIds)` has recorded their ids. */
    async keep(newTokens, link) {
      const tokenIds = newTokens.map(() => uuid.v4());
      try {
        for (const [index, tokenId] of tokenIds.entries()) {
          beingLinked.add(tokenId);
          await keychain.write(tokenId, newTokens[index]);
        }
        await link(tokenIds);
      } finally {
        tokenIds.forEach(tokenId => beingLinked.delete(tokenId));
      }
    },

    list: async () =>
      (await keychain.list()).filter(tokenId => !beingLinked.has(tokenId)),

    async remove(tokenId) {
      await keychain.remove(tokenId);
      known.delete(tokenId);
    },
  };
}
