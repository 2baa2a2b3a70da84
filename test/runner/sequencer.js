const { default: DefaultSequencer } = require("@jest/test-sequencer");

function isCombinedSuite({ path }) {
	return path.endsWith(".suite.ts");
}

/** Starts the combined suites first. Without cached durations, Jest orders files by their size. */
module.exports = class Sequencer extends DefaultSequencer {
	sort(tests) {
		return super.sort(tests).sort((a, b) => isCombinedSuite(b) - isCombinedSuite(a));
	}
};
