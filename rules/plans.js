import {DAY} from './time.js';

const planIntervals = ['month', 'year'];
const REFUND_DAYS = 14;
const GRACE_DAYS = 7;

/** When the refund promise on an account's first plan runs out, in ms. */
const refundDeadline = (firstPlanStartedAt) =>
  firstPlanStartedAt + REFUND_DAYS * DAY;

/** When a plan whose renewal was declined becomes past due, in ms. */
const graceDeadline = (declinedAt) => declinedAt + GRACE_DAYS * DAY;

/** A stored plan's status at this moment, which does not wait for the renewal job. */
function planStatusAt({planStatus, renews, paidUntil, declinedAt}, now) {
  if (planStatus !== 'active') {
    return planStatus;
  }
  if (!renews && paidUntil <= now) {
    return 'canceled';
  }
  return declinedAt && graceDeadline(declinedAt) <= now ? 'past_due' : 'active';
}

/** What a year costs less than twelve months, in cents. */
function annualSaving(plans) {
  const amountOf = (interval) =>
    plans.find((plan) => plan.planInterval === interval)?.amount;
  return Math.max(0, amountOf('month') * 12 - amountOf('year')) || 0;
}

export {
  REFUND_DAYS,
  annualSaving,
  graceDeadline,
  planIntervals,
  planStatusAt,
  refundDeadline,
};
