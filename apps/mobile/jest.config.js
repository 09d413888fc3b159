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

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/config'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro bundles this source too. The CommonJS build breaks the capture of worklet closures.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$': `${gestureHandlerDirectory}/src/components/ReanimatedSwipeable`,
    },
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a run includes transforming React Native on a cold cache.
  testTimeout: 120_000,
};
