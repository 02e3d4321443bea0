import { InvalidArgumentError } from 'commander';
import { checkProvider } from '../provider/check/check-provider.js';
import { withProvider } from './with-context.js';

function toMilliseconds(seconds) {
  if (!(seconds > 0 && seconds <= 3600)) {
    throw new InvalidArgumentError(
      'It must be a number of seconds, up to 3600.',
    );
  }
  return Math.ceil(seconds * 1000);
}

async function printFindings(provider, { contract, timeout }) {
  const options = { contractId: contract, patienceMs: timeout };
  let failures = 0;
  for await (const { verdict, subject, detail } of checkProvider(
    provider,
    options,
  )) {
    console.log(
      `${verdict.padEnd(4)}  ${subject}${detail ? `: ${detail}` : ''}`,
    );
    failures += Number(verdict === 'FAIL');
  }
  if (failures > 0) {
    throw new Error(
      `${provider.providerId} differs from the provider API. Faults: ${failures}.`,
    );
  }
  console.log(`${provider.providerId} passed every call that was tried.`);
}

export const addCheck = parent =>
  parent
    .command('check')
    .description("try a provider's API, read-only, and its speed test endpoint")
    .argument('<id>', 'the providerId')
    .option(
      '--contract <contractId>',
      'try this contract, and not the first few listed',
    )
    .option(
      '--timeout <seconds>',
      'wait this long for each call, and not as long as the server would',
      toMilliseconds,
    )
    .action((providerId, options) =>
      withProvider(providerId, (context, provider) =>
        printFindings(provider, options),
      ),
    );
