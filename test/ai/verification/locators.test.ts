import { isLocatorConflict } from "@/src/ai/verification/locators";

test.each([
	["page 14", "p. 14", false],
	["pp. 114–16", "p. 116", false],
	["pp. 114–16", "p. 117", true],
	["12:45", "12:40", false],
	["2:45", "12:40", true],
	["para. 3", "p. 14", false],
	["p. 3", "", false],
])("isLocatorConflict(%j, %j) is %s", (citedLocator, actualLocator, expected) => {
	expect(isLocatorConflict(citedLocator, actualLocator)).toBe(expected);
});
