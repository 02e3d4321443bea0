import { Counter, Histogram, Registry } from 'prom-client';

const SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];

/** What one process counts as it works. */
export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestSeconds: new Histogram({
      name: 'lampejo_request_seconds',
      help: 'Time taken to answer a request',
      labelNames: ['method', 'route', 'status'],
      buckets: SECONDS,
      registers,
    }),
    providerCallSeconds: new Histogram({
      name: 'lampejo_provider_call_seconds',
      help: 'Time taken by a call to a provider, which ends ok, refused or failed',
      labelNames: ['provider', 'outcome'],
      buckets: SECONDS,
      registers,
    }),
    staleAnswers: new Counter({
      name: 'lampejo_stale_answers_total',
      help: "Stored copies served in place of the provider's answer",
      labelNames: ['provider', 'resource'],
      registers,
    }),
    withheldCodes: new Counter({
      name: 'lampejo_withheld_codes_total',
      help: 'PIX codes and boleto lines that were not passed on',
      labelNames: ['provider', 'kind', 'cause'],
      registers,
    }),
  };
}
