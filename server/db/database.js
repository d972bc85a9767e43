import knex from 'knex';
import {migrate} from './migrate.js';
import {postgresConfig} from './postgres.js';
import {sqliteConfig} from './sqlite.js';

const isPostgres = (db) => db.client.dialect === 'postgresql';

/** Connects to an SQLite file, `:memory:` or a postgres:// URL, and brings its format up to date. */
async function openDatabase(location) {
  const db = knex({
    ...(/^postgres(ql)?:\/\//.test(location)
      ? postgresConfig(location)
      : sqliteConfig(location)),
    // Bound values are phone numbers and tokens, which must stay out of error messages.
    compileSqlOnError: false,
  });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

const isDuplicate = (error) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE'].includes(error.code);

export {isDuplicate, isPostgres, openDatabase};
