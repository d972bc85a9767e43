// Times are milliseconds since 1970, from the server's clock.

const belongsTo = (table, column, parent) =>
  table
    .text(column)
    .notNullable()
    .references('id')
    .inTable(parent)
    .onDelete('CASCADE');

function windowColumns(table) {
  table.text('type').notNullable();
  table.text('days').notNullable(); // one digit a day, as in '135'
  table.text('startTime');
  table.text('endTime');
  table.text('endDate');
  table.bigInteger('endsAt'); // when the window closes for good
}

const accountTables = (schema) =>
  schema
    .createTable('users', (table) => {
      table.text('id').primary();
      table.text('email').notNullable().unique();
      table.text('passwordHash').notNullable();
      table.text('language').notNullable();
      table.text('billingCustomerId').notNullable();
      table.text('signUpKey');
      table.text('firstPlanId');
      table.bigInteger('firstPlanStartedAt');
      table.bigInteger('refundedAt');
      table.bigInteger('billingLockedUntil').notNullable().defaultTo(0);
      table.bigInteger('createdAt').notNullable();
    })
    .createTable('sessions', (table) => {
      table.text('id').primary(); // the token's hash
      belongsTo(table, 'userId', 'users').index();
      table.text('pushToken');
      table.text('pushTokenHash').index();
      table.bigInteger('lastUsedAt').notNullable().index();
    })
    .createTable('passwordResets', (table) => {
      table.text('id').primary(); // the token's hash
      belongsTo(table, 'userId', 'users').index();
      table.bigInteger('expiresAt').notNullable().index();
    })
    .createTable('rateCounters', (table) => {
      table.text('id').primary();
      table.integer('count').notNullable();
      table.bigInteger('expiresAt').notNullable().index();
    })
    .createTable('createResults', (table) => {
      belongsTo(table, 'userId', 'users');
      table.text('key').notNullable();
      table.text('fingerprint').notNullable();
      table.text('result').notNullable();
      table.bigInteger('expiresAt').notNullable().index();
      table.primary(['userId', 'key']);
    });

const unitTables = (schema, db) =>
  schema
    .createTable('units', (table) => {
      table.text('id').primary();
      belongsTo(table, 'ownerId', 'users').index();
      for (const column of [
        'label',
        'country',
        'region',
        'areaCode',
        'timeZone',
        'doorTone',
      ]) {
        table.text(column).notNullable();
      }
      for (const column of ['notifyCall', 'notifyFob', 'notifySchedule']) {
        table.boolean(column).notNullable().defaultTo(true);
      }
      for (const column of [
        'forwardingPaused',
        'managerTold',
        'everHadNumber',
        'renews',
      ]) {
        table.boolean(column).notNullable().defaultTo(false);
      }
      table.text('phoneNumber').unique();
      table.text('numberProviderId');
      table.text('planId');
      table.text('planSource'); // 'local' or 'operator'
      table.text('planStatus').notNullable();
      table.text('planInterval');
      table.bigInteger('firstPlanStartedAt');
      table.bigInteger('paidUntil');
      table.bigInteger('declinedAt');
      table.bigInteger('nextBillingAt').index();
      table.bigInteger('firstBuzzAt');
      table.bigInteger('createdAt').notNullable();
    })
    .createTable('receipts', (table) => {
      table.text('planSource').notNullable();
      table.text('planId').notNullable();
      belongsTo(table, 'userId', 'users').index();
      table.text('state').notNullable(); // 'used', 'free' or 'void'
      table.primary(['planSource', 'planId']);
    })
    .createTable('localPurchases', (table) => {
      table.text('id').primary();
      belongsTo(table, 'userId', 'users').index();
      table.text('receiptToken').notNullable().unique();
      table.text('planInterval').notNullable();
      table.bigInteger('paidUntil').notNullable();
      table.bigInteger('createdAt').notNullable();
    })
    .createTable('numbers', (table) => {
      table.text('number').primary();
      table.text('areaCode').notNullable();
      table.text('providerId');
      table.boolean('fictional').notNullable();
      table.bigInteger('freeFrom'); // null while a unit has it
      table.index(['areaCode', 'fictional', 'freeFrom', 'number']);
    })
    .createTable('phones', (table) => {
      table.text('id').primary();
      belongsTo(table, 'unitId', 'units');
      table.text('name').notNullable();
      table.text('number').notNullable();
      table.integer('order').notNullable();
      table.boolean('confirmAnswer').notNullable();
      table.text('lastResult');
      table.bigInteger('lastResultAt');
      table.unique(['unitId', 'number']);
    })
    .createTable('keys', (table) => {
      table.text('id').primary();
      belongsTo(table, 'unitId', 'units');
      table.text('holderName').notNullable();
      table.text('token').notNullable().unique();
      windowColumns(table);
      table.text('startDate');
      table.text('status').notNullable();
      table.bigInteger('armedUntil');
      table.bigInteger('createdAt').notNullable();
      table.index(['unitId', 'status', 'armedUntil']);
      table.index(['status', 'endsAt']);
    })
    .createTable('schedules', (table) => {
      table.text('id').primary();
      belongsTo(table, 'unitId', 'units').index();
      table.text('name').notNullable();
      windowColumns(table);
      table.text('date');
      table.boolean('enabled').notNullable();
      table.bigInteger('createdAt').notNullable();
      table.index(['endsAt', 'enabled']);
    })
    .createTable('entries', (table) => {
      table.bigIncrements('id');
      belongsTo(table, 'unitId', 'units');
      table.bigInteger('at').notNullable();
      table.text('kind').notNullable();
      table.text('outcome').notNullable();
      table.text('callerId').notNullable();
      // No foreign keys: an entry outlives its key, schedule or phone.
      table.text('keyId');
      table.text('scheduleId');
      table.text('answeredBy');
      table.text('sourceName');
      table.integer('durationSec').notNullable();
      table.text('liveOn'); // the server that holds the call, until it ends
      table.index(['unitId', 'id', 'at']);
      table.index(['unitId', 'kind', 'id']);
      table.index(['unitId'], 'entries_live', {
        predicate: db.whereNotNull('liveOn'),
      });
    });

const serverTables = (schema) =>
  schema.createTable('servers', (table) => {
    table.text('id').primary();
    table.bigInteger('expiresAt').notNullable(); // moves with each heartbeat
  });

async function up(db) {
  await accountTables(db.schema);
  await unitTables(db.schema, db);
  await serverTables(db.schema);
}

function down() {
  throw new Error(
    'The first format cannot be undone. Restore a backup instead.',
  );
}

export {down, up};
