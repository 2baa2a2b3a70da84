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

export function createTable(...cells) {
	return bodySchema.node("table", null, bodySchema.node("tableRow", null, cells));
}

export function createMarkedText(markName, text) {
	return bodySchema.text(text, [bodySchema.mark(markName)]);
}

export function createBoldText(text) {
	return createMarkedText("bold", text);
}

export function createFootnote(text) {
	return bodySchema.node("footnote", { runs: [{ text, marks: [] }] });
}

export function createCitation(locator) {
	const details = { author: "", publicationDate: "", reference: "", origin: "" };
	return bodySchema.node("citation", {
		citation: { ...details, sourceId: "source", sourceKind: "pdf", title: "Agreement", locator },
	});
}
