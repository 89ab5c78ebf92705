const { availableParallelism } = require('node:os');

// The ledger's dates are local, and its users are in India.
process.env.TZ = 'Asia/Kolkata';

const appProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpLedgerTests.ts'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|standard-navigation|@rneui|gifted-charts-core|@shopify/flash-list|@noble|@dr.pogodin|@bacons|uuid)/)',
  ],
};

module.exports = {
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
  projects: [
    { ...appProject, displayName: 'ios', testMatch: ['**/__tests__/*.test.ts'] },
    {
      // Repeats the storage tests on SQLite 3.11 with Android's parameter binding.
      ...appProject,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/src/{database,services}/**/__tests__/*.test.ts'],
      // These run no SQL that the remaining tests do not.
      testPathIgnorePatterns: [
        '/services/(account|spreadsheets)/',
        '/services/backup/__tests__/(?!roundTrip)',
        '/services/__tests__/',
      ],
    },
    {
      ...appProject,
      displayName: 'screens',
      setupFilesAfterEnv: [
        ...appProject.setupFilesAfterEnv,
        '<rootDir>/dev/testing/setUpScreenTests.ts',
      ],
      testMatch: ['**/__tests__/*.test.tsx'],
    },
    {
      displayName: 'server',
      roots: ['<rootDir>/server'],
      testEnvironment: 'node',
      globalSetup: '<rootDir>/dev/testing/server/checkPostgres.ts',
      testMatch: ['**/__tests__/*.test.ts'],
    },
  ],
};
