import { useEffect, useReducer } from 'react';

const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** The time now, in ms, with another render once `wakeAt(now)` comes. Infinity asks for none. */
export function useNow(wakeAt) {
  const [wakes, wake] = useReducer(count => count + 1, 0);
  const now = Date.now();
  const next = wakeAt(now);

  useEffect(() => {
    if (next < Infinity) {
      const timer = setTimeout(
        wake,
        Math.min(next - Date.now(), LONGEST_TIMER_MS),
      );
      return () => clearTimeout(timer);
    }
  }, [next, wakes]);

  return now;
}

/** Whether this time is still to come, with another render when it does. */
export const useIsBefore = time =>
  useNow(now => (now < time ? time : Infinity)) < time;
