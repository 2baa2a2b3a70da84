import type { DocumentController } from "@/src/editor/document-controller";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { getSettings } from "@/src/stores/settings";
import { updateSettings } from "./settings";

/** Opens a document for editing and makes its project the active one. */
export async function openDocument(
	vault: UnlockedVault,
	documentId: string,
): Promise<DocumentController> {
	const controller = await vault.documents.openDocument(documentId);
	if (getSettings(vault.store).activeProjectId !== controller.projectId) {
		// A full disk must not keep the user from reading the document.
		await updateSettings(vault, { activeProjectId: controller.projectId }).catch(() => undefined);
	}
	return controller;
}
