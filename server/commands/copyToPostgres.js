import {existsSync} from 'node:fs';
import {withDatabase} from '../db/database.js';
import {MIGRATIONS_TABLE} from '../db/migrate.js';
import {isPostgresUrl, maintenanceTransaction} from '../db/postgres.js';
import {OperatorError, SettingError} from '../OperatorError.js';

// PostgreSQL takes 65,535 values in one statement.
const BATCH = 1000;

/** Fails while any other process has the file open, and keeps them out from here on. */
async function takeAlone(source, file) {
  await source.raw('pragma locking_mode = exclusive');
  await source
    .transaction(async () => {})
    .catch(() => {
      throw new OperatorError(
        `${file} is in use. Stop its server first, or what it writes would be left behind.`,
      );
    });
}

/** In the order of their creation, which puts each after those that it refers to. */
const dataTables = (source) =>
  source('sqlite_schema')
    .where({type: 'table'})
    .whereNot('name', 'like', 'sqlite_%')
    .whereNot('name', 'like', `${MIGRATIONS_TABLE}%`)
    .whereNot({name: 'servers'})
    .orderBy('rowid')
    .pluck('name');

async function copyTable(source, target, table) {
  let copied = 0;
  for (let last = 0; ;) {
    const rows = await source(table)
      .select('*', 'rowid as position')
      .where('rowid', '>', last)
      .orderBy('rowid')
      .limit(BATCH);
    if (rows.length === 0) {
      return copied;
    }
    await target(table).insert(rows.map(({position, ...row}) => row));
    copied += rows.length;
    last = rows.at(-1).position;
  }
}

/** Where the database numbers a table's rows, new ones must follow those copied. */
async function continueIds(source, target, name) {
  const last = await source('sqlite_sequence').where({name}).first('seq');
  if (last) {
    await target.raw(
      "select setval(pg_get_serial_sequence(quote_ident(?), 'id'), ?)",
      [name, last.seq],
    );
  }
}

async function copyAll(source, target) {
  const report = [];
  for (const table of await dataTables(source)) {
    if (await target(table).first()) {
      throw new OperatorError(
        `The PostgreSQL database has ${table} already. Copy into an empty one.`,
      );
    }
    report.push(`${table}: ${await copyTable(source, target, table)}`);
    await continueIds(source, target, table);
  }
  return report;
}

/** One transaction, so that a failure leaves PostgreSQL empty. The file keeps its data. */
async function copyToPostgres({database}, file) {
  if (!isPostgresUrl(database)) {
    throw new SettingError(
      'BUZZER_DATABASE must be the postgres:// URL to copy into.',
    );
  }
  if (!existsSync(file)) {
    throw new OperatorError(`There is no database at ${file}.`);
  }
  const report = await withDatabase(file, async (source) => {
    await takeAlone(source, file);
    return withDatabase(database, (db) =>
      maintenanceTransaction(db, (target) => copyAll(source, target)),
    );
  });
  console.log(['Rows copied:', ...report].join('\n  '));
}

export {copyToPostgres};
