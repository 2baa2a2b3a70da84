import { AppError } from "@/src/services/app-error";
import { concatBytes } from "@/src/services/bytes";
import {
	type Cryptography,
	cacheImportedKeys,
	KEY_BYTE_COUNT,
	NONCE_BYTE_COUNT,
} from "@/src/services/cryptography";

const importAesKey = cacheImportedKeys((key) =>
	crypto.subtle.importKey("raw", key.slice(), "AES-GCM", false, ["encrypt", "decrypt"]),
);

/** The real algorithms, through Web Crypto instead of the phone's native modules. */
export function createWebCryptography(): Cryptography {
	return {
		getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),

		async deriveKey(secret, salt, iterations) {
			const baseKey = await crypto.subtle.importKey("raw", secret.slice(), "PBKDF2", false, [
				"deriveBits",
			]);
			const algorithm = { name: "PBKDF2", hash: "SHA-256", salt: salt.slice(), iterations };
			return new Uint8Array(await crypto.subtle.deriveBits(algorithm, baseKey, 8 * KEY_BYTE_COUNT));
		},

		async encryptBytes(key, plaintext, associatedData) {
			const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
			const algorithm = { name: "AES-GCM", iv, additionalData: associatedData.slice() };
			const ciphertext = await crypto.subtle.encrypt(
				algorithm,
				await importAesKey(key),
				plaintext.slice(),
			);
			return concatBytes([iv, new Uint8Array(ciphertext)]);
		},

		async decryptBytes(key, ciphertext, associatedData) {
			const algorithm = {
				name: "AES-GCM",
				iv: ciphertext.slice(0, NONCE_BYTE_COUNT),
				additionalData: associatedData.slice(),
			};
			try {
				return new Uint8Array(
					await crypto.subtle.decrypt(
						algorithm,
						await importAesKey(key),
						ciphertext.slice(NONCE_BYTE_COUNT),
					),
				);
			} catch {
				throw new AppError("decryptionFailed", "ciphertext failed authentication");
			}
		},
	};
}
