import { getPlainText } from "@/src/documents/body";
import { createCell, createTableFromRows } from "@/test/support/body-nodes";
import { convertWord, createParagraphXml, createRunXml, createStyleXml } from "./word-builders";

const STYLES = [
	createStyleXml("berschrift1", "heading 1", "<w:rPr><w:b/></w:rPr>"),
	createStyleXml("Titre2", "Titre 2", '<w:pPr><w:outlineLvl w:val="1"/></w:pPr>'),
	createStyleXml("Point", "Point", '<w:basedOn w:val="Titre2"/>'),
	createStyleXml(
		"Contents",
		"TOC Heading",
		'<w:basedOn w:val="Titre2"/><w:pPr><w:outlineLvl w:val="9"/></w:pPr>',
	),
	createStyleXml("Cycle", "Cycle", '<w:basedOn w:val="Cycle"/>'),
	createStyleXml("CaseName", "Case name", "<w:rPr><w:i/></w:rPr>"),
].join("");

function createDelimiterXml(type) {
	return `<w:r><w:fldChar w:fldCharType="${type}"/></w:r>`;
}

function createFieldXml(instruction, result, nestedXml = "") {
	const resultXml = result ? createDelimiterXml("separate") + createRunXml(result) : "";
	return `${createDelimiterXml("begin")}<w:r><w:instrText>${instruction}</w:instrText></w:r>
		${nestedXml}${resultXml}${createDelimiterXml("end")}`;
}

function createRowXml(texts, properties = "") {
	const cells = texts.map((text) => `<w:tc>${createParagraphXml(text)}</w:tc>`);
	return `<w:tr><w:trPr>${properties}</w:trPr>${cells.join("")}</w:tr>`;
}

test.each([
	['<w:pStyle w:val="berschrift1"/>', 1],
	['<w:pStyle w:val="Titre2"/>', 2],
	['<w:pStyle w:val="Point"/>', 2],
	['<w:outlineLvl w:val="7"/>', 6],
	['<w:pStyle w:val="Contents"/>', undefined],
	['<w:pStyle w:val="Cycle"/>', undefined],
])("a paragraph with %s has the heading level %s", async (properties, expectedLevel) => {
	const { body } = await convertWord(createParagraphXml("Facts", properties), { styles: STYLES });

	expect(body.child(0).attrs.level).toBe(expectedLevel);
});

test.each([
	['<w:b/><w:u w:val="double"/><w:dstrike/>', ["bold", "underline", "strike"]],
	['<w:vertAlign w:val="subscript"/>', ["subscript"]],
	['<w:b w:val="0"/><w:u w:val="none"/>', []],
	['<w:rStyle w:val="CaseName"/>', ["italic"]],
	['<w:rStyle w:val="CaseName"/><w:i w:val="false"/>', []],
	["<w:bCs/><w:rtl/>", ["bold"]],
])("a run with %s has the marks %j", async (properties, expectedMarks) => {
	const { body } = await convertWord(createParagraphXml(createRunXml("x", properties)), {
		styles: STYLES,
	});

	expect(body.nodeAt(1).marks.map(({ type }) => type.name)).toEqual(expectedMarks);
});

const TEXT_BOX_XML = `<w:pict><w:txbxContent>${createParagraphXml("boxed")}</w:txbxContent></w:pict>`;

