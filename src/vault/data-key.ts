import { v4 as createId } from "uuid";
import { type Cryptography, KEY_BYTE_COUNT } from "@/src/services/cryptography";
import { encodeUtf8 } from "@/src/services/text-encoding";
import {
	derivePassphraseKey,
	KDF_ITERATION_COUNT,
	KDF_SALT_BYTE_COUNT,
	passphraseSchema,
} from "./passphrase";
import type { VaultHeader } from "./vault-header";

const WRAPPED_KEY_ASSOCIATED_DATA = encodeUtf8("carrel/1/data-key");
const VERIFIER_ASSOCIATED_DATA = encodeUtf8("carrel/1/key-verifier");

type WrappedKey = Pick<VaultHeader, "kdfSalt" | "kdfIterations" | "wrappedDataKey">;

/** Generates the random key that encrypts every record, and the header that protects it. */
export async function generateDataKey(
	cryptography: Cryptography,
	passphrase: string,
): Promise<{ dataKey: Uint8Array; header: VaultHeader }> {
	const dataKey = cryptography.getRandomBytes(KEY_BYTE_COUNT);
	const header: VaultHeader = {
		...(await wrapDataKey(cryptography, dataKey, passphrase)),
		deviceId: createId(),
		keyVerifier: await cryptography.encryptBytes(
			dataKey,
			new Uint8Array(1),
			VERIFIER_ASSOCIATED_DATA,
		),
		biometricsEnabled: false,
	};
	return { dataKey, header };
}

export async function wrapDataKey(
	cryptography: Cryptography,
	dataKey: Uint8Array,
	passphrase: string,
): Promise<WrappedKey> {
	const kdfSalt = cryptography.getRandomBytes(KDF_SALT_BYTE_COUNT);
	const wrappingKey = await derivePassphraseKey(
		cryptography,
		passphraseSchema.parse(passphrase),
		kdfSalt,
		KDF_ITERATION_COUNT,
	);
	const wrappedDataKey = await cryptography.encryptBytes(
		wrappingKey,
		dataKey,
		WRAPPED_KEY_ASSOCIATED_DATA,
	);
	return { kdfSalt, kdfIterations: KDF_ITERATION_COUNT, wrappedDataKey };
}

/** Rejects with `decryptionFailed` if `passphrase` is wrong. */
export async function unwrapDataKey(
	cryptography: Cryptography,
	{ kdfSalt, kdfIterations, wrappedDataKey }: WrappedKey,
	passphrase: string,
): Promise<Uint8Array> {
	const wrappingKey = await derivePassphraseKey(cryptography, passphrase, kdfSalt, kdfIterations);
	return cryptography.decryptBytes(wrappingKey, wrappedDataKey, WRAPPED_KEY_ASSOCIATED_DATA);
}

export function isVaultDataKey(
	cryptography: Cryptography,
	header: VaultHeader,
	key: Uint8Array,
): Promise<boolean> {
	return cryptography.decryptBytes(key, header.keyVerifier, VERIFIER_ASSOCIATED_DATA).then(
		() => true,
		() => false,
	);
}
