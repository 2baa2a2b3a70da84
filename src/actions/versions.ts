import type { Body } from "@/src/documents/body";
import { type ComparisonRow, compareBodies } from "@/src/documents/version-comparison";
import { loadVersionBody, prepareVersion } from "@/src/editor/versions";
import { createTimeSlicer } from "@/src/services/time-slicing";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import { snapshotNameSchema, type Version } from "@/src/stores/schemas/version";

/** A shorter document's Version is made within about one time slice. */
const MIN_PREPARED_WORD_COUNT = 20_000;

/** Stores all unversioned edits as Versions. That of a long `documentId` is prepared in time slices. */
export async function addPendingVersions(
	{ documents, services, store }: UnlockedVault,
	documentId: string,
): Promise<void> {
	const controller = documents.findOpenDocument(documentId);
	const document = store.getRecord("documents", documentId);
	if (
		controller &&
		document?.hasUnversionedEdits &&
		document.wordCount >= MIN_PREPARED_WORD_COUNT
	) {
		try {
			const { body } = await controller.readState();
			await prepareVersion(store, document, body, createTimeSlicer(services.clock));
		} catch {
			// The flush does whatever was not prepared, and reports its own failures.
		}
	}
	await documents.flushDocuments();
}

/** A blank `name` gives a snapshot without a label. */
export async function createSnapshot(
	vault: UnlockedVault,
	documentId: string,
	name: string,
): Promise<void> {
	const label = snapshotNameSchema.parse(name) || null;
	const controller = await vault.documents.openDocument(documentId);
	await controller.applyChange(() => undefined, { version: { kind: "snapshot", label } });
}

/** Replaces the document's body and adds a `restore` Version. The replaced body is a Version too. */
export async function restoreVersion(vault: UnlockedVault, versionId: string): Promise<void> {
	const version = await vault.store.loadRecord("versions", versionId);
	const body = await loadVersionBody(vault.store, versionId);
	const controller = await vault.documents.openDocument(version.documentId);
	await controller.applyChange(
		(transform) => transform.replaceWith(0, transform.doc.content.size, body.content),
		{ version: { kind: "restore", label: createRestoreLabel(version) } },
	);
}

/** Returns what has changed from `body` to the document as it is now, unsaved typing included. */
export async function compareWithDocument(
	vault: UnlockedVault,
	documentId: string,
	body: Body,
	signal: AbortSignal,
	onProgress: (fraction: number) => void,
): Promise<ComparisonRow[]> {
	const controller = await vault.documents.openDocument(documentId);
	const { body: currentBody } = await controller.readState();
	let latestFraction = 0;
	const yieldIfDue = createTimeSlicer(vault.services.clock, signal, () =>
		onProgress(latestFraction),
	);
	return compareBodies(body, currentBody, yieldIfDue, (fraction) => {
		latestFraction = fraction;
	});
}

export function isCurrentVersion(document: DocumentRecord | undefined, versionId: string): boolean {
	return document?.currentVersionId === versionId && !document.hasUnversionedEdits;
}

function createRestoreLabel({ kind, label }: Version): string | null {
	return kind === "snapshot" && label ? `Restored “${label}”` : null;
}
