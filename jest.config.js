/** Name prefixes of the packages that ship ES modules, JSX or Flow, which Babel must transform. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@scure',
  '@shopify',
  'd3-',
  'expo',
  'immer',
  'internmap',
  'react-native',
  'react-redux',
  'standard-navigation',
  'temporal-',
  'victory',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    // Babel loads these itself.
    '/node_modules/(@react-native/babel-|react-native-(reanimated|worklets)/plugin/)',
  ],
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
};

function createNativeProject(platform, testDirectories) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts?(x)`),
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    // Skia's environment replaces that of React Native, which sets these conditions.
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/native-setup.ts'],
  };
}

module.exports = {
  // With an empty cache, the first render of a file also transforms React Native's lazy modules.
  testTimeout: 180_000,
  // Each concurrent test runs the app in its own browser page.
  maxConcurrency: 3,
  projects: [
    {
      ...nodeConfig,
      displayName: 'core',
      testMatch: ['<rootDir>/test/{constants,data,dev,lib,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/lib/device/'],
    },
    createNativeProject('ios', ['acceptance', 'lib/device', 'app', 'components']),
    createNativeProject('android', ['acceptance', 'lib/device', 'android']),
    { ...nodeConfig, displayName: 'server', testMatch: ['<rootDir>/test/server/**/*.test.ts'] },
    {
      ...nodeConfig,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      globalSetup: '<rootDir>/test/support/browser-setup.ts',
    },
  ],
};
