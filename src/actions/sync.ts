import { v4 as createId } from "uuid";
import { AppError } from "@/src/services/app-error";
import type { ReadonlyObservable } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import type { PickedDirectory } from "@/src/services/sync-directory";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { VaultSession } from "@/src/session/vault-session";
import { deleteRecord } from "@/src/stores/changes";
import type { Source } from "@/src/stores/schemas/source";
import { hasWholeBlob } from "@/src/sync/blob-parts";
import { extendKeyring, mergeKeyrings } from "@/src/sync/keyring";
import type { SyncStatus } from "@/src/sync/sync-status";
import { listVaultIds, openChangedKeyring, openRemoteVault } from "@/src/sync/vault-discovery";
import { wrapDataKey } from "@/src/vault/data-key";

export interface DirectoryChoice {
	readonly directory: PickedDirectory;
	/** The next action is `enableSync`, `resumeSync` or `mergeWithVault` respectively. */
	readonly contents: "noVault" | "thisVault" | "otherVault";
}

export function observeSyncStatus({ sync }: UnlockedVault): ReadonlyObservable<SyncStatus> {
	return sync.status;
}

/** Rejects with `blobNotSynced` if sync has delivered `source` but not yet all of its blob. */
export async function assertBlobSynced(
	{ services, sync }: UnlockedVault,
	source: Source,
): Promise<void> {
	if (sync.getConfig() && !(await hasWholeBlob(services.files, source)))
		throw new AppError("blobNotSynced", `blob ${source.id} is incomplete`);
}

/** Shows the picker and changes nothing. Returns `undefined` if the user cancels. */
export async function pickSyncDirectory({
	services,
	sync,
}: UnlockedVault): Promise<DirectoryChoice | undefined> {
	// Read first, because the vault can lock while the picker is open.
	const ownVaultId = sync.getConfig()?.vaultId;
	const directory = await services.syncDirectory.pickDirectory();
	if (!directory) return undefined;
	const vaultIds = await listVaultIds(services, directory);
	if (ownVaultId && vaultIds.includes(ownVaultId)) return { directory, contents: "thisVault" };
	return { directory, contents: vaultIds.length > 0 ? "otherVault" : "noVault" };
}

/**
 * Starts syncing with a directory that holds no vault. A wrong `passphrase` counts towards the
 * lockout. Like every action that changes the configuration, it resolves before the run ends.
 */
export async function enableSync(
	{ lockout, services, sync }: UnlockedVault,
	directory: PickedDirectory,
	passphrase: string,
): Promise<void> {
	await lockout.verifyPassphrase(passphrase);
	const { vaultId, keyring } = sync.getConfig() ?? {
		vaultId: createId(),
		keyring: await extendKeyring(services.cryptography, [], passphrase),
	};
	await sync.replaceConfig({ vaultId, keyring, directory });
}

/** Starts syncing with a directory that holds this vault, also after access to it was lost. */
export function resumeSync({ sync }: UnlockedVault, directory: PickedDirectory): Promise<void> {
	return sync.replaceConfig({ ...sync.requireConfig(), directory });
}

/**
 * Merges this vault and the one in `directory`, whose passphrase unlocks this device from then on.
 * Rejects with `wrongPassphrase` for `currentPassphrase`, and `wrongSyncPassphrase` for the other.
 */
export async function mergeWithVault(
	{ lockout, services, sync }: UnlockedVault,
	directory: PickedDirectory,
	currentPassphrase: string,
	otherPassphrase: string,
): Promise<void> {
	const dataKey = await lockout.verifyPassphrase(currentPassphrase);
	const remoteVault = await openRemoteVault(services, directory, otherPassphrase);
	const wrappedKey = await wrapDataKey(services.cryptography, dataKey, otherPassphrase);
	await sync.replaceConfig({ ...remoteVault, directory }, wrappedKey);
}

/** Leaves the directory's files and this device's records as they are. */
export function disableSync({ sync }: UnlockedVault): Promise<void> {
	return sync.replaceConfig({ ...sync.requireConfig(), directory: undefined });
}

/** Resolves when a run has ended. It never rejects: the status holds the outcome. */
export async function syncVault({ documents, sync }: UnlockedVault): Promise<void> {
	await documents.flushDocuments();
	await sync.runSync();
}

/** Confirms that an emptied directory is to be filled again from this device. */
export function refillSyncDirectory({ sync }: UnlockedVault): Promise<void> {
	return sync.replaceConfig(sync.requireConfig());
}

/**
 * Resumes sync with a passphrase that was set on another device, and makes it this device's
 * passphrase too. Rejects with `wrongSyncPassphrase`.
 */
export async function supplySyncPassphrase(
	{ cipher, services, sync }: UnlockedVault,
	passphrase: string,
): Promise<void> {
	const { cryptography } = services;
	const config = sync.requireConfig();
	const changedKeyring = await openChangedKeyring(services, config, passphrase);
	await sync.replaceKeyring(
		await mergeKeyrings(cryptography, config.keyring, changedKeyring, passphrase),
		await wrapDataKey(cryptography, cipher.getDataKey(), passphrase),
	);
}

/** Shows the picker on a fresh install. Rejects with `syncVaultNotFound`. */
export async function pickVaultDirectory(services: Services): Promise<PickedDirectory | undefined> {
	const directory = await services.syncDirectory.pickDirectory();
	if (directory && (await listVaultIds(services, directory)).length === 0)
		throw new AppError("syncVaultNotFound", "directory holds no vault");
	return directory;
}

/**
 * Creates and unlocks this device's copy of the vault in `directory`. Its records arrive afterwards.
 * If it rejects with `wrongSyncPassphrase` or `syncKeyUnavailable`, nothing was created.
 */
export async function joinVault(
	session: VaultSession,
	directory: PickedDirectory,
	passphrase: string,
): Promise<UnlockedVault> {
	const remoteVault = await openRemoteVault(session.resources.services, directory, passphrase);
	return session.createVault(passphrase, { syncConfig: { ...remoteVault, directory } });
}

/** Deletes the document's `conflicts` records, on every device. Their Versions stay in History. */
export async function dismissConflicts(
	{ store }: UnlockedVault,
	documentId: string,
): Promise<void> {
	const conflictIds = await store.listRecordIds("conflicts", documentId);
	await store.commitChanges(conflictIds.map(deleteRecord));
}
