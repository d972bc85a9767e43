import {MINUTE} from '../../rules/time.js';
import {phonesOf} from './phones.js';
import {readWindow} from './storedWindows.js';

// A minute holds at most 30 counted calls and one busy row.
const RECENT_ROWS = 32;

/** The unit that has the number, with its owner's language, locked so that its calls are judged in turn. */
const lockUnitByNumber = (trx, phoneNumber) =>
  trx('units')
    .join('users', 'users.id', 'units.ownerId')
    .where({phoneNumber})
    .forUpdate('units')
    .first('units.*', 'users.language');

/** All that decides a call, read in the transaction that logs it. */
async function readBuzzFacts(trx, unitId, at) {
  const phones = await phonesOf(trx, unitId);
  const keys = await trx('keys')
    .where({unitId, status: 'active'})
    .where('armedUntil', '>', at)
    .orderBy('armedUntil', 'desc');
  const schedules = await trx('schedules')
    .where({unitId, enabled: true})
    .orderBy('createdAt');
  const liveCalls = await trx('entries')
    .where({unitId})
    .whereNotNull('liveOn')
    .select('callerId', 'outcome');
  const recent = await trx('entries')
    .where({unitId})
    .orderBy('id', 'desc')
    .limit(RECENT_ROWS)
    .select('at', 'outcome');

  const lastMinute = recent.filter((entry) => entry.at > at - MINUTE);
  const counted = lastMinute.filter(({outcome}) => outcome !== 'busy');
  return {
    phones,
    keys: keys.map(readWindow),
    schedules: schedules.map(readWindow),
    liveCalls,
    callsInLastMinute: counted.length,
    busyLoggedLately: counted.length < lastMinute.length,
  };
}

export {lockUnitByNumber, readBuzzFacts};
