import { setupListeners } from '@reduxjs/toolkit/query';
import { request } from '../../api/request';
import { backoffMs } from '../../utils/backoff';
import {
  foregroundChanged,
  networkTypeChanged,
  selectForeground,
  selectOffline,
} from '../device';
import { selectTokenIds } from '../links';

/** Tracks whether the app is in front and in reach of the server, and refreshes screens on return. */
export function followConnectivity({ services, store, watch }) {
  const { dispatch, getState } = store;
  const isCutOff = state => selectOffline(state) && selectForeground(state);
  let timer;

  async function probe(retries) {
    await dispatch(request({ url: '/health' }));
    planProbe(retries + 1);
  }

  function planProbe(retries) {
    clearTimeout(timer);
    if (isCutOff(getState())) {
      timer = setTimeout(probe, backoffMs(retries), retries);
    }
  }

  dispatch(foregroundChanged(services.lifecycle.isForeground()));
  watch(isCutOff, () => planProbe(0));
  setupListeners(
    dispatch,
    (_, { onFocus, onFocusLost, onOnline, onOffline }) => {
      watch(selectForeground, foreground =>
        dispatch(foreground ? onFocus() : onFocusLost()),
      );
      // What failed with an expired token can work with its renewal.
      watch(
        selectTokenIds,
        (ids, before) => ids && before && dispatch(onOnline()),
      );
      watch(selectOffline, offline =>
        dispatch(offline ? onOffline() : onOnline()),
      );
    },
  );

  const stopLifecycle = services.lifecycle.onChange(foreground =>
    dispatch(foregroundChanged(foreground)),
  );
  const stopNetwork = services.network.onChange(type => {
    dispatch(networkTypeChanged(type));
    // The system's word is only a reason to check.
    if (type === 'none' || selectOffline(getState())) {
      probe(-1);
    }
  });

  return () => {
    stopLifecycle();
    stopNetwork();
    dispatch(foregroundChanged(false));
    clearTimeout(timer);
  };
}
