import { getPlainText } from "@/src/documents/body";
import {
	createBody,
	createListItem,
	createNodeWithAttributes,
	createParagraph,
} from "@/test/support/body-nodes";
import { convertWord, createParagraphXml, createStyleXml } from "./word-builders";

function createLevelXml(index, format, text, { start = 1, extraXml = "" } = {}) {
	return `<w:lvl w:ilvl="${index}"><w:start w:val="${start}"/><w:numFmt w:val="${format}"/>${extraXml}
		<w:lvlText w:val="${text}"/><w:pPr><w:ind w:left="${720 * (index + 1)}"/></w:pPr></w:lvl>`;
}

/** Lists 1 and 2 share one definition, and list 3 restarts it. */
function createNumberingXml(...levels) {
	return `<w:abstractNum w:abstractNumId="0">${levels.join("")}</w:abstractNum>
		<w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>
		<w:num w:numId="2"><w:abstractNumId w:val="0"/></w:num>
		<w:num w:numId="3"><w:abstractNumId w:val="0"/>
			<w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride></w:num>`;
}

function createItemXml(levelIndex, listId = 1) {
	return createParagraphXml(
		"x",
		`<w:numPr><w:ilvl w:val="${levelIndex}"/><w:numId w:val="${listId}"/></w:numPr>`,
	);
}

function createItemsXml(...levelIndexes) {
	return levelIndexes.map((levelIndex) => createItemXml(levelIndex)).join("");
}

async function readLabels(bodyXml, ...levels) {
	const { body } = await convertWord(bodyXml, { numbering: createNumberingXml(...levels) });
	return body.children.map((block) => block.textContent.replace(/ x$/, ""));
}

const LEGAL_LEVELS = [
	createLevelXml(0, "decimal", "%1"),
	createLevelXml(1, "decimal", "%1.%2"),
	createLevelXml(2, "lowerLetter", "%1.%2(%3)"),
];
const SIMPLE_PARTS = {
	numbering: createNumberingXml(
		createLevelXml(0, "decimal", "%1."),
		createLevelXml(1, "lowerRoman", "%2."),
	),
};

test("a legal number restarts under each higher level", async () => {
	const labels = await readLabels(createItemsXml(0, 1, 2, 2, 1, 2, 0, 1), ...LEGAL_LEVELS);

	expect(labels).toEqual(["1", "1.1", "1.1(a)", "1.1(b)", "1.2", "1.2(a)", "2", "2.1"]);
});

test("a skipped level consumes its first number", async () => {
	expect(await readLabels(createItemsXml(0, 2, 1), ...LEGAL_LEVELS)).toEqual([
		"1",
		"1.1(a)",
		"1.2",
	]);
});

test("lists with one definition continue each other unless one overrides its start", async () => {
	const bodyXml = [1, 2, 3, 3, 1].map((listId) => createItemXml(0, listId)).join("");

	expect(await readLabels(bodyXml, ...LEGAL_LEVELS)).toEqual(["1", "2", "1", "2", "3"]);
});

test("a level that never restarts continues under the next heading", async () => {
	const level = createLevelXml(1, "decimal", "[%2]", { extraXml: '<w:lvlRestart w:val="0"/>' });

	expect(await readLabels(createItemsXml(0, 1, 0, 1), LEGAL_LEVELS[0], level)).toEqual([
		"1",
		"[1]",
		"2",
		"[2]",
	]);
});

test("a legal-style level shows a Roman parent in digits", async () => {
	const labels = await readLabels(
		createItemsXml(0, 1),
		createLevelXml(0, "upperRoman", "Article %1", { start: 4 }),
		createLevelXml(1, "decimalZero", "Section %1.%2", { extraXml: "<w:isLgl/>" }),
	);

	expect(labels).toEqual(["Article IV", "Section 4.01"]);
});

test.each([
	["lowerLetter", 28, "bb"],
	["lowerRoman", 1994, "mcmxciv"],
	["ordinal", 112, "112th"],
	["ordinal", 23, "23rd"],
	["cardinalText", 142, "One hundred forty-two"],
	["ordinalText", 4, "Fourth"],
	["ordinalText", 12, "Twelfth"],
	["ordinalText", 20, "Twentieth"],
	["ordinalText", 21, "Twenty-first"],
])("the format %s shows %d as %s", async (format, start, expectedLabel) => {
	expect(await readLabels(createItemXml(0), createLevelXml(0, format, "%1", { start }))).toEqual([
		expectedLabel,
	]);
});

test("a number in an unsupported format is reported", async () => {
	const numbering = createNumberingXml(createLevelXml(0, "aiueo", "%1."));

	const { noticeCounts } = await convertWord(createItemXml(0), { numbering });

	expect(noticeCounts).toMatchObject({ fixedNumber: 1, numberFormat: 1 });
});

test("a deleted paragraph takes no number", async () => {
	const deletedXml = createParagraphXml(
		"<w:del><w:r><w:delText>Withdrawn</w:delText></w:r></w:del>",
		'<w:numPr><w:numId w:val="1"/></w:numPr><w:rPr><w:del/></w:rPr>',
	);

	expect(await readLabels(deletedXml + createItemXml(0), ...LEGAL_LEVELS)).toEqual(["1"]);
});

test("a heading takes the number of the level that names its style", async () => {
	const { body } = await convertWord(createParagraphXml("Facts", '<w:pStyle w:val="H2"/>'), {
		styles: createStyleXml(
			"H2",
			"heading 2",
			'<w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr>',
		),
		numbering: createNumberingXml(
			LEGAL_LEVELS[0],
			createLevelXml(1, "upperLetter", "%2.", { extraXml: '<w:pStyle w:val="H2"/>' }),
		),
	});

	expect(body.toString()).toBe('doc(heading("A. Facts"))');
});

test("a list takes its levels from a linked list style", async () => {
	const { body } = await convertWord(createItemXml(1, 4), {
		styles: createStyleXml(
			"Clauses",
			"Clauses",
			'<w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr>',
		),
		numbering: `${createNumberingXml(...LEGAL_LEVELS)}
			<w:abstractNum w:abstractNumId="1"><w:numStyleLink w:val="Clauses"/></w:abstractNum>
			<w:num w:numId="4"><w:abstractNumId w:val="1"/></w:num>`,
	});

	expect(getPlainText(body)).toBe("1.1 x");
});

test("numbers that the editor can show become nested lists", async () => {
	const { body } = await convertWord(createItemsXml(0, 1, 0), SIMPLE_PARTS);

	const innerList = createNodeWithAttributes("orderedList", { type: "i" }, createListItem("x"));
	const expectedList = createNodeWithAttributes(
		"orderedList",
		null,
		createListItem("x", innerList),
		createListItem("x"),
	);
	expect(body.toJSON()).toEqual(createBody(expectedList).toJSON());
});

test("a list continues its numbers after an interruption", async () => {
	const { body } = await convertWord(
		createItemsXml(0, 0) + createParagraphXml("Aside") + createItemXml(0),
		SIMPLE_PARTS,
	);

	expect(body.children.map(({ attrs }) => attrs.start)).toEqual([1, undefined, 3]);
});

test("an indented paragraph stays in its list item", async () => {
	const { body } = await convertWord(
		createItemXml(0) + createParagraphXml("More", '<w:ind w:left="720"/>'),
		SIMPLE_PARTS,
	);

	expect(body.child(0).child(0).toJSON()).toEqual(
		createListItem("x", createParagraph("More")).toJSON(),
	);
});
