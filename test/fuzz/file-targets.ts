import { createSampleGguf } from "@/dev/fakes/local-model-gguf";
import { createMemoryServices } from "@/dev/fakes/memory-services";
import { synchronousCryptography as cryptography } from "@/dev/fakes/synchronous-cryptography";
import { validateModelFile } from "@/src/ai/local/model-validation";
import { createByteSource } from "@/src/converter/conversion";
import { decodeArchive, encodeArchive } from "@/src/documents/formats/archive";
import {
	parseArchiveContent,
	serializeArchiveContent,
} from "@/src/documents/formats/archive-content";
import { readBackupHeader, unwrapBackupKey } from "@/src/sync/backup/backup-header";
import { BackupReader } from "@/src/sync/backup/backup-stream";
import { encodeFrame } from "@/src/sync/backup/frames";
import { decodeKeys, extendKeyring, openKeyFile, parseKeyFile } from "@/src/sync/keyring";
import { decodePack } from "@/src/sync/pack";
import { derivePassphraseKey } from "@/src/vault/passphrase";
import { PASSPHRASE } from "../support/test-device";
import { BODY, createFuzzProject } from "./fuzz-project";

const ARCHIVE_CONTENT = { kind: "document", title: "Brief", privileged: true, body: BODY };
const CHECKSUM_BYTE_COUNT = 32;
const KEY = new Uint8Array(32);

function computeChecksum(signature, bytes) {
	return cryptography.deriveKey(Buffer.from(signature), bytes, 1);
}

function encryptBytes(bytes, address, key = KEY) {
	return cryptography.encryptBytes(key, bytes, Buffer.from(`carrel/1/${address}`));
}

async function createArchiveFileTarget() {
	const file = await encodeArchive(cryptography, ARCHIVE_CONTENT, PASSPHRASE);
	return {
		validInput: file.subarray(0, -CHECKSUM_BYTE_COUNT),
		async parseInput(bytes) {
			const checksum = await computeChecksum("CARRELA", bytes);
			return decodeArchive(cryptography, Buffer.concat([bytes, checksum]), PASSPHRASE);
		},
	};
}

async function createArchiveContentTarget() {
	return {
		validInput: await serializeArchiveContent(ARCHIVE_CONTENT),
		parseInput: parseArchiveContent,
	};
}

async function createPackTarget() {
	const { vault, documentId } = await createFuzzProject();
	const entry = await vault.store.replica.findRecordEntry(documentId);
	return {
		validInput: `{"formatVersion":1}\n${JSON.stringify(entry)}`,
		parseInput: async (bytes) =>
			(await decodePack(cryptography, [KEY], await encryptBytes(bytes, "pack")))[0],
	};
}

async function unwrapKeys(keyFile) {
	const keyring = keyFile && (await openKeyFile(cryptography, keyFile, PASSPHRASE));
	return keyring && decodeKeys(keyring);
}

async function createKeyFileTarget() {
	return {
		validInput: JSON.stringify((await extendKeyring(cryptography, [], PASSPHRASE)).keyFile),
		parseInput: (bytes) => unwrapKeys(parseKeyFile(bytes)),
	};
}

async function createKeyListTarget() {
	const { keys, keyFile } = await extendKeyring(cryptography, [], PASSPHRASE);
	const salt = Buffer.from(keyFile.kdfSalt, "base64");
	const key = await derivePassphraseKey(cryptography, PASSPHRASE, salt, keyFile.kdfIterations);
	return {
		validInput: JSON.stringify(keys),
		async parseInput(bytes) {
			const ciphertext = await encryptBytes(bytes, `sync-keys/1/${keyFile.keyId}`, key);
			return unwrapKeys({ ...keyFile, wrappedKeys: Buffer.from(ciphertext).toString("base64") });
		},
	};
}

async function createBackupHeaderTarget() {
	return {
		validInput: (await createKeyFileTarget()).validInput,
		async parseInput(bytes) {
			const checksum = await computeChecksum("CARRELB", bytes);
			const file = Buffer.concat([Buffer.from("CARRELB\u0001"), encodeFrame(bytes), checksum]);
			const header = await readBackupHeader(cryptography, createByteSource(file));
			return unwrapBackupKey(cryptography, header, PASSPHRASE);
		},
	};
}

async function createBackupDescriptorTarget() {
	const itemCiphertext = await encryptBytes(Buffer.from("PDF"), "backup/1");
	const blobId = "3a109956-5d36-45a6-9af3-9ff7210b4bb3";
	return {
		validInput: JSON.stringify({ type: "blob", byteCount: 3, blobId, offset: 0 }),
		async parseInput(bytes) {
			const frame = encodeFrame(await encryptBytes(bytes, "backup/0"));
			const file = createByteSource(Buffer.concat([frame, itemCiphertext]));
			return new BackupReader(cryptography, KEY, file, { byteCount: 0 }).readItem();
		},
	};
}

function createGgufTarget() {
	const { memory } = createMemoryServices().localModel;
	return {
		validInput: createSampleGguf({}, 32),
		parseInput: (bytes) =>
			validateModelFile({ ...createByteSource(bytes), name: "model.gguf" }, memory),
	};
}

export const FILE_TARGETS = {
	"archive file": createArchiveFileTarget,
	"archive plaintext": createArchiveContentTarget,
	pack: createPackTarget,
	"key file": createKeyFileTarget,
	"key list": createKeyListTarget,
	"backup header": createBackupHeaderTarget,
	"backup descriptor": createBackupDescriptorTarget,
	"GGUF header": createGgufTarget,
};
