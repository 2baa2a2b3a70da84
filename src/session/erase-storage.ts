import { AppError, hasErrorCode } from "@/src/services/app-error";
import { dropVaultTables } from "@/src/stores/database-schema";
import type { SessionResources } from "./unlocked-vault";

/** Deletes every record, file and key of a closed vault. If it rejects, nothing was deleted. */
export async function eraseStorage({ services, writeQueue }: SessionResources): Promise<void> {
	const { database, files, keychain } = services;
	await dropVaultTables(database).catch((error) => {
		if (!hasErrorCode(error, "storageFailed")) throw error;
		throw new AppError("eraseFailed", "the tables of the database cannot be dropped");
	});
	writeQueue.clearPendingStatements();
	// The vault is already unrecoverable, so a failed cleanup must not report a failed erase.
	await Promise.allSettled([
		database.purgeDeletedPages(),
		keychain.deleteBiometricKey(),
		files.deleteTemporaryFiles(),
		files.listBlobIds().then((blobIds) => Promise.all(blobIds.map((id) => files.deleteBlob(id)))),
	]);
}
