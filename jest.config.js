const preset = require('@react-native/jest-preset');

// These publish ES modules, Flow or JSX, so Babel has to read them.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@sentry',
  '@notifee',
  'immer',
  'react-redux',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {...preset.haste, defaultPlatform: platform},
  testMatch: ['<rootDir>/__tests__/app/*-test.js'],
  globalSetup: '<rootDir>/mocks/startServer.mjs',
  globalTeardown: '<rootDir>/mocks/stopServer.mjs',
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  moduleNameMapper: {
    '\\.ttf$': '<rootDir>/mocks/fontFile.js',
    // Its React Native build needs XMLHttpRequest, which Node lacks.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
};
