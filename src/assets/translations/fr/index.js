import account from './account';
import addUnit from './addUnit';
import auth from './auth';
import common from './common';
import entries from './entries';
import errors from './errors';
import forwarding from './forwarding';
import plans from './plans';
import settings from './settings';
import timeZones from './timeZones';
import unitHome from './unitHome';
import units from './units';

const fr = {
  account,
  addUnit,
  auth,
  common,
  entries,
  errors,
  forwarding,
  plans,
  settings,
  timeZones,
  unitHome,
  units,
};

export default fr;
