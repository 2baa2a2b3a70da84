import { type Body, parseBody, serializeBody } from "@/src/documents/body";
import { countWords } from "@/src/documents/word-count";
import { type Change, insertRecord, writeContent } from "@/src/stores/changes";
import type { RecordStore } from "@/src/stores/record-store";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import type { Version } from "@/src/stores/schemas/version";

export interface NewVersion extends Pick<Version, "id" | "kind" | "label" | "createdAt"> {
	readonly body: Body;
}

/** Returns the changes that append `newVersions`, in order, after the document's current Version. */
export async function createVersionChanges(
	_store: RecordStore,
	document: Pick<DocumentRecord, "id" | "currentVersionId">,
	newVersions: NewVersion[],
): Promise<Change[]> {
	return newVersions.flatMap(({ body, ...fields }, index) => [
		insertRecord("versions", {
			...fields,
			documentId: document.id,
			parentVersionId: newVersions[index - 1]?.id ?? document.currentVersionId,
			wordCount: countWords(body),
		}),
		writeContent("versions", fields.id, { encoding: "full", body: serializeBody(body) }),
	]);
}

export async function loadVersionBody(store: RecordStore, versionId: string): Promise<Body> {
	return parseBody((await store.loadContent("versions", versionId)).body);
}
