const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const SHIPPED_UNCOMPILED = ['@noble', '@scure', 'make-plural', 'pure-rand'];
const PHONE = '<rootDir>/src/testing/phone';

// The screens as a phone runs them: with nativewind's compiled styles and the React Compiler. Everything else is tested with Vitest.
module.exports = {
  testTimeout: 300_000,
  globalSetup: `${PHONE}/compileStyles.js`,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/components', '<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: `${PHONE}/environment.mjs`,
    setupFiles: ['react-native-gesture-handler/jestSetup', `${PHONE}/nativeModules.js`],
    moduleNameMapper: { '\\.css$': `${PHONE}/styles.js` },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${SHIPPED_UNCOMPILED.join('|')}|`),
    ),
  })),
};
