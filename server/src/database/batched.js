import DataLoader from 'dataloader';

/** Turns `findAll(keys)` into `find(key)`. The look-ups of one event-loop turn share one query. */
export function batched(findAll) {
  const loader = new DataLoader(findAll, {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  return key => loader.load(key);
}
