import { strFromU8, unzipSync } from "fflate";
import mammoth from "mammoth";
import { PAGE_LAYOUTS } from "@/src/documents/formats/page-layouts";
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
import { writeDocx } from "@/test/support/write-docx";

function createDocx(blocks, layout = PAGE_LAYOUTS.A4) {
	return writeDocx(createBody(...blocks), layout);
}

function readPart(docx, path) {
	return strFromU8(unzipSync(docx)[path]);
}

async function readWithMammoth(...blocks) {
	return (await mammoth.convertToHtml({ buffer: await createDocx(blocks) })).value;
}

test.each([
	["<h2>Facts</h2>", createNodeWithAttributes("heading", { level: 2 }, "Facts")],
	[
		"<p><strong><em>A</em></strong><sup>2</sup></p>",
		createParagraph(createText("A", "bold", "italic"), createText("2", "superscript")),
	],
	["<p>&lt;/w:t&gt; &amp;amp;</p>", createParagraph("</w:t> &amp;")],
	[
		"<ol><li>A<ul><li>B</li></ul></li></ol>",
		createNodeWithAttributes(
			"orderedList",
			null,
			createListItem("A", createNodeWithAttributes("bulletList", null, createListItem("B"))),
		),
	],
	[
		'<table><tr><td colspan="2" rowspan="2"><p>A</p></td><td><p>B</p></td></tr><tr><td><p>C</p></td></tr></table>',
		createTableFromRows(
			[createCellWithAttributes("A", { colspan: 2, rowspan: 2 }), createCell("B")],
			[createCell("C")],
		),
	],
])("an independent reader finds %s", async (expectedHtml, block) => {
	expect(await readWithMammoth(block)).toBe(expectedHtml);
});

test("footnotes and citations are Word footnotes, in order", async () => {
	const html = await readWithMammoth(
		createParagraph("A", createFootnote("Ibid.", "italic"), createCitationWithDetails()),
	);

	expect(html).toMatch(
		/<li id="footnote-1">.*<em>Ibid.<\/em>.*<li id="footnote-2">.*Supply agreement/,
	);
});

test("a list keeps its start and its number format", async () => {
	const docx = await createDocx([
		createNodeWithAttributes("orderedList", { start: 4, type: "a" }, createListItem("A")),
	]);

	expect(readPart(docx, "word/numbering.xml")).toContain(
		'<w:start w:val="4"/><w:numFmt w:val="lowerLetter"/>',
	);
});

test("a paragraph that starts in Hebrew is right-to-left", async () => {
	const docx = await createDocx([createParagraph("שלום")]);

	expect(readPart(docx, "word/document.xml")).toMatch(/<w:bidi\/>.*<w:rtl\/>/);
});

test("a control character, which XML forbids, is not written", async () => {
	const docx = await createDocx([createParagraph("A\u0001B")]);

	expect(readPart(docx, "word/document.xml")).not.toContain("\u0001");
});

test.each([
	["A4", 'w:w="11906" w:h="16838"'],
	["Letter", 'w:w="12240" w:h="15840"'],
])("the page size is %s", async (paperSize, expectedAttributes) => {
	const docx = await createDocx([createParagraph("A")], PAGE_LAYOUTS[paperSize]);

	expect(readPart(docx, "word/document.xml")).toContain(expectedAttributes);
});

test("the footer has a page number field", async () => {
	expect(readPart(await createDocx([createParagraph("A")]), "word/footer1.xml")).toContain(
		">PAGE<",
	);
});

test("the core properties have no author or date", async () => {
	const docx = await createDocx([createParagraph("A")]);

	expect(readPart(docx, "docProps/core.xml")).not.toMatch(/creator|lastModifiedBy|dcterms/);
});

test("a ZIP entry does not hold the time of the export", async () => {
	const docx = await createDocx([createParagraph("A")]);
	const zipEntryYear = 1980 + (docx.readUInt16LE(12) >> 9);

	expect(zipEntryYear).toBe(1980);
});
