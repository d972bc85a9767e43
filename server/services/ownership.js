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

/** Holds the unit to the end of the transaction, so that its changes and calls take turns. */
const lockOwnUnit = (trx, user, unitId) =>
  firstOrNotFound(ownUnit(trx, user, unitId).forUpdate());

export {findOwnUnit, firstOrNotFound, lockOwnUnit};
