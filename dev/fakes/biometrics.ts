import { AppError } from "@/src/services/app-error";
import type { Biometrics } from "@/src/services/biometrics";
import type { Keychain } from "@/src/services/keychain";
import { decodeUtf8, encodeUtf8 } from "@/src/services/text-encoding";
import type { Conditions } from "./conditions";
import type { Disk } from "./disk";

const BIOMETRIC_KEY_PATH = "keychain/biometric-key";
const PAIRINGS_PATH = "keychain/pairings";

export function createFakeBiometrics(conditions: Conditions): Biometrics {
	return {
		getAvailableKind: async () => (conditions.isActive("noBiometrics") ? undefined : "faceId"),
		authenticateUser: async () => {
			if (conditions.isActive("permissionDenied"))
				throw new AppError("permissionDenied", "the fake Face ID permission is denied");
			assertSensorWorks(conditions);
		},
	};
}

export function createFakeKeychain(disk: Disk, conditions: Conditions): Keychain {
	async function writeItem(path: string, bytes: Uint8Array): Promise<void> {
		if (conditions.isActive("diskFull"))
			throw new AppError("keychainFailed", "the fake disk is full");
		await disk.writeFile(path, bytes);
	}

	return {
		readBiometricKey: async () => {
			assertSensorWorks(conditions);
			return disk.readFile(BIOMETRIC_KEY_PATH);
		},
		writeBiometricKey: (key) => writeItem(BIOMETRIC_KEY_PATH, key),
		deleteBiometricKey: () => disk.deleteFile(BIOMETRIC_KEY_PATH),
		readProviderKey: async (name) => {
			const bytes = await disk.readFile(`keychain/${name}`);
			return bytes && decodeUtf8(bytes);
		},
		writeProviderKey: (name, key) => writeItem(`keychain/${name}`, encodeUtf8(key)),
		deleteProviderKey: (name) => disk.deleteFile(`keychain/${name}`),
		readPairings: async () => {
			const bytes = await disk.readFile(PAIRINGS_PATH);
			return bytes && decodeUtf8(bytes);
		},
		writePairings: (json) => writeItem(PAIRINGS_PATH, encodeUtf8(json)),
		deletePairings: () => disk.deleteFile(PAIRINGS_PATH),
	};
}

function assertSensorWorks(conditions: Conditions): void {
	if (conditions.isActive("noBiometrics") || conditions.isActive("permissionDenied")) {
		throw new AppError("biometricsFailed", "the fake biometric sensor is unavailable");
	}
}
