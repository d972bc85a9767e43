import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {addUnit, assertRefused, bodyOf, signUp} from '../support/client.js';
import {startTestServer, travelTo} from '../support/server.js';

const BEFORE_THE_PARTY = '2027-02-06T12:00:00Z';
travelTo(BEFORE_THE_PARTY);
const server = await startTestServer();
const account = await signUp(server);
after(server.stop);
beforeEach(() => travelTo(BEFORE_THE_PARTY));

const weekly = {
  name: 'Deliveries',
  type: 'weekly',
  days: [1, 2],
  startTime: '09:00',
  endTime: '17:00',
};
const party = {
  name: 'Party',
  type: 'once',
  date: '2027-02-06',
  startTime: '20:00',
  endDate: '2027-02-07',
  endTime: '01:00',
};

async function scheduled(input) {
  const unit = `/units/${(await addUnit(account)).id}`;
  const path = `${unit}/schedules`;
  const schedule = await bodyOf(account.post(path, input));
  const list = async () => (await bodyOf(account.get(path))).items;
  return {unit, path, item: `${path}/${schedule.id}`, schedule, list};
}

test('a schedule is disabled, edited, enabled and deleted', async () => {
  const {item, schedule, list} = await scheduled(weekly);
  assert.equal(schedule.enabled, true);
  await bodyOf(account.patch(item, {enabled: false}));
  assert.deepEqual(await bodyOf(account.patch(item, {days: [5]})), {
    ...schedule,
    days: [5],
    enabled: false,
  });
  assert.equal(
    (await bodyOf(account.patch(item, {enabled: true}))).enabled,
    true,
  );
  assert.equal((await account.delete(item)).status, 204);
  assert.deepEqual(await list(), []);
});

test('a one-time schedule disables itself, and needs a new date to be enabled', async () => {
  const {item, schedule, list} = await scheduled(party);
  assert.equal(schedule.endDateTime, '2027-02-07T06:00:00.000Z');
  travelTo(schedule.endDateTime);
  assert.equal((await list())[0].enabled, false);
  await server.services.runMinuteJobs();
  assert.ok(
    !(await server.db('schedules').where({id: schedule.id}).first()).enabled,
  );

  await assertRefused(
    account.patch(item, {enabled: true}),
    422,
    'schedule_ended',
  );
  assert.equal(
    (await bodyOf(account.patch(item, {enabled: true, endDate: '2027-02-08'})))
      .enabled,
    true,
  );
});

test('a one-time schedule keeps its wall-clock time when the zone changes', async () => {
  const {unit, list} = await scheduled(party);
  await bodyOf(account.patch(unit, {timeZone: 'America/Vancouver'}));
  assert.equal((await list())[0].endDateTime, '2027-02-07T08:00:00.000Z');
});

test('a bad window gets an error at its field, and nothing is saved', async () => {
  const {path, schedule, list} = await scheduled(weekly);
  await assertRefused(
    account.post(path, {...party, endDate: null}),
    422,
    'end_before_start',
    'endTime',
  );
  assert.deepEqual(await list(), [schedule]);
});

test('a unit has at most 20 schedules', async () => {
  const {path, list} = await scheduled(weekly);
  const replies = await Promise.all(
    Array.from({length: 22}, () => account.post(path, weekly)),
  );
  assert.equal(
    replies.filter(({body}) => body.error?.code === 'schedule_limit').length,
    3,
  );
  assert.equal((await list()).length, 20);
});
