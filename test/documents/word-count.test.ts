import { countTextWords } from "@/src/documents/word-count";

test.each([
	["", 0],
	[" \n", 0],
	["delivered", 1],
	[" It was\ndelivered  late. ", 4],
	["契約は valid", 4],
])("countTextWords(%j) is %i", (text, expectedCount) => {
	expect(countTextWords(text)).toBe(expectedCount);
});
