import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from "node:crypto";
import { AppError } from "@/src/services/app-error";
import { concatBytes } from "@/src/services/bytes";
import { NONCE_BYTE_COUNT } from "@/src/services/cryptography";

const TAG_BYTE_COUNT = 16;

/**
 * The app's algorithms without Web Crypto's thread pool, so that a fault interleaves with an action
 * in the same order on every run. Key derivation runs one iteration.
 */
export const NODE_CRYPTOGRAPHY = {
	getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),

	deriveKey: async (secret, salt) => new Uint8Array(pbkdf2Sync(secret, salt, 1, 32, "sha256")),

	async encryptBytes(key, plaintext, associatedData) {
		const nonce = randomBytes(NONCE_BYTE_COUNT);
		const cipher = createCipheriv("aes-256-gcm", key, nonce).setAAD(associatedData);
		return concatBytes([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
	},

	async decryptBytes(key, ciphertext, associatedData) {
		try {
			const decipher = createDecipheriv(
				"aes-256-gcm",
				key,
				ciphertext.subarray(0, NONCE_BYTE_COUNT),
			)
				.setAAD(associatedData)
				.setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
			const plaintext = decipher.update(ciphertext.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT));
			return concatBytes([plaintext, decipher.final()]);
		} catch {
			throw new AppError("decryptionFailed", "ciphertext failed authentication");
		}
	},
};
