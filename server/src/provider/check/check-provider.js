import { allCalls } from '../calls/index.js';
import { checkContracts } from './check-contracts.js';
import { checkSpeedTest } from './check-speed-test.js';
import { checkSubscribers } from './check-subscribers.js';
import { skipped } from './findings.js';

/**
 * Tries a provider without changing anything there. It yields findings,
 * `{verdict, subject, detail}`, which quote nothing personal.
 */
export async function* checkProvider(
  provider,
  { contractId, patienceMs } = {},
) {
  const { findings, samples } = await checkSubscribers(provider, patienceMs);
  yield* findings;
  yield* checkContracts(
    provider,
    contractId
      ? [{ params: { contractId }, name: 'the given contract' }]
      : samples,
    patienceMs,
  );
  yield* allCalls
    .filter(({ method }) => method !== 'GET')
    .map(call => skipped(call, 'not read-only'));
  yield* checkSpeedTest(provider.speedTest, patienceMs);
}
