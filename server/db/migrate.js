import * as firstRelease from './migrations/001-first-release.js';

/** In order. A released migration is never edited: add the next one here. */
const migrations = {'001-first-release': firstRelease};

const migrationSource = {
  getMigrations: async () => Object.keys(migrations),
  getMigrationName: (name) => name,
  getMigration: async (name) => migrations[name],
};

const migrate = (db) => db.migrate.latest({migrationSource});

export {migrate};
