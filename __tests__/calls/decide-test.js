import assert from 'node:assert/strict';
import {test} from 'node:test';
import {decide} from '../../server/calls/decide.js';

// Monday, 10:00 in Toronto.
const now = Date.parse('2027-01-04T15:00:00Z');
const morning = {
  type: 'weekly',
  days: [1],
  startTime: '09:00',
  endTime: '11:00',
};
const over = {endTime: '10:00'};
const key = {...morning, status: 'active', armedUntil: now + 1};
const schedule = {...morning, enabled: true};
const unit = {
  phoneNumber: '+14165550100',
  planStatus: 'active',
  forwardingPaused: false,
  timeZone: 'America/Toronto',
};
const plainCall = {
  now,
  unit,
  callerId: '+14162340000',
  hasUsableAudio: true,
  phones: [{}],
  keys: [],
  schedules: [],
  liveCalls: [],
  callsInLastMinute: 0,
};

const both = {keys: [key], schedules: [schedule]};
const paused = {unit: {...unit, forwardingPaused: true}};
const liveCall = (outcome, callerId = plainCall.callerId) => ({
  outcome,
  callerId,
});
const RINGS = 'forwarded_call ringing';

const cases = {
  'an armed key comes first': [both, 'fob_entry opened'],
  'then a schedule': [{schedules: [schedule]}, 'schedule_entry opened'],
  'then the phones': [{}, RINGS],
  'an arming that ends now is over': [
    {keys: [{...key, armedUntil: now}]},
    RINGS,
  ],
  'a key never armed': [{keys: [{...key, armedUntil: null}]}, RINGS],
  'a revoked key': [{keys: [{...key, status: 'revoked'}]}, RINGS],
  'a key armed past its window': [{keys: [{...key, ...over}]}, RINGS],
  'a disabled schedule': [{schedules: [{...schedule, enabled: false}]}, RINGS],
  'a schedule that has closed': [{schedules: [{...schedule, ...over}]}, RINGS],
  'windows follow the unit’s zone': [
    {...both, unit: {...unit, timeZone: 'America/Vancouver'}},
    RINGS,
  ],
  'pausing stops the ringing': [paused, 'missed_call paused'],
  'pausing does not stop a key': [{...paused, ...both}, 'fob_entry opened'],
  'no phones': [{phones: []}, 'missed_call no_phones'],
  'a plan that is past due opens nothing': [
    {...both, unit: {...unit, planStatus: 'past_due'}},
    'missed_call plan_inactive',
  ],
  'the caller who is still ringing': [
    {liveCalls: [liveCall('ringing')]},
    'missed_call busy',
  ],
  'two anonymous calls count as one caller': [
    {callerId: '', liveCalls: [liveCall('ringing', '')]},
    'missed_call busy',
  ],
  'the caller who was answered': [{liveCalls: [liveCall('answered')]}, RINGS],
  'a second door': [{liveCalls: [liveCall('ringing', '+14162340001')]}, RINGS],
  'the thirtieth call in a minute': [{callsInLastMinute: 29}, RINGS],
  'the thirty-first': [{...both, callsInLastMinute: 30}, 'missed_call busy'],
};

for (const [name, [facts, expected]] of Object.entries(cases)) {
  test(`${name}: ${expected}`, () => {
    const {kind, outcome} = decide({...plainCall, ...facts});
    assert.equal(`${kind} ${outcome}`, expected);
  });
}

test('the entry names the key that is open, not the first one', () => {
  const keys = [{...key, ...over}, key];
  assert.equal(decide({...plainCall, keys}).key, key);
});
