const { DefaultReporter } = require('@jest/reporters');

/** Names only the test files that fail or write to the console. */
module.exports = class QuietReporter extends DefaultReporter {
  printTestFileHeader(testPath, config, result) {
    if (result.failureMessage || result.console)
      super.printTestFileHeader(testPath, config, result);
  }
};
