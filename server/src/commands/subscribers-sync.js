import { syncSubscribers } from '../subscribers/sync.js';
import { withProvider } from './with-context.js';

const PROGRESS_EVERY_MS = 2000;

function createProgressPrinter() {
  let printedAt = -Infinity;
  return ({ read, isLast }) => {
    if (isLast || performance.now() - printedAt >= PROGRESS_EVERY_MS) {
      printedAt = performance.now();
      console.log(`Rows read: ${read}.${isLast ? ' Updating the index.' : ''}`);
    }
  };
}

async function sync(context, providerId, { allowMassRemoval }) {
  const { indexed, changed, removed, skipped, repeated } =
    await syncSubscribers(context, providerId, {
      allowMassRemoval,
      onProgress: createProgressPrinter(),
      onSkip: ({ row, cause }) => console.log(`Skipped ${row}: ${cause}.`),
    });
  console.log(
    `Subscribers indexed: ${indexed}. New or changed: ${changed}. Removed: ${removed}. Skipped: ${skipped}. Repeated ids: ${repeated}.`,
  );
}

export const addSync = parent =>
  parent
    .command('sync')
    .description("rebuild a provider's index, all or nothing")
    .argument('<id>', 'the providerId')
    .option(
      '--allow-mass-removal',
      'go ahead even if most subscribers would be removed',
    )
    .action((providerId, options) =>
      withProvider(providerId, context => sync(context, providerId, options)),
    );
