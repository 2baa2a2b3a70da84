import { AppError } from "@/src/services/app-error";
import type { Database } from "@/src/services/database";
import type { Services } from "@/src/services/services";
import { isVaultDataKey } from "./data-key";
import { createHeaderStatement, readVaultHeader } from "./vault-header";

/** Shows the biometric prompt and returns the data key. No failure affects the passphrase. */
export async function readBiometricDataKey({
	cryptography,
	database,
	keychain,
}: Services): Promise<Uint8Array> {
	const header = await readVaultHeader(database);
	const key = await keychain.readBiometricKey();
	if (key && (await isVaultDataKey(cryptography, header, key))) return key;
	await writeBiometricsEnabled(database, false);
	throw new AppError("biometricKeyInvalid", "the keychain holds no data key for this vault");
}

export async function enableBiometricUnlock(
	{ biometrics, database, keychain }: Services,
	dataKey: Uint8Array,
): Promise<void> {
	await biometrics.authenticateUser();
	await keychain.writeBiometricKey(dataKey);
	await writeBiometricsEnabled(database, true);
}

export async function disableBiometricUnlock({ database, keychain }: Services): Promise<void> {
	await keychain.deleteBiometricKey();
	await writeBiometricsEnabled(database, false);
}

async function writeBiometricsEnabled(
	database: Database,
	biometricsEnabled: boolean,
): Promise<void> {
	const header = await readVaultHeader(database);
	await database.runTransaction([createHeaderStatement({ ...header, biometricsEnabled })]);
}
