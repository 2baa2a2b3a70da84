import type { ModelSource } from "@/src/ai/local/model-catalog";
import { releaseFile } from "@/src/services/document-picker";
import type { UnlockedVault } from "@/src/session/unlocked-vault";

/** GGUF has no registered MIME type, so any narrower filter would hide the file. */
const MODEL_MIME_TYPES = ["*/*"];

/** Rejects only if the picker fails. The import's own outcome is in `localModel.importer.state`. */
export async function importModel({ services, localModel }: UnlockedVault): Promise<void> {
	const file = await services.documentPicker.pickFile(MODEL_MIME_TYPES);
	if (!file) return;
	await localModel.importer.importFile(file);
	await releaseFile(file);
}

export async function selectModel(
	{ localModel }: UnlockedVault,
	source: ModelSource,
): Promise<void> {
	await localModel.catalog.selectSource(source);
	if (source === "system") void localModel.releaseModel();
}

export function cancelModelImport({ localModel }: UnlockedVault): void {
	localModel.importer.cancelImport();
}

export function dismissImportFailure({ localModel }: UnlockedVault): void {
	localModel.importer.clearFailure();
}

export function removeModel({ localModel }: UnlockedVault): Promise<void> {
	return localModel.removeImportedModel();
}
