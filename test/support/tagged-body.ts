import { Transform } from "@tiptap/pm/transform";
import { bodySchema } from "@/src/documents/schema/body-schema";

function createBuilder(typeName, attributes = null) {
	const { isTextblock } = bodySchema.nodes[typeName];
	const createChild = (text) => (isTextblock ? bodySchema.text(text) : paragraph(text));
	return (...children) =>
		bodySchema.node(
			typeName,
			attributes,
			children.map((child) => (typeof child === "string" ? createChild(child) : child)),
		);
}

// As in prosemirror-test-builder, a builder is named after the node that it creates.
export const doc = createBuilder("doc");
export const paragraph = createBuilder("paragraph");
export const heading = createBuilder("heading", { level: 2 });
export const blockquote = createBuilder("blockquote");
export const bulletList = createBuilder("bulletList");
export const orderedList = createBuilder("orderedList");
export const item = createBuilder("listItem");
export const hardBreak = createBuilder("hardBreak");
export const cell = createBuilder("tableCell");

export function table(...cells) {
	return bodySchema.node("table", null, bodySchema.node("tableRow", null, cells));
}

export function markedText(markName, text) {
	return bodySchema.text(text, [bodySchema.mark(markName)]);
}

export function footnote(text) {
	return bodySchema.node("footnote", { runs: [{ text, marks: [] }] });
}

export function citation(locator) {
	const details = { author: "", publicationDate: "", reference: "", origin: "" };
	return bodySchema.node("citation", {
		citation: { ...details, sourceId: "source", sourceKind: "pdf", title: "Agreement", locator },
	});
}

/** Removes the tags "«" and "»" of a range, or "‸" of a cursor, and returns their positions. */
export function extractRange(taggedBody) {
	const positions = [];
	taggedBody.descendants((node, position) => {
		for (const { index } of node.text?.matchAll(/[«»‸]/g) ?? [])
			positions.push(position + index - positions.length);
	});
	const transform = new Transform(taggedBody);
	for (const position of positions) transform.delete(position, position + 1);
	return { body: transform.doc, range: { from: positions[0] ?? 0, to: positions.at(-1) ?? 0 } };
}
