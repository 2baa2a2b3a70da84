const { readdirSync } = require("node:fs");
const path = require("node:path");

const TEST_DIRECTORY = path.dirname(__dirname);
const TEST_FILE_PATTERN = /\.(test|spec)\.[jt]sx?$/;

/** Each is the name of a project. A file in any other directory belongs to the logic project. */
const PROJECT_DIRECTORIES = ["contract", "device", "screens"];

/** These files replace a global, so each needs a sandbox of its own. */
const ISOLATED_PATH_PREFIXES = [
	// DOMParser
	"actions/import-flow.",
	"faults/",
	"import/",
	// Headers, Request and Response
	"ai/cloud/provider-client.",
	"network/gateway-inbound.",
	// URL
	"network/link-download-polyfill.",
];

function getProjectName(file) {
	return PROJECT_DIRECTORIES.find((directory) => file.startsWith(`${directory}/`)) ?? "logic";
}

function isIsolated(file) {
	return ISOLATED_PATH_PREFIXES.some((prefix) => file.startsWith(prefix));
}

/** Returns paths relative to `TEST_DIRECTORY`. Every test file is in exactly one project. */
function listTestFiles(projectName) {
	return readdirSync(TEST_DIRECTORY, { recursive: true })
		.filter((file) => TEST_FILE_PATTERN.test(file) && getProjectName(file) === projectName)
		.sort();
}

/**
 * Jest loads the app again for each file, which takes longer than most files' tests. With
 * COMBINE_TEST_FILES set, the project's suite therefore replaces every file that is not isolated.
 */
function listEntryFiles(projectName) {
	const files = listTestFiles(projectName);
	if (!process.env.COMBINE_TEST_FILES) return files;
	return [`runner/${projectName}.suite.ts`, ...files.filter(isIsolated)];
}

/** Declares the tests of each file that is not isolated, in a block named after the file. */
function describeCombinedFiles(projectName) {
	const files = listTestFiles(projectName).filter((file) => !isIsolated(file));
	describe.each(files)("test/%s", (file) => {
		require(path.join(TEST_DIRECTORY, file));
		afterAll(() => jest.restoreAllMocks());
	});
}

function createTestMatch(files) {
	return files.map((file) => `<rootDir>/test/${file}`);
}

module.exports = { createTestMatch, describeCombinedFiles, listEntryFiles, listTestFiles };
