import { v4 as createId } from "uuid";
import { AppError } from "@/src/services/app-error";
import { encodeJson } from "@/src/services/json";
import type { ListedFile } from "./directory-client";
import { createIndexStatements, readIndexedFiles, removeFromIndex } from "./file-index";
import { hasKey, parseKeyFile } from "./keyring";
import type { SyncContext } from "./sync-context";

/** Indexes `keyFiles`. Returns the number that are not readable yet. */
export async function receiveKeyFiles(
	{ client, services }: SyncContext,
	keyFiles: ListedFile[],
): Promise<number> {
	let waitingCount = 0;
	for (const { path } of keyFiles) {
		const bytes = await client.findFile(path);
		const keyId = bytes && parseKeyFile(bytes)?.keyId;
		if (bytes && keyId)
			await services.database.runTransaction(
				createIndexStatements({ path, byteCount: bytes.length, keyId }),
			);
		else waitingCount += 1;
	}
	return waitingCount;
}

/**
 * Publishes this device's key file, then deletes those that earlier passphrases open. Rejects with
 * `syncPassphraseChanged` if there is a key that it lacks, so nothing is written with a retired key.
 */
export async function sendKeyFile(context: SyncContext): Promise<void> {
	const { client, keyring, services } = context;
	const indexedFiles = await readIndexedFiles(services.database);
	const keyFiles = indexedFiles.flatMap(({ path, keyId }) => (keyId ? { path, keyId } : []));
	if (keyFiles.some(({ keyId }) => !hasKey(keyring, keyId)))
		throw new AppError(
			"syncPassphraseChanged",
			"a key file has a keyId that is not in the keyring",
		);
	const retiredFiles = keyFiles.filter(({ keyId }) => keyId !== keyring.keyFile.keyId);
	if (retiredFiles.length === keyFiles.length) await createKeyFile(context);
	for (const { path } of retiredFiles) {
		await client.deleteFile(path);
		await removeFromIndex(services.database, [path]);
	}
}

async function createKeyFile({ client, keyring, services, vaultId }: SyncContext): Promise<void> {
	const { generation, keyId } = keyring.keyFile;
	const path = `${vaultId}/keys/${generation}-${createId()}.key`;
	const bytes = encodeJson(keyring.keyFile);
	await client.createVerifiedFile(path, bytes);
	await services.database.runTransaction(
		createIndexStatements({ path, byteCount: bytes.length, keyId }),
	);
}
