import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from "node:crypto";
import { AppError } from "@/src/services/app-error";
import { concatBytes } from "@/src/services/bytes";
import { type Cryptography, KEY_BYTE_COUNT, NONCE_BYTE_COUNT } from "@/src/services/cryptography";

const TAG_BYTE_COUNT = 16;

/**
 * The real algorithms with one PBKDF2 iteration. Web Crypto completes calls on other threads in any
 * order, so a seed would not reproduce its run.
 */
export const synchronousCryptography: Cryptography = {
	getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
	deriveKey: async (secret, salt) => pbkdf2Sync(secret, salt, 1, KEY_BYTE_COUNT, "sha256"),

	async encryptBytes(key, plaintext, associatedData) {
		const nonce = randomBytes(NONCE_BYTE_COUNT);
		const cipher = createCipheriv("aes-256-gcm", key, nonce).setAAD(associatedData);
		return concatBytes([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
	},

	async decryptBytes(key, bytes, associatedData) {
		try {
			const decipher = createDecipheriv("aes-256-gcm", key, bytes.subarray(0, NONCE_BYTE_COUNT), {
				authTagLength: TAG_BYTE_COUNT,
			});
			decipher.setAAD(associatedData).setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
			return concatBytes([
				decipher.update(bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT)),
				decipher.final(),
			]);
		} catch {
			throw new AppError("decryptionFailed", "bytes failed authentication");
		}
	},
};
