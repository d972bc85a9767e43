#!/usr/bin/env node
import {Command} from 'commander';
import {importNumbers, listNumbers} from './commands/numbers.js';
import {serve} from './commands/serve.js';
import {OperatorError} from './OperatorError.js';
import {readSettings} from './settings.js';
import {version} from './version.js';

const withSettings =
  (command) =>
  (...args) =>
    command(readSettings(process.env), ...args);

const program = new Command('virtual-buzzer')
  .description(
    'Cloud phone numbers for apartment buzzers. Settings are BUZZER_ environment variables.',
  )
  .version(version);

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

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
