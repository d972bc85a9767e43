import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  areaCodesOf,
  defaultTimeZone,
  nearbyAreaCodes,
  regions,
  searchRegions,
  servesRegion,
  timeZones,
} from '../../rules/regions.js';
import {isTimeZone} from '../../rules/time.js';

const codesOf = (found) => found.map(({code}) => code);

test('service covers the 10 provinces, and 49 states and DC', () => {
  const supported = regions.filter((region) => region.supported);
  assert.equal(supported.filter(({country}) => country === 'CA').length, 10);
  assert.equal(supported.filter(({country}) => country === 'US').length, 50);
  assert.deepEqual(codesOf(regions.filter((region) => !region.supported)), [
    'NT',
    'NU',
    'YT',
    'AK',
  ]);
  for (const {country, code, timeZone} of supported) {
    assert.ok(areaCodesOf(country, code).length > 0, code);
    assert.ok(timeZones.includes(timeZone) && isTimeZone(timeZone), code);
  }
});

test('an area code serves only its own regions', () => {
  assert.ok(servesRegion('902', {country: 'CA', region: 'NS'}));
  assert.ok(servesRegion('902', {country: 'CA', region: 'PE'}));
  assert.ok(servesRegion('202', {country: 'US', region: 'DC'}));
  assert.ok(!servesRegion('202', {country: 'US', region: 'WA'}));
  assert.ok(!servesRegion('201', {country: 'US', region: 'NY'}));
  assert.ok(!servesRegion('604', {country: 'US', region: 'BC'}));
  assert.ok(!servesRegion('867', {country: 'CA', region: 'YT'}));
});

test('search ignores case, accents and language, and puts a postal code first', () => {
  assert.deepEqual(codesOf(searchRegions('QUEBEC')), ['QC']);
  assert.deepEqual(codesOf(searchRegions('ile du prince')), ['PE']);
  assert.equal(searchRegions('on')[0].code, 'ON');
  assert.deepEqual(codesOf(searchRegions('new', 'CA')), ['NB', 'NL']);
});

test('the time zone starts from the region and area code', () => {
  assert.equal(
    defaultTimeZone({country: 'US', region: 'TX', areaCode: '214'}),
    'America/Chicago',
  );
  assert.equal(
    defaultTimeZone({country: 'US', region: 'TX', areaCode: '915'}),
    'America/Denver',
  );
  assert.equal(
    defaultTimeZone({country: 'CA', region: 'SK', areaCode: '474'}),
    'America/Regina',
  );
});

test('nearby area codes begin with those of the same city', () => {
  assert.equal(
    nearbyAreaCodes({country: 'CA', region: 'ON', areaCode: '416'})[0].place,
    'Toronto',
  );
});
