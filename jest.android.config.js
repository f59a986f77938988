const { createAppProject, RUN_SETTINGS } = require('./test/support/jestSettings');

module.exports = {
  ...RUN_SETTINGS,
  ...createAppProject('android', ['<rootDir>/src/**/*.test.tsx']),
};
