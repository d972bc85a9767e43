import {randomBytes} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';

/** When set, each test server gets a database on this PostgreSQL server in place of an SQLite file. */
const testPostgres = process.env.BUZZER_TEST_POSTGRES;

const scratchRoot = mkdtempSync(join(tmpdir(), 'buzzer-'));
process.on('exit', () => rmSync(scratchRoot, {recursive: true, force: true}));

/** A new folder, removed when the test process ends. */
const scratchFolder = () => mkdtempSync(join(scratchRoot, 'test-'));

const freshSqliteFile = () => join(scratchFolder(), 'buzzer.sqlite');

/** Runs SQL on a connection of its own. */
async function runSql(url, sql) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(sql).finally(() => client.end());
}

/** The URL of a new, empty database on the server that `serverUrl` names. */
async function createPostgresDatabase(serverUrl) {
  const url = new URL(`buzzer_${randomBytes(8).toString('hex')}`, serverUrl);
  await runSql(serverUrl, `create database ${url.pathname.slice(1)}`);
  url.search = new URL(serverUrl).search;
  return url.href;
}

const created = [];
process.once('beforeExit', async () => {
  for (const {pathname} of created) {
    await runSql(testPostgres, `drop database ${pathname.slice(1)} (force)`);
  }
});

/** A value for BUZZER_DATABASE, of the kind that this run tests. It goes when the test process ends. */
async function freshDatabase() {
  if (!testPostgres) {
    return freshSqliteFile();
  }
  const url = await createPostgresDatabase(testPostgres);
  created.push(new URL(url));
  return url;
}

export {
  createPostgresDatabase,
  freshDatabase,
  freshSqliteFile,
  runSql,
  scratchFolder,
  testPostgres,
};
