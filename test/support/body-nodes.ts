import { bodySchema } from "@/src/documents/schema/body-schema";

function createBuilder(typeName, attributes = null) {
	const { isTextblock } = bodySchema.nodes[typeName];
	const createChild = (text) => (isTextblock ? bodySchema.text(text) : createParagraph(text));
	return (...children) =>
		bodySchema.node(
			typeName,
			attributes,
			children.map((child) => (typeof child === "string" ? createChild(child) : child)),
		);
}

/** A string among `children` becomes text, in a paragraph unless `typeName` holds text itself. */
export function createNode(typeName, ...children) {
	return createBuilder(typeName)(...children);
}

export function createNodeWithAttributes(typeName, attributes, ...children) {
	return createBuilder(typeName, attributes)(...children);
}

export const createBody = createBuilder("doc");
export const createParagraph = createBuilder("paragraph");
export const createHeading = createBuilder("heading", { level: 2 });
export const createBlockquote = createBuilder("blockquote");
export const createBulletList = createBuilder("bulletList");
export const createOrderedList = createBuilder("orderedList");
export const createListItem = createBuilder("listItem");
export const createHardBreak = createBuilder("hardBreak");
export const createCell = createBuilder("tableCell");

export function createParagraphBody(...inlines) {
	return createBody(createParagraph(...inlines));
}

export function createTableFromRows(...rows) {
	return createNode("table", ...rows.map((cells) => createNode("tableRow", ...cells)));
}

export function createTable(...cells) {
	return createTableFromRows(cells);
}

export function createCellWithAttributes(text, attributes = null, typeName = "tableCell") {
	return createNodeWithAttributes(typeName, attributes, text);
}

export function createText(text, ...markNames) {
	return bodySchema.text(
		text,
		markNames.map((name) => bodySchema.mark(name)),
	);
}

export function createMarkedText(markName, text) {
	return createText(text, markName);
}

export function createBoldText(text) {
	return createText(text, "bold");
}

export function createFootnote(text, ...marks) {
	return bodySchema.node("footnote", { runs: [{ text, marks }] });
}

export function createCitationWithDetails(fields = {}) {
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
	return bodySchema.node("citation", { citation });
}

export function createCitation(locator) {
	const details = { author: "", publicationDate: "", reference: "", origin: "" };
	return createCitationWithDetails({ ...details, sourceId: "source", title: "Agreement", locator });
}
