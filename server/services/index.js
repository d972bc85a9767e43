import {randomUUID} from 'node:crypto';
import {now} from '../clock.js';
import {createAccounts} from './accounts.js';
import {createBuzzes} from './buzzes.js';
import {createHeartbeat} from './heartbeat.js';
import {createInterruptedCalls} from './interruptedCalls.js';
import {createKeyLinks} from './keyLinks.js';
import {createKeys} from './keys.js';
import {createLog} from './log.js';
import {createNotifications} from './notifications.js';
import {countFreeNumbers} from './numberPool.js';
import {createNumbers} from './numbers.js';
import {createPasswordResets} from './passwordResets.js';
import {createPhones} from './phones.js';
import {createPlans} from './plans.js';
import {createRenewals} from './renewals.js';
import {createSchedules} from './schedules.js';
import {createSessions} from './sessions.js';
import {createUnits} from './units.js';
import {createUnitViews} from './unitViews.js';

const forCalls = (create) => (context) =>
  create({...context, db: context.callsDb});

/** In order: each may use those above it. */
const factories = {
  sessions: createSessions,
  notifications: createNotifications,
  unitViews: createUnitViews,
  plans: createPlans,
  renewals: createRenewals,
  numbers: createNumbers,
  phones: createPhones,
  keys: createKeys,
  keyLinks: createKeyLinks,
  schedules: createSchedules,
  units: createUnits,
  accounts: createAccounts,
  passwordResets: createPasswordResets,
  log: createLog,
  buzzes: forCalls(createBuzzes),
  heartbeat: forCalls(createHeartbeat),
  interruptedCalls: forCalls(createInterruptedCalls),
};

const expiringTables = [
  'passwordResets',
  'rateCounters',
  'createResults',
  'servers',
];

/**
 * @param {object} parts
 * @param {object} parts.callsDb the same database as `db`, through the connections kept for calls
 * @param {() => string} parts.publicUrl a function, as a port of 0 is known only once HTTP listens
 */
function createServices(parts) {
  const {db, bus, billing, logger} = parts;
  const services = {};
  const serverId = randomUUID();
  for (const [name, create] of Object.entries(factories)) {
    services[name] = create({...parts, ...services, serverId});
  }

  async function forgetExpired() {
    for (const table of expiringTables) {
      await db(table).where('expiresAt', '<=', now()).delete();
    }
  }

  const minuteJobs = [
    services.keys.expireDue,
    services.schedules.disableDue,
    services.sessions.endIdle,
    forgetExpired,
    services.renewals.settleDue,
  ];

  /** Each job is safe to run twice and on every server. */
  async function runMinuteJobs() {
    for (const job of minuteJobs) {
      await job().catch((err) =>
        logger.error({err, job: job.name}, 'a minute job failed'),
      );
    }
  }

  return {
    ...services,
    localStore: billing.source === 'local' ? billing : null,
    subscribe: bus.subscribe,
    checkDatabase: services.heartbeat.checkDatabase,
    countFreeNumbers: () => countFreeNumbers(db),
    runMinuteJobs,
  };
}

export {createServices};
