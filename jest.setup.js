/* global jest */
// Device services are in-memory fakes. The server, and the way to it, are real.
require('react-native-gesture-handler/jestSetup');

jest.mock('@notifee/react-native', () => require('./mocks/devices/notifee'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('./mocks/devices/clipboard'),
);
jest.mock('@react-native-community/datetimepicker', () =>
  require('./mocks/devices/dateTimePicker'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('./mocks/devices/netInfo'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-sensitive-info', () =>
  require('./mocks/devices/sensitiveInfo'),
);
jest.mock('react-native-share', () => require('./mocks/devices/share'));

global.WebSocket = require('./mocks/devices/webSocket');

require('@testing-library/react-native').configure({asyncUtilTimeout: 20_000});
