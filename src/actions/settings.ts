import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { Settings } from "@/src/stores/schemas/settings";
import { createSettingsChange } from "@/src/stores/settings";

export function updateSettings(
	{ store }: UnlockedVault,
	patch: Partial<Omit<Settings, "id">>,
): Promise<void> {
	return store.commitChanges([createSettingsChange(store, patch)]);
}
