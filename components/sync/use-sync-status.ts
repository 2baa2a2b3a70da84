import { useVault } from "@/contexts/vault-context";
import { useObservable, useObservableSelector } from "@/hooks/use-observable";
import { observeSyncStatus } from "@/src/actions/sync";
import type { SyncStatus } from "@/src/sync/sync-status";

export function useSyncStatus(): SyncStatus {
	return useObservable(observeSyncStatus(useVault()));
}

export function useIsSyncOn(): boolean {
	return useObservableSelector(observeSyncStatus(useVault()), ({ state }) => state !== "off");
}

/** Stays true after sync is turned off, because the directory keeps its files. */
export function useHasSyncedCopy(): boolean {
	return useObservableSelector(
		observeSyncStatus(useVault()),
		({ state, lastSyncTime }) => state !== "off" || lastSyncTime !== undefined,
	);
}

export function useIsFirstSyncRunning(): boolean {
	return useObservableSelector(
		observeSyncStatus(useVault()),
		({ state, lastSyncTime }) => state === "syncing" && lastSyncTime === undefined,
	);
}
