import { v4 as createId } from "uuid";
import { createCitation } from "@/src/ai/grounding/references";
import { bodySchema } from "@/src/documents/schema/body-schema";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { insertRecord } from "@/src/stores/changes";

const QUOTATION = {
	quote: "Delivery dates are firm and may be varied only in writing.",
	locator: "p. 2",
};

/** Turns the quotation in the sample motion into a clip of the sample agreement. */
export async function addSampleClip(vault: UnlockedVault, projectId: string): Promise<void> {
	const { lastEditedDocumentId: documentId } = await vault.store.loadRecord("projects", projectId);
	const { records: sources } = await vault.store.loadRecords("sources", projectId);
	const source = sources.find(({ kind }) => kind === "pdf");
	if (!source) throw new Error(`project ${projectId} has no source of kind pdf`);

	const citation = bodySchema.node("citation", {
		citation: createCitation(source, QUOTATION.locator),
	});
	const insertedAt = vault.services.clock.getTime();
	const clip = { ...QUOTATION, id: createId(), sourceId: source.id, documentId, insertedAt };
	const controller = await vault.documents.openDocument(documentId);
	await controller.applyChange(
		(transform) =>
			transform.before.descendants(({ text, nodeSize }, position) => {
				if (text?.includes(QUOTATION.quote)) transform.insert(position + nodeSize, citation);
			}),
		{ version: { kind: "edit", label: null }, changes: [insertRecord("clips", clip)] },
	);
	controller.selection.setValue({ from: 0, to: 0 });
}
