import Fastify from 'fastify';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import { GAUGES } from './gauges.js';

function createGauge(context, { name, help, label, read }) {
  return new Gauge({
    name,
    help,
    labelNames: [label],
    registers: [],
    async collect() {
      // With the database down, the other metrics matter all the more.
      const samples = await read(context).catch(() => []);
      this.reset();
      samples.forEach(({ key, value }) => this.labels(key).set(Number(value)));
    },
  });
}

/** Serves `GET /metrics`, for a port that the public cannot reach. */
export function buildMetricsApp(context) {
  const { registry } = context.metrics;
  collectDefaultMetrics({ register: registry });
  GAUGES.forEach(gauge => registry.registerMetric(createGauge(context, gauge)));

  return Fastify({ forceCloseConnections: true }).get(
    '/metrics',
    (request, reply) => {
      reply.type(registry.contentType);
      return registry.metrics();
    },
  );
}
