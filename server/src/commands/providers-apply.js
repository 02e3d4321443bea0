import { applyEntries } from '../directory/apply-entries.js';
import { readDirectoryFile } from '../directory/directory-file.js';
import { withContext } from './with-context.js';

async function applyFile(context, file) {
  const { added, updated, rekeyed } = await applyEntries(
    context,
    await readDirectoryFile(file),
  );
  updated.forEach(providerId => console.log(`Updated ${providerId}.`));
  added.forEach(providerId =>
    console.log(
      `Added ${providerId}. Index it with "subscribers sync ${providerId}".`,
    ),
  );
  if (rekeyed) {
    console.log(
      'The secrets had been stored under another SECRET_KEY. Restart every server with this one.',
    );
  }
  console.log(`Providers applied: ${added.length + updated.length}.`);
}

export const addApply = parent =>
  parent
    .command('apply')
    .description('add or update directory entries, all or none')
    .argument('<file>', 'a JSON array of entries, in UTF-8')
    .action(file => withContext(context => applyFile(context, file)));
