import { Transform } from "@tiptap/pm/transform";
import fc from "fast-check";
import { readPassage } from "@/src/ai/passage/passage";
import { replacePassage } from "@/src/ai/passage/replace-passage";
import { serializeMarkup } from "@/src/ai/passage/serialize-markup";
import { resolveTargetRange } from "@/src/ai/passage/target-range";
import {
	blockquote,
	bulletList,
	cell,
	citation,
	doc,
	extractRange,
	footnote,
	hardBreak,
	heading,
	item,
	markedText,
	orderedList,
	paragraph,
	table,
} from "../../support/tagged-body";

const BOLD = markedText("bold", "bold");
const NOTE = footnote("A note.");
const CITATION = citation("p. 14");

function applyMarkup(taggedBody, markup, action = null) {
	const { body, range: selection } = extractRange(taggedBody);
	const range = resolveTargetRange(body, selection, action ?? "argue");
	const transform = new Transform(body);
	replacePassage(transform, range, markup ?? serializeMarkup(readPassage(body, range)));
	transform.doc.check();
	return transform.doc;
}

function expectEqualBodies(actualBody, expectedBody) {
	expect(actualBody.toString()).toBe(expectedBody.toString());
	expect(actualBody.toJSON()).toEqual(expectedBody.toJSON());
}

test.each([
	["a paragraph", doc(paragraph(BOLD, "« old »", BOLD)), doc(paragraph(BOLD, " New ", BOLD))],
	["a heading", doc(heading("«Old»"), "Text"), doc(heading("New"), "Text")],
	["a quote", doc(blockquote("O‸ld")), doc(blockquote("New"))],
	[
		"a list item",
		doc(bulletList(item("A"), item("«Old»"))),
		doc(bulletList(item("A"), item("New"))),
	],
	["a table cell", doc(table(cell("O‸ld"), cell("B"))), doc(table(cell("New"), cell("B")))],
	["two paragraphs", doc("A «old", "old» B"), doc("A New B")],
	["a paragraph and a heading", doc("A «old", heading("old» B")), doc("A New", heading(" B"))],
	["a paragraph and a quote", doc("«Old", blockquote("old» B")), doc("New", blockquote(" B"))],
])("a rewrite in %s keeps the formatting around it", (_name, body, expectedBody) => {
	expectEqualBodies(applyMarkup(body, "New"), expectedBody);
});

test.each([
	["a quote", blockquote],
	["a list item", (...blocks) => bulletList(item(...blocks), item("Other"))],
	["a table cell", (...blocks) => table(cell(...blocks), cell("Other"))],
])("several blocks stay inside %s", (_name, wrapBlocks) => {
	expectEqualBodies(
		applyMarkup(doc(wrapBlocks("«Old»")), "One\n\n- Two"),
		doc(wrapBlocks("One", bulletList(item("Two")))),
	);
});

test("the rest of a heading stays a heading when the reply has two paragraphs", () => {
	expectEqualBodies(
		applyMarkup(doc(heading("«Old» rest")), "One\n\nTwo"),
		doc(heading("One Two rest")),
	);
});

test("prose replaces the whole list at the cursor", () => {
	const body = doc("Before", bulletList(item("A‸"), item("B")), "After");

	expectEqualBodies(applyMarkup(body, "Prose", "outline"), doc("Before", "Prose", "After"));
});

test.each([
	["one item", [item("«B»")]],
	["two items", [item("«B"), item("C»")]],
])("a list in place of %s becomes items of the same list", (_name, items) => {
	expectEqualBodies(
		applyMarkup(doc(orderedList(item("A"), ...items, item("D"))), "- X\n- Y"),
		doc(orderedList(item("A"), item("X"), item("Y"), item("D"))),
	);
});

test("prose in place of some items does not split their list", () => {
	expectEqualBodies(
		applyMarkup(doc(orderedList(item("A"), item("«B"), item("C»"), item("D"))), "X\n\nY"),
		doc(orderedList(item("A"), item("X"), item("Y"), item("D"))),
	);
});

