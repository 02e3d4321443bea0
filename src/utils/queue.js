/** Returns `inTurn(work)`, which runs each piece of work after all that came before it. */
export function createQueue() {
  let last = Promise.resolve();
  return work => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}

/** Wraps `work` so that runs never overlap. Calls made during a run share one more run after it. */
export function oneAtATime(work) {
  const inTurn = createQueue();
  let waiting;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = undefined;
      return work();
    }));
}
