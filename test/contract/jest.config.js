const { projects, testTimeout } = require("../../jest.config");

module.exports = {
	...projects.find(({ displayName }) => displayName === "logic"),
	displayName: "contract",
	rootDir: "../..",
	testMatch: ["<rootDir>/test/contract/**/*.test.ts"],
	testPathIgnorePatterns: [],
	testTimeout,
};
