import {
  graceDeadline,
  planStatusAt,
  refundDeadline,
} from '../../rules/plans.js';
import {now, toIso} from '../clock.js';
import {presentEntry} from './log.js';
import {refuseUnless} from './Refusal.js';

/** When the unit's refund promise runs out, or null if its plan has none. */
const refundUntil = (unit, user) =>
  unit.planId && unit.planId === user.firstPlanId && !user.refundedAt
    ? refundDeadline(user.firstPlanStartedAt)
    : null;

/** Units as the API shows them. */
function createUnitViews({db, billing}) {
  // A plan from the local store cost nothing, so it does not count under real billing.
  const counts = (unit) =>
    unit.planSource !== 'local' || billing.source === 'local';

  const statusOf = (unit, at = now()) =>
    counts(unit) ? planStatusAt(unit, at) : 'canceled';

  const isResumable = (unit) =>
    statusOf(unit) === 'canceled' && counts(unit) && unit.paidUntil > now();

  const isRefundable = (unit, user) =>
    counts(unit) && refundUntil(unit, user) > now();

  function present(unit, user, lastEntry) {
    const planStatus = statusOf(unit);
    const refundEligible = isRefundable(unit, user);
    return {
      id: unit.id,
      ownerId: unit.ownerId,
      label: unit.label,
      country: unit.country,
      region: unit.region,
      areaCode: unit.areaCode,
      timeZone: unit.timeZone,
      phoneNumber: unit.phoneNumber,
      numberProviderId: unit.numberProviderId,
      doorTone: unit.doorTone,
      forwardingPaused: Boolean(unit.forwardingPaused),
      notifyPrefs: {
        call: Boolean(unit.notifyCall),
        fob: Boolean(unit.notifyFob),
        schedule: Boolean(unit.notifySchedule),
      },
      planId: unit.planId,
      planStatus,
      planInterval: unit.planInterval,
      firstPlanStartedAt: toIso(unit.firstPlanStartedAt),
      renews: Boolean(unit.renews) && planStatus !== 'canceled',
      paidUntil: toIso(unit.paidUntil),
      graceUntil:
        planStatus === 'active' && unit.declinedAt
          ? toIso(graceDeadline(unit.declinedAt))
          : null,
      resumable: isResumable(unit),
      refundEligible,
      refundUntil: refundEligible ? toIso(refundUntil(unit, user)) : null,
      managerTold: Boolean(unit.managerTold),
      firstBuzzAt: toIso(unit.firstBuzzAt),
      phoneCount: unit.phoneCount,
      lastEntry: lastEntry ? presentEntry(lastEntry) : null,
      createdAt: toIso(unit.createdAt),
    };
  }

  async function find(query, user, filter) {
    const units = () => query('units').where({ownerId: user.id, ...filter});
    const perUnit = (table) =>
      query(table).where('unitId', query.ref('units.id'));
    const rows = await units()
      .select('units.*', perUnit('phones').count().as('phoneCount'))
      .orderBy(['createdAt', 'id']);
    const lastEntries = await query('entries').whereIn(
      'id',
      units().select(perUnit('entries').max('id').as('id')),
    );
    const lastByUnit = new Map(
      lastEntries.map((entry) => [entry.unitId, entry]),
    );
    return rows.map((unit) => present(unit, user, lastByUnit.get(unit.id)));
  }

  async function get(user, unitId, query = db) {
    const [unit] = await find(query, user, {id: unitId});
    refuseUnless(unit, 'not_found');
    return unit;
  }

  return {
    get,
    isRefundable,
    isResumable,
    list: (user) => find(db, user, {}),
    statusOf,
  };
}

export {createUnitViews};
