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
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/bench'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    // Jest has no XMLHttpRequest, so the tests reach the server through Node's transport.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'domain',
      roots: ['<rootDir>/packages/domain/src', '<rootDir>/packages/domain/test'],
    },
    createAppProject('ios', 'ios', ['<rootDir>/src/**/*.test.{ts,tsx}']),
    createAppProject('android', 'android', ['<rootDir>/src/**/*.test.tsx']),
    {
      ...createAppProject('acceptance', 'ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
      globalSetup: '<rootDir>/test/support/globalSetup.js',
      globalTeardown: '<rootDir>/test/support/globalTeardown.js',
    },
  ],
};
