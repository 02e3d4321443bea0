import { setupListeners } from '@reduxjs/toolkit/query';
import { backoffMs } from '../../utils/backoff';
import { selectForeground, selectOffline } from '../device';
import { selectSignIns } from '../links';

const SETTLED_MS = 90_000;

/** Catches up, on screen and on the push feed, when the app returns to the front or to the network. */
export function catchUpOnReturn({ store, watch, push }) {
  let timer;
  let relapses = 0;
  let lastReturnAt = 0;

  // One call that keeps failing among others that work would otherwise set off an endless round.
  function paced(catchUp) {
    const settled = Date.now() - lastReturnAt > SETTLED_MS;
    relapses = settled ? 0 : relapses + 1;
    lastReturnAt = Date.now();
    timer = setTimeout(
      () => {
        timer = undefined;
        catchUp();
      },
      settled ? 0 : backoffMs(relapses - 1),
    );
  }

  setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline }) => {
      function catchUp(signal) {
        dispatch(signal());
        push.catchUp();
      }
      watch(selectForeground, foreground =>
        foreground ? catchUp(onFocus) : dispatch(onFocusLost()),
      );
      watch(selectOffline, offline => {
        if (!offline && !timer) {
          paced(() => catchUp(onOnline));
        }
      });
      // What failed with an expired token can work with its renewal.
      watch(selectSignIns, (signIns, earlierSignIns) => {
        if (signIns && earlierSignIns) {
          dispatch(onOnline());
        }
      });
    },
  );

  return () => clearTimeout(timer);
}
