import { useState } from 'react';
import { useNow } from '../../hooks/useNow';

/** `[timeLeft, lockFor]`: a running `{minutes, seconds}` while sign-in is locked, else false. */
export function useLockout() {
  const [until, setUntil] = useState(0);
  const now = useNow(time =>
    time < until ? time + ((until - time) % 1000 || 1000) : Infinity,
  );
  const seconds = Math.ceil((until - now) / 1000);
  const timeLeft = seconds > 0 && {
    minutes: Math.floor(seconds / 60),
    seconds: seconds % 60,
  };
  return [
    timeLeft,
    lockedSeconds => setUntil(Date.now() + lockedSeconds * 1000),
  ];
}
