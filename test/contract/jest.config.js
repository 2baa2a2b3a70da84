const { projects, testTimeout } = require("../../jest.config");
const { createTestMatch, listTestFiles } = require("../runner/test-files");

module.exports = {
	...projects.find(({ displayName }) => displayName === "logic"),
	displayName: "contract",
	rootDir: "../..",
	testMatch: createTestMatch(listTestFiles("contract")),
	testTimeout,
};
