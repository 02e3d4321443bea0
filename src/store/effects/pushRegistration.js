import { feedRecord } from '../../services/pushService';
import { selectForeground, selectOffline } from '../device';
import { selectLinks, selectSignIns } from '../links';
import { deviceRecord } from '../records';

const askedRecord = deviceRecord('askedForNotifications', false);

const canAsk = state =>
  selectLinks(state).length > 0 &&
  selectForeground(state) &&
  !askedRecord.select(state);
const isInTouch = state => selectForeground(state) && !selectOffline(state);

/** Registers each contract for push, at every launch until it works, and asks permission after the first sign-in. */
export function keepPushRegistered({
  store,
  watch,
  push,
  registerForPush,
  services,
}) {
  watch(selectSignIns, signIns =>
    signIns ? registerForPush() : push.unregister(),
  );
  watch(state => feedRecord.select(state).token, registerForPush);
  watch(isInTouch, inTouch => inTouch && registerForPush());

  watch(canAsk, async due => {
    if (due) {
      await services.notifications.requestPermission();
      await store.dispatch(askedRecord.update(() => true));
    }
  });
}
