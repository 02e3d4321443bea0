const WINDOW_MS = 60_000;

/**
 * Gives each of a provider's jobs a lower priority than its last of that minute,
 * so that one provider's billing run does not hold up another's payment notice.
 */
export function createFairPriority(clock) {
  const queued = new Map();
  let windowEnd = 0;

  return providerId => {
    if (clock.now() >= windowEnd) {
      windowEnd = +clock.now() + WINDOW_MS;
      queued.clear();
    }
    queued.set(providerId, (queued.get(providerId) ?? 0) + 1);
    return -queued.get(providerId);
  };
}
