const { default: Sequencer } = require('@jest/test-sequencer');

function isLogicTest(test) {
  return test.context.config.displayName?.name === 'logic';
}

/**
 * Starts one test of the whole app, then the logic tests, then the rest. On a cold cache, one worker
 * then compiles React Native while the others work; otherwise all of them would compile it at once.
 */
module.exports = class WarmUpSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const appTests = sortedTests.filter((test) => !isLogicTest(test));
    return [...appTests.slice(0, 1), ...sortedTests.filter(isLogicTest), ...appTests.slice(1)];
  }
};
