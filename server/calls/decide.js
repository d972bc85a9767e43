import {isOpenAt} from '../../rules/timeWindows.js';

const CALLS_AT_ONCE = 3;
const CALLS_A_MINUTE = 30;

const refuse = (outcome) => ({kind: 'missed_call', outcome});

const isOverLimit = ({liveCalls, callsInLastMinute}) =>
  liveCalls.length >= CALLS_AT_ONCE || callsInLastMinute >= CALLS_A_MINUTE;

// A phone that forwards its calls back to the unit would ring everyone for ever.
const isOurOwnRing = ({callerId, unit, liveCalls}) =>
  callerId === unit.phoneNumber ||
  liveCalls.some(
    (call) => call.outcome === 'ringing' && call.callerId === callerId,
  );

/**
 * What happens to a buzzer call.
 * @param {object} facts what `buzzes.admit` knows of the unit, and `hasUsableAudio`
 * @returns {{kind: string, outcome: string, key?: object, schedule?: object}} its log entry
 */
function decide(facts) {
  const {now, unit, keys, schedules, phones} = facts;
  const isOpen = (window) => isOpenAt(window, unit.timeZone, now);

  if (isOverLimit(facts)) return refuse('busy');
  if (unit.planStatus !== 'active') return refuse('plan_inactive');
  if (!facts.hasUsableAudio) return refuse('failed');

  const key = keys.find(
    (key) => key.status === 'active' && key.armedUntil > now && isOpen(key),
  );
  if (key) return {kind: 'fob_entry', outcome: 'opened', key};

  const schedule = schedules.find((item) => item.enabled && isOpen(item));
  if (schedule) return {kind: 'schedule_entry', outcome: 'opened', schedule};

  if (unit.forwardingPaused) return refuse('paused');
  if (phones.length === 0) return refuse('no_phones');
  if (isOurOwnRing(facts)) return refuse('busy');
  return {kind: 'forwarded_call', outcome: 'ringing'};
}

export {decide};
