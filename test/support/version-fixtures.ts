import { createProseGenerator } from "@/benchmarks/prose-generator";
import { createBodyFromText } from "@/src/documents/body";
import { bodySchema } from "@/src/documents/schema/body-schema";

/** A string among `children` becomes a text node. */
export function createNode(type, ...children) {
	const content = children.map((child) =>
		typeof child === "string" ? bodySchema.text(child) : child,
	);
	return bodySchema.node(type, null, content);
}

export function createParagraphBody(...inlines) {
	return createNode("doc", createNode("paragraph", ...inlines));
}

export function createFootnote(text) {
	return bodySchema.node("footnote", { runs: [{ text, marks: [] }] });
}

export function createBoldText(text) {
	return bodySchema.text(text, [bodySchema.mark("bold")]);
}

/** Returns seeded prose with one paragraph on each line. */
export function generateText(wordCount, seed = 1) {
	return createProseGenerator(seed).generateBodyText(wordCount);
}

/** Replaces the body with `content`, a body or a text, and returns the new Version's id. */
export async function addVersion(
	{ vault, controller },
	content,
	{ kind = "edit", label = null } = {},
) {
	const body = typeof content === "string" ? createBodyFromText(content) : content;
	await controller.applyChange(
		(transform) => transform.replaceWith(0, transform.doc.content.size, body.content),
		{ version: { kind, label } },
	);
	return vault.store.getRecord("documents", controller.documentId).currentVersionId;
}

/** `sqlTable` is "records" or "contents". */
export function corruptCiphertext({ services }, sqlTable, id) {
	return services.database.runTransaction([
		{ sql: `UPDATE ${sqlTable} SET ciphertext = zeroblob(64) WHERE id = ?`, params: [id] },
	]);
}
