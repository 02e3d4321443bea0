import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { fetchNow } from '../api/api';
import { useContract } from '../store/ActiveContract';
import { selectForeground } from '../store/device';

const EVERY_MS = 5000;
const FOR_MS = 3 * 60_000;

/**
 * Asks `endpointName` again and again for a few minutes while the app is in
 * front. It starts over on each return to the app and each new truthy `reason`.
 */
export function useChecking(endpointName, reason, args) {
  const dispatch = useDispatch();
  const contract = useContract();
  const foreground = useSelector(selectForeground);
  const [round, restart] = useReducer(count => count + 1, 0);
  const [gaveUp, setGaveUp] = useState(false);
  const check = useEffectEvent(() =>
    dispatch(fetchNow(endpointName, { ...contract, ...args })),
  );

  useEffect(() => {
    if (!reason || !foreground) {
      return undefined;
    }
    const until = Date.now() + FOR_MS;
    const timer = setInterval(() => {
      check();
      if (Date.now() >= until) {
        clearInterval(timer);
        setGaveUp(true);
      }
    }, EVERY_MS);
    return () => {
      clearInterval(timer);
      setGaveUp(false);
    };
  }, [reason, foreground, round]);

  return { gaveUp, restart };
}
