import { createProseGenerator } from "@/benchmarks/prose-generator";
import { createBodyFromText } from "@/src/documents/body";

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
