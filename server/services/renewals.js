import pLimit from 'p-limit';
import {graceDeadline, planStatusAt} from '../../rules/plans.js';
import {DAY, MINUTE} from '../../rules/time.js';
import {now} from '../clock.js';
import {withBillingLock} from './billingLock.js';
import {ENDED, paidUp, planOf} from './plans.js';
import {unitChanges} from './unitChanges.js';

const RETRY_UNANSWERED_MS = 15 * MINUTE;
const ACCOUNTS_AT_ONCE = 4;
const UNITS_PER_RUN = 1000;

/** What happens to a plan by itself when its period ends. */
function createRenewals(context) {
  const {db, billing, notifications, logger} = context;
  const {announce} = unitChanges(context, 'unit');

  const dueUnits = () =>
    db('units')
      .where('nextBillingAt', '<=', now())
      .where({planSource: billing.source});

  /** @returns {Promise<{changes: object, notice?: 'declined' | 'past_due'}>} */
  async function nextState(unit, account) {
    if (!unit.renews) {
      return {changes: ENDED};
    }
    const renewal = await billing
      .renew(planOf(unit, account))
      .catch(() => ({status: 'unanswered'}));
    if (renewal.status === 'renewed') {
      return {changes: paidUp(renewal.paidUntil)};
    }
    if (planStatusAt(unit, now()) === 'past_due') {
      return {
        changes: {planStatus: 'past_due', nextBillingAt: null},
        notice: 'past_due',
      };
    }
    if (renewal.status === 'unanswered') {
      return {changes: {nextBillingAt: now() + RETRY_UNANSWERED_MS}};
    }
    const declinedAt = unit.declinedAt ?? now();
    return {
      changes: {
        declinedAt,
        nextBillingAt: Math.min(now() + DAY, graceDeadline(declinedAt)),
      },
      notice: unit.declinedAt ? undefined : 'declined',
    };
  }

  async function settle(unitId, account) {
    // The owner or another server may have got here first.
    const unit = await dueUnits().where({id: unitId}).first();
    if (!unit) {
      return;
    }
    const {changes, notice} = await nextState(unit, account);
    await db('units').where({id: unitId}).update(changes);
    announce(account.id, unitId);
    if (notice) {
      notifications.aboutPlan({...unit, language: account.language}, notice);
    }
  }

  async function settleAccount(ownerId, units) {
    for (const {id} of units.filter((unit) => unit.ownerId === ownerId)) {
      await withBillingLock(db, ownerId, (account) =>
        settle(id, account),
      ).catch((err) =>
        logger.error({err, unitId: id}, 'a renewal was left for the next run'),
      );
    }
  }

  async function settleDue() {
    const units = await dueUnits()
      .orderBy('nextBillingAt')
      .limit(UNITS_PER_RUN)
      .select('id', 'ownerId');
    const owners = [...new Set(units.map((unit) => unit.ownerId))];
    const inTurn = pLimit(ACCOUNTS_AT_ONCE);
    await Promise.all(
      owners.map((ownerId) => inTurn(settleAccount, ownerId, units)),
    );
  }

  return {settleDue};
}

export {createRenewals};
