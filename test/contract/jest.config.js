const { projects, testTimeout } = require("../../jest.config");

module.exports = {
	...projects.find(({ displayName }) => displayName === "logic"),
	displayName: "contract",
	rootDir: "../..",
	testRegex: String.raw`/test/contract/.*\.test\.ts$`,
	testTimeout,
};
