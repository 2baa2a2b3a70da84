import { Transform } from "@tiptap/pm/transform";
import fc from "fast-check";
import { replacePassage } from "@/src/ai/passage/replace-passage";
import { resolveTargetRange } from "@/src/ai/passage/target-range";
import {
	createBlockquote,
	createBody,
	createBulletList,
	createCell,
	createCitation,
	createFootnote,
	createHardBreak,
	createHeading,
	createListItem,
	createMarkedText,
	createOrderedList,
	createParagraph,
	createTable,
} from "../../support/body-nodes";
import { extractRange } from "../../support/tagged-body";
import { applyMarkup, expectEqualBodies } from "./passage-fixture";

const BOLD = createMarkedText("bold", "bold");
const NOTE = createFootnote("A note.");
const CITATION = createCitation("p. 14");

test.each([
	[
		"a paragraph",
		createBody(createParagraph(BOLD, "« old »", BOLD)),
		createBody(createParagraph(BOLD, " New ", BOLD)),
	],
	[
		"a heading",
		createBody(createHeading("«Old»"), "Text"),
		createBody(createHeading("New"), "Text"),
	],
	["a quote", createBody(createBlockquote("O‸ld")), createBody(createBlockquote("New"))],
	[
		"a list item",
		createBody(createBulletList(createListItem("A"), createListItem("«Old»"))),
		createBody(createBulletList(createListItem("A"), createListItem("New"))),
	],
	[
		"a table cell",
		createBody(createTable(createCell("O‸ld"), createCell("B"))),
		createBody(createTable(createCell("New"), createCell("B"))),
	],
	["two paragraphs", createBody("A «old", "old» B"), createBody("A New B")],
	[
		"a paragraph and a heading",
		createBody("A «old", createHeading("old» B")),
		createBody("A New", createHeading(" B")),
	],
	[
		"a paragraph and a quote",
		createBody("«Old", createBlockquote("old» B")),
		createBody("New", createBlockquote(" B")),
	],
])("a rewrite in %s keeps the formatting around it", (_name, body, expectedBody) => {
	expectEqualBodies(applyMarkup(body, "New"), expectedBody);
});

test.each([
	["a quote", createBlockquote],
	[
		"a list item",
		(...blocks) => createBulletList(createListItem(...blocks), createListItem("Other")),
	],
	["a table cell", (...blocks) => createTable(createCell(...blocks), createCell("Other"))],
])("several blocks stay inside %s", (_name, wrapBlocks) => {
	expectEqualBodies(
		applyMarkup(createBody(wrapBlocks("«Old»")), "One\n\n- Two"),
		createBody(wrapBlocks("One", createBulletList(createListItem("Two")))),
	);
});

test("the rest of a heading stays a heading when the reply has two paragraphs", () => {
	expectEqualBodies(
		applyMarkup(createBody(createHeading("«Old» rest")), "One\n\nTwo"),
		createBody(createHeading("One Two rest")),
	);
});

test("prose replaces the whole list at the cursor", () => {
	const body = createBody(
		"Before",
		createBulletList(createListItem("A‸"), createListItem("B")),
		"After",
	);

	expectEqualBodies(applyMarkup(body, "Prose", "outline"), createBody("Before", "Prose", "After"));
});

test.each([
	["a list", ["«B»"], "- X\n- Y"],
	["a list", ["«B", "C»"], "- X\n- Y"],
	["prose", ["«B", "C»"], "X\n\nY"],
])("%s that replaces the items %j becomes items of the same list", (_name, itemTexts, markup) => {
	const createListBody = (texts) =>
		createBody(createOrderedList(...texts.map((text) => createListItem(text))));

	expectEqualBodies(
		applyMarkup(createListBody(["A", ...itemTexts, "D"]), markup),
		createListBody(["A", "X", "Y", "D"]),
	);
});

test.each([
	["at the cursor", createBody("One.‸ Two."), createBody("One. New. Two.")],
	["before a word", createBody("One. ‸Two."), createBody("One. New. Two.")],
	["after the word at the cursor", createBody("O‸ne. Two."), createBody("One. New. Two.")],
	[
		"after a sentence's footnote",
		createBody(createParagraph("One.‸", NOTE)),
		createBody(createParagraph("One.", NOTE, " New.")),
	],
	["after the selection", createBody("«One.»", "Two."), createBody("One. New.", "Two.")],
	["in an empty paragraph", createBody("One.", "‸"), createBody("One.", "New.")],
	[
		"below a heading",
		createBody(createHeading("Ti‸tle"), "Two."),
		createBody(createHeading("Title"), "New.", "Two."),
	],
	["at the end without a cursor", createBody("One.", "Two."), createBody("One.", "Two. New.")],
	[
		"after a final table",
		createBody(createTable(createCell("A"))),
		createBody(createTable(createCell("A")), "New."),
	],
])("Continue writes %s", (_name, body, expectedBody) => {
	expectEqualBodies(applyMarkup(body, "New.", "continue"), expectedBody);
});

test.each([
	[
		"a heading",
		createBody("One", createHeading("Ti‸tle"), "Two"),
		createBody("One", createHeading("Title"), "New"),
	],
	["an empty line", createBody("One", "‸", "Two"), createBody("New", createParagraph(), "Two")],
])("a cursor in %s takes the paragraph beside it", (_name, body, expectedBody) => {
	expectEqualBodies(applyMarkup(body, "New"), expectedBody);
});

