const preset = require('jest-expo/jest-preset');

const SOURCE = '\\.[jt]sx?$';
const [transformer, babelOptions] = preset.transform[SOURCE];

module.exports = {
  preset: 'jest-expo',
  testEnvironment: '<rootDir>/test/support/environment.js',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.tsx'],
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    [SOURCE]: [
      transformer,
      {
        ...babelOptions,
        // Jest runs CommonJS, where screens that load on demand need `import()` compiled too.
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  testTimeout: 120_000,
};
