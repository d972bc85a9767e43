const timeZones = {
  'America/St_Johns': 'Newfoundland (St. John’s)',
  'America/Halifax': 'Atlantic (Halifax)',
  'America/Toronto': 'Eastern (Toronto, Montreal)',
  'America/Winnipeg': 'Manitoba (Winnipeg)',
  'America/Regina': 'Saskatchewan (Regina)',
  'America/Edmonton': 'Alberta (Edmonton)',
  'America/Vancouver': 'British Columbia (Vancouver)',
  'America/New_York': 'Eastern (New York)',
  'America/Chicago': 'Central (Chicago)',
  'America/Denver': 'Mountain (Denver)',
  'America/Phoenix': 'Arizona (Phoenix)',
  'America/Los_Angeles': 'Pacific (Los Angeles)',
  'Pacific/Honolulu': 'Hawaii (Honolulu)',
};

export default timeZones;
