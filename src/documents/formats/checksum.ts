import { type Cryptography, KEY_BYTE_COUNT } from "@/src/services/cryptography";

export const CHECKSUM_BYTE_COUNT = KEY_BYTE_COUNT;

/**
 * AES-GCM fails alike for a wrong key and for corrupt data; this checksum, keyed only with the file
 * format's `signature`, tells them apart. One PBKDF2 iteration is one native HMAC-SHA256.
 */
export function computeChecksum(
	cryptography: Cryptography,
	signature: Uint8Array,
	bytes: Uint8Array,
): Promise<Uint8Array> {
	return cryptography.deriveKey(signature, bytes, 1);
}
