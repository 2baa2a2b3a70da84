import {
	AESEncryptionKey,
	AESSealedData,
	aesDecryptAsync,
	aesEncryptAsync,
	getRandomValues,
} from "expo-crypto";
import { pbkdf2 } from "react-native-quick-crypto";
import { AppError } from "@/src/services/app-error";
import {
	type Cryptography,
	cacheImportedKeys,
	KEY_BYTE_COUNT,
	NONCE_BYTE_COUNT,
} from "@/src/services/cryptography";

const TAG_BYTE_COUNT = 16;

const importAesKey = cacheImportedKeys((key) => AESEncryptionKey.import(key));

/** expo-crypto's own `getRandomBytes` falls back to `Math.random` in debug builds. */
function getRandomBytes(byteCount: number): Uint8Array {
	return getRandomValues(new Uint8Array(byteCount));
}

export const cryptography: Cryptography = {
	getRandomBytes,

	deriveKey: (secret, salt, iterationCount) =>
		new Promise((resolve, reject) => {
			pbkdf2(secret, salt, iterationCount, KEY_BYTE_COUNT, "sha256", (error, key) => {
				if (key) resolve(new Uint8Array(key));
				else reject(error);
			});
		}),

	encryptBytes: async (key, plaintext, associatedData) => {
		const sealedData = await aesEncryptAsync(plaintext, await importAesKey(key), {
			nonce: { bytes: getRandomBytes(NONCE_BYTE_COUNT) },
			additionalData: associatedData,
		});
		return sealedData.combined();
	},

	decryptBytes: async (key, ciphertext, associatedData) => {
		const importedKey = await importAesKey(key);
		try {
			const plaintext = await aesDecryptAsync(AESSealedData.fromCombined(ciphertext), importedKey, {
				additionalData: associatedData,
			});
			// Android returns a buffer of `Cipher.getOutputSize` bytes, which is only an upper bound.
			return plaintext.subarray(0, ciphertext.length - NONCE_BYTE_COUNT - TAG_BYTE_COUNT);
		} catch {
			throw new AppError("decryptionFailed", "ciphertext failed AES-GCM authentication");
		}
	},
};

/** uuid reads the global `crypto`, which Hermes does not define. */
export function installCryptoPolyfill(): void {
	Object.defineProperty(globalThis, "crypto", { value: { getRandomValues }, configurable: true });
}
