import { randomBytes } from "node:crypto";
import type { Services } from "@/src/services/services";
import { createBlobWriter, openBlob, openInterruptedBlob } from "@/src/stores/encrypted-blob";
import { createTestDevice, createTestServices } from "@/test/support/test-device";

const CHUNK_BYTE_COUNT = 65_536;
const STORED_CHUNK_BYTE_COUNT = CHUNK_BYTE_COUNT + 28;
const PLAINTEXT = randomBytes(5 * CHUNK_BYTE_COUNT + 100);
const UNREADABLE = { code: "recordUnreadable" };

let services: Services;

beforeEach(() => {
	services = createTestServices(createTestDevice());
});

async function startBlob(plaintext = PLAINTEXT) {
	const writer = await createBlobWriter(services, "blob");
	const writes = [];
	for (let offset = 0; offset < plaintext.length; offset += 32_000)
		writes.push(writer.writeBytes(plaintext.subarray(offset, offset + 32_000)));
	await Promise.all(writes);
	return writer;
}

async function writeBlob(plaintext) {
	return (await startBlob(plaintext)).finishBlob();
}

async function readStoredBytes() {
	return Buffer.from(await services.files.readBlobRange("blob", 0, 2 * PLAINTEXT.length));
}

async function editStoredBytes(editBytes) {
	const bytes = editBytes(await readStoredBytes());
	await services.files.deleteBlob("blob");
	await services.files.appendToBlob("blob", bytes);
}

async function expectContent(reader, expectedBytes) {
	expect(reader.byteCount).toBe(expectedBytes.length);
	expect(expectedBytes.equals(await reader.readRange(0, reader.byteCount))).toBe(true);
}

test.each([0, 1, CHUNK_BYTE_COUNT - 1, CHUNK_BYTE_COUNT, PLAINTEXT.length])(
	"a blob of %i bytes reads back unchanged",
	async (byteCount) => {
		const plaintext = PLAINTEXT.subarray(0, byteCount);

		await expectContent(await openBlob(services, "blob", await writeBlob(plaintext)), plaintext);
	},
);

test.each([
	[10, 20],
	[CHUNK_BYTE_COUNT - 1, CHUNK_BYTE_COUNT + 2],
	[PLAINTEXT.length - 5, 50],
	[PLAINTEXT.length + 5, 50],
])("readRange(%i, %i) returns that part of the plaintext", async (offset, byteCount) => {
	const reader = await openBlob(services, "blob", await writeBlob());

	const bytes = await reader.readRange(offset, byteCount);

	expect(PLAINTEXT.subarray(offset, offset + byteCount).equals(bytes)).toBe(true);
});

test("the stored file contains no plaintext", async () => {
	await writeBlob(Buffer.from("privileged ".repeat(10_000)));

	expect((await readStoredBytes()).includes("privileged")).toBe(false);
});

test.each([
	["truncated by one byte", (bytes) => bytes.subarray(0, -1)],
	["truncated at a chunk boundary", (bytes) => bytes.subarray(0, 5 * STORED_CHUNK_BYTE_COUNT)],
	["extended", (bytes) => Buffer.concat([bytes, Buffer.alloc(1)])],
])("openBlob rejects a file that was %s", async (_, editBytes) => {
	const blobRef = await writeBlob();
	await editStoredBytes(editBytes);

	await expect(openBlob(services, "blob", blobRef)).rejects.toMatchObject(UNREADABLE);
});

test("a chunk does not decrypt at another index", async () => {
	const reader = await openBlob(services, "blob", await writeBlob());
	await editStoredBytes((bytes) =>
		bytes.copyWithin(0, STORED_CHUNK_BYTE_COUNT, 2 * STORED_CHUNK_BYTE_COUNT),
	);

	await expect(reader.readRange(0, 1)).rejects.toMatchObject(UNREADABLE);
});

test.each([
	["whole", (bytes) => bytes, 5],
	["partly written", (bytes) => bytes.subarray(0, -1_000), 4],
	["zero-filled", (bytes) => bytes.fill(0, bytes.length - 4_096), 4],
])(
	"an interrupted blob whose last chunk is %s opens with its intact chunks",
	async (_, editBytes, chunkCount) => {
		const { keyBase64 } = await startBlob();
		await editStoredBytes(editBytes);

		const reader = await openInterruptedBlob(services, "blob", keyBase64);

		await expectContent(reader, PLAINTEXT.subarray(0, chunkCount * CHUNK_BYTE_COUNT));
	},
);

test("a blob that was interrupted before its first chunk opens empty", async () => {
	const { keyBase64 } = await startBlob(PLAINTEXT.subarray(0, 10));

	expect((await openInterruptedBlob(services, "blob", keyBase64)).byteCount).toBe(0);
});

test("openInterruptedBlob includes a final chunk that was written", async () => {
	const { keyBase64 } = await writeBlob();

	await expectContent(await openInterruptedBlob(services, "blob", keyBase64), PLAINTEXT);
});

test("a blob cannot be finished after a failed write", async () => {
	const writer = await createBlobWriter(services, "blob");
	jest.spyOn(services.files, "appendToBlob").mockRejectedValueOnce(new Error("disk full"));
	await expect(writer.writeBytes(PLAINTEXT)).rejects.toThrow("disk full");

	await expect(writer.finishBlob()).rejects.toThrow("disk full");
});

test("createBlobWriter refuses an existing blobId", async () => {
	await writeBlob();

	await expect(createBlobWriter(services, "blob")).rejects.toThrow("already exists");
});
