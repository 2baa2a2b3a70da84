import fc from "fast-check";
import { fromMarkdown } from "mdast-util-from-markdown";
import { gfmFromMarkdown } from "mdast-util-gfm";
import { gfm } from "micromark-extension-gfm";
import { writeMarkdown } from "@/src/documents/formats/markdown-writer";
import {
	createBody,
	createCell,
	createCellWithAttributes,
	createCitationWithDetails,
	createFootnote,
	createListItem,
	createNodeWithAttributes,
	createParagraph,
	createTableFromRows,
	createText,
} from "@/test/support/body-nodes";

function writeBlocks(...blocks) {
	return writeMarkdown(createBody(...blocks)).trimEnd();
}

function collectText(node) {
	return node.type === "text" ? node.value : (node.children ?? []).map(collectText).join("");
}

function parseText(markdown) {
	return collectText(
		fromMarkdown(markdown, { extensions: [gfm()], mdastExtensions: [gfmFromMarkdown()] }),
	);
}

test.each([
	["## Facts", createNodeWithAttributes("heading", { level: 2 }, "Facts")],
	["> Quoted", createNodeWithAttributes("blockquote", null, createParagraph("Quoted"))],
	[
		"4. A\n5. B",
		createNodeWithAttributes("orderedList", { start: 4 }, createListItem("A"), createListItem("B")),
	],
	[
		"A\\\nB<br>",
		createParagraph(
			"A",
			createNodeWithAttributes("hardBreak"),
			"B",
			createNodeWithAttributes("hardBreak"),
		),
	],
	[
		"**A *B* C**",
		createParagraph(
			createText("A ", "bold"),
			createText("B", "bold", "italic"),
			createText(" C", "bold"),
		),
	],
	["<strong>Held: </strong>yes", createParagraph(createText("Held: ", "bold"), "yes")],
	["H<sub>2</sub>O", createParagraph("H", createText("2", "subscript"), "O")],
])("writes %j", (expectedMarkdown, block) => {
	expect(writeBlocks(block)).toBe(expectedMarkdown);
});

test("footnotes and citations share one numbering", () => {
	const paragraph = createParagraph(
		"A",
		createFootnote("Ibid.", "italic"),
		" B",
		createCitationWithDetails(),
	);

	expect(writeBlocks(paragraph)).toBe(
		"A[^1] B[^2]\n\n[^1]: *Ibid.*\n\n[^2]: R. Vance, Supply agreement, Exhibit 3, 2024, p. 14",
	);
});

test("a colon after a leading footnote stays in the paragraph", () => {
	expect(writeBlocks(createParagraph(createFootnote("N"), ": text"))).toMatch("[^1]\\: text");
});

test("cells stay in their columns beside a merged cell", () => {
	const table = createTableFromRows(
		[createCellWithAttributes("H", { colspan: 2 }, "tableHeader")],
		[createCellWithAttributes("A", { rowspan: 2 }), createCell("B|C")],
		[createCell("D")],
	);

	expect(writeBlocks(table)).toBe("| H | |\n| - | - |\n| A | B\\|C |\n| | D |");
});

test("a table without a header row gets an empty one", () => {
	expect(writeBlocks(createTableFromRows([createCell("A")]))).toBe("| |\n| - |\n| A |");
});

test("formatted text with Markdown syntax in it parses back to the same characters", () => {
	const unit = fc.constantFrom(
		..."ab1 .:!*_~`#>-+=|\\[]()^<&;é“🙂",
		"&amp;",
		"<b>",
		"[^1]",
		"www.a.b",
	);
	const run = fc
		.tuple(
			fc.string({ unit, minLength: 1, maxLength: 4 }),
			fc.subarray(["bold", "italic", "strike", "underline"]),
		)
		.map(([text, markNames]) => createText(text, ...markNames));

	fc.assert(
		fc.property(fc.array(run, { minLength: 1, maxLength: 5 }), (runs) => {
			const paragraph = createParagraph(...runs);
			expect(parseText(writeBlocks(paragraph))).toBe(paragraph.textContent);
		}),
		{ seed: 4, numRuns: 200 },
	);
});
