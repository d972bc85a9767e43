import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import {problemMessages} from '../../rules/problems.js';
import * as schemas from '../../rules/schemas.js';

const {
  keySchema,
  newUnitSchema,
  phoneFormSchema,
  scheduleSchema,
  signUpSchema,
} = schemas;

const problemsOf = (schema, input) =>
  (v.safeParse(schema, input).issues ?? []).map(
    (issue) => `${v.getDotPath(issue)} ${issue.message}`,
  );

const weekly = {
  holderName: 'Cleaner',
  type: 'weekly',
  days: [1],
  startTime: '09:00',
  endTime: '11:00',
};
const range = {
  ...weekly,
  type: 'range',
  startDate: '2027-02-05',
  endDate: '2027-02-05',
};
const once = {
  name: 'Party',
  type: 'once',
  date: '2027-02-06',
  startTime: '20:00',
  endTime: '23:00',
};
const unit = {label: 'Home', country: 'CA', region: 'BC', areaCode: '604'};

const refusals = [
  [keySchema, {...weekly, days: []}, 'days days_required'],
  [keySchema, {...weekly, days: [7]}, 'days.0 invalid_value'],
  [keySchema, {...weekly, endTime: '09:00'}, 'endTime times_equal'],
  [keySchema, {...weekly, endTime: '24:00'}, 'endTime time_invalid'],
  [keySchema, {...weekly, endDate: '2027-02-30'}, 'endDate date_invalid'],
  [
    keySchema,
    {...weekly, startDate: '2027-02-06', endDate: '2027-02-05'},
    'endDate end_before_start',
  ],
  [
    keySchema,
    {...weekly, startDate: '2027-02-02', endDate: '2027-02-05'},
    'days days_outside_dates',
  ],
  [
    keySchema,
    {...weekly, holderName: 'x'.repeat(41)},
    'holderName name_too_long',
  ],
  [keySchema, {...range, endTime: '09:00'}, 'endTime end_before_start'],
  [keySchema, {...range, endDate: '2027-02-04'}, 'endDate end_before_start'],
  [keySchema, {...range, endDate: ''}, 'endDate date_invalid'],
  [scheduleSchema, {...once, endTime: '01:00'}, 'endTime end_before_start'],
  [scheduleSchema, {...once, type: 'always'}, 'type invalid_value'],
  [
    newUnitSchema,
    {...unit, region: 'YT', areaCode: '867'},
    'region region_unsupported',
  ],
  [newUnitSchema, {...unit, country: 'US'}, 'region region_unknown'],
  [newUnitSchema, {...unit, areaCode: '416'}, 'areaCode area_code_region'],
  [
    newUnitSchema,
    {...unit, timeZone: 'Mars/Olympus'},
    'timeZone time_zone_unknown',
  ],
  [
    newUnitSchema,
    {...unit, timeZone: 'constructor'},
    'timeZone time_zone_unknown',
  ],
  [newUnitSchema, {...unit, label: ' \n '}, 'label required'],
  [
    phoneFormSchema(['+16042345678']),
    {name: 'Roommate', number: '(604) 234-5678'},
    'number phone_duplicate',
  ],
  [
    signUpSchema,
    {email: 'a@example.com', password: 'short'},
    'password password_too_short',
  ],
];

for (const [schema, input, problem] of refusals) {
  test(`${problem}: ${JSON.stringify(input)}`, () =>
    assert.deepEqual(problemsOf(schema, input), [problem]));
}

test('input as people type it gives the clean result', () => {
  assert.deepEqual(
    v.parse(newUnitSchema, {
      label: '  Unit\n504 ',
      country: 'ca',
      region: ' bc',
      areaCode: '(604)',
    }),
    {...unit, label: 'Unit 504'},
  );
  assert.equal(
    v.parse(signUpSchema, {
      email: " O'Neil+door@Example.COM ",
      password: '12345678',
    }).email,
    "o'neil+door@example.com",
  );
  assert.deepEqual(
    v.parse(keySchema, {
      ...weekly,
      days: [3, 1, 3],
      startTime: '9:00',
      endDate: '',
    }),
    {...weekly, days: [1, 3], startDate: null, endDate: null},
  );
  assert.deepEqual(
    problemsOf(keySchema, {...weekly, holderName: '🔑'.repeat(40)}),
    [],
  );
});

test('no input makes a schema throw, and a wrong field always gets a known problem', () => {
  const samples = [
    [keySchema, {...weekly, startDate: '2027-02-01', endDate: '2027-03-01'}],
    [keySchema, range],
    [scheduleSchema, {...once, endDate: '2027-02-07'}],
    [newUnitSchema, {...unit, timeZone: 'America/Vancouver'}],
    [
      phoneFormSchema([]),
      {name: 'Roommate', number: '6042345678', confirmAnswer: true},
    ],
    [
      signUpSchema,
      {email: 'a@example.com', password: '12345678', language: 'fr'},
    ],
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...samples),
      fc.nat(),
      fc.jsonValue(),
      ([schema, good], index, junk) => {
        const fields = Object.keys(good);
        const inputs = [junk, {...good, [fields[index % fields.length]]: junk}];
        for (const {message} of inputs.flatMap(
          (input) => v.safeParse(schema, input).issues ?? [],
        )) {
          assert.ok(problemMessages[message], message);
        }
      },
    ),
    {seed: 40, numRuns: 2000},
  );
});
