const path = require('node:path');

/** Packages that publish ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  'color',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
  '@shopify/flash-list',
];

const gestureHandlerDirectory = path.dirname(
  require.resolve('react-native-gesture-handler/package.json'),
);

/** These layers use nothing of React Native, so their tests run once, without its set-up. */
const PLATFORM_INDEPENDENT_DIRECTORIES = [
  '<rootDir>/config',
  '<rootDir>/src/domain',
  '<rootDir>/src/store',
];

const SOURCE_ALIAS = { '^@/(.*)$': '<rootDir>/src/$1' };

const nodeProject = {
  displayName: 'node',
  roots: PLATFORM_INDEPENDENT_DIRECTORIES,
  moduleNameMapper: SOURCE_ALIAS,
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
  },
};

function createPlatformProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testPathIgnorePatterns: PLATFORM_INDEPENDENT_DIRECTORIES,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      ...SOURCE_ALIAS,
      // expo-router imports this for a toolbar that the app does not use, and it loads slowly.
      '^@expo/ui/jetpack-compose$': '<rootDir>/src/testing/empty-module.ts',
      // Metro bundles this source too. The CommonJS build breaks the capture of worklet closures.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$': `${gestureHandlerDirectory}/src/components/ReanimatedSwipeable`,
    },
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The first test of a run includes transforming React Native on a cold cache.
  testTimeout: 120_000,
};
