const { createAppProject, INJECTED_GLOBALS, RUN_SETTINGS } = require('./test/support/jestSettings');

module.exports = {
  ...RUN_SETTINGS,
  testSequencer: '<rootDir>/test/support/WarmUpSequencer.js',
  projects: [
    {
      // Rules, models, views and queries need no React Native, whose set-up is slow.
      displayName: 'logic',
      roots: ['<rootDir>/packages/domain/src', '<rootDir>/packages/domain/test', '<rootDir>/src'],
      testMatch: ['**/*.test.ts', '!**/src/platform/**'],
      transform: {
        '\\.tsx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
      },
      sandboxInjectedGlobals: INJECTED_GLOBALS,
      moduleNameMapper: {
        '^@tezgah/domain$': '<rootDir>/packages/domain/src/index.ts',
        '^lucide-react-native/icons/': '<rootDir>/test/support/EmptyIcon.ts',
      },
    },
    {
      displayName: 'ios',
      ...createAppProject('ios', [
        '<rootDir>/src/**/*.test.tsx',
        '<rootDir>/src/platform/**/*.test.ts',
      ]),
    },
    {
      displayName: 'acceptance',
      ...createAppProject('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
      globalSetup: '<rootDir>/test/support/globalSetup.js',
      globalTeardown: '<rootDir>/test/support/globalTeardown.js',
    },
  ],
};
