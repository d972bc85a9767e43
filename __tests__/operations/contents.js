import {withDatabase} from '../../server/db/database.js';

const TABLES = [
  'users',
  'sessions',
  'passwordResets',
  'rateCounters',
  'createResults',
  'units',
  'receipts',
  'localPurchases',
  'numbers',
  'phones',
  'keys',
  'schedules',
  'entries',
];

// SQLite keeps booleans as 0 and 1.
const asText = (row) =>
  JSON.stringify(row, (key, value) =>
    typeof value === 'boolean' ? Number(value) : value,
  );

/** Every row of every table, in a form that is the same on both databases. */
const contentsOf = (location) =>
  withDatabase(location, async (db) => {
    const contents = {};
    for (const table of TABLES) {
      contents[table] = (await db(table)).map(asText).sort();
    }
    return contents;
  });

export {contentsOf};
