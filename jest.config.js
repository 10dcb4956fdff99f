const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;
const PLATFORMS = ['ios', 'android'];

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native(-community)?',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'htmlparser2',
  'dom.*',
  'entities',
];

/** Returns the settings that every project shares, on one phone preset. */
function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    setupFiles: ['<rootDir>/tests/support/mock-native-modules.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Jest runs in Node, which has no XMLHttpRequest for the build that phones get.
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default, one worker fewer than the cores, runs the flows one at a time on two cores.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  projects: PLATFORMS.flatMap((platform) => [
    {
      ...createProject(platform),
      displayName: platform,
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/'],
    },
    {
      ...createProject(platform),
      displayName: `${platform}-flows`,
      testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
      globalSetup: '<rootDir>/tests/support/global-setup.ts',
      globalTeardown: '<rootDir>/tests/support/global-teardown.ts',
    },
  ]),
};
