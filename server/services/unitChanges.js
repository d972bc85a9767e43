import {createOnce} from './createOnce.js';
import {lockOwnUnit} from './ownership.js';

/**
 * The frame of every write to a unit or one of its lists: check the owner, lock the account and
 * the unit, do the work, and once it is committed tell the account's open apps.
 * @param {'unit' | 'phones' | 'keys' | 'schedules'} resource
 */
function unitChanges({db, bus}, resource) {
  const announce = (userId, unitId) =>
    bus.publish(userId, {type: 'changed', unitId, resource});

  /** @param {import('./createOnce.js').Attempt} [attempt] of a create */
  async function change(user, unitId, work, attempt) {
    const result = await createOnce(db, user, attempt, async (trx) =>
      work(trx, await lockOwnUnit(trx, user, unitId)),
    );
    announce(user.id, unitId);
    return result;
  }

  return {
    announce,
    change,
    /** Announces rows that a job changed. Each has a `unitId`. */
    async announceRows(rows) {
      for (const unitId of new Set(rows.map((row) => row.unitId))) {
        const unit = await db('units').where({id: unitId}).first('ownerId');
        if (unit) {
          announce(unit.ownerId, unitId);
        }
      }
    },
  };
}

async function countRows(query) {
  const [{count}] = await query.count({count: '*'});
  return count;
}

export {countRows, unitChanges};
