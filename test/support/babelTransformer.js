const babelJest = require('babel-jest');

/** The transform of a Hermes build, with a cache key that the projects of one platform share. */
exports.createTransformer = async ({ platform }) => {
  const transformer = await babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
  return {
    ...transformer,
    getCacheKey: (source, path, options) =>
      transformer.getCacheKey(source, path, { ...options, configString: platform }),
  };
};
