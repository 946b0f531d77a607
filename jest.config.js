// A zone that no test organization uses, so that a dependency on the phone's zone fails.
process.env.TZ = 'America/Los_Angeles';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

const PLATFORM_TEST_FILE = '<rootDir>/tests/platforms/routes.test.tsx';

const SHARED_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/server/node_modules', '<rootDir>/dist'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/jest-setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@domain/(.*)$': '<rootDir>/server/src/domain/$1',
    // Jest has no XMLHttpRequest, so requests go through axios's Node adapter.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/', PLATFORM_TEST_FILE],
    },
    ...['ios', 'android'].map((platform) => ({
      ...SHARED_OPTIONS,
      preset: `jest-expo/${platform}`,
      testMatch: [PLATFORM_TEST_FILE],
    })),
  ],
};
