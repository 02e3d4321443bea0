import { useRef, useState } from 'react';

/** `[run, running]`: while the promise that `action` returned is pending, more taps do nothing. */
export function useSingleRun(action) {
  const pending = useRef(false);
  const [running, setRunning] = useState(false);

  async function run() {
    const result = pending.current ? undefined : action();
    if (!result?.then) {
      return;
    }
    pending.current = true;
    setRunning(true);
    try {
      await result;
    } finally {
      pending.current = false;
      setRunning(false);
    }
  }

  return [run, running];
}
