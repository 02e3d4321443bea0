#!/usr/bin/env node
import { program } from 'commander';
import { addMigrate } from './src/commands/migrate.js';
import { addApply } from './src/commands/providers-apply.js';
import { addCheck } from './src/commands/providers-check.js';
import { addList } from './src/commands/providers-list.js';
import { addServe } from './src/commands/serve.js';
import { addSync } from './src/commands/subscribers-sync.js';
import { causeOf } from './src/refusal.js';
import { SETTINGS_HELP } from './src/settings.js';

const EXIT = { done: 0, failed: 1, misused: 2 };

const printError = text => console.error(text.trim().replace(/\s*\n\s*/g, ' '));

program
  .name('node server/cli.js')
  .description("Runs Lampejo's server.")
  .configureOutput({ outputError: printError })
  .exitOverride(({ exitCode }) =>
    process.exit(exitCode === 0 ? EXIT.done : EXIT.misused),
  )
  .addHelpText(
    'after',
    `\nSettings, from the environment:\n${SETTINGS_HELP}\n\nExit codes: 0 done, 1 failed, 2 wrong usage.`,
  );

addMigrate(program);
addServe(program);
const providers = program
  .command('providers')
  .description('apply, list or check the provider directory');
addApply(providers);
addList(providers);
addCheck(providers);
addSync(
  program.command('subscribers').description('sync the subscriber index'),
);

try {
  await program.parseAsync();
} catch (error) {
  printError(`error: ${causeOf(error)}`);
  process.exitCode = EXIT.failed;
}
