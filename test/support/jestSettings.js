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

/** A global is slow to look up in Jest's sandbox, and React and Drizzle use these throughout. */
exports.INJECTED_GLOBALS = ['Object', 'Array', 'Math'];

exports.RUN_SETTINGS = {
  // On a cold cache, a test that opens a chart also waits for Babel to compile the library.
  testTimeout: 300_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  reporters: ['<rootDir>/test/support/QuietReporter.js', 'summary'],
};

/** Projects with one `id` share their cache and their resolver, so a run has one `platform`. */
exports.createAppProject = (platform, testMatch) => {
  const transformer = ['<rootDir>/test/support/babelTransformer.js', { platform }];
  return {
    id: 'tezgah',
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/bench'],
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    // Jest has no XMLHttpRequest, so the tests reach the server through Node's transport.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
    sandboxInjectedGlobals: exports.INJECTED_GLOBALS,
  };
};
