import { isResearchKeptLocal } from "@/src/network/channel-policy";
import type { RouteKind } from "@/src/services/model-route";
import type { RecordStore } from "@/src/stores/record-store";
import type { Entity } from "@/src/stores/schemas/entity";
import type { Source } from "@/src/stores/schemas/source";
import { getSettings } from "@/src/stores/settings";

/** Identifies one record of `groundingSelections`. */
export interface GroundingScope {
	readonly projectId: string;
	readonly ownerId: string;
	readonly isRemote: boolean;
}

export interface ResolvedSelection {
	readonly sources: readonly Source[];
	readonly entities: readonly Entity[];
	/** The ids of the selected `sources`. */
	readonly sourceIds: readonly string[];
	/** The ids of the selected `entities`. */
	readonly entityIds: readonly string[];
	readonly isSelectedByDefault: boolean;
	/** If true, no source is selected, whatever the user chose. */
	readonly areSourcesKeptLocal: boolean;
	readonly unreadableCount: number;
}

export function isRemoteRoute(kind: RouteKind | null | undefined): boolean {
	return kind === "cloud" || kind === "nearby";
}

/** Applies the user's choice, the default and the privacy settings to the project's records. */
export async function loadSelection(
	store: RecordStore,
	{ projectId, ownerId, isRemote }: GroundingScope,
): Promise<ResolvedSelection> {
	const project = await store.loadRecord("projects", projectId);
	const sources = await store.loadRecords("sources", projectId);
	const entities = await store.loadRecords("entities", projectId);
	const selections = await store.loadRecords("groundingSelections", ownerId);
	const overrides = selections.records.find((record) => record.isRemote === isRemote)?.overrides;
	// An unreadable selection may have excluded anything.
	const isSelectedByDefault =
		!isRemote && project.register !== "clinical" && selections.unreadableCount === 0;
	const areSourcesKeptLocal = isRemote && isResearchKeptLocal(getSettings(store), project);
	const listSelectedIds = (records: readonly { id: string }[]): string[] =>
		records.map(({ id }) => id).filter((id) => overrides?.[id] ?? isSelectedByDefault);

	return {
		sources: sources.records,
		entities: entities.records,
		sourceIds: areSourcesKeptLocal ? [] : listSelectedIds(sources.records),
		entityIds: listSelectedIds(entities.records),
		isSelectedByDefault,
		areSourcesKeptLocal,
		unreadableCount:
			sources.unreadableCount + entities.unreadableCount + selections.unreadableCount,
	};
}
