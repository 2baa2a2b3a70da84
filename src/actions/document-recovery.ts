import { v4 as createId } from "uuid";
import type { Body } from "@/src/documents/body";
import { createDocumentChanges } from "@/src/editor/document-storage";
import { loadVersionBody } from "@/src/editor/versions";
import { hasErrorCode } from "@/src/services/app-error";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { updateRecord } from "@/src/stores/changes";
import { type DocumentRecord, documentSchema } from "@/src/stores/schemas/document";
import type { Version } from "@/src/stores/schemas/version";

interface RecoverableVersion {
	readonly document: DocumentRecord;
	readonly version: Version;
	readonly body: Body;
}

/** Returns the newest readable Version of a document, if it has one. */
export async function findRecoverableVersion(
	{ store }: UnlockedVault,
	documentId: string,
): Promise<RecoverableVersion | undefined> {
	const document = await store.loadRecord("documents", documentId);
	const versionIds = await store.listRecordIds("versions", documentId);
	for (const versionId of versionIds.reverse()) {
		try {
			const version = await store.loadRecord("versions", versionId);
			return { document, version, body: await loadVersionBody(store, versionId) };
		} catch (error) {
			if (!hasErrorCode(error, "recordUnreadable", "recordNotFound")) throw error;
		}
	}
	return undefined;
}

/** Copies the Version into a new document and returns its id. The damaged document is unchanged. */
export async function recoverDocument(
	{ store, services }: UnlockedVault,
	{ document, body }: RecoverableVersion,
): Promise<string> {
	const { projectId } = document;
	const { records } = await store.loadRecords("documents", projectId);
	const id = createId();
	const title = documentSchema.shape.title
		.catch(document.title)
		.parse(`${document.title} (recovered)`);
	const sortIndex = Math.max(...records.map((record) => record.sortIndex)) + 1;
	const createdAt = services.clock.getTime();
	await store.commitChanges([
		...createDocumentChanges({ id, projectId, title, sortIndex, createdAt }, body),
		updateRecord("projects", projectId, { lastEditedDocumentId: id, updatedAt: createdAt }),
	]);
	return id;
}
