import { t } from 'i18next';
import { useSelector } from 'react-redux';
import {
  useConnectionState,
  useConnectionSubscription,
} from '../../../api/connection';
import { useContract, useLink } from '../../../store/ActiveContract';
import { selectOffline } from '../../../store/device';
import { useInView } from '../../../hooks/useInView';
import { useIsBefore } from '../../../hooks/useNow';

const REFRESH_MS = 15_000;
// One refresh period, and one call that takes as long as it may.
const LIVE_FOR_MS = 31_000;

const LOOKS = {
  online: { icon: 'wifi', tone: 'good' },
  down: { icon: 'wifi-off', tone: 'bad' },
  phoneOffline: { icon: 'cellphone-off', tone: 'neutral' },
  unknown: { icon: 'cloud-question-outline', tone: 'caution' },
  expired: { icon: 'lock-clock', tone: 'caution' },
  checking: { icon: 'wifi-sync', tone: 'neutral' },
};

// Both times are the server's, so the phone's clock cannot distort it.
function uptimeText({ sessionStart, fetchedAt }) {
  const total = Math.floor(
    (Date.parse(fetchedAt) - Date.parse(sessionStart)) / 60_000,
  );
  const [count, hours, minutes] = [
    Math.floor(total / 1440),
    Math.floor(total / 60) % 24,
    total % 60,
  ];
  const unit =
    (count > 0 && 'days') ||
    (hours > 0 && 'hours') ||
    (minutes > 0 && 'minutes') ||
    'moments';
  return t(`connection.uptime.${unit}`, { count, hours, minutes });
}

function stateOf({ offline, expired, error, reading }) {
  if (offline || expired) {
    return offline ? 'phoneOffline' : 'expired';
  }
  if (error || !reading) {
    return error ? 'unknown' : 'checking';
  }
  return reading.online ? 'online' : 'down';
}

/** The home line, refreshed while in view. `live` is its reading only while that is recent. */
export function useLine() {
  const contract = useContract();
  const { expired } = useLink();
  const offline = useSelector(selectOffline);
  useConnectionSubscription(contract, {
    skip: !useInView() || expired,
    pollingInterval: REFRESH_MS,
  });
  const { data, error, fulfilledTimeStamp = 0 } = useConnectionState(contract);
  const liveUntil = fulfilledTimeStamp + LIVE_FOR_MS;
  const reading = useIsBefore(liveUntil) ? data : undefined;

  const state = stateOf({ offline, expired, error, reading });
  const live = state === 'online' || state === 'down' ? reading : undefined;
  const detail =
    state === 'online'
      ? live.sessionStart && uptimeText(live)
      : t(`connection.states.${state}.detail`);
  return { state, live, last: data, detail, ...LOOKS[state] };
}
