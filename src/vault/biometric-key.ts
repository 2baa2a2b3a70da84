import { AppError } from "@/src/services/app-error";
import type { BiometricKind } from "@/src/services/biometrics";
import type { Services } from "@/src/services/services";
import { isVaultDataKey } from "./data-key";
import { readVaultHeader, updateVaultHeader } from "./vault-header";

export interface BiometricStatus {
	/** It is `undefined` if the device has no usable biometrics. */
	readonly kind: BiometricKind | undefined;
	readonly isEnabled: boolean;
}

export async function readBiometricStatus({
	biometrics,
	database,
}: Services): Promise<BiometricStatus> {
	const { biometricsEnabled } = await readVaultHeader(database);
	return { kind: await biometrics.getAvailableKind(), isEnabled: biometricsEnabled };
}

/** Shows the biometric prompt and returns the data key. No failure affects the passphrase. */
export async function readBiometricDataKey({
	cryptography,
	database,
	keychain,
}: Services): Promise<Uint8Array> {
	const header = await readVaultHeader(database);
	const key = header.biometricsEnabled && (await keychain.readBiometricKey());
	if (key && (await isVaultDataKey(cryptography, header, key))) return key;
	// A full disk must not hide the reason, and the next attempt repeats the write.
	await updateVaultHeader(database, { biometricsEnabled: false }).catch(() => undefined);
	throw new AppError("biometricKeyInvalid", "the keychain holds no data key for this vault");
}

export async function enableBiometricUnlock(
	{ biometrics, database, keychain }: Services,
	dataKey: Uint8Array,
): Promise<void> {
	await biometrics.authenticateUser();
	await keychain.writeBiometricKey(dataKey);
	await updateVaultHeader(database, { biometricsEnabled: true });
}

export async function disableBiometricUnlock({ database, keychain }: Services): Promise<void> {
	await updateVaultHeader(database, { biometricsEnabled: false });
	await keychain.deleteBiometricKey();
}
