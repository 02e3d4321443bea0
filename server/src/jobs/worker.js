const USUAL_CONCURRENCY = 20;

/**
 * Keeps one queue's slots filled. pg-boss's own workers finish a whole batch
 * before fetching the next, so one slow provider would hold up all the others.
 */
export function createWorker(context, boss, job) {
  const { name, concurrency = USUAL_CONCURRENCY } = job;
  const running = new Set();
  const stopping = new AbortController();
  let fetching;
  let wanted = false;

  async function attempt({ id, data }) {
    try {
      await job.run(context, data, stopping.signal);
      await boss.deleteJob(name, id);
    } catch (err) {
      context.log.warn({ err, job: name }, 'job failed');
      // If even this fails, the job expires and is retried all the same.
      await boss.fail(name, id).catch(() => {});
    }
  }

  async function fillSlots() {
    while (wanted && !stopping.signal.aborted && running.size < concurrency) {
      wanted = false;
      for (const item of await boss.fetch(name, {
        batchSize: concurrency - running.size,
      })) {
        const run = attempt(item).finally(() => {
          running.delete(run);
          wake();
        });
        running.add(run);
      }
    }
  }

  function wake() {
    wanted = true;
    fetching ??= fillSlots().finally(() => (fetching = undefined));
  }

  const isBusy = () => Boolean(fetching) || running.size > 0;

  return {
    wake,
    isBusy,
    stop: () => stopping.abort(new Error('the server is stopping')),
    async idle() {
      while (isBusy()) {
        await Promise.all([fetching, ...running]);
      }
    },
  };
}
