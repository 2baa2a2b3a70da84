import { z } from "zod";
import type { Body } from "@/src/documents/body";
import { createFileName } from "@/src/documents/formats/file-name";
import { createBodyChanges, loadDocumentBody } from "@/src/editor/document-storage";
import { loadSourceContent } from "@/src/research/source-record";
import { SourceText } from "@/src/research/source-text";
import { assertPurchased } from "@/src/services/entitlements";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { purgeDeletedData } from "@/src/stores/blobs";
import { deleteRecord, updateRecord } from "@/src/stores/changes";
import { openBlob } from "@/src/stores/encrypted-blob";
import { createNotFoundError } from "@/src/stores/record-reader";
import { MAX_SOURCE_TITLE_LENGTH, type Source, sourceSchema } from "@/src/stores/schemas/source";
import { listCitingDocuments, refreshCitations } from "./clips-citations";
import { logAndShareFile } from "./export-sharing";
import { assertBlobSynced } from "./sync";

const detailSchema = z
	.string()
	.trim()
	.max(MAX_SOURCE_TITLE_LENGTH, `Use ${MAX_SOURCE_TITLE_LENGTH} characters or fewer.`);

export const sourceDetailsSchema = z.object({
	title: sourceSchema.shape.title,
	author: detailSchema,
	publicationDate: detailSchema,
	reference: detailSchema,
});
export type SourceDetails = z.infer<typeof sourceDetailsSchema>;

/** Returns `undefined` for a source that has not been read yet. */
export async function loadSourceText(
	{ store }: UnlockedVault,
	sourceId: string,
): Promise<SourceText | undefined> {
	const content = await loadSourceContent(store, sourceId);
	return content && new SourceText(content);
}

/** Stores `details` on the source and in each of its citations, in one transaction. */
export async function updateSourceDetails(
	vault: UnlockedVault,
	sourceId: string,
	details: Partial<SourceDetails>,
): Promise<void> {
	const { store, documents, services } = vault;
	const source = sourceSchema.parse({
		...(await store.loadRecord("sources", sourceId)),
		...details,
	});
	const citingDocuments = await listCitingDocuments(vault, source);
	await documents.runExternalCommit(new Set(citingDocuments.map(({ id }) => id)), async () => {
		const bodies = new Map<string, Body>();
		const changes = [updateRecord("sources", sourceId, details)];
		for (const document of citingDocuments) {
			const storedBody = await loadDocumentBody(store, document.id);
			const body = refreshCitations(storedBody, source);
			if (body.eq(storedBody)) continue;
			assertPurchased(services.entitlements);
			bodies.set(document.id, body);
			changes.push(...createBodyChanges(document, body, services.clock.getTime()));
		}
		if (bodies.size > 0) {
			// The project must still open, and clip to, the document that the user was writing.
			const { lastEditedDocumentId } = await store.loadRecord("projects", source.projectId);
			changes.push(updateRecord("projects", source.projectId, { lastEditedDocumentId }));
		}
		await store.commitChanges(changes);
		return bodies;
	});
}

export function renameSource(vault: UnlockedVault, sourceId: string, title: string): Promise<void> {
	return updateSourceDetails(vault, sourceId, { title });
}

/** Deletes the source with its text, clips and original. Its citations stay in the documents. */
export async function deleteSource(
	{ store, services }: UnlockedVault,
	sourceId: string,
): Promise<void> {
	await store.commitChanges([deleteRecord(sourceId)]);
	await purgeDeletedData(services);
}

export function hasOriginalPdf({ kind, blobRef }: Source): boolean {
	return kind === "pdf" && blobRef !== null;
}

/** Rejects with `blobNotSynced`, `recordUnreadable`, or `recordNotFound` if there is no original. */
export async function openOriginal(
	vault: UnlockedVault,
	source: Source,
): ReturnType<typeof openBlob> {
	if (!source.blobRef) throw createNotFoundError(source.id);
	await assertBlobSynced(vault, source);
	return openBlob(vault.services, source.id, source.blobRef);
}

/** Logs the PDF's name and text, then hands the file, as it was imported, to the share sheet. */
export async function exportOriginalPdf(
	vault: UnlockedVault,
	source: Source,
	signal: AbortSignal,
): Promise<void> {
	const original = await openOriginal(vault, source);
	const bytes = await original.readRange(0, original.byteCount);
	const name = createFileName(source.title.replace(/\.pdf$/i, ""), "pdf");
	const segments = (await loadSourceText(vault, source.id))?.segments ?? [];
	const preparedExport = {
		projectId: source.projectId,
		file: { name, mimeType: "application/pdf", bytes },
		destination: "Original PDF, not encrypted",
		text: [name, ...segments.map(({ text }) => text)].join("\n\n"),
	};
	await logAndShareFile(vault, preparedExport, signal);
}
