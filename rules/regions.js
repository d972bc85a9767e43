import {areaCodesByRegion} from './areaCodeData.js';
import {regions, timeZones, zonesByAreaCode} from './regionData.js';

const findRegion = (country, code) =>
  regions.find((region) => region.country === country && region.code === code);

const fold = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

/** Regions whose postal code or name in either language matches, whatever the case and accents. */
function searchRegions(typed, country) {
  const wanted = fold(typed);
  const isCode = (region) => Number(fold(region.code) === wanted);
  return regions
    .filter((region) => !country || region.country === country)
    .filter(
      (region) =>
        isCode(region) ||
        Object.values(region.names).some((name) => fold(name).includes(wanted)),
    )
    .sort((a, b) => isCode(b) - isCode(a));
}

/**
 * The area codes that serve a supported region. `place` is the code's main city, or the
 * region's name where the data has none.
 * @returns {{areaCode: string, place: string, cities: string[]}[]}
 */
function areaCodesOf(country, code, language = 'en') {
  const region = findRegion(country, code);
  if (!region?.supported) {
    return [];
  }
  return areaCodesByRegion[code].map(([areaCode, ...cities]) => ({
    areaCode,
    place: cities[0] ?? region.names[language],
    cities,
  }));
}

const servesRegion = (areaCode, {country, region}) =>
  areaCodesOf(country, region).some((row) => row.areaCode === areaCode);

const coveredRegions = new Map(
  regions.flatMap((region) =>
    areaCodesOf(region.country, region.code).map(({areaCode}) => [
      areaCode,
      region,
    ]),
  ),
);

/** A supported region that the area code serves, or undefined outside the service area. */
const regionOfAreaCode = (areaCode) => coveredRegions.get(areaCode);

const defaultTimeZone = ({country, region, areaCode}) =>
  zonesByAreaCode[areaCode] ?? findRegion(country, region)?.timeZone;

/** The region's other area codes, those that share a city with this one first. */
function nearbyAreaCodes({country, region, areaCode}, language) {
  const all = areaCodesOf(country, region, language);
  const ownCities = all.find((row) => row.areaCode === areaCode)?.cities ?? [];
  const shared = ({cities}) =>
    cities.filter((city) => ownCities.includes(city)).length;
  return all
    .filter((row) => row.areaCode !== areaCode)
    .sort((a, b) => shared(b) - shared(a));
}

export {
  areaCodesOf,
  defaultTimeZone,
  findRegion,
  nearbyAreaCodes,
  regionOfAreaCode,
  regions,
  searchRegions,
  servesRegion,
  timeZones,
};
