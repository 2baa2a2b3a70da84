import { z } from "zod";
import { createFileName } from "@/src/documents/formats/file-name";
import { SourceText } from "@/src/research/source-text";
import { hasErrorCode } from "@/src/services/app-error";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { deleteOrphanedBlobs } from "@/src/stores/blobs";
import { deleteRecord } from "@/src/stores/changes";
import { openBlob } from "@/src/stores/encrypted-blob";
import { createNotFoundError } from "@/src/stores/record-reader";
import { MAX_SOURCE_TITLE_LENGTH, type Source, sourceSchema } from "@/src/stores/schemas/source";
import { commitSourceDetails } from "./clips-citations";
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
	try {
		return new SourceText(await store.loadContent("sources", sourceId));
	} catch (error) {
		if (hasErrorCode(error, "recordNotFound")) return undefined;
		throw error;
	}
}

/** Also updates the citations of the source. */
export function updateSourceDetails(
	vault: UnlockedVault,
	sourceId: string,
	details: Partial<SourceDetails>,
): Promise<void> {
	return commitSourceDetails(vault, sourceId, details);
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
	// The deletion is committed, so a failed cleanup must not report that it failed.
	await Promise.allSettled([deleteOrphanedBlobs(services), services.database.purgeDeletedPages()]);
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
