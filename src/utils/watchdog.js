/** An abort `signal` that fires once `feed` has not been called for a while, or on `abort`. */
export function createWatchdog(patienceMs) {
  const controller = new AbortController();
  let timer;

  function abort() {
    clearTimeout(timer);
    controller.abort();
  }

  function feed() {
    clearTimeout(timer);
    timer = controller.signal.aborted
      ? undefined
      : setTimeout(abort, patienceMs);
  }

  feed();
  return { signal: controller.signal, feed, abort };
}
