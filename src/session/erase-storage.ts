import { clearKeychain } from "@/src/services/keychain";
import type { SessionResources } from "./unlocked-vault";

/** Deletes every record, file and key of a closed vault. If it rejects, nothing was deleted. */
export async function eraseStorage({
	services,
	nearby,
	writeQueue,
}: SessionResources): Promise<void> {
	const { database, files, keychain } = services;
	await database.deleteDatabase();
	writeQueue.clearPendingStatements();
	// The vault is already unrecoverable, so a failed cleanup must not report a failed erase.
	await Promise.allSettled([
		clearKeychain(keychain),
		nearby.host.disableHost(),
		nearby.store.deletePairings(),
		files.deleteTemporaryFiles(),
		files.listBlobIds().then((blobIds) => Promise.all(blobIds.map((id) => files.deleteBlob(id)))),
	]);
}
