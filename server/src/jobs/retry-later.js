const SOONEST_SECONDS = 2;
const LATEST_SECONDS = 300;

/** Queues a job again, with no limit on tries. The longer it has waited `since`, the longer the pause. */
export function retryLater({ db, jobs, clock }, job, data, since) {
  const waitedSeconds = (clock.now() - since) / 1000;
  const startAfter = Math.round(
    Math.min(Math.max(waitedSeconds / 4, SOONEST_SECONDS), LATEST_SECONDS),
  );
  return jobs.enqueue(db, job, data, { startAfter });
}
