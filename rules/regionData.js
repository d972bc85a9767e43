const PACIFIC = 'America/Los_Angeles';
const MOUNTAIN = 'America/Denver';
const CENTRAL = 'America/Chicago';
const EASTERN = 'America/New_York';

/** Postal code: [main time zone, or null outside the service area; English name; French name if it differs]. */
const regionsByCountry = {
  CA: {
    AB: ['America/Edmonton', 'Alberta'],
    BC: ['America/Vancouver', 'British Columbia', 'Colombie-Britannique'],
    MB: ['America/Winnipeg', 'Manitoba'],
    NB: ['America/Halifax', 'New Brunswick', 'Nouveau-Brunswick'],
    NL: [
      'America/St_Johns',
      'Newfoundland and Labrador',
      'Terre-Neuve-et-Labrador',
    ],
    NT: [null, 'Northwest Territories', 'Territoires du Nord-Ouest'],
    NS: ['America/Halifax', 'Nova Scotia', 'Nouvelle-Écosse'],
    NU: [null, 'Nunavut'],
    ON: ['America/Toronto', 'Ontario'],
    PE: ['America/Halifax', 'Prince Edward Island', 'Île-du-Prince-Édouard'],
    QC: ['America/Toronto', 'Quebec', 'Québec'],
    SK: ['America/Regina', 'Saskatchewan'],
    YT: [null, 'Yukon'],
  },
  US: {
    AL: [CENTRAL, 'Alabama'],
    AK: [null, 'Alaska'],
    AZ: ['America/Phoenix', 'Arizona'],
    AR: [CENTRAL, 'Arkansas'],
    CA: [PACIFIC, 'California', 'Californie'],
    CO: [MOUNTAIN, 'Colorado'],
    CT: [EASTERN, 'Connecticut'],
    DE: [EASTERN, 'Delaware'],
    DC: [EASTERN, 'District of Columbia', 'District de Columbia'],
    FL: [EASTERN, 'Florida', 'Floride'],
    GA: [EASTERN, 'Georgia', 'Géorgie'],
    HI: ['Pacific/Honolulu', 'Hawaii', 'Hawaï'],
    ID: [MOUNTAIN, 'Idaho'],
    IL: [CENTRAL, 'Illinois'],
    IN: [EASTERN, 'Indiana'],
    IA: [CENTRAL, 'Iowa'],
    KS: [CENTRAL, 'Kansas'],
    KY: [EASTERN, 'Kentucky'],
    LA: [CENTRAL, 'Louisiana', 'Louisiane'],
    ME: [EASTERN, 'Maine'],
    MD: [EASTERN, 'Maryland'],
    MA: [EASTERN, 'Massachusetts'],
    MI: [EASTERN, 'Michigan'],
    MN: [CENTRAL, 'Minnesota'],
    MS: [CENTRAL, 'Mississippi'],
    MO: [CENTRAL, 'Missouri'],
    MT: [MOUNTAIN, 'Montana'],
    NE: [CENTRAL, 'Nebraska'],
    NV: [PACIFIC, 'Nevada'],
    NH: [EASTERN, 'New Hampshire'],
    NJ: [EASTERN, 'New Jersey'],
    NM: [MOUNTAIN, 'New Mexico', 'Nouveau-Mexique'],
    NY: [EASTERN, 'New York'],
    NC: [EASTERN, 'North Carolina', 'Caroline du Nord'],
    ND: [CENTRAL, 'North Dakota', 'Dakota du Nord'],
    OH: [EASTERN, 'Ohio'],
    OK: [CENTRAL, 'Oklahoma'],
    OR: [PACIFIC, 'Oregon'],
    PA: [EASTERN, 'Pennsylvania', 'Pennsylvanie'],
    RI: [EASTERN, 'Rhode Island'],
    SC: [EASTERN, 'South Carolina', 'Caroline du Sud'],
    SD: [CENTRAL, 'South Dakota', 'Dakota du Sud'],
    TN: [CENTRAL, 'Tennessee'],
    TX: [CENTRAL, 'Texas'],
    UT: [MOUNTAIN, 'Utah'],
    VT: [EASTERN, 'Vermont'],
    VA: [EASTERN, 'Virginia', 'Virginie'],
    WA: [PACIFIC, 'Washington'],
    WV: [EASTERN, 'West Virginia', 'Virginie-Occidentale'],
    WI: [CENTRAL, 'Wisconsin'],
    WY: [MOUNTAIN, 'Wyoming'],
  },
};

// Area codes that lie mostly outside their region's main zone. libphonenumber's
// zone data is wrong for several of these, so they are kept here.
const zonesByAreaCode = {
  219: CENTRAL,
  270: CENTRAL,
  364: CENTRAL,
  423: EASTERN,
  448: CENTRAL,
  729: EASTERN,
  850: CENTRAL,
  865: EASTERN,
  915: MOUNTAIN,
};

/** The zones that the app offers, east to west in each country. The API takes any IANA zone. */
const timeZones = [
  'America/St_Johns',
  'America/Halifax',
  'America/Toronto',
  'America/Winnipeg',
  'America/Regina',
  'America/Edmonton',
  'America/Vancouver',
  EASTERN,
  CENTRAL,
  MOUNTAIN,
  'America/Phoenix',
  PACIFIC,
  'Pacific/Honolulu',
];

/** @type {{country: 'CA' | 'US', code: string, names: {en: string, fr: string}, supported: boolean, timeZone: string | null}[]} */
const regions = Object.entries(regionsByCountry).flatMap(([country, rows]) =>
  Object.entries(rows).map(([code, [timeZone, en, fr = en]]) => ({
    country,
    code,
    names: {en, fr},
    supported: timeZone !== null,
    timeZone,
  })),
);

export {regions, timeZones, zonesByAreaCode};
