import pg from 'pg';
import {SECOND} from '../../rules/time.js';

/** How long a connection, a free place in the pool or a reply may take. A call waits 5 s. */
const PATIENCE_MS = 4 * SECOND;
const POOL_SIZE = 10;

// Times and entry ids are bigints, and all fit in a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const isPostgresUrl = (location) => /^postgres(ql)?:\/\//.test(location);

const connectionOptions = (connectionString) => ({
  connectionString,
  fallback_application_name: 'virtual-buzzer',
  connectionTimeoutMillis: PATIENCE_MS,
  statement_timeout: PATIENCE_MS,
  // A server that freezes in a transaction must not keep a unit locked against the others.
  idle_in_transaction_session_timeout: PATIENCE_MS + SECOND,
});

const inLongTransaction = new WeakSet();

/**
 * Drops a connection whose query gets no reply. The driver's own `query_timeout` would leave it
 * in the pool, perhaps inside a transaction that swallows later writes.
 */
function dropWhenSilent(client) {
  const socket = client.connection.stream.setTimeout(PATIENCE_MS);
  socket.on('timeout', () => {
    if (!client.readyForQuery && !inLongTransaction.has(client)) {
      socket.destroy(new Error('The database did not answer in time'));
    }
  });
}

const postgresConfig = (url) => ({
  client: 'pg',
  connection: connectionOptions(url),
  acquireConnectionTimeout: PATIENCE_MS,
  pool: {
    min: 0,
    max: POOL_SIZE,
    afterCreate(client, done) {
      dropWhenSilent(client);
      done(null, client);
    },
  },
});

/** A connection outside the pool. */
async function connectAlone(url) {
  const client = new pg.Client(connectionOptions(url));
  // A lost connection also fails its next query, which is where it is dealt with.
  client.on('error', () => {});
  await client.connect();
  dropWhenSilent(client);
  return client;
}

const MAINTENANCE_LOCK = 0x42757a7a; // "Buzz"

/** A transaction with no time limit, which takes turns with the same on other servers. */
const maintenanceTransaction = (db, work) =>
  db.transaction(async (trx) => {
    const client = await trx.client.acquireConnection();
    inLongTransaction.add(client);
    try {
      await trx.raw('set local statement_timeout = 0');
      await trx.raw('set local idle_in_transaction_session_timeout = 0');
      await trx.raw('select pg_advisory_xact_lock(?)', [MAINTENANCE_LOCK]);
      return await work(trx);
    } finally {
      inLongTransaction.delete(client);
    }
  });

export {connectAlone, isPostgresUrl, maintenanceTransaction, postgresConfig};
