import { z } from "zod";
import type { Cryptography } from "@/src/services/cryptography";
import { encodeUtf8 } from "@/src/services/text-encoding";

export const KDF_ITERATION_COUNT = 600_000;
/** Bounds the time that a file's header can make key derivation take. */
export const MAX_KDF_ITERATION_COUNT = 10 * KDF_ITERATION_COUNT;
export const KDF_SALT_BYTE_COUNT = 16;
export const MIN_PASSPHRASE_LENGTH = 12;

/** `minLength` counts composed code points. */
export function createSecretSchema(minLength: number): z.ZodString {
	return z
		.string()
		.refine(
			(secret) => [...secret.normalize("NFC")].length >= minLength,
			`Use at least ${minLength} characters.`,
		);
}

/** True if both strings derive the same key. */
export function isSameSecret(first: string, second: string): boolean {
	return first.normalize("NFC") === second.normalize("NFC");
}

export const passphraseSchema = createSecretSchema(MIN_PASSPHRASE_LENGTH);

/** The fields of a form that sets a passphrase. */
export const newPassphraseSchema = z
	.object({ passphrase: passphraseSchema, confirmation: z.string() })
	.refine(({ passphrase, confirmation }) => isSameSecret(passphrase, confirmation), {
		path: ["confirmation"],
		message: "The two entries do not match.",
	});
export type NewPassphrase = z.infer<typeof newPassphraseSchema>;

/** Normalizes to NFC first, because keyboards differ in how they compose accented letters. */
export function derivePassphraseKey(
	cryptography: Cryptography,
	passphrase: string,
	salt: Uint8Array,
	iterationCount: number,
): Promise<Uint8Array> {
	return cryptography.deriveKey(encodeUtf8(passphrase.normalize("NFC")), salt, iterationCount);
}
