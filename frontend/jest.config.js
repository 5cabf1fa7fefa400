/** Name prefixes of the packages that ship ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  '@shopify',
  'd3-',
  'immer',
  'marked',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    'react-native-gesture-handler/jestSetup',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/mockNativeModules.js',
    '<rootDir>/__tests__/support/filterLibraryWarnings.js',
    '<rootDir>/__tests__/support/unmountAfterEach.js',
  ],
  transform: {
    '\\.(jsx|mjs)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  testTimeout: 60_000,
};
