import { createSearxngProvider, parseServiceUrl } from "@/src/network/search/searxng-provider";
import { AppError } from "@/src/services/app-error";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { getSettings } from "@/src/stores/settings";
import { updateSettings } from "./settings";

/** A blank `address` removes the service. */
export async function saveSearchService(vault: UnlockedVault, address: string): Promise<void> {
	const searchServiceUrl = address.trim() === "" ? null : parseServiceUrl(address);
	await updateSettings(vault, { searchServiceUrl });
}

export async function testSearchService(vault: UnlockedVault, address: string): Promise<void> {
	if (getSettings(vault.store).keepResearchLocal) {
		throw new AppError("researchKeptLocal", "keepResearchLocal forbids a connection test");
	}
	await createSearxngProvider(vault, parseServiceUrl(address)).testConnection();
}
