const { readdirSync } = require("node:fs");
const path = require("node:path");

const TEST_DIRECTORY = path.dirname(__dirname);

/** The sources of regular expressions that match a path from TEST_DIRECTORY on. */
const PATTERNS_BY_PROJECT = {
	logic: String.raw`(?!(contract|device|screens)/).*\.test\.ts$`,
	screens: String.raw`screens/.*\.test\.tsx$`,
};

/** These files replace globals or exports, or start processes, so each needs its own sandbox. */
const ISOLATED_PATTERN =
	"faults/|import/|network/|tooling/|actions/import-flow|ai/cloud/provider-client";

/**
 * Returns a project's `testRegex`. Jest loads the app again for each file, which takes longer than
 * most files' tests. With COMBINE_TEST_FILES set, one suite runs all files that are not isolated.
 */
function getTestRegex(projectName) {
	const filePattern = PATTERNS_BY_PROJECT[projectName];
	const patterns = process.env.COMBINE_TEST_FILES
		? [String.raw`runner/${projectName}\.suite\.ts$`, `(?=${ISOLATED_PATTERN})${filePattern}`]
		: [filePattern];
	const directoryPattern = TEST_DIRECTORY.replace(/[^\w/]/g, "\\$&");
	return patterns.map((pattern) => `^${directoryPattern}/${pattern}`);
}

/** Declares the tests of each file that is not isolated, in a block named after the file. */
function describeCombinedFiles(projectName) {
	const pattern = new RegExp(`^(?!${ISOLATED_PATTERN})${PATTERNS_BY_PROJECT[projectName]}`);
	const files = readdirSync(TEST_DIRECTORY, { recursive: true });
	describe.each(files.filter((file) => pattern.test(file)).sort())("test/%s", (file) => {
		require(path.join(TEST_DIRECTORY, file));
		afterAll(() => jest.restoreAllMocks());
	});
}

module.exports = { describeCombinedFiles, getTestRegex };
