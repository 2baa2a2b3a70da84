import { groupEntities } from "@/src/entities/entity-list";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { PAGE_SIZE } from "@/src/stores/record-store";
import type { Entity } from "@/src/stores/schemas/entity";
import type { RegisterId } from "@/src/stores/schemas/project";
import { getSettings } from "@/src/stores/settings";
import { updateSettings } from "./settings";

/** Ordering a list decrypts all of it, so this stores which of `entities` to decrypt first next time. */
export async function saveFirstEntityPage(
	vault: UnlockedVault,
	entities: readonly Entity[],
	registerId: RegisterId,
): Promise<void> {
	if (entities.length <= PAGE_SIZE) return;
	const firstEntityIds = groupEntities(entities, registerId)
		.slice(0, PAGE_SIZE)
		.map(({ entity }) => entity.id);
	if (firstEntityIds.join() !== getSettings(vault.store).firstEntityIds.join())
		await updateSettings(vault, { firstEntityIds });
}

/** Returns no entities if the stored page belongs to another project. */
export async function loadFirstEntityPage(
	{ store }: UnlockedVault,
	projectId: string,
): Promise<Entity[]> {
	const { records } = await store.loadRecordsById("entities", getSettings(store).firstEntityIds);
	return records.filter((entity) => entity.projectId === projectId);
}
