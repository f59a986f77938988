const { default: createCacheKeyFunction } = require('@jest/create-cache-key-function');
const babelJest = require('babel-jest');

const getFileCacheKey = createCacheKeyFunction([
  __filename,
  require.resolve('../../babel.config.js'),
  require.resolve('../../package-lock.json'),
]);

/**
 * The transform of a Hermes build, with one cache for all projects. Outside production, the preset
 * uses `platform` only to inline `process.env.EXPO_OS`, so other files compile once for both.
 */
exports.createTransformer = async ({ platform }) => ({
  ...(await babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  })),
  getCacheKey: (source, path, options) =>
    getFileCacheKey(source, path, options) + (source.includes('EXPO_OS') ? platform : ''),
});
