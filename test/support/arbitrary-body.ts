import fc from "fast-check";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { MARK_NAMES } from "@/src/documents/schema/footnote";

const SPECIAL_TEXTS = [
	...' \n\r\t\0"\\.,。漢אก',
	"\u2028",
	"\ufeff",
	"\ud800",
	"\udfff",
	"e\u0301",
	"👩🏽‍⚖️",
	"the delivery date ",
];

/** Non-empty text with any code point, control characters and unpaired surrogates. */
export const arbitraryText = fc.string({
	unit: fc.oneof(
		fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
		fc.constantFrom(...SPECIAL_TEXTS),
	),
	minLength: 1,
});

const arbitraryMarkNames = fc
	.subarray([...MARK_NAMES])
	.filter((names) => !(names.includes("superscript") && names.includes("subscript")));

function createArbitraryNode(type, children, attributes = {}) {
	return fc
		.tuple(fc.record(attributes), children)
		.map(([attrs, content]) => bodySchema.node(type, attrs, content));
}

function createArbitraryList(item) {
	return fc.array(item, { minLength: 1, maxLength: 3 });
}

function createArbitraryObject(fields) {
	return fc.record(fields, { noNullPrototype: true });
}

function createArbitraryInlines(text) {
	const run = createArbitraryObject({ text, marks: arbitraryMarkNames });
	const textNode = run.map((value) =>
		bodySchema.text(
			value.text,
			value.marks.map((name) => bodySchema.mark(name)),
		),
	);
	const citation = createArbitraryObject({
		sourceId: fc.uuid(),
		sourceKind: fc.constantFrom("link", "pdf", "note", "audio"),
		title: text,
		author: text,
		publicationDate: text,
		reference: text,
		origin: text,
		locator: fc.constantFrom("", "p. 14", "12:40"),
	});
	const noChildren = fc.constant([]);
	return fc.array(
		fc.oneof(
			{ arbitrary: textNode, weight: 5 },
			createArbitraryNode("hardBreak", noChildren),
			createArbitraryNode("citation", noChildren, { citation }),
			createArbitraryNode("footnote", noChildren, { runs: createArbitraryList(run) }),
		),
		{ maxLength: 4 },
	);
}

function createArbitraryTable(paragraph) {
	return fc.integer({ min: 1, max: 3 }).chain((columnCount) => {
		const createRow = (cellType) => {
			const cell = createArbitraryNode(cellType, fc.tuple(paragraph));
			const cells = fc.array(cell, { minLength: columnCount, maxLength: columnCount });
			return createArbitraryNode("tableRow", cells);
		};
		const rows = fc.tuple(createRow("tableHeader"), createArbitraryList(createRow("tableCell")));
		return createArbitraryNode(
			"table",
			rows.map((nodes) => nodes.flat()),
		);
	});
}

function createArbitraryBlock(inlines, depth) {
	const dir = fc.constantFrom(null, "ltr", "rtl");
	const paragraph = createArbitraryNode("paragraph", inlines, { dir });
	const leaf = fc.oneof(
		{ arbitrary: paragraph, weight: 4 },
		createArbitraryNode("heading", inlines, { dir, level: fc.integer({ min: 1, max: 6 }) }),
		createArbitraryNode("horizontalRule", fc.constant([])),
	);
	if (depth === 0) return leaf;
	const child = createArbitraryBlock(inlines, depth - 1);
	const itemChildren = fc
		.tuple(paragraph, fc.array(child, { maxLength: 1 }))
		.map((nodes) => nodes.flat());
	const items = createArbitraryList(createArbitraryNode("listItem", itemChildren));
	return fc.oneof(
		{ arbitrary: leaf, weight: 6 },
		createArbitraryNode("blockquote", createArbitraryList(child)),
		createArbitraryNode("bulletList", items),
		createArbitraryNode("orderedList", items, { start: fc.integer({ min: 1, max: 20 }) }),
		createArbitraryTable(paragraph),
	);
}

/** Generates valid bodies with every node and mark. `text` must not generate an empty string. */
export function createArbitraryBody(text = arbitraryText) {
	const block = createArbitraryBlock(createArbitraryInlines(text), 2);
	return createArbitraryNode("doc", fc.array(block, { minLength: 1, maxLength: 6 }));
}
