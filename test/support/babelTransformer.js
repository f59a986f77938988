const babelJest = require('babel-jest');

/** jest-expo's transform, with a cache key that the projects of one platform have in common. */
exports.createTransformer = async ({ platform }) => {
  const transformer = await babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', platform },
  });
  return {
    ...transformer,
    getCacheKey: (source, path, options) =>
      transformer.getCacheKey(source, path, { ...options, configString: platform }),
  };
};
