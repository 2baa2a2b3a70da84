import { bodySchema } from "@/src/documents/schema/body-schema";

/** Creates a checked node. A string child is unformatted text. */
export function createNode(typeName, attributes, ...children) {
	const nodes = children.map((child) => (typeof child === "string" ? createText(child) : child));
	return bodySchema.node(typeName, attributes, nodes);
}

export function createText(text, ...markNames) {
	return bodySchema.text(
		text,
		markNames.map((name) => bodySchema.mark(name)),
	);
}

export function createBody(...blocks) {
	return createNode("doc", null, ...blocks);
}

export function createParagraph(...children) {
	return createNode("paragraph", null, ...children);
}

export function createListItem(text, ...blocks) {
	return createNode("listItem", null, createParagraph(text), ...blocks);
}

export function createCell(text, attributes = null, typeName = "tableCell") {
	return createNode(typeName, attributes, createParagraph(text));
}

export function createTable(...rows) {
	return createNode("table", null, ...rows.map((cells) => createNode("tableRow", null, ...cells)));
}

export function createFootnote(text, ...marks) {
	return createNode("footnote", { runs: [{ text, marks }] });
}

export function createCitation(fields = {}) {
	const citation = {
		sourceId: "source-1",
		sourceKind: "pdf",
		title: "Supply agreement",
		author: "R. Vance",
		publicationDate: "2024",
		reference: "Exhibit 3",
		origin: "scan-0042.pdf",
		locator: "p. 14",
		...fields,
	};
	return createNode("citation", { citation });
}
