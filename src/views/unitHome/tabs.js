import Forwarding from '../forwarding/Forwarding';
import Settings from '../settings/Settings';

/** Unit Home's tabs, in order. Each view is given `unit` and `navigation`. */
const tabs = [
  {name: 'forwarding', icon: 'phone-forward', View: Forwarding},
  {name: 'settings', icon: 'cog', View: Settings},
];

export {tabs};
