import { layOutBody } from "@/src/documents/version-layout";
import { createFootnote, createNode, createParagraphBody } from "../support/version-fixtures";

const createItem = (text, ...blocks) =>
	createNode("listItem", createNode("paragraph", text), ...blocks);

test("each item of a nested list has its depth and marker", () => {
	const list = createNode(
		"orderedList",
		createItem("a", createNode("bulletList", createItem("b"))),
		createItem("c"),
	);

	expect(layOutBody(createNode("doc", list))).toMatchObject([
		{ listDepth: 1, listMarker: "1." },
		{ listDepth: 2, listMarker: "•" },
		{ listDepth: 1, listMarker: "2." },
	]);
});

test("each table row is a block of its own", () => {
	const row = createNode("tableRow", createNode("tableCell", createNode("paragraph", "a")));

	expect(layOutBody(createNode("doc", createNode("table", row, row)))).toMatchObject([
		{ content: { type: "tableRow", isLast: false } },
		{ content: { type: "tableRow", isLast: true } },
	]);
});

test("footnotes are numbered through the document", () => {
	const paragraph = createNode("paragraph", "Late.", createFootnote("Ibid."));

	const blocks = layOutBody(createNode("doc", paragraph, paragraph));

	expect(blocks.map(({ content }) => content.footnotes[0].number)).toEqual([1, 2]);
});

test.each([
	["1. שלום", true],
	["Say שלום", false],
])("the direction of %s follows its first letter", (text, isRightToLeft) => {
	expect(layOutBody(createParagraphBody(text))).toMatchObject([{ content: { isRightToLeft } }]);
});
