import { AppError } from "@/src/services/app-error";
import type { Keychain } from "@/src/services/keychain";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { assertSensorAvailable } from "./biometrics";
import type { Conditions } from "./conditions";
import { type Disk, readTextFile } from "./disk";

const BIOMETRIC_KEY_PATH = "keychain/biometric-key";
const PAIRINGS_PATH = "keychain/pairings";

export function createFakeKeychain(disk: Disk, conditions: Conditions): Keychain {
	async function writeItem(path: string, bytes: Uint8Array): Promise<void> {
		if (conditions.isActive("diskFull"))
			throw new AppError("keychainFailed", "the fake disk is full");
		await disk.writeFile(path, bytes);
	}

	return {
		readBiometricKey: async () => {
			assertSensorAvailable(conditions);
			return disk.readFile(BIOMETRIC_KEY_PATH);
		},
		writeBiometricKey: (key) => writeItem(BIOMETRIC_KEY_PATH, key),
		deleteBiometricKey: () => disk.deleteFile(BIOMETRIC_KEY_PATH),
		readProviderKey: (name) => readTextFile(disk, `keychain/${name}`),
		writeProviderKey: (name, key) => writeItem(`keychain/${name}`, encodeUtf8(key)),
		deleteProviderKey: (name) => disk.deleteFile(`keychain/${name}`),
		readPairings: () => readTextFile(disk, PAIRINGS_PATH),
		writePairings: (json) => writeItem(PAIRINGS_PATH, encodeUtf8(json)),
		deletePairings: () => disk.deleteFile(PAIRINGS_PATH),
	};
}
