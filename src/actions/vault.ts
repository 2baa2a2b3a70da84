import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { disableBiometricUnlock, enableBiometricUnlock } from "@/src/vault/biometric-key";
import { wrapDataKey } from "@/src/vault/data-key";
import { updateVaultHeader } from "@/src/vault/vault-header";

/** Rewraps the data key. A wrong `currentPassphrase` counts towards the lockout. */
export async function changePassphrase(
	{ lockout, services }: UnlockedVault,
	currentPassphrase: string,
	newPassphrase: string,
): Promise<void> {
	const dataKey = await lockout.verifyPassphrase(currentPassphrase);
	const wrappedKey = await wrapDataKey(services.cryptography, dataKey, newPassphrase);
	await updateVaultHeader(services.database, wrappedKey);
}

export async function setBiometricUnlock(
	{ cipher, services }: UnlockedVault,
	isEnabled: boolean,
): Promise<void> {
	if (isEnabled) await enableBiometricUnlock(services, cipher.getDataKey());
	else await disableBiometricUnlock(services);
}
