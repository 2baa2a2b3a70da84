import type { ErrorCode, Failure } from "@/src/services/app-error";

export type SyncState =
	| "off"
	| "idle"
	| "syncing"
	| "offline"
	/** Resolved by `pickSyncDirectory`. */
	| "accessLost"
	/** Resolved by `refillSyncDirectory`. */
	| "emptied"
	/** `failure` tells whether the directory or the device is full. */
	| "storageFull"
	/** Resolved by `supplySyncPassphrase`. */
	| "passphraseChanged"
	| "failed";

export interface SyncProgress {
	readonly phase: "receiving" | "merging" | "sending" | "blobs";
	/** From 0 to 1 within the phase. */
	readonly fraction: number;
}

export interface SyncStatus {
	readonly state: SyncState;
	/** Set unless sync is off. */
	readonly directoryName?: string;
	/** The end of the last run that succeeded. */
	readonly lastSyncTime?: number;
	/** Set while a run has work to do. */
	readonly progress?: SyncProgress;
	/** The files that the last run could not read yet. Each run tries them again. */
	readonly waitingFileCount?: number;
	/** Why the last run stopped. */
	readonly failure?: Failure;
}

const FAILURE_STATES: Partial<Record<ErrorCode, SyncState>> = {
	storageFull: "storageFull",
	syncAccessLost: "accessLost",
	syncDirectoryEmptied: "emptied",
	syncPassphraseChanged: "passphraseChanged",
	syncStorageFull: "storageFull",
};

export function getFailureState({ code }: Failure): SyncState {
	return FAILURE_STATES[code] ?? "failed";
}
