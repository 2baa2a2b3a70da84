import { splitIntoChunks } from "@/src/documents/text-chunks";

test.each([
	["after a line", "one two\nab cd ef", ["one two\n", "ab cd ef"]],
	["after a word", "one two three four", ["one two ", "three four"]],
	["at the limit in text without spaces", "abcdefghijklmno", ["abcdefghijkl", "mno"]],
	["before a surrogate pair", "abcdefghijk😀z", ["abcdefghijk", "😀z"]],
])("splitIntoChunks splits %s", (_, text, expectedChunks) => {
	expect(splitIntoChunks(text, 12)).toEqual(expectedChunks);
});
