import { useState } from 'react';
import { useNow } from '../../utils/useNow';

/** `[timeLeft, lockFor]`: a running "14:59" while sign-in is locked, else undefined. */
export function useLockout() {
  const [until, setUntil] = useState(0);
  const now = useNow(time =>
    time < until ? time + ((until - time) % 1000 || 1000) : Infinity,
  );
  const seconds = Math.ceil((until - now) / 1000);
  const timeLeft =
    seconds > 0
      ? `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
      : undefined;
  return [
    timeLeft,
    lockedSeconds => setUntil(Date.now() + lockedSeconds * 1000),
  ];
}
