import { bodySchema } from "@/src/documents/schema/body-schema";
import { layOutBody } from "@/src/documents/version-layout";
import { createFootnote, createNode, createParagraphBody } from "../support/body-nodes";

const createItem = (text, ...blocks) =>
	createNode("listItem", createNode("paragraph", text), ...blocks);

test("each item of a nested list has its depth and marker", async () => {
	const list = createNode(
		"orderedList",
		createItem("a", createNode("bulletList", createItem("b"))),
		createItem("c"),
	);

	expect(await layOutBody(createNode("doc", list))).toMatchObject([
		{ listDepth: 1, listMarker: "1." },
		{ listDepth: 2, listMarker: "•" },
		{ listDepth: 1, listMarker: "2." },
	]);
});

test.each([
	[{ start: 4 }, "4."],
	[{ start: 2, type: "a" }, "b."],
	[{ start: 4, type: "I" }, "IV."],
	[{ start: 0, type: "A" }, "0."],
])("a list with the attributes %j starts with the marker %s", async (attributes, listMarker) => {
	const list = bodySchema.node("orderedList", attributes, createItem("a"));

	expect(await layOutBody(createNode("doc", list))).toMatchObject([{ listMarker }]);
});

test("each table row is a block of its own", async () => {
	const row = createNode("tableRow", createNode("tableCell", createNode("paragraph", "a")));

	expect(await layOutBody(createNode("doc", createNode("table", row, row)))).toMatchObject([
		{ content: { type: "tableRow", isLast: false } },
		{ content: { type: "tableRow", isLast: true } },
	]);
});

test("footnotes are numbered through the document", async () => {
	const paragraph = createNode("paragraph", "Late.", createFootnote("Ibid."));

	const blocks = await layOutBody(createNode("doc", paragraph, paragraph));

	expect(blocks.map(({ content }) => content.footnotes[0].number)).toEqual([1, 2]);
});

test.each([
	["1. שלום", true],
	["Say שלום", false],
])("the direction of %s follows its first letter", async (text, isRightToLeft) => {
	expect(await layOutBody(createParagraphBody(text))).toMatchObject([
		{ content: { isRightToLeft } },
	]);
});

test("layOutBody can pause repeatedly inside one long list", async () => {
	const list = createNode("bulletList", ...Array(100).fill(createItem("a")));
	const yieldIfDue = jest.fn();

	await layOutBody(createNode("doc", list), yieldIfDue);

	expect(yieldIfDue.mock.calls.length).toBeGreaterThanOrEqual(10);
});
