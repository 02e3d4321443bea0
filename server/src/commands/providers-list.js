import { UNDELIVERED_BY_PROVIDER } from '../tickets/delivery.js';
import { withContext } from './with-context.js';

const COLUMNS = {
  ID: provider => provider.providerId,
  NAME: provider => provider.name,
  ENABLED: provider => (provider.enabled ? 'yes' : 'no'),
  SUBSCRIBERS: provider => provider.subscribers,
  'LAST SYNC': provider => provider.syncedAt?.toISOString() ?? 'never',
  UNDELIVERED: provider => provider.waiting ?? '0',
  REFUSED: provider => provider.refused ?? '0',
  API: provider => provider.apiBase,
};

function printTable(lines) {
  const widths = lines[0].map((heading, column) =>
    Math.max(...lines.map(cells => cells[column].length)),
  );
  for (const cells of lines) {
    const padded = cells.map((cell, column) => cell.padEnd(widths[column]));
    console.log(padded.join('  ').trimEnd());
  }
}

async function listProviders({ db }) {
  const providers = await db.rows(
    `SELECT provider_id AS "providerId", name, enabled, api_base AS "apiBase",
       synced_at AS "syncedAt", waiting, refused,
       (SELECT count(doc_hash) FROM subscriber_index
        WHERE provider_id = providers.provider_id) AS subscribers
     FROM providers LEFT JOIN (${UNDELIVERED_BY_PROVIDER}) messages USING (provider_id)
     ORDER BY provider_id`,
  );
  if (providers.length === 0) {
    console.log('The directory is empty. Fill it with "providers apply".');
    return;
  }
  printTable([
    Object.keys(COLUMNS),
    ...providers.map(provider =>
      Object.values(COLUMNS).map(cellOf => cellOf(provider)),
    ),
  ]);
}

export const addList = parent =>
  parent
    .command('list')
    .description(
      'show the directory, with subscriber counts, last sync and undelivered messages',
    )
    .action(() => withContext(listProviders));
