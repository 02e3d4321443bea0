// No call to a provider lasts this long, so a wider gap means that a clock was wrong.
const LONGEST_OVERLAP_MS = 2 * 60_000;

/** Whether the `known` answer, `{fetchedAt}`, must stay in place of one that has just arrived. */
export function outranks(known, arrived) {
  const leadMs = new Date(known.fetchedAt) - new Date(arrived.fetchedAt);
  return leadMs > 0 && (Boolean(arrived.stale) || leadMs < LONGEST_OVERLAP_MS);
}
