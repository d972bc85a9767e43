import {DAY} from '../../rules/time.js';
import {now} from '../clock.js';
import {lockAccount} from './ownership.js';
import {refuseUnless} from './Refusal.js';

/**
 * @typedef {object} Attempt A request that carried an Idempotency-Key.
 * @property {string} key
 * @property {string} fingerprint stands for its route and body
 */

/**
 * Runs a create in a transaction that also stores its result, so that a repeat of the same
 * attempt gets that result even after a crash. An account's creates run one at a time, which
 * makes their limit checks hold.
 * @param {Attempt | undefined} attempt
 */
function createOnce(db, user, attempt, create) {
  return db.transaction(async (trx) => {
    await lockAccount(trx, user.id);
    if (!attempt) {
      return create(trx);
    }
    const identity = {userId: user.id, key: attempt.key};
    const earlier = await trx('createResults').where(identity).first();
    if (earlier) {
      refuseUnless(
        earlier.fingerprint === attempt.fingerprint,
        'idempotency_conflict',
      );
      return JSON.parse(earlier.result);
    }
    const result = await create(trx);
    await trx('createResults').insert({
      ...identity,
      fingerprint: attempt.fingerprint,
      result: JSON.stringify(result),
      expiresAt: now() + DAY,
    });
    return result;
  });
}

export {createOnce};
