import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { deleteRecord, updateRecord } from "@/src/stores/changes";

export function renameSource(
	{ store }: UnlockedVault,
	sourceId: string,
	title: string,
): Promise<void> {
	return store.commitChanges([updateRecord("sources", sourceId, { title })]);
}

export function deleteSource({ store }: UnlockedVault, sourceId: string): Promise<void> {
	return store.commitChanges([deleteRecord(sourceId)]);
}
