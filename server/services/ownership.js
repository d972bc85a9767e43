import {refuseUnless} from './Refusal.js';

async function firstOrNotFound(query) {
  const row = await query.first();
  refuseUnless(row, 'not_found');
  return row;
}

const ownUnit = (db, user, id) => db('units').where({id, ownerId: user.id});

/** Another account's unit is not found, just as one that never existed. */
const findOwnUnit = (db, user, unitId) =>
  firstOrNotFound(ownUnit(db, user, unitId));

/**
 * Holds the account to the end of the transaction, so that its writes take turns. It comes before
 * any other lock, as PostgreSQL would deadlock two writes that took them in opposite orders.
 */
async function lockAccount(trx, userId) {
  const account = await trx('users').where({id: userId}).forUpdate().first();
  refuseUnless(account, 'unauthorized');
  return account;
}

/** Holds the unit to the end of the transaction, so that its changes and calls take turns. */
const lockOwnUnit = (trx, user, unitId) =>
  firstOrNotFound(ownUnit(trx, user, unitId).forUpdate());

export {findOwnUnit, firstOrNotFound, lockAccount, lockOwnUnit};
