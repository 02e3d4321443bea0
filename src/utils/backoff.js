const FIRST_WAIT_MS = 3000;
const LONGEST_WAIT_MS = 60_000;

/** How long to wait after this many earlier retries. Jitter keeps phones from returning at once. */
export const backoffMs = retries =>
  Math.min(FIRST_WAIT_MS * 2 ** retries, LONGEST_WAIT_MS) *
  (0.75 + Math.random() / 4);
