#!/usr/bin/env node
import {Command, CommanderError} from 'commander';
import {backUp} from './commands/backup.js';
import {copyToPostgres} from './commands/copyToPostgres.js';
import {importNumbers, listNumbers} from './commands/numbers.js';
import {serve} from './commands/serve.js';
import {OperatorError, SettingError} from './OperatorError.js';
import {readSettings} from './settings.js';
import {version} from './version.js';

const FAILED = 1;
const MISUSED = 2;

const withSettings =
  (command) =>
  (...args) =>
    command(readSettings(process.env), ...args);

const program = new Command('virtual-buzzer')
  .description('Cloud phone numbers for apartment buzzers.')
  .version(version)
  .showHelpAfterError('Run virtual-buzzer --help for the commands.')
  .addHelpText(
    'after',
    `
Settings are BUZZER_ environment variables, listed in docs/operations.md.
Exit codes: 0 done, ${FAILED} failed, ${MISUSED} a wrong command or setting.`,
  )
  .exitOverride();

program
  .command('serve')
  .description('serve the app, the API and SIP')
  .action(withSettings(serve));

const numbers = program
  .command('numbers')
  .description('manage the pool of phone numbers');
numbers
  .command('import')
  .argument(
    '<file>',
    "a carrier's CSV export, or a list with one number a line",
  )
  .description('add numbers to the pool')
  .action(withSettings(importNumbers));
numbers
  .command('list')
  .description('print the pool as CSV')
  .action(withSettings(listNumbers));

program
  .command('backup')
  .argument('<file>', 'where to write the copy; it must not exist yet')
  .description('copy the SQLite database, even while it is in use')
  .action(withSettings(backUp));

program
  .command('copy-to-postgres')
  .argument('<file>', 'the SQLite database of a stopped server')
  .description('fill the empty PostgreSQL database that BUZZER_DATABASE names')
  .action(withSettings(copyToPostgres));

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode && MISUSED;
  } else {
    console.error(error instanceof OperatorError ? error.message : error);
    // An operator's module may hold the process open.
    process.exit(error instanceof SettingError ? MISUSED : FAILED);
  }
}
