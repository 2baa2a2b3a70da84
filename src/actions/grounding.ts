import type { GroundingScope } from "@/src/ai/grounding/selection";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { insertRecord, updateRecord } from "@/src/stores/changes";
import { createSingletonId } from "./singleton-id";

/** Selects or deselects the sources and entities with `itemIds`. */
export async function updateGroundingSelection(
	{ store }: UnlockedVault,
	{ ownerId, isRemote }: GroundingScope,
	itemIds: readonly string[],
	isSelected: boolean,
): Promise<void> {
	const { records, unreadableCount } = await store.loadRecords("groundingSelections", ownerId);
	const selection = records.find((record) => record.isRemote === isRemote);
	const overrides = Object.fromEntries(itemIds.map((id) => [id, isSelected]));
	const name = isRemote ? "remoteSelection" : "localSelection";
	const newId = createSingletonId(name, ownerId, unreadableCount);
	await store.commitChanges([
		selection
			? updateRecord("groundingSelections", selection.id, (record) => ({
					overrides: { ...record.overrides, ...overrides },
				}))
			: insertRecord("groundingSelections", { id: newId, ownerId, isRemote, overrides }),
	]);
}
