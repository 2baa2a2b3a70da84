import { v4 as createId } from "uuid";
import type { EntityValues } from "@/src/entities/entity-form";
import { applyEntityEdit, type EntityEdit } from "@/src/entities/entity-merge";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { type Change, deleteRecord, insertRecord, updateRecord } from "@/src/stores/changes";
import type { RecordStore } from "@/src/stores/record-store";
import type { Entity } from "@/src/stores/schemas/entity";
import { createFirstPageChanges } from "./entities-first-page";

export async function createEntity(
	{ store }: UnlockedVault,
	projectId: string,
	values: EntityValues,
): Promise<string> {
	const entity = { ...values, id: createId(), projectId };
	await commitEntityChange(store, insertRecord("entities", entity), entity);
	return entity.id;
}

/** A field that `edit.values` omits is removed, so it must include those that the form hides. */
export async function updateEntity(
	{ store }: UnlockedVault,
	entityId: string,
	edit: EntityEdit,
): Promise<void> {
	const entity = await store.loadRecord("entities", entityId);
	const change = updateRecord("entities", entityId, (current) => applyEntityEdit(current, edit));
	await commitEntityChange(store, change, { ...entity, ...applyEntityEdit(entity, edit) });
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

/** Commits `change`, which results in `entity`, together with the project's new first page. */
async function commitEntityChange(
	store: RecordStore,
	change: Change,
	entity: Entity,
): Promise<void> {
	const project = await store.loadRecord("projects", entity.projectId);
	const { records } = await store.loadRecords("entities", project.id);
	const entitiesById = new Map([...records, entity].map((record) => [record.id, record]));
	await store.commitChanges([
		change,
		...createFirstPageChanges(project, [...entitiesById.values()]),
	]);
}
