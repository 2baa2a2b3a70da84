import type { Node } from "@tiptap/pm/model";
import { bodySchema } from "@/src/documents/schema/body-schema";

/** A string becomes a plain paragraph. */
export type SampleBlock = Node | string;

export function createBody(blocks: readonly SampleBlock[]): Node {
	const nodes = blocks.map((block) => (typeof block === "string" ? createParagraph(block) : block));
	return bodySchema.node("doc", null, nodes);
}

export function createParagraph(text: string, footnoteText?: string): Node {
	const content = [bodySchema.text(text)];
	if (footnoteText)
		content.push(bodySchema.node("footnote", { runs: [{ text: footnoteText, marks: [] }] }));
	return bodySchema.node("paragraph", null, content);
}

export function createHeading(level: number, text: string): Node {
	return bodySchema.node("heading", { level }, bodySchema.text(text));
}

export function createQuote(text: string): Node {
	return wrapParagraph("blockquote", text);
}

export function createList(type: "bulletList" | "orderedList", items: string[]): Node {
	return bodySchema.node(
		type,
		null,
		items.map((text) => wrapParagraph("listItem", text)),
	);
}

/** The first of `rows` is the header. */
export function createTable(rows: string[][]): Node {
	const rowNodes = rows.map((cells, rowIndex) => {
		const cellType = rowIndex === 0 ? "tableHeader" : "tableCell";
		return bodySchema.node(
			"tableRow",
			null,
			cells.map((text) => wrapParagraph(cellType, text)),
		);
	});
	return bodySchema.node("table", null, rowNodes);
}

function wrapParagraph(type: string, text: string): Node {
	return bodySchema.node(type, null, createParagraph(text));
}
