const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * Sorts test files by path, so that the first two workers start on different presets. With an empty cache, workers on
 * the same preset would each transform all of its modules.
 */
module.exports = class PathSequencer extends Sequencer {
  sort(tests) {
    return [...tests].sort((left, right) => left.path.localeCompare(right.path));
  }
};
