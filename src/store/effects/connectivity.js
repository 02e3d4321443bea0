import { request } from '../../api/request';
import { backoffMs } from '../../utils/backoff';
import {
  foregroundChanged,
  networkTypeChanged,
  selectForeground,
  selectOffline,
} from '../device';

const isCutOff = state => selectOffline(state) && selectForeground(state);

/** Tracks whether the app is in front, and looks for the server while it is out of reach. */
export function followConnectivity({ services, store, watch }) {
  const { dispatch, getState } = store;
  let timer;

  async function probe(earlierProbes) {
    await dispatch(request({ url: '/health' }));
    planProbe(earlierProbes + 1);
  }

  function planProbe(earlierProbes) {
    clearTimeout(timer);
    if (isCutOff(getState())) {
      timer = setTimeout(probe, backoffMs(earlierProbes), earlierProbes);
    }
  }

  dispatch(foregroundChanged(services.lifecycle.isForeground()));
  watch(isCutOff, () => planProbe(0));
  const stopLifecycle = services.lifecycle.onChange(foreground =>
    dispatch(foregroundChanged(foreground)),
  );
  const stopNetwork = services.network.onChange(type => {
    dispatch(networkTypeChanged(type));
    // The system's word is only a reason to check.
    if (type === 'none' || selectOffline(getState())) {
      probe(0);
    }
  });

  return () => {
    stopLifecycle();
    stopNetwork();
    dispatch(foregroundChanged(false));
    clearTimeout(timer);
  };
}
