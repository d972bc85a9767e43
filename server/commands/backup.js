import {existsSync} from 'node:fs';
import {open, rename, rm} from 'node:fs/promises';
import {dirname} from 'node:path';
import Sqlite from 'better-sqlite3';
import {createPrivateFile} from '../db/database.js';
import {isPostgresUrl} from '../db/postgres.js';
import {OperatorError, SettingError} from '../OperatorError.js';

function withFile(path, work) {
  const connection = new Sqlite(path, {fileMustExist: true});
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

async function flushToDisk(path) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** The copy gets its name only once it is whole, checked and on the disk. */
async function copy(database, file) {
  const partial = `${file}.${process.pid}.partial`;
  createPrivateFile(partial);
  try {
    // One read transaction. SQLite's backup API would start again at each write by the server.
    withFile(database, (db) => db.prepare('vacuum into ?').run(partial));
    const verdict = withFile(partial, (db) =>
      db.pragma('integrity_check', {simple: true}),
    );
    if (verdict !== 'ok') {
      throw new Error(`the copy is damaged: ${verdict}`);
    }
    await flushToDisk(partial);
    await rename(partial, file);
    await flushToDisk(dirname(file));
  } finally {
    await rm(partial, {force: true});
  }
}

/** Leaves the format as it is, so that a new release can take the backup before an upgrade. */
async function backUp({database}, file) {
  if (isPostgresUrl(database)) {
    throw new SettingError(
      'BUZZER_DATABASE names a PostgreSQL database. Back it up with pg_dump.',
    );
  }
  if (!existsSync(database)) {
    throw new OperatorError(
      `There is no database at ${database}. Check BUZZER_DATABASE.`,
    );
  }
  if (existsSync(file)) {
    throw new OperatorError(`${file} exists already. Choose a new name.`);
  }
  await copy(database, file).catch((error) => {
    throw new OperatorError(`No backup was made: ${error.message}`);
  });
  console.log(`Backed up ${database} to ${file}.`);
}

export {backUp};
