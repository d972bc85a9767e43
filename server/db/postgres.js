import pg from 'pg';

// Times and entry ids are bigints, and all fit in a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const postgresConfig = (connectionString) => ({
  client: 'pg',
  connection: {connectionString},
  pool: {min: 0, max: 10},
});

export {postgresConfig};
