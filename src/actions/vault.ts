import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { extendKeyring } from "@/src/sync/keyring";
import { disableBiometricUnlock, enableBiometricUnlock } from "@/src/vault/biometric-key";
import { wrapDataKey } from "@/src/vault/data-key";
import { updateVaultHeader } from "@/src/vault/vault-header";

/**
 * Rewraps the data key, and adds a sync key that only `newPassphrase` opens. A wrong
 * `currentPassphrase` counts towards the lockout.
 */
export async function changePassphrase(
	{ lockout, services, sync }: UnlockedVault,
	currentPassphrase: string,
	newPassphrase: string,
): Promise<void> {
	const dataKey = await lockout.verifyPassphrase(currentPassphrase);
	const wrappedKey = await wrapDataKey(services.cryptography, dataKey, newPassphrase);
	const syncKeys = sync.getConfig()?.keyring.keys;
	if (!syncKeys) return updateVaultHeader(services.database, wrappedKey);
	const keyring = await extendKeyring(services.cryptography, syncKeys, newPassphrase);
	await sync.replaceKeyring(keyring, wrappedKey);
}

export async function setBiometricUnlock(
	{ cipher, services }: UnlockedVault,
	isEnabled: boolean,
): Promise<void> {
	if (isEnabled) await enableBiometricUnlock(services, cipher.getDataKey());
	else await disableBiometricUnlock(services);
}
