import { clearKeychain } from "@/src/services/keychain";
import type { Services } from "@/src/services/services";
import type { SessionResources } from "./session-resources";

/** Deletes every record, file and key of a closed vault. If it rejects, nothing was deleted. */
export async function eraseStorage({
	services,
	nearby,
	pendingExport,
	writeQueue,
}: SessionResources): Promise<void> {
	await services.database.deleteDatabase();
	writeQueue.clearPendingStatements();
	pendingExport.setValue(undefined);
	// The vault is already unrecoverable, so a failed cleanup must not report a failed erase.
	await Promise.allSettled([
		deleteKeysAndBlobs(services),
		nearby.host.disableHost(),
		nearby.store.deletePairings(),
		services.files.deleteTemporaryFiles(),
	]);
}

/** Deletes what a vault stores outside its database. It never rejects. */
export async function deleteKeysAndBlobs({ files, keychain }: Services): Promise<void> {
	await Promise.allSettled([
		clearKeychain(keychain),
		files.listBlobIds().then((blobIds) => Promise.all(blobIds.map((id) => files.deleteBlob(id)))),
	]);
}
