import { getPlainText } from "@/src/documents/body";
import { listFootnoteTexts } from "@/src/documents/formats/footnotes";
import { convertFile } from "./convert-file";

function convertMarkdown(markdown) {
	return convertFile("Notes.md", markdown);
}

describe.each([
	["wrapped\nline", "wrapped line", {}],
	["Run `a < b`.", "Run a < b.", { code: 1 }],
	["```js\none\n  two\n```", "one\n  two", { code: 1 }],
	["See [the rules](https://example.org).", "See the rules.", { linkUrl: 1 }],
	["See [the rules][1].\n\n[1]: https://example.org", "See the rules.", { linkUrl: 1 }],
	["See www.example.org or a@example.org", "See www.example.org or a@example.org", {}],
	["![Site plan](plan.png)", "Site plan", { image: 1 }],
	["---\ntitle: Brief\n---\n\nFacts", "title: Brief\nFacts", { frontMatter: 1 }],
	["- [x] Serve\n- [ ] File", "☒ Serve\n☐ File", {}],
	[
		'<div align="center">\n<p>Marsh &amp; Co</p><p>Leeds</p>\n</div>',
		"Marsh & Co\nLeeds",
		{ html: 3 },
	],
	["Leeds<div>York</div>Hull", "Leeds York Hull", { html: 1 }],
	["<pre>\nQ. When?\nA.  May &amp; June.\n</pre>", "Q. When?\nA.  May & June.", { html: 1 }],
	["Facts<!-- private -->", "Facts", { comment: 1 }],
	["Dear <client name> of <address>", "Dear <client name> of <address>", {}],
	["if a <b and c> d", "if a <b and c> d", {}],
	["[Witness]: Yes.", "[Witness]: Yes.", {}],
	["~5~ days", "~5~ days", {}],
	["| a |\n|---|\n| b | c |", "a\n\nb\nc", {}],
	["[^1]: Unused\n\nFacts", "Facts\nUnused", { unreferencedNote: 1 }],
	["Facts[^1]\n\n[^1]: One\n[^1]: Two", "Facts\nTwo", { unreferencedNote: 1 }],
])("%j", (markdown, expectedText, expectedCounts) => {
	test("keeps its words", async () => {
		expect(getPlainText((await convertMarkdown(markdown)).body)).toBe(expectedText);
	});

	test("reports what was omitted or converted", async () => {
		expect((await convertMarkdown(markdown)).noticeCounts).toEqual(expectedCounts);
	});
});

test.each([
	["[^a]: One\n\n    Two", "One\nTwo"],
	["[^a]: Cases:\n\n    3. Marsh", "Cases:\n3. Marsh"],
	["[^a]: See itself[^a]", "See itself[^a]"],
])("the footnote %j reads %j", async (definition, expectedText) => {
	const { body } = await convertMarkdown(`Facts[^a]\n\n${definition}`);

	expect(listFootnoteTexts(body)).toEqual([expectedText]);
});

test.each([
	["1. a\n1. b\n1. c", [1]],
	["4. a\n5. b\n7. c", [4, 7]],
])("the items %j form lists that start at %j", async (markdown, expectedStarts) => {
	const { body } = await convertMarkdown(markdown);

	expect(body.children.map(({ attrs }) => attrs.start)).toEqual(expectedStarts);
});
