// Runs the suites under __tests__/ in turn, and ends with a summary.
//   npm test                   every suite
//   npm test -- server calls   only these
//   npm test -- --postgres     the server's suites, on a private PostgreSQL in place of SQLite
import {spawnSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {run} from 'node:test';
import {spec as SpecReporter} from 'node:test/reporters';
import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import {scratchFolder} from '../__tests__/support/databases.js';

const JEST_SUITE = 'app';
// The operations suite starts both databases by itself.
const SERVER_SUITES = ['server', 'calls', 'peers'];
const FILE_TIMEOUT_MS = 10 * 60_000;
const POSTGRES_SECONDS = 3600;

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const filesOf = (suite) =>
  readdirSync(join('__tests__', suite))
    .filter((name) => name.endsWith('-test.js'))
    .map((name) => join('__tests__', suite, name));

const allSuites = readdirSync('__tests__', {withFileTypes: true})
  .filter((entry) => entry.isDirectory() && filesOf(entry.name).length > 0)
  .map(({name}) => name);

/** @typedef {{passed: number, failed: string[], skipped: string[]}} Tally names of failures, reasons for skips */

/** @returns {Promise<Tally>} */
async function runNodeTests(suite) {
  const tally = {passed: 0, failed: [], skipped: []};
  const results = run({
    files: filesOf(suite),
    concurrency: Math.max(2, availableParallelism()),
    timeout: FILE_TIMEOUT_MS,
  })
    .on('test:pass', ({name, skip, details}) => {
      if (skip) {
        tally.skipped.push(skip === true ? name : skip);
      } else if (details.type !== 'suite') {
        tally.passed++;
      }
    })
    .on('test:fail', ({name, details}) => {
      if (details.error.failureType !== 'subtestsFailed') {
        tally.failed.push(name);
      }
    });
  await pipeline(results, new SpecReporter(), process.stdout, {end: false});
  return tally;
}

/** @returns {Tally} */
function runJest() {
  const file = join(scratchFolder(), 'jest.json');
  const {status} = spawnSync(
    process.execPath,
    ['node_modules/jest/bin/jest.js', '--json', `--outputFile=${file}`],
    {stdio: 'inherit'},
  );
  const {testResults = []} = existsSync(file) && JSON.parse(readFileSync(file));
  const named = (wanted) =>
    testResults
      .flatMap(({assertionResults}) => assertionResults)
      .filter((test) => test.status === wanted)
      .map((test) => test.fullName);
  const failed = named('failed');
  if (status !== 0 && failed.length === 0) {
    failed.push('Jest could not run its tests');
  }
  return {passed: named('passed').length, failed, skipped: named('pending')};
}

async function runSuites(suites) {
  const results = [];
  for (const suite of suites) {
    console.log(`\n=== ${suite} ===`);
    const startedAt = performance.now();
    const tally = suite === JEST_SUITE ? runJest() : await runNodeTests(suite);
    const seconds = Math.round((performance.now() - startedAt) / 1000);
    results.push({suite, seconds, ...tally});
  }
  return results;
}

async function runOnPostgres(suites) {
  const {skipPostgres, startPostgres} =
    await import('../__tests__/support/postgres.js');
  if (skipPostgres) {
    process.exit(1);
  }
  const postgres = await startPostgres({seconds: POSTGRES_SECONDS});
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => postgres.stop().then(() => process.exit(1)));
  }
  process.env.BUZZER_TEST_POSTGRES = postgres.url;
  return runSuites(suites).finally(postgres.stop);
}

function summarize(results) {
  const database = process.env.BUZZER_TEST_POSTGRES ? 'PostgreSQL' : 'SQLite';
  console.log(`\n=== Summary (servers on ${database}) ===`);
  for (const {suite, passed, failed, skipped, seconds} of results) {
    console.log(
      `${suite.padEnd(12)}${passed} passed, ${failed.length} failed, ${skipped.length} skipped, ${seconds} s`,
    );
  }
  const skips = new Set(results.flatMap(({skipped}) => skipped));
  skips.forEach((reason) => console.log(`*** SKIPPED: ${reason} ***`));
  const failures = results.flatMap(({suite, failed}) =>
    failed.map((name) => `*** FAILED: ${suite}: ${name} ***`),
  );
  console.log(failures.join('\n') || 'Every test that ran has passed.');
  return failures.length === 0;
}

const {values, positionals} = parseArgs({
  options: {postgres: {type: 'boolean'}},
  allowPositionals: true,
});
const usualSuites = values.postgres ? SERVER_SUITES : allSuites;
const suites = positionals.length > 0 ? positionals : usualSuites;
if (!suites.every((suite) => allSuites.includes(suite))) {
  console.error(`The suites are: ${allSuites.join(', ')}.`);
  process.exit(2);
}
const results = await (values.postgres ? runOnPostgres : runSuites)(suites);
process.exitCode = summarize(results) ? 0 : 1;
