import type { Body } from "@/src/documents/body";
import { loadVersionBody } from "@/src/editor/versions";
import { hasErrorCode } from "@/src/services/app-error";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import type { Version } from "@/src/stores/schemas/version";
import { createDocument, formatDocumentTitle } from "./documents";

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

/** Copies the Version into a new document and returns its id. The corrupt document is unchanged. */
export function recoverDocument(
	vault: UnlockedVault,
	{ document, body }: RecoverableVersion,
): Promise<string> {
	const title = formatDocumentTitle(document.title, " (recovered)");
	return createDocument(vault, document.projectId, title, body);
}
