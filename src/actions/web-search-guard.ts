import { assessSearchRisk, collectEntityStems } from "@/src/screening/search-guard";
import { AppError } from "@/src/services/app-error";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { type Change, insertRecord, updateRecord } from "@/src/stores/changes";
import type { SearchGuardState } from "@/src/stores/schemas/search";
import { createSingletonId } from "./singleton-id";

async function loadGuardState(
	{ store }: UnlockedVault,
	projectId: string,
): Promise<SearchGuardState | undefined> {
	return (await store.loadRecords("searchGuardStates", projectId)).records[0];
}

async function createGuardChange(
	{ store }: UnlockedVault,
	projectId: string,
	patch: Partial<SearchGuardState>,
): Promise<Change> {
	const { records, unreadableCount } = await store.loadRecords("searchGuardStates", projectId);
	const [state] = records;
	if (state) return updateRecord("searchGuardStates", state.id, patch);
	const id = createSingletonId("searchGuardState", projectId, unreadableCount);
	const defaults = { id, projectId, recentQueries: [], riskScore: 0, isPaused: false };
	return insertRecord("searchGuardStates", { ...defaults, ...patch });
}

export async function setSearchPaused(
	vault: UnlockedVault,
	projectId: string,
	isPaused: boolean,
): Promise<void> {
	await vault.store.commitChanges([await createGuardChange(vault, projectId, { isPaused })]);
}

export async function assertSearchNotPaused(
	vault: UnlockedVault,
	projectId: string,
): Promise<void> {
	if ((await loadGuardState(vault, projectId))?.isPaused) {
		throw new AppError("searchPaused", `search is paused in project ${projectId}`);
	}
}

/** Returns the change that adds `query` to the guard's window, or rejects with `searchGuardWarning`. */
export async function admitQuery(
	vault: UnlockedVault,
	projectId: string,
	query: string,
	hasGuardConsent: boolean,
): Promise<Change> {
	const recentQueries = (await loadGuardState(vault, projectId))?.recentQueries ?? [];
	const { records: entities } = await vault.store.loadRecords("entities", projectId);
	const { needsConsent, queries, riskScore } = assessSearchRisk(
		recentQueries,
		query,
		collectEntityStems(entities),
	);
	if (needsConsent && !hasGuardConsent) {
		throw new AppError("searchGuardWarning", `riskScore is ${riskScore} without hasGuardConsent`);
	}
	return createGuardChange(vault, projectId, { recentQueries: queries, riskScore });
}
