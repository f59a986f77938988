/** The packages that ship source or ES modules, which Babel must transform. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gluestack',
  '@gorhom',
  '@legendapp',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'lucide-react-native',
  'uuid',
  'victory',
];

function createAppProject(displayName, platform, testMatch) {
  const transformer = ['<rootDir>/test/support/babelTransformer.js', { platform }];
  return {
    displayName,
    // Projects with one id share their cache and their resolver, so each platform needs its own.
    id: `tezgah-${platform}`,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/bench'],
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    // Jest has no XMLHttpRequest, so the tests reach the server through Node's transport.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  };
}

module.exports = {
  // On a cold cache, a test that opens a chart also waits for Babel to compile the library.
  testTimeout: 300_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      // Rules, models, views and queries need no React Native, whose set-up is slow.
      displayName: 'logic',
      roots: ['<rootDir>/packages/domain/src', '<rootDir>/packages/domain/test', '<rootDir>/src'],
      testMatch: ['**/*.test.ts', '!**/src/platform/**'],
      transform: {
        '\\.tsx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
      },
      moduleNameMapper: {
        '^@tezgah/domain$': '<rootDir>/packages/domain/src/index.ts',
        '^lucide-react-native/icons/': '<rootDir>/test/support/EmptyIcon.ts',
      },
    },
    createAppProject('ios', 'ios', [
      '<rootDir>/src/**/*.test.tsx',
      '<rootDir>/src/platform/**/*.test.ts',
    ]),
    createAppProject('android', 'android', ['<rootDir>/src/**/*.test.tsx']),
    {
      ...createAppProject('acceptance', 'ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
      globalSetup: '<rootDir>/test/support/globalSetup.js',
      globalTeardown: '<rootDir>/test/support/globalTeardown.js',
    },
  ],
};
