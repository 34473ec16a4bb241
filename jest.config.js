const { transformIgnorePatterns } = require('jest-expo/android/jest-preset');

const esmOnlyPackages = '@shopify/flash-list|memoize-one|mime|pretty-bytes';

module.exports = {
  preset: 'jest-expo/android',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/android/'],
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${esmOnlyPackages}|`),
  ),
  testTimeout: 60_000,
};
