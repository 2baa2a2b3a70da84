import { hasErrorCode } from "./app-error";

export const KEY_BYTE_COUNT = 32;
export const NONCE_BYTE_COUNT = 12;

export interface Cryptography {
	getRandomBytes(byteCount: number): Uint8Array;
	/** Derives a 32-byte key with PBKDF2-HMAC-SHA256, off the JavaScript thread. */
	deriveKey(secret: Uint8Array, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
	/** AES-256-GCM with a fresh nonce. Returns the 12-byte nonce, the ciphertext and the 16-byte tag. */
	encryptBytes(
		key: Uint8Array,
		plaintext: Uint8Array,
		associatedData: Uint8Array,
	): Promise<Uint8Array>;
	/** Inverts `encryptBytes`. Rejects with `decryptionFailed` if authentication fails. */
	decryptBytes(
		key: Uint8Array,
		ciphertext: Uint8Array,
		associatedData: Uint8Array,
	): Promise<Uint8Array>;
}

/** A `catch` handler that converts `decryptionFailed` to `undefined` and rethrows anything else. */
export function ignoreDecryptionFailure(error: unknown): undefined {
	if (!hasErrorCode(error, "decryptionFailed")) throw error;
	return undefined;
}

/**
 * Makes `importKey` run once for each array of key bytes, not for each record. The imported key is
 * released with that array, whose bytes must not be replaced with another key.
 */
export function cacheImportedKeys<ImportedKey>(
	importKey: (key: Uint8Array) => Promise<ImportedKey>,
): (key: Uint8Array) => Promise<ImportedKey> {
	const importedKeys = new WeakMap<Uint8Array, ImportedKey>();
	return async (key) => {
		const importedKey = importedKeys.get(key) ?? (await importKey(key));
		importedKeys.set(key, importedKey);
		return importedKey;
	};
}
