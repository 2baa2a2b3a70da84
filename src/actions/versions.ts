import type { Body } from "@/src/documents/body";
import { type ComparisonRow, compareBodies } from "@/src/documents/version-comparison";
import type { DocumentController } from "@/src/editor/document-controller";
import type { VersionDescription } from "@/src/editor/document-writer";
import { loadVersionBody } from "@/src/editor/versions";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import { snapshotNameSchema, type Version } from "@/src/stores/schemas/version";

/** A blank `name` gives a snapshot without a label. */
export async function createSnapshot(
	vault: UnlockedVault,
	documentId: string,
	name: string,
): Promise<void> {
	const label = snapshotNameSchema.parse(name) || null;
	await addVersion(await vault.documents.openDocument(documentId), { kind: "snapshot", label });
}

/** Replaces the document's body and adds a `restore` Version. The replaced body is a Version too. */
export async function restoreVersion(vault: UnlockedVault, versionId: string): Promise<void> {
	const version = await vault.store.loadRecord("versions", versionId);
	const body = await loadVersionBody(vault.store, versionId);
	const controller = await vault.documents.openDocument(version.documentId);
	const current = await controller.commitVersion();
	// A damaged current Version would not preserve the body that is about to be replaced.
	await loadVersionBody(vault.store, current.versionId).catch(() =>
		addVersion(controller, { kind: "edit", label: null }),
	);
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
): Promise<ComparisonRow[]> {
	const controller = await vault.documents.openDocument(documentId);
	return compareBodies(body, (await controller.readState()).body);
}

export function isCurrentVersion(document: DocumentRecord | undefined, versionId: string): boolean {
	return document?.currentVersionId === versionId && !document.hasUnversionedEdits;
}

function addVersion(controller: DocumentController, version: VersionDescription): Promise<void> {
	return controller.applyChange(() => undefined, { version });
}

function createRestoreLabel({ kind, label }: Version): string | null {
	return kind === "snapshot" && label ? `Restored “${label}”` : null;
}
