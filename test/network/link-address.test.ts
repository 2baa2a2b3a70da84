import { findLinkUrl, isLinkText } from "@/src/network/link-address";

test.each([
	["https://example.org/a", true],
	[" HTTP://example.org\n", true],
	["<https://example.org/a>", true],
	["www.example.org/a?b", true],
	["See https://example.org/a", false],
	["e.g.", false],
	["3.14", false],
	["dana@example.org", false],
])("isLinkText(%j) is %s", (text, expected) => {
	expect(isLinkText(text)).toBe(expected);
});

test.each([
	["Example.org/a", "https://example.org/a"],
	["example.org:8443", "https://example.org:8443/"],
	["http://example.org/a#b", "https://example.org/a"],
	["http://office.local/a", "http://office.local/a"],
	["<https://example.org/a>.", "https://example.org/a"],
	["(https://example.org/Waiver_(law))", "https://example.org/Waiver_(law)"],
	["‘www.example.org’,", "https://www.example.org/"],
	["https://example.org/Harlow_Inc.", "https://example.org/Harlow_Inc."],
	["https://user:secret@example.org/", undefined],
	["mailto:dana@example.org", undefined],
])("findLinkUrl(%j) is %s", (text, expected) => {
	expect(findLinkUrl(text, "capture")).toBe(expected);
});
