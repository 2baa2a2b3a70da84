const { default: DefaultSequencer } = require("@jest/test-sequencer");

/** In ascending order of duration. */
const SLOW_FILE_NAMES = [
	"marker.test.ts",
	"production-entry.test.tsx",
	"interruption.test.ts",
	"logic.suite.ts",
	"screens.suite.ts",
];

/** Returns -1 for a file that is not slow. */
function getDurationRank({ path }) {
	return SLOW_FILE_NAMES.findIndex((fileName) => path.endsWith(`/${fileName}`));
}

/**
 * Starts the slowest files first, so that the workers finish together. Without cached durations,
 * Jest orders files by their size.
 */
module.exports = class Sequencer extends DefaultSequencer {
	sort(tests) {
		return super.sort(tests).sort((left, right) => getDurationRank(right) - getDurationRank(left));
	}
};