describe.each([
	["an insertion", `<w:ins>${createRunXml("new")}</w:ins>`, "new", { trackedChange: 1 }],
	["a deletion", "<w:del><w:r><w:delText>old</w:delText></w:r></w:del>", "", { trackedChange: 1 }],
	[
		"a move",
		`<w:moveFrom>${createRunXml("x")}</w:moveFrom><w:moveTo>${createRunXml("x")}</w:moveTo>`,
		"x",
		{ trackedChange: 1 },
	],
	["a cross-reference", createFieldXml("REF _Ref1 \\r", "4.2"), "4.2", { field: 1 }],
	[
		"a nested field",
		createFieldXml("IF", "she", createFieldXml("MERGEFIELD Sex", "F")),
		"she",
		{ field: 1 },
	],
	[
		"a simple field",
		`<w:fldSimple w:instr="DATE">${createRunXml("3 May")}</w:fldSimple>`,
		"3 May",
		{ field: 1 },
	],
	["an index entry", createFieldXml('XE "Notice"'), "", { emptyField: 1 }],
	[
		"a link field",
		createFieldXml('HYPERLINK "https://example.org"', "rules"),
		"rules",
		{ linkUrl: 1 },
	],
	[
		"a check box",
		`<w:r><w:fldChar w:fldCharType="begin"><w:ffData><w:checkBox><w:checked/></w:checkBox></w:ffData></w:fldChar></w:r>${createDelimiterXml("end")}`,
		"☒",
		{ field: 1 },
	],
	[
		"a content control",
		`<w:sdt><w:sdtPr/><w:sdtContent>${createRunXml("Ms Vance")}</w:sdtContent></w:sdt>`,
		"Ms Vance",
		{},
	],
	[
		"a phonetic guide",
		`<w:r><w:ruby><w:rubyPr/><w:rt>${createRunXml("かん")}</w:rt><w:rubyBase>${createRunXml("漢")}</w:rubyBase></w:ruby></w:r>`,
		"漢(かん)",
		{},
	],
	["a symbol", '<w:r><w:sym w:font="Symbol" w:char="F06D"/></w:r>', "μ", {}],
	["hidden text", createRunXml("drafting note", "<w:vanish/>"), "", { hiddenText: 1 }],
	["an equation", "<m:oMath><m:r><m:t>12</m:t></m:r></m:oMath>", "[equation]", { equation: 1 }],
	["a drawing", "<w:r><w:drawing/></w:r>", "", { image: 1 }],
	["an object", "<w:r><w:object/></w:r>", "", { embeddedFile: 1 }],
	[
		"a text box stored twice",
		`<mc:AlternateContent><mc:Choice>${TEXT_BOX_XML}</mc:Choice><mc:Fallback>${TEXT_BOX_XML}</mc:Fallback></mc:AlternateContent>`,
		"\nboxed",
		{ textBox: 1 },
	],
])("%s", (_name, xml, expectedText, expectedCounts) => {
	const bodyXml = createParagraphXml(createRunXml("See ") + xml);

	test("becomes its visible text", async () => {
		expect(getPlainText((await convertWord(bodyXml)).body)).toBe(`See ${expectedText}`);
	});

	test("reports what was omitted or converted", async () => {
		expect((await convertWord(bodyXml)).noticeCounts).toEqual({ ...expectedCounts, pageLayout: 1 });
	});
});

test("text in the Symbol font becomes the characters that it shows", async () => {
	const runs =
		createRunXml("50 ") + createRunXml("m", '<w:rFonts w:ascii="Symbol"/>') + createRunXml("g");

	const { body } = await convertWord(createParagraphXml(runs));

	expect(getPlainText(body)).toBe("50 μg");
});

test.each([
	["single", "horizontalRule"],
	["none", "paragraph"],
	["nil", "paragraph"],
])("an empty paragraph with the bottom border %s is a %s", async (border, expectedTypeName) => {
	const { body } = await convertWord(
		createParagraphXml("Facts") +
			createParagraphXml("", `<w:pBdr><w:bottom w:val="${border}"/></w:pBdr>`),
	);

	expect(body.child(1).type.name).toBe(expectedTypeName);
});

test("an equation between paragraphs leaves a placeholder", async () => {
	const { body } = await convertWord(`${createParagraphXml("Dose:")}<m:oMath/>`);

	expect(getPlainText(body)).toBe("Dose:\n[equation]");
});

test("a reference to a missing footnote is reported", async () => {
	const { noticeCounts } = await convertWord(
		createParagraphXml(`${createRunXml("x")}<w:r><w:footnoteReference w:id="7"/></w:r>`),
	);

	expect(noticeCounts.missingNote).toBe(1);
});

test("a deleted paragraph mark joins two paragraphs", async () => {
	const { body } = await convertWord(
		createParagraphXml("One ", "<w:rPr><w:del/></w:rPr>") + createParagraphXml("sentence."),
	);

	expect(getPlainText(body)).toBe("One sentence.");
});

test("a field without an end fails instead of hiding the text after it", async () => {
	const bodyXml = ["First", createDelimiterXml("begin"), "Last"].map((content) =>
		createParagraphXml(content),
	);

	await expect(convertWord(bodyXml.join(""))).rejects.toMatchObject({ code: "importDamaged" });
});

test("a deleted table row is removed", async () => {
	const { body } = await convertWord(
		`<w:tbl>${createRowXml(["old"], "<w:del/>")}${createRowXml(["new"])}</w:tbl>`,
	);

	expect(body.child(0).toJSON()).toEqual(createTableFromRows([createCell("new")]).toJSON());
});

test("a short row is padded so that its cells stay in their columns", async () => {
	const { body } = await convertWord(
		`<w:tbl>${createRowXml(["a", "b", "c"])}${createRowXml(["d"], '<w:gridBefore w:val="1"/>')}</w:tbl>`,
	);

	expect(
		body
			.child(0)
			.child(1)
			.children.map((cell) => cell.textContent),
	).toEqual(["", "d", ""]);
});
