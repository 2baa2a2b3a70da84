import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from "node:crypto";
import { AppError } from "@/src/services/app-error";
import { concatBytes } from "@/src/services/bytes";
import { type Cryptography, KEY_BYTE_COUNT, NONCE_BYTE_COUNT } from "@/src/services/cryptography";

const ALGORITHM = "aes-256-gcm";
const TAG_BYTE_COUNT = 16;

/**
 * For Node only. Its output equals that of Web Crypto, which completes calls on other threads in
 * any order. With this cipher, a fault or a seed interleaves in the same order on every run.
 */
export const synchronousCipher: Pick<Cryptography, "encryptBytes" | "decryptBytes"> = {
	async encryptBytes(key, plaintext, associatedData) {
		const nonce = randomBytes(NONCE_BYTE_COUNT);
		const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(associatedData);
		return concatBytes([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
	},

	async decryptBytes(key, ciphertext, associatedData) {
		try {
			const nonce = ciphertext.subarray(0, NONCE_BYTE_COUNT);
			const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTE_COUNT })
				.setAAD(associatedData)
				.setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
			const plaintext = decipher.update(ciphertext.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT));
			return concatBytes([plaintext, decipher.final()]);
		} catch {
			throw new AppError("decryptionFailed", "ciphertext failed authentication");
		}
	},
};

/** `synchronousCipher`, and key derivation with one PBKDF2 iteration. */
export const synchronousCryptography: Cryptography = {
	...synchronousCipher,
	getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
	deriveKey: async (secret, salt) =>
		new Uint8Array(pbkdf2Sync(secret, salt, 1, KEY_BYTE_COUNT, "sha256")),
};
