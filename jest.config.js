const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const SHIPPED_UNCOMPILED = ['@noble', '@scure', 'make-plural', 'pure-rand'];

// The screens as a phone runs them. Everything else is tested with Vitest.
module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/components', '<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/phone/nativeModules.js'],
    moduleNameMapper: { '\\.css$': '<rootDir>/src/testing/phone/noStyles.js' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${SHIPPED_UNCOMPILED.join('|')}|`),
    ),
  })),
};