test.each([
	["at the cursor", doc("One.‸ Two."), doc("One. New. Two.")],
	["before a word", doc("One. ‸Two."), doc("One. New. Two.")],
	["after the word at the cursor", doc("O‸ne. Two."), doc("One. New. Two.")],
	[
		"after a sentence's footnote",
		doc(paragraph("One.‸", NOTE)),
		doc(paragraph("One.", NOTE, " New.")),
	],
	["after the selection", doc("«One.»", "Two."), doc("One. New.", "Two.")],
	["in an empty paragraph", doc("One.", "‸"), doc("One.", "New.")],
	["below a heading", doc(heading("Ti‸tle"), "Two."), doc(heading("Title"), "New.", "Two.")],
	["at the end without a cursor", doc("One.", "Two."), doc("One.", "Two. New.")],
	["after a final table", doc(table(cell("A"))), doc(table(cell("A")), "New.")],
])("Continue writes %s", (_name, body, expectedBody) => {
	expectEqualBodies(applyMarkup(body, "New.", "continue"), expectedBody);
});

test.each([
	["a heading", doc("One", heading("Ti‸tle"), "Two"), doc("One", heading("Title"), "New")],
	["an empty line", doc("One", "‸", "Two"), doc("New", paragraph(), "Two")],
])("a cursor in %s takes the paragraph beside it", (_name, body, expectedBody) => {
	expectEqualBodies(applyMarkup(body, "New"), expectedBody);
});

test.each([
	["passageCrossesTable", doc(table(cell("«A"), cell("B»")))],
	["passageCrossesTable", doc("«A", table(cell("B")), "C»")],
	["passageEmpty", doc(" ‸")],
])("a rewrite is refused with %s", (code, body) => {
	expect(() => applyMarkup(body, "New")).toThrow(expect.objectContaining({ code }));
});

test("Markdown emphasis, headings and lists become formatting", () => {
	expectEqualBodies(
		applyMarkup(doc("‸Old"), "## Title\n**bold** and _italic_\nNext\n\n1. A\n   - B"),
		doc(
			heading("Title"),
			paragraph(BOLD, " and ", markedText("italic", "italic")),
			"Next",
			orderedList(item("A", bulletList(item("B")))),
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
	expectEqualBodies(applyMarkup(doc("‸Old"), text), doc(text));
});

test.each([
	["typed paragraph numbers", doc("«12. The applicant was born.", "13. She moved.»")],
	["typed dashes", doc("«- Bonjour, dit-il.", "# 4 was late.»")],
	["a superscript", doc(paragraph("«4 × 10", markedText("superscript", "9"), "/L»"))],
	["an underline", doc(paragraph("«See ", markedText("underline", "Smith "), "here»"))],
	["bold that ends in a word", doc(paragraph("«A ", markedText("bold", "Note:"), "text»"))],
	["typed asterisks", doc("«A *typed* pair and \\_ and [^1]»")],
	["a line break", doc(paragraph("«One", hardBreak(), "Two»"))],
	["equal citations", doc(paragraph("«One.", CITATION, " Two.", CITATION, NOTE, "»"))],
	[
		"blocks",
		doc(
			heading("«Title"),
			blockquote("A", "B"),
			bulletList(item("C", orderedList(item("D")))),
			"E»",
		),
	],
])("an unchanged rewrite keeps %s", (_name, body) => {
	expectEqualBodies(applyMarkup(body, null), extractRange(body).body);
});

test("a rewrite inherits a mark that covers the whole passage", () => {
	expectEqualBodies(
		applyMarkup(doc(paragraph(markedText("italic", "An «old» word"))), "new"),
		doc(paragraph(markedText("italic", "An new word"))),
	);
});

test.each([
	["drops", "Dr. Okafor objected twice. The date was firm. So it held."],
	["alters", "Dr. Okafor objected twice.[2] The date was firm.[1] So it held."],
	["repeats", "Dr. Okafor objected twice.[^2] The date was firm.[^1] So it held.[^1]"],
])("references follow their claims if the model %s the markers", (_name, markup) => {
	expectEqualBodies(
		applyMarkup(
			doc(paragraph("‸The date was clearly firm.", CITATION, " Dr. Okafor objected.", NOTE)),
			markup,
		),
		doc(
			paragraph(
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
	const body = doc(
		heading("Title"),
		paragraph("One ", BOLD, NOTE, " two."),
		orderedList(item("Three", bulletList(item("Four"), item("Five"))), item("Six")),
		blockquote(paragraph("Seven", CITATION), "Eight"),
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
