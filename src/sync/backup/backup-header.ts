import { hasArchiveSignature } from "@/src/documents/formats/archive";
import { CHECKSUM_BYTE_COUNT, computeChecksum } from "@/src/documents/formats/checksum";
import { AppError } from "@/src/services/app-error";
import { areBytesEqual, concatBytes } from "@/src/services/bytes";
import type { Cryptography } from "@/src/services/cryptography";
import { encodeJson } from "@/src/services/json";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { decodeKeys, extendKeyring, type KeyFile, openKeyFile, parseKeyFile } from "../keyring";
import { type BackupFile, encodeFrame, FrameReader } from "./frames";

const SIGNATURE = encodeUtf8("CARRELB");
/** Increase it whenever `SYNC_FORMAT_VERSION` increases, because a backup holds a key file and packs. */
const FORMAT_VERSION = 1;

export interface BackupHeader {
	readonly keyFile: KeyFile;
	readonly byteCount: number;
}

/** Generates the key of one backup, and the header that holds it wrapped with `passphrase`. */
export async function createBackupHeader(
	cryptography: Cryptography,
	passphrase: string,
): Promise<{ key: Uint8Array; headerBytes: Uint8Array }> {
	const keyring = await extendKeyring(cryptography, [], passphrase);
	const keyFileBytes = encodeJson(keyring.keyFile);
	const headerBytes = concatBytes([
		SIGNATURE,
		Uint8Array.of(FORMAT_VERSION),
		encodeFrame(keyFileBytes),
		await computeChecksum(cryptography, SIGNATURE, keyFileBytes),
	]);
	return { key: decodeKeys(keyring)[0], headerBytes };
}

/** Rejects with `notABackup`, `backupIsArchive`, `backupTooNew` or `backupDamaged`. */
export async function readBackupHeader(
	cryptography: Cryptography,
	file: BackupFile,
): Promise<BackupHeader> {
	const reader = new FrameReader(file, 0);
	const signature = await reader.readBytes(SIGNATURE.length);
	if (hasArchiveSignature(signature))
		throw new AppError("backupIsArchive", "file has the archive signature");
	if (!areBytesEqual(signature, SIGNATURE))
		throw new AppError("notABackup", "the signature is missing");
	const [version = 0] = await reader.readBytes(1);
	if (version > FORMAT_VERSION)
		throw new AppError("backupTooNew", `version ${version} exceeds ${FORMAT_VERSION}`);

	const keyFileBytes = await reader.readFrame();
	const checksum = await reader.readBytes(CHECKSUM_BYTE_COUNT);
	const isIntact =
		version === FORMAT_VERSION &&
		areBytesEqual(checksum, await computeChecksum(cryptography, SIGNATURE, keyFileBytes));
	const keyFile = isIntact && parseKeyFile(keyFileBytes);
	if (!keyFile) throw new AppError("backupDamaged", "the header is corrupt");
	return { keyFile, byteCount: reader.getOffset() };
}

/** Rejects with `emptyPassphrase` or `wrongBackupPassphrase`. */
export async function unwrapBackupKey(
	cryptography: Cryptography,
	{ keyFile }: BackupHeader,
	passphrase: string,
): Promise<Uint8Array> {
	if (passphrase === "") throw new AppError("emptyPassphrase", "passphrase must not be empty");
	const keyring = await openKeyFile(cryptography, keyFile, passphrase);
	if (!keyring) throw new AppError("wrongBackupPassphrase", "passphrase does not unwrap the key");
	return decodeKeys(keyring)[0];
}
