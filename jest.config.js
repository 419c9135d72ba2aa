const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@rnmapbox',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'yaml',
  'immutable',
];

// Tests in these directories need no React Native, so they run once, on Node.
const NODE_TEST_PATTERNS = [
  '<rootDir>/src/(domain|store|sync|pdf)/**/*.test.js',
  '<rootDir>/(bench|dev)/**/*.test.js',
  '<rootDir>/test/build/**/*.test.js',
];

// Jest 29 misreads the wildcard exports of this package.
const CHRONO_MAPPING = {
  '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en',
};

function createNodeProject(displayName, testMatch, options) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.js$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
    moduleNameMapper: CHRONO_MAPPING,
    ...options,
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/src/(components|config|hooks|services|ui|widget)/**/*.test.js',
      '<rootDir>/test/acceptance/**/*.test.js',
    ],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpPhone.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      ...CHRONO_MAPPING,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

process.env.TZ = 'Europe/Berlin';

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('node', NODE_TEST_PATTERNS),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('integration', ['<rootDir>/test/(contract|simulation|print)/**/*.test.js']),
    createNodeProject('e2e', ['<rootDir>/test/e2e/**/*.test.js'], {
      globalSetup: '<rootDir>/test/helpers/preview/globalSetup.js',
      globalTeardown: '<rootDir>/test/helpers/preview/globalTeardown.js',
    }),
  ],
};
