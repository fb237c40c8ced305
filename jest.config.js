const reactNativePreset = require('@react-native/jest-preset');

// Packages that publish only ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  'react-native[^/]*',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

const commonOptions = {
  roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/dev'],
  transform: { ...reactNativePreset.transform, '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

function createPhoneProject(platformName, testMatch) {
  return {
    ...commonOptions,
    displayName: platformName,
    preset: '@react-native/jest-preset',
    haste: { ...reactNativePreset.haste, defaultPlatform: platformName },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/react-native.ts'],
    testMatch,
  };
}

module.exports = {
  testTimeout: 30_000,
  // Jest gives a worker 500 ms to exit and then warns of a leak. A worker with a 1 GB heap can take longer than that.
  workerIdleMemoryLimit: '512MB',
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/platform/'],
    },
    createPhoneProject('ios', ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/platform/**/*.test.ts']),
    // Feature screens have no platform branch, so Android repeats only the layers that do.
    createPhoneProject('android', [
      '<rootDir>/test/{app,platform,shared}/**/*.test.tsx',
      '<rootDir>/test/platform/**/*.test.ts',
    ]),
  ],
};
