import { groupEntities } from "@/src/entities/entity-list";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { type Change, updateRecord } from "@/src/stores/changes";
import { PAGE_SIZE } from "@/src/stores/record-store";
import type { Entity } from "@/src/stores/schemas/entity";
import type { Project } from "@/src/stores/schemas/project";
import { isJsonEqual } from "@/src/stores/stored-record";

/** Updates `firstEntityIds`. `project` and `entities` are as they will be after the commit. */
export function createFirstPageChanges(project: Project, entities: readonly Entity[]): Change[] {
	const items = entities.length > PAGE_SIZE ? groupEntities(entities, project.register) : [];
	const firstEntityIds = items.slice(0, PAGE_SIZE).map(({ entity }) => entity.id);
	if (isJsonEqual(firstEntityIds, project.firstEntityIds ?? [])) return [];
	return [updateRecord("projects", project.id, { firstEntityIds })];
}

/** Returns no entities for a list that fits one page. */
export async function loadFirstEntityPage(
	{ store }: UnlockedVault,
	{ firstEntityIds = [] }: Project,
): Promise<Entity[]> {
	return (await store.loadRecordsById("entities", firstEntityIds)).records;
}
