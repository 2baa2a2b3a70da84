import { AppError, hasErrorCode } from "@/src/services/app-error";
import { MEGABYTE } from "@/src/services/byte-count";
import { areBytesEqual, concatBytes } from "@/src/services/bytes";
import type { Cryptography } from "@/src/services/cryptography";
import { encodeUtf8 } from "@/src/services/text-encoding";
import type { YieldIfDue } from "@/src/services/time-slicing";
import {
	derivePassphraseKey,
	KDF_ITERATION_COUNT,
	KDF_SALT_BYTE_COUNT,
	MAX_KDF_ITERATION_COUNT,
} from "@/src/vault/passphrase";
import {
	type ArchiveContent,
	parseArchiveContent,
	serializeArchiveContent,
} from "./archive-content";
import { CHECKSUM_BYTE_COUNT, computeChecksum } from "./checksum";

export const ARCHIVE_EXTENSION = "carrel";
export const MAX_ARCHIVE_BYTE_COUNT = 50 * MEGABYTE;

const SIGNATURE = encodeUtf8("CARRELA");
const FORMAT_VERSION = 1;
const VERSION_OFFSET = SIGNATURE.length;
const ITERATION_COUNT_OFFSET = VERSION_OFFSET + 1;
const SALT_OFFSET = ITERATION_COUNT_OFFSET + 4;
const HEADER_BYTE_COUNT = SALT_OFFSET + KDF_SALT_BYTE_COUNT;

interface ArchiveParts {
	readonly header: Uint8Array;
	readonly iterationCount: number;
	readonly salt: Uint8Array;
	readonly ciphertext: Uint8Array;
}

function createHeader(salt: Uint8Array): Uint8Array {
	const header = new Uint8Array(HEADER_BYTE_COUNT);
	header.set(SIGNATURE);
	header[VERSION_OFFSET] = FORMAT_VERSION;
	new DataView(header.buffer).setUint32(ITERATION_COUNT_OFFSET, KDF_ITERATION_COUNT);
	header.set(salt, SALT_OFFSET);
	return header;
}

function assertArchiveSize({ length }: Uint8Array): void {
	if (length > MAX_ARCHIVE_BYTE_COUNT)
		throw new AppError("archiveTooLarge", `byteCount ${length} exceeds ${MAX_ARCHIVE_BYTE_COUNT}`);
}

export function hasArchiveSignature(bytes: Uint8Array): boolean {
	return areBytesEqual(bytes.subarray(0, SIGNATURE.length), SIGNATURE);
}

/**
 * Runs every check that needs no password. Rejects with `notAnArchive`, `archiveTooLarge`,
 * `archiveTooNew` or `archiveDamaged`.
 */
export async function verifyArchive(
	cryptography: Cryptography,
	bytes: Uint8Array,
): Promise<ArchiveParts> {
	if (!hasArchiveSignature(bytes)) throw new AppError("notAnArchive", "the signature is missing");
	assertArchiveSize(bytes);
	const version = bytes[VERSION_OFFSET] ?? 0;
	if (version > FORMAT_VERSION)
		throw new AppError("archiveTooNew", `version ${version} exceeds ${FORMAT_VERSION}`);
	if (version < FORMAT_VERSION || bytes.length <= HEADER_BYTE_COUNT + CHECKSUM_BYTE_COUNT)
		throw new AppError("archiveDamaged", `version is ${version} and byteCount is ${bytes.length}`);

	const checksum = await computeChecksum(
		cryptography,
		SIGNATURE,
		bytes.subarray(0, -CHECKSUM_BYTE_COUNT),
	);
	if (!areBytesEqual(bytes.subarray(-CHECKSUM_BYTE_COUNT), checksum))
		throw new AppError("archiveDamaged", "the checksum does not match");

	const view = new DataView(bytes.buffer, bytes.byteOffset);
	const iterationCount = view.getUint32(ITERATION_COUNT_OFFSET);
	if (iterationCount < KDF_ITERATION_COUNT || iterationCount > MAX_KDF_ITERATION_COUNT)
		throw new AppError("archiveDamaged", `iterationCount ${iterationCount} is out of range`);
	return {
		header: bytes.slice(0, HEADER_BYTE_COUNT),
		iterationCount,
		salt: bytes.slice(SALT_OFFSET, HEADER_BYTE_COUNT),
		ciphertext: bytes.subarray(HEADER_BYTE_COUNT, -CHECKSUM_BYTE_COUNT),
	};
}

/** Writes the format that docs/file-formats.md describes. */
export async function encodeArchive(
	cryptography: Cryptography,
	content: ArchiveContent,
	password: string,
	yieldIfDue?: YieldIfDue,
): Promise<Uint8Array> {
	const plaintext = await serializeArchiveContent(content, yieldIfDue);
	const salt = cryptography.getRandomBytes(KDF_SALT_BYTE_COUNT);
	const header = createHeader(salt);
	const key = await derivePassphraseKey(cryptography, password, salt, KDF_ITERATION_COUNT);
	const ciphertext = await cryptography.encryptBytes(key, plaintext, header);
	const checkedBytes = concatBytes([header, ciphertext]);
	const bytes = concatBytes([
		checkedBytes,
		await computeChecksum(cryptography, SIGNATURE, checkedBytes),
	]);
	assertArchiveSize(bytes);
	return bytes;
}

/** Rejects with `wrongArchivePassword`, or as `verifyArchive` does. */
export async function decodeArchive(
	cryptography: Cryptography,
	bytes: Uint8Array,
	password: string,
	yieldIfDue?: YieldIfDue,
): Promise<ArchiveContent> {
	const { header, iterationCount, salt, ciphertext } = await verifyArchive(cryptography, bytes);
	const key = await derivePassphraseKey(cryptography, password, salt, iterationCount);
	try {
		const plaintext = await cryptography.decryptBytes(key, ciphertext, header);
		return await parseArchiveContent(plaintext, yieldIfDue);
	} catch (error) {
		if (!hasErrorCode(error, "decryptionFailed")) throw error;
		throw new AppError("wrongArchivePassword", "password does not decrypt the archive");
	}
}
