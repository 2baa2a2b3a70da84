import { DocumentRegistry } from "@/src/editor/document-registry";
import type { JobHandler } from "@/src/jobs/job-handler";
import { JobRunner } from "@/src/jobs/job-runner";
import { deleteOrphanedBlobs } from "@/src/stores/blobs";
import { runMigrations } from "@/src/stores/migrations";
import { RecordCipher } from "@/src/stores/record-cipher";
import { RecordStore } from "@/src/stores/record-store";
import { initializeSettings } from "@/src/stores/settings";
import { SyncEngine } from "@/src/sync/sync-engine";
import { readVaultHeader } from "@/src/vault/vault-header";
import { FormDrafts } from "./form-drafts";
import { deleteOrphanedKeys } from "./orphaned-keys";
import type { SessionResources } from "./session-resources";

/** Exists from unlock to lock. It is the first argument of every action. */
export interface UnlockedVault extends SessionResources {
	readonly deviceId: string;
	readonly cipher: RecordCipher;
	readonly store: RecordStore;
	readonly documents: DocumentRegistry;
	readonly formDrafts: FormDrafts;
	readonly jobs: JobRunner<UnlockedVault>;
	readonly sync: SyncEngine;
}

export type VaultJobHandler = JobHandler<UnlockedVault>;

export async function openVault(
	resources: SessionResources,
	dataKey: Uint8Array,
	jobHandlers: readonly VaultJobHandler[],
): Promise<UnlockedVault> {
	const { services, writeQueue } = resources;
	// If edits from before the last lock still cannot be stored, the store reads them from the queue.
	await writeQueue.writeStatementsWithRetry([]);
	const cipher = new RecordCipher(services.cryptography, dataKey);
	await runMigrations(services.database, cipher);
	const header = await readVaultHeader(services.database);
	const { deviceId } = header;
	const store = await RecordStore.openStore({ services, cipher, deviceId, writeQueue });
	await initializeSettings(store);
	// Nothing uses an orphan, so a failed cleanup must not block unlocking.
	await Promise.allSettled([
		deleteOrphanedBlobs(services),
		deleteOrphanedKeys(services.keychain, store, header),
	]);

	const documents = new DocumentRegistry(store, services);
	const vault: UnlockedVault = {
		...resources,
		deviceId,
		cipher,
		store,
		documents,
		formDrafts: new FormDrafts(store),
		jobs: new JobRunner({
			store,
			deviceId,
			clock: services.clock,
			isOnline: services.isOnline,
			handlers: jobHandlers,
			getContext: () => vault,
		}),
		sync: new SyncEngine({ services, deviceId, cipher, store, documents }),
	};
	await vault.jobs.resumeJobs();
	await vault.sync.startEngine();
	return vault;
}

/** Stores the text that only the screens hold. They can be unmounted afterwards. */
export async function saveUnfinishedText(vault: UnlockedVault): Promise<void> {
	await Promise.allSettled([vault.formDrafts.saveDrafts(), vault.documents.flushDocuments()]);
}

/** Aborts sync and the jobs, then drops the key, the decrypted records and the model's cache. */
export async function closeVault(vault: UnlockedVault): Promise<void> {
	vault.sync.closeEngine();
	await vault.jobs.closeRunner();
	vault.converter.abortForLock();
	// A document that fails to close must not keep the key in memory.
	await vault.documents.closeDocuments().catch(() => undefined);
	await vault.store.closeStore();
	// Neither a slow model nor a failed cleanup may delay or prevent the lock.
	void Promise.allSettled([
		vault.localModel.releaseModel(),
		vault.services.files.deleteTemporaryFiles(),
	]);
}