test.each([
	["passageCrossesTable", createBody(createTable(createCell("«A"), createCell("B»")))],
	["passageCrossesTable", createBody("«A", createTable(createCell("B")), "C»")],
	["passageEmpty", createBody(" ‸")],
])("a rewrite is refused with %s", (code, body) => {
	expect(() => applyMarkup(body, "New")).toThrow(expect.objectContaining({ code }));
});

test("Markdown emphasis, headings and lists become formatting", () => {
	expectEqualBodies(
		applyMarkup(createBody("‸Old"), "## Title\n**bold** and _italic_\nNext\n\n1. A\n   - B"),
		createBody(
			createHeading("Title"),
			createParagraph(BOLD, " and ", createMarkedText("italic", "italic")),
			"Next",
			createOrderedList(createListItem("A", createBulletList(createListItem("B")))),
		),
	);
});

test.each([
	"if a <b and <b>c</b> &amp; d",
	"<script>alert(1)</script>",
	"[site](https://example.com) ![image](a.png) <https://example.com>",
	"[1]: Smith v Jones",
	"`code` ~~old~~ snake_case_name",
	"> quoted",
	"| a | b |",
	"5*3*2 and 2 * 3 * 4",
	"[***] paid [***]",
	"* * *",
	"An invented note.[^4]",
	"C:\\Users\\file",
])("%j stays text", (text) => {
	expectEqualBodies(applyMarkup(createBody("‸Old"), text), createBody(text));
});

test.each([
	["typed paragraph numbers", createBody("«12. The applicant was born.", "13. She moved.»")],
	["typed dashes", createBody("«- Bonjour, dit-il.", "# 4 was late.»")],
	[
		"a superscript",
		createBody(createParagraph("«4 × 10", createMarkedText("superscript", "9"), "/L»")),
	],
	[
		"an underline",
		createBody(createParagraph("«See ", createMarkedText("underline", "Smith "), "here»")),
	],
	[
		"bold that ends in a word",
		createBody(createParagraph("«A ", createMarkedText("bold", "Note:"), "text»")),
	],
	["typed asterisks", createBody("«A *typed* pair and \\_ and [^1]»")],
	["a line break", createBody(createParagraph("«One", createHardBreak(), "Two»"))],
	["equal citations", createBody(createParagraph("«One.", CITATION, " Two.", CITATION, NOTE, "»"))],
	[
		"blocks",
		createBody(
			createHeading("«Title"),
			createBlockquote("A", "B"),
			createBulletList(createListItem("C", createOrderedList(createListItem("D")))),
			"E»",
		),
	],
])("an unchanged rewrite keeps %s", (_name, body) => {
	expectEqualBodies(applyMarkup(body, null), extractRange(body).body);
});

test("a rewrite inherits a mark that covers the whole passage", () => {
	expectEqualBodies(
		applyMarkup(createBody(createParagraph(createMarkedText("italic", "An «old» word"))), "new"),
		createBody(createParagraph(createMarkedText("italic", "An new word"))),
	);
});

test.each([
	["drops", "Dr. Okafor objected twice. The date was firm. So it held."],
	["alters", "Dr. Okafor objected twice.[2] The date was firm.[1] So it held."],
	["repeats", "Dr. Okafor objected twice.[^2] The date was firm.[^1] So it held.[^1]"],
])("references follow their claims if the model %s the markers", (_name, markup) => {
	expectEqualBodies(
		applyMarkup(
			createBody(
				createParagraph("‸The date was clearly firm.", CITATION, " Dr. Okafor objected.", NOTE),
			),
			markup,
		),
		createBody(
			createParagraph(
				"Dr. Okafor objected twice.",
				NOTE,
				" The date was firm.",
				CITATION,
				" So it held.",
			),
		),
	);
});

test("any rewrite keeps the text outside the range and every reference", () => {
	const body = createBody(
		createHeading("Title"),
		createParagraph("One ", BOLD, NOTE, " two."),
		createOrderedList(
			createListItem("Three", createBulletList(createListItem("Four"), createListItem("Five"))),
			createListItem("Six"),
		),
		createBlockquote(createParagraph("Seven", CITATION), "Eight"),
		"Nine",
	);
	const position = fc.integer({ min: 0, max: body.content.size });
	const markup = fc.constantFrom("§", "§\n\n§", "## §", "- §\n- §", "§\n\n1. §", "- §\n\n§");
	const getText = (node, from, to) => node.textBetween(from, to, "", "†");
	fc.assert(
		fc.property(position, position, markup, (anchor, head, text) => {
			const selection = { from: Math.min(anchor, head), to: Math.max(anchor, head) };
			const range = resolveTargetRange(body, selection, "argue");
			const transform = new Transform(body);

			replacePassage(transform, range, text);

			const actualText = getText(transform.doc, 0, transform.doc.content.size);
			expect(actualText.match(/§/g)).toEqual(text.match(/§/g));
			expect(actualText.replace(/[§ ]/g, "")).toBe(
				[
					getText(body, 0, range.from),
					getText(body, range.from, range.to).replace(/[^†]/g, ""),
					getText(body, range.to, body.content.size),
				]
					.join("")
					.replaceAll(" ", ""),
			);
		}),
		{ numRuns: 1_000 },
	);
});
