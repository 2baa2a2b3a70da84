import fc from "fast-check";
import { createBodyFromText } from "@/src/documents/body";
import { compareBodies } from "@/src/documents/version-comparison";
import { createArbitraryBody } from "../support/arbitrary-body";
import {
	createBoldText,
	createFootnote,
	createNode,
	createParagraphBody,
} from "../support/version-fixtures";

function compareTexts(before, after) {
	return compareBodies(createBodyFromText(before), createBodyFromText(after));
}

test("equal bodies have no rows", () => {
	expect(compareTexts("Same", "Same")).toEqual([]);
});

test("unchanged paragraphs collapse, except those beside a change", () => {
	const rows = compareTexts("a\nb\nc\nold\nd\ne", "a\nb\nc\nnew\nd\ne");

	expect(rows.map(({ kind }) => kind)).toEqual([
		"collapsed",
		"unchanged",
		"edited",
		"unchanged",
		"unchanged",
	]);
});

test.each([
	["bold text", createNode("paragraph", createBoldText("Late"))],
	["a heading", createNode("heading", "Late")],
	["a quotation", createNode("blockquote", createNode("paragraph", "Late"))],
])("a paragraph that became %s is reformatted", (_name, block) => {
	const after = createNode("doc", createNode("paragraph", "New"), block);

	expect(compareBodies(createParagraphBody("Late"), after).map(({ kind }) => kind)).toEqual([
		"edited",
		"reformatted",
	]);
});

test("an edit to a footnote is a change of words", () => {
	const [row] = compareBodies(
		createParagraphBody("Late.", createFootnote("Clause 4")),
		createParagraphBody("Late.", createFootnote("Clause 9")),
	);

	expect(row.segments).toContainEqual({ kind: "inserted", text: "9" });
});

test("a split paragraph shows its new break", () => {
	const [row] = compareTexts("One. Two.", "One. \nTwo.");

	expect(row.segments.at(-1)).toEqual({ kind: "inserted", text: "¶" });
});

test("appending any blocks gives an edited row", () => {
	fc.assert(
		fc.property(createArbitraryBody(), createArbitraryBody(), (before, addition) => {
			const after = createNode("doc", ...before.children, ...addition.children);

			expect(compareBodies(before, after).map(({ kind }) => kind)).toContain("edited");
		}),
		{ seed: 1 },
	);
});
