import { createDecipheriv, pbkdf2Sync } from "node:crypto";
import { readFileSync } from "node:fs";
import { createByteSource } from "@/src/converter/conversion";
import { concatBytes } from "@/src/services/bytes";
import { encodeUtf8 } from "@/src/services/text-encoding";
import {
	createBackupHeader,
	readBackupHeader,
	unwrapBackupKey,
} from "@/src/sync/backup/backup-header";
import { BackupReader, BackupWriter } from "@/src/sync/backup/backup-stream";
import { createTestDevice, createTestServices, PASSPHRASE } from "../../support/test-device";

const VERSION_OFFSET = 7;
const ITEMS = [
	{ type: "pack", bytes: Uint8Array.of(1, 2, 3) },
	{ type: "blob", blobId: crypto.randomUUID(), offset: 5, bytes: Uint8Array.of(4) },
];
const { cryptography } = createTestServices(createTestDevice());

/** The header, a descriptor and a payload for each item, and the final descriptor. */
const chunks = [];

beforeAll(async () => {
	const { key, headerBytes } = await createBackupHeader(cryptography, PASSPHRASE);
	chunks.push(headerBytes);
	const writer = new BackupWriter(cryptography, key, async (bytes) => void chunks.push(bytes));
	for (const item of ITEMS) await writer.writeItem(item);
	await writer.finishBackup({ createdAt: 1, omittedCount: 0 });
});

async function readItems(bytes) {
	const file = createByteSource(bytes);
	const header = await readBackupHeader(cryptography, file);
	const key = await unwrapBackupKey(cryptography, header, PASSPHRASE);
	const reader = new BackupReader(cryptography, key, file, header);
	const items = [];
	for (let item = await reader.readItem(); item; item = await reader.readItem()) items.push(item);
	return items;
}

async function readErrorCodes(files) {
	const results = await Promise.allSettled(files.map(readItems));
	return [...new Set(results.map(({ reason }) => reason?.code))];
}

function decryptWithNode(key, ciphertext, associatedData) {
	const decipher = createDecipheriv("aes-256-gcm", key, ciphertext.subarray(0, 12));
	decipher.setAAD(Buffer.from(associatedData)).setAuthTag(ciphertext.subarray(-16));
	return JSON.parse(`${decipher.update(ciphertext.subarray(12, -16))}${decipher.final()}`);
}

test("the reader returns the items that were written", async () => {
	expect(await readItems(concatBytes(chunks))).toEqual(ITEMS);
});

test("a file truncated at any offset is damaged", async () => {
	const bytes = concatBytes(chunks);
	const files = [...bytes.keys()].map((offset) => bytes.slice(0, offset));

	expect(await readErrorCodes(files)).toEqual(["backupDamaged"]);
});

test("a file with a flipped bit at any offset after the version is damaged", async () => {
	const bytes = concatBytes(chunks);
	const files = [...bytes.keys()]
		.slice(VERSION_OFFSET + 1)
		.map((offset) => bytes.with(offset, bytes[offset] ^ 1));

	expect(await readErrorCodes(files)).toEqual(["backupDamaged"]);
});

test.each([
	["a removed item", [0, 1, 2, 5]],
	["reordered items", [0, 3, 4, 1, 2, 5]],
	["a repeated item", [0, 1, 2, 1, 2, 3, 4, 5]],
	["trailing bytes", [0, 1, 2, 3, 4, 5, 5]],
])("a file with %s is damaged", async (_name, indexes) => {
	const bytes = concatBytes(indexes.map((index) => chunks[index]));

	await expect(readItems(bytes)).rejects.toMatchObject({ code: "backupDamaged" });
});

test.each([
	["%PDF-1.7", "notABackup"],
	["CARRELA\u0001", "backupIsArchive"],
	["CARRELB\u0002", "backupTooNew"],
])("a file that starts with %j rejects with %s", async (text, code) => {
	await expect(readItems(encodeUtf8(text))).rejects.toMatchObject({ code });
});

test("node:crypto decrypts the version 1 fixture as documented", () => {
	const bytes = readFileSync("test/fixtures/version-1.carrelbackup");
	const readFrame = (offset) => bytes.subarray(offset + 2, offset + 2 + bytes.readUInt16BE(offset));
	const { keyId, kdfSalt, wrappedKeys } = JSON.parse(String(readFrame(8)));

	const [{ keyBase64 }] = decryptWithNode(
		pbkdf2Sync(PASSPHRASE, Buffer.from(kdfSalt, "base64"), 600_000, 32, "sha256"),
		Buffer.from(wrappedKeys, "base64"),
		`carrel/1/sync-keys/1/${keyId}`,
	);
	const descriptor = decryptWithNode(
		Buffer.from(keyBase64, "base64"),
		readFrame(42 + readFrame(8).length),
		"carrel/1/backup/0",
	);

	expect(descriptor.type).toBe("pack");
});
