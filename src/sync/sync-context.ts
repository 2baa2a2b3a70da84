import type { DocumentRegistry } from "@/src/editor/document-registry";
import type { Services } from "@/src/services/services";
import type { RecordCipher } from "@/src/stores/record-cipher";
import type { RecordStore } from "@/src/stores/record-store";
import type { DirectoryClient } from "./directory-client";
import type { Keyring } from "./keyring";
import type { SyncProgress } from "./sync-status";

/** The parts of an unlocked vault that sync uses. */
export interface LocalVault {
	readonly services: Services;
	readonly deviceId: string;
	readonly cipher: RecordCipher;
	readonly store: RecordStore;
	readonly documents: DocumentRegistry;
}

/** What the steps of one run share. */
export interface SyncContext extends LocalVault {
	readonly client: DirectoryClient;
	readonly vaultId: string;
	readonly keyring: Keyring;
	/** Throws `aborted` once the run is aborted, as every call of `client` does. */
	reportProgress(progress: SyncProgress): void;
}
