// A zone far from both UTC and city time exposes dates that shift.
process.env.TZ ??= 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'kdbush',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  // A worker's heap grows with each whole-app file, until it is slow to exit.
  workerIdleMemoryLimit: '512MB',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
