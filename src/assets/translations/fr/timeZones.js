const timeZones = {
  'America/St_Johns': 'Terre-Neuve (St. John’s)',
  'America/Halifax': 'Atlantique (Halifax)',
  'America/Toronto': 'Est (Montréal, Toronto)',
  'America/Winnipeg': 'Manitoba (Winnipeg)',
  'America/Regina': 'Saskatchewan (Regina)',
  'America/Edmonton': 'Alberta (Edmonton)',
  'America/Vancouver': 'Colombie-Britannique (Vancouver)',
  'America/New_York': 'Est (New York)',
  'America/Chicago': 'Centre (Chicago)',
  'America/Denver': 'Rocheuses (Denver)',
  'America/Phoenix': 'Arizona (Phoenix)',
  'America/Los_Angeles': 'Pacifique (Los Angeles)',
  'Pacific/Honolulu': 'Hawaï (Honolulu)',
};

export default timeZones;
