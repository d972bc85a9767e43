import {readFileSync} from 'node:fs';

const read = (name) =>
  JSON.parse(
    readFileSync(new URL(`../cases/${name}.json`, import.meta.url), 'utf8'),
  );

const problemsByReason = {
  'the area code is missing': 'phone_area_code_missing',
  'too many digits': 'phone_too_long',
  'has an extension': 'phone_extension',
  'outside Canada and the US': 'phone_abroad',
  'premium rate': 'phone_premium',
  'not a full phone number': 'phone_incomplete',
  'not a real area code': 'phone_area_code_unknown',
  empty: 'phone_required',
};

/** @type {{typed: string, stored?: string, unless?: string, problem?: string}[]} */
const phoneNumberCases = read('phone-numbers').map((row) => ({
  ...row,
  problem: problemsByReason[row.refused],
}));

const timeWindowCases = read('time-windows');

export {phoneNumberCases, timeWindowCases};
