import { validate as isUuid } from "uuid";
import { AppError } from "@/src/services/app-error";
import type { Services } from "@/src/services/services";
import type { PickedDirectory } from "@/src/services/sync-directory";
import { DirectoryClient } from "./directory-client";
import { hasKey, type KeyFile, type Keyring, openKeyFile, parseKeyFile } from "./keyring";
import type { SyncConfig } from "./sync-config";

type RemoteVault = Pick<SyncConfig, "vaultId" | "keyring">;

interface Candidate {
	readonly vaultId: string;
	readonly keyFile: KeyFile;
}

export async function listVaultIds(
	services: Services,
	directory: PickedDirectory,
): Promise<string[]> {
	const client = new DirectoryClient(services, directory.id);
	const vaultIds: string[] = [];
	for (const { name, isDirectory } of await client.listEntries("")) {
		if (!isDirectory || !isUuid(name)) continue;
		const keyFiles = await client.listFiles(`${name}/keys`, ".key");
		const packs = await client.listFiles(`${name}/packs`, ".pack");
		if (keyFiles.length + packs.length > 0) vaultIds.push(name);
	}
	return vaultIds;
}

/**
 * Opens the vault in `directory` whose newest key file `passphrase` unwraps. Rejects with
 * `wrongSyncPassphrase` or `syncKeyUnavailable`.
 */
export async function openRemoteVault(
	services: Services,
	directory: PickedDirectory,
	passphrase: string,
): Promise<RemoteVault> {
	const candidates: Candidate[] = [];
	for (const vaultId of await listVaultIds(services, directory)) {
		const allCandidates = await readCandidates(services, directory, vaultId);
		const generation = Math.max(...allCandidates.map(({ keyFile }) => keyFile.generation));
		candidates.push(...allCandidates.filter(({ keyFile }) => keyFile.generation === generation));
	}
	return openCandidates(services, candidates, passphrase);
}

/** Like `openRemoteVault`, for the key files of this vault that hold a key which `keyring` lacks. */
export async function openChangedKeyring(
	services: Services,
	{ directory, vaultId, keyring }: SyncConfig,
	passphrase: string,
): Promise<Keyring> {
	const allCandidates = directory ? await readCandidates(services, directory, vaultId) : [];
	const candidates = allCandidates.filter(({ keyFile }) => !hasKey(keyring, keyFile.keyId));
	const remoteVault = await openCandidates(services, candidates, passphrase);
	// Anyone can put a key file in the directory, but only this vault's devices know its first key.
	if (remoteVault.keyring.keys[0]?.keyBase64 !== keyring.keys[0]?.keyBase64)
		throw new AppError("wrongSyncPassphrase", "the key file belongs to another vault");
	return remoteVault.keyring;
}

async function readCandidates(
	services: Services,
	directory: PickedDirectory,
	vaultId: string,
): Promise<Candidate[]> {
	const client = new DirectoryClient(services, directory.id);
	const candidates: Candidate[] = [];
	for (const { path } of await client.listFiles(`${vaultId}/keys`, ".key")) {
		const bytes = await client.findFile(path);
		const keyFile = bytes && parseKeyFile(bytes);
		if (keyFile) candidates.push({ vaultId, keyFile });
	}
	return candidates.sort((first, second) => second.keyFile.generation - first.keyFile.generation);
}

async function openCandidates(
	{ cryptography }: Services,
	candidates: Candidate[],
	passphrase: string,
): Promise<RemoteVault> {
	if (passphrase === "") throw new AppError("emptyPassphrase", "passphrase must not be empty");
	if (candidates.length === 0) throw new AppError("syncKeyUnavailable", "no key file is readable");
	for (const { vaultId, keyFile } of candidates) {
		const keyring = await openKeyFile(cryptography, keyFile, passphrase);
		if (keyring) return { vaultId, keyring };
	}
	throw new AppError("wrongSyncPassphrase", "passphrase unwraps no key file");
}
