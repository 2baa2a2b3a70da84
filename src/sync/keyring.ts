import { base64 } from "@scure/base";
import { v4 as createId } from "uuid";
import { z } from "zod";
import {
	type Cryptography,
	ignoreDecryptionFailure,
	KEY_BYTE_COUNT,
} from "@/src/services/cryptography";
import { encodeJson, parseJson } from "@/src/services/json";
import { decodeUtf8, encodeUtf8 } from "@/src/services/text-encoding";
import { countSchema, idSchema } from "@/src/stores/schemas/fields";
import {
	derivePassphraseKey,
	KDF_ITERATION_COUNT,
	KDF_SALT_BYTE_COUNT,
	MAX_KDF_ITERATION_COUNT,
} from "@/src/vault/passphrase";
import { assertKnownFormat, SYNC_FORMAT_VERSION } from "./format-version";

/** `z.base64()` also accepts non-zero padding bits, on which `base64.decode` throws. */
const base64Schema = z.string().refine(isDecodableBase64);

const syncKeysSchema = z.array(z.object({ id: idSchema, keyBase64: base64Schema })).min(1);
type SyncKeys = z.infer<typeof syncKeysSchema>;

const keyFileSchema = z.object({
	formatVersion: z.literal(SYNC_FORMAT_VERSION),
	/** The number of wrapped keys. */
	generation: countSchema,
	/** The last wrapped key. Whoever holds it holds all the others too. */
	keyId: idSchema,
	kdfSalt: base64Schema,
	kdfIterations: z.number().int().min(KDF_ITERATION_COUNT).max(MAX_KDF_ITERATION_COUNT),
	wrappedKeys: base64Schema,
});
export type KeyFile = z.infer<typeof keyFileSchema>;

export const keyringSchema = z.object({
	/** The last one encrypts new packs. */
	keys: syncKeysSchema,
	/** Kept, so that it can be published without the passphrase. */
	keyFile: keyFileSchema,
});
export type Keyring = z.infer<typeof keyringSchema>;

/** Adds a new key to `earlierKeys`, and wraps them all with `passphrase`. */
export async function extendKeyring(
	cryptography: Cryptography,
	earlierKeys: SyncKeys,
	passphrase: string,
): Promise<Keyring> {
	const keyId = createId();
	const keyBase64 = base64.encode(cryptography.getRandomBytes(KEY_BYTE_COUNT));
	const keys = [...earlierKeys, { id: keyId, keyBase64 }];
	const salt = cryptography.getRandomBytes(KDF_SALT_BYTE_COUNT);
	const wrappedKeys = await cryptography.encryptBytes(
		await derivePassphraseKey(cryptography, passphrase, salt, KDF_ITERATION_COUNT),
		encodeJson(keys),
		encodeAssociatedData(keys.length, keyId),
	);
	const keyFile: KeyFile = {
		formatVersion: SYNC_FORMAT_VERSION,
		generation: keys.length,
		keyId,
		kdfSalt: base64.encode(salt),
		kdfIterations: KDF_ITERATION_COUNT,
		wrappedKeys: base64.encode(wrappedKeys),
	};
	return { keys, keyFile };
}

/** Returns `remote`, unless both devices changed the passphrase and it lacks a key of `local`. */
export async function mergeKeyrings(
	cryptography: Cryptography,
	local: Keyring,
	remote: Keyring,
	passphrase: string,
): Promise<Keyring> {
	const missingKeys = local.keys.filter(({ id }) => !hasKey(remote, id));
	if (missingKeys.length === 0) return remote;
	return extendKeyring(cryptography, [...remote.keys, ...missingKeys], passphrase);
}

export function hasKey({ keys }: Keyring, keyId: string): boolean {
	return keys.some(({ id }) => id === keyId);
}

/** Returns the keys, newest first. */
export function decodeKeys({ keys }: Keyring): [Uint8Array, ...Uint8Array[]] {
	const [newestKey, ...earlierKeys] = keys
		.map(({ keyBase64 }) => base64.decode(keyBase64))
		.reverse();
	if (!newestKey) throw new Error("keys must not be empty");
	return [newestKey, ...earlierKeys];
}

/** Returns `undefined` for an incomplete file. Throws `syncFormatTooNew`. */
export function parseKeyFile(bytes: Uint8Array): KeyFile | undefined {
	const text = decodeUtf8(bytes);
	assertKnownFormat(text);
	return parseJson(keyFileSchema, text);
}

/** Returns `undefined` if `passphrase` does not unwrap a list of keys. */
export async function openKeyFile(
	cryptography: Cryptography,
	keyFile: KeyFile,
	passphrase: string,
): Promise<Keyring | undefined> {
	const { generation, keyId, kdfSalt, kdfIterations, wrappedKeys } = keyFile;
	const salt = base64.decode(kdfSalt);
	const wrappingKey = await derivePassphraseKey(cryptography, passphrase, salt, kdfIterations);
	const plaintext = await cryptography
		.decryptBytes(wrappingKey, base64.decode(wrappedKeys), encodeAssociatedData(generation, keyId))
		.catch(ignoreDecryptionFailure);
	const keys = plaintext && parseJson(syncKeysSchema, decodeUtf8(plaintext));
	return keys && { keys, keyFile };
}

function isDecodableBase64(text: string): boolean {
	try {
		base64.decode(text);
		return true;
	} catch {
		return false;
	}
}

function encodeAssociatedData(generation: number, keyId: string): Uint8Array {
	return encodeUtf8(`carrel/1/sync-keys/${generation}/${keyId}`);
}
