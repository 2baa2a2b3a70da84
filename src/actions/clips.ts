import { v4 as createId } from "uuid";
import { createCitation } from "@/src/ai/grounding/references";
import { getPlainText } from "@/src/documents/body";
import { insertQuotation } from "@/src/documents/quotation";
import type { DocumentController } from "@/src/editor/document-controller";
import type { Quotation } from "@/src/research/source-text";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { deleteRecord, insertRecord } from "@/src/stores/changes";
import { captureNote } from "./capture";
import { openDocument } from "./documents";

interface NewClip extends Quotation {
	readonly sourceId: string;
	readonly documentId: string;
}

/** Inserts a cited quotation at the document's cursor, and stores its Clip in the same commit. */
export async function clipToDocument(vault: UnlockedVault, clip: NewClip): Promise<void> {
	const source = await vault.store.loadRecord("sources", clip.sourceId);
	const citation = createCitation(source, clip.locator);
	const controller = await openDocument(vault, clip.documentId);
	const insertedAt = vault.services.clock.getTime();
	await controller.applyChange(
		(transform, selection) => insertQuotation(transform, selection.to, clip.quote, citation),
		{ changes: [insertRecord("clips", { ...clip, id: createId(), insertedAt })] },
	);
}

/** Saves the selected text as a note of the document's project, and returns the note's id. */
export async function clipSelectionToNote(
	vault: UnlockedVault,
	controller: DocumentController,
): Promise<string> {
	const { body, selection } = await controller.readState();
	return captureNote(vault, controller.projectId, getPlainText(body, selection));
}

/** The quotation and its citation stay in the document. */
export function deleteClip({ store }: UnlockedVault, clipId: string): Promise<void> {
	return store.commitChanges([deleteRecord(clipId)]);
}
