/** Wraps `work` so that runs never overlap. Calls made during a run share one more run after it. */
export function oneAtATime(work) {
  let last = Promise.resolve();
  let waiting;
  return () => {
    if (!waiting) {
      waiting = last.then(() => {
        waiting = undefined;
        return work();
      });
      last = waiting.catch(() => {});
    }
    return waiting;
  };
}
