import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {timeZones} from '../../rules/regions.js';
import {DAY, HOUR, MINUTE, formatInstant, instantOf} from '../../rules/time.js';
import {
  armingEnd,
  finalEnd,
  isOpenAt,
  nextOpening,
} from '../../rules/timeWindows.js';
import {describeWindow} from '../../rules/windowText.js';
import {textIn} from '../../server/text/index.js';
import {timeWindowCases} from '../support/cases.js';

const at = Date.parse;
const NEW_YORK = 'America/New_York';

for (const processZone of ['UTC', 'Asia/Kathmandu', 'America/Vancouver']) {
  for (const {
    name,
    timeZone,
    key,
    schedule,
    inside,
    outside,
  } of timeWindowCases) {
    test(`${name}, on a machine in ${processZone}`, () => {
      process.env.TZ = processZone;
      const open = [...inside, ...outside].filter((time) =>
        isOpenAt(key ?? schedule, timeZone, at(time)),
      );
      assert.deepEqual(open, inside);
    });
  }
}

const quarterHour = fc
  .integer({min: 0, max: 95})
  .map((quarter) =>
    new Date(quarter * 15 * MINUTE).toISOString().slice(11, 16),
  );
const weekly = fc
  .record({
    type: fc.constant('weekly'),
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}),
    startTime: quarterHour,
    endTime: quarterHour,
  })
  .filter(({startTime, endTime}) => startTime !== endTime);
const nearClockChange = fc
  .tuple(
    fc.constantFrom('2027-03-13', '2027-11-06'),
    fc.integer({min: 0, max: 200}),
  )
  .map(([day, quarters]) => at(day) + quarters * 15 * MINUTE);
const zone = fc.constantFrom(...timeZones);
const seeded = {seed: 2027, numRuns: 150};

function firstOpenQuarter(window, timeZone, from, to) {
  for (let time = from; time < to; time += 15 * MINUTE) {
    if (isOpenAt(window, timeZone, time)) {
      return time;
    }
  }
  return null;
}

test('the next opening is the first moment at which the window is open', () => {
  fc.assert(
    fc.property(weekly, zone, nearClockChange, (window, timeZone, now) => {
      fc.pre(!isOpenAt(window, timeZone, now));
      assert.equal(
        nextOpening(window, timeZone, now),
        firstOpenQuarter(window, timeZone, now, now + 15 * DAY),
      );
    }),
    seeded,
  );
});

test('a dated weekly key never opens after its final end', () => {
  fc.assert(
    fc.property(
      weekly,
      zone,
      fc.constantFrom('2027-03-13', '2027-03-14', '2027-11-06', '2027-11-07'),
      (undated, timeZone, endDate) => {
        const window = {...undated, endDate};
        const end = finalEnd(window, timeZone);
        assert.equal(
          firstOpenQuarter(window, timeZone, end, end + 8 * DAY),
          null,
        );
        assert.notEqual(
          firstOpenQuarter(window, timeZone, end - 8 * DAY, end),
          null,
        );
      },
    ),
    seeded,
  );
});

test('a window that runs across the repeated hour opens again when the clocks go back', () => {
  const window = {
    type: 'weekly',
    days: [0],
    startTime: '00:30',
    endTime: '01:30',
  };
  assert.equal(
    nextOpening(window, NEW_YORK, at('2027-11-07T05:45:00Z')),
    at('2027-11-07T06:00:00Z'),
  );
});

test('a time that the clocks skip is reached as they jump', () => {
  assert.equal(
    instantOf('2027-03-14', '02:30', NEW_YORK),
    at('2027-03-14T07:00:00Z'),
  );
});

test('an arming lasts three minutes, or to the end of the window', () => {
  const monday = {
    type: 'weekly',
    days: [1],
    startTime: '09:00',
    endTime: '11:00',
  };
  const end = at('2027-01-11T16:00:00Z');
  assert.equal(
    armingEnd(monday, NEW_YORK, end - HOUR),
    end - HOUR + 3 * MINUTE,
  );
  assert.equal(armingEnd(monday, NEW_YORK, end - 70_000), end);
});

test('an arming carries on over midnight between two all-day windows', () => {
  const now = at('2027-01-12T04:59:00Z');
  const window = {
    type: 'weekly',
    days: [1, 2],
    startTime: '00:00',
    endTime: '00:00',
  };
  assert.equal(armingEnd(window, NEW_YORK, now), now + 3 * MINUTE);
});

test('times and windows are put into words in both languages', () => {
  const inWords = (window, language) =>
    describeWindow(window, language, (phrase, values) =>
      textIn(language).window[phrase](values),
    );
  const window = {
    type: 'weekly',
    days: [1, 3],
    startTime: '09:00',
    endTime: '13:30',
    endDate: '2027-02-08',
  };
  assert.equal(
    inWords(window, 'en'),
    'Mon, Wed · 9:00 AM to 1:30 PM · until Feb 8, 2027',
  );
  assert.equal(
    inWords(window, 'fr').replaceAll('\u00a0', ' '),
    'lun., mer. · 9 h 00 – 13 h 30 · jusqu’au 8 févr. 2027',
  );
  assert.equal(
    formatInstant('2027-01-11T16:30:00Z', 'America/Vancouver', 'en', 'time'),
    '9:30 AM',
  );
});
