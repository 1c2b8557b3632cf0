const {default: Sequencer} = require('@jest/test-sequencer');

function isBrowserTest({context}) {
  return context.config.displayName.name === 'browser';
}

/**
 * Starts the browser tests first. They take the longest, and without recorded
 * durations Jest would start these small files last and leave its other workers idle.
 */
module.exports = class BrowserFirstSequencer extends Sequencer {
  sort(tests) {
    return super
      .sort(tests)
      .sort((first, second) => isBrowserTest(second) - isBrowserTest(first));
  }
};
