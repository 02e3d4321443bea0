import { checkReachable, migrate } from '../database/migrate.js';
import { withContext } from './with-context.js';

async function runMigrations({ settings }) {
  const applied = await migrate(settings.DATABASE_URL);
  applied.forEach(name => console.log(`Applied ${name}.`));
  console.log('The database is up to date.');
}

export const addMigrate = parent =>
  parent
    .command('migrate')
    .description('bring the database up to date')
    .action(() => withContext(runMigrations, checkReachable));
