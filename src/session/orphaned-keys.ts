import { type Keychain, PROVIDER_KEY_NAMES } from "@/src/services/keychain";
import type { RecordStore } from "@/src/stores/record-store";
import { getStoredKeyName } from "@/src/stores/schemas/provider";
import { ROOT_ID } from "@/src/stores/tables";
import type { VaultHeader } from "@/src/vault/vault-header";

/**
 * Deletes each keychain item that the database does not refer to. An item is written before its
 * reference and deleted after it, so that is all that an interruption can leave.
 */
export async function deleteOrphanedKeys(
	keychain: Keychain,
	store: RecordStore,
	{ biometricsEnabled }: VaultHeader,
): Promise<void> {
	const { records, unreadableCount } = await store.loadRecords("providers", ROOT_ID);
	const storedNames = records.map(getStoredKeyName);
	const orphanedNames = PROVIDER_KEY_NAMES.filter(
		(name) => unreadableCount === 0 && !storedNames.includes(name),
	);
	const deletions = orphanedNames.map((name) => keychain.deleteProviderKey(name));
	if (!biometricsEnabled) deletions.push(keychain.deleteBiometricKey());
	// An open biometric prompt blocks the keychain, which must not block unlocking.
	void Promise.allSettled(deletions);
}
