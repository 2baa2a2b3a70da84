import type { LocalModelManager } from "@/src/ai/local/local-model-manager";
import type { Converter } from "@/src/converter/converter";
import { DocumentRegistry } from "@/src/editor/document-registry";
import type { JobHandler } from "@/src/jobs/job-handler";
import { JobRunner } from "@/src/jobs/job-runner";
import type { Nearby } from "@/src/nearby/nearby";
import type { Services } from "@/src/services/services";
import type { AudioFocus } from "@/src/speech/audio-focus";
import { deleteOrphanedBlobs } from "@/src/stores/blobs";
import { runMigrations } from "@/src/stores/migrations";
import { RecordCipher } from "@/src/stores/record-cipher";
import { RecordStore } from "@/src/stores/record-store";
import { initializeSettings } from "@/src/stores/settings";
import type { WriteQueue } from "@/src/stores/write-queue";
import { SyncEngine } from "@/src/sync/sync-engine";
import type { PassphraseLockout } from "@/src/vault/passphrase-lockout";
import { readVaultHeader } from "@/src/vault/vault-header";
import { FormDrafts } from "./form-drafts";

/** The objects that outlive a lock. They hold neither the data key nor its plaintext. */
export interface SessionResources {
	readonly services: Services;
	readonly audioFocus: AudioFocus;
	readonly converter: Converter;
	readonly localModel: LocalModelManager;
	readonly lockout: PassphraseLockout;
	readonly nearby: Nearby;
	readonly writeQueue: WriteQueue;
}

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
	// Edits still pending from the last lock must be stored before their records are read.
	await writeQueue.writeStatements([]);
	const cipher = new RecordCipher(services.cryptography, dataKey);
	await runMigrations(services.database, cipher);
	const { deviceId } = await readVaultHeader(services.database);
	const store = await RecordStore.openStore({ services, cipher, deviceId, writeQueue });
	await initializeSettings(store);
	// An orphaned blob is undecryptable, so a failed cleanup must not block unlocking.
	await deleteOrphanedBlobs(services).catch(() => undefined);

	const documents = new DocumentRegistry(store, services.clock, services.entitlements);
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
