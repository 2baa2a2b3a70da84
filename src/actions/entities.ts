import { v4 as createId } from "uuid";
import type { EntityValues } from "@/src/entities/entity-form";
import { applyEntityEdit, type EntityEdit } from "@/src/entities/entity-merge";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { deleteRecord, insertRecord, updateRecord } from "@/src/stores/changes";

export async function createEntity(
	{ store }: UnlockedVault,
	projectId: string,
	values: EntityValues,
): Promise<string> {
	const id = createId();
	await store.commitChanges([insertRecord("entities", { ...values, id, projectId })]);
	return id;
}

/** A field that `edit.values` omits is removed, so it must include those that the form hides. */
export function updateEntity(
	{ store }: UnlockedVault,
	entityId: string,
	edit: EntityEdit,
): Promise<void> {
	return store.commitChanges([
		updateRecord("entities", entityId, (entity) => applyEntityEdit(entity, edit)),
	]);
}

export function deleteEntity({ store }: UnlockedVault, entityId: string): Promise<void> {
	return store.commitChanges([deleteRecord(entityId)]);
}

/** A corrupt entity stops all sending, because its names cannot be screened, until it is deleted. */
export async function deleteUnreadableEntities(
	{ store }: UnlockedVault,
	projectId: string,
): Promise<void> {
	const entityIds = await store.listRecordIds("entities", projectId);
	await store.loadRecords("entities", projectId);
	const unreadableIds = entityIds.filter((id) => !store.getRecord("entities", id));
	await store.commitChanges(unreadableIds.map(deleteRecord));
}
