import { request } from '../../api/request';
import { oneAtATime } from '../../utils/queue';
import { selectForeground, selectOffline, selectSavedData } from '../device';
import { selectLinks, selectSignIns } from '../links';

const signOutUnlinked =
  () =>
  async (dispatch, getState, { tokens }) => {
    if (selectSavedData(getState()) !== 'ready') {
      return;
    }
    for (const tokenId of await tokens.list()) {
      if (!selectLinks(getState()).some(link => link.tokenId === tokenId)) {
        const token = await tokens.read(tokenId);
        const { error } = await dispatch(
          request({ method: 'POST', url: '/auth/sign-out', token }),
        );
        if (error && error.status !== 401) {
          return;
        }
        await tokens.remove(tokenId);
      }
    }
  };

/**
 * Signs out every token in the keychain that no link uses, whenever the server
 * can be told. That one rule covers signing out offline, a token replaced by a
 * newer sign-in, and the keychain that iOS keeps across a reinstall.
 */
export function handBackTokens({ store, watch }) {
  // After a keychain fault, the next change or launch tries again.
  const handBack = oneAtATime(() =>
    store.dispatch(signOutUnlinked()).catch(() => {}),
  );
  [selectSavedData, selectSignIns, selectOffline, selectForeground].forEach(
    select => watch(select, handBack),
  );
}
