import { UNDELIVERED_BY_PROVIDER } from '../tickets/delivery.js';

const acrossDueJobs =
  aggregate =>
  ({ db }) =>
    db.rows(
      `SELECT queue.name AS key, ${aggregate} AS value FROM pgboss.queue
       LEFT JOIN pgboss.job ON job.name = queue.name AND state < 'active' AND start_after < now()
       WHERE NOT starts_with(queue.name, '__pgboss') GROUP BY queue.name`,
    );

/** What is read at each scrape. `read` gives a `{key, value}` for each value of the `label`. */
export const GAUGES = [
  {
    name: 'lampejo_provider_up',
    help: "0 while the provider's circuit breaker is open",
    label: 'provider',
    read: async ({ directory }) =>
      directory.all().map(({ providerId, platform }) => ({
        key: providerId,
        value: platform.isUp(),
      })),
  },
  {
    name: 'lampejo_provider_synced_timestamp_seconds',
    help: 'When the last complete subscriber sync started, or 0',
    label: 'provider',
    read: ({ db }) =>
      db.rows(
        'SELECT provider_id AS key, extract(epoch FROM synced_at) AS value FROM providers',
      ),
  },
  {
    name: 'lampejo_undelivered_messages',
    help: 'Ticket messages that are waiting to reach the provider',
    label: 'provider',
    read: ({ db }) =>
      db.rows(
        `SELECT provider_id AS key, waiting AS value
         FROM providers LEFT JOIN (${UNDELIVERED_BY_PROVIDER}) messages USING (provider_id)`,
      ),
  },
  {
    name: 'lampejo_job_backlog',
    help: 'Jobs that are due and not started',
    label: 'queue',
    read: acrossDueJobs('count(job.id)'),
  },
  {
    name: 'lampejo_job_delay_seconds',
    help: 'How long the oldest due job has waited',
    label: 'queue',
    read: acrossDueJobs('extract(epoch FROM now() - min(start_after))'),
  },
];
