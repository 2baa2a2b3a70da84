import { createFiles } from "@/src/device/files";
import { createTemporaryFiles } from "@/src/device/temporary-files";
import { nativeCarrelSystem } from "./native/system-modules";

const files = createFiles(createTemporaryFiles());

afterEach(async () => {
	for (const blobId of await files.listBlobIds()) await files.deleteBlob(blobId);
});

test("a fresh install has no blobs", async () => {
	expect(await files.listBlobIds()).toEqual([]);
});

test.each([
	[1, 2, [2, 3]],
	[3, 10, [4]],
	[4, 10, []],
])(
	"readBlobRange(%i, %i) of two appended chunks returns %j",
	async (offset, byteCount, expectedBytes) => {
		await files.appendToBlob("a", Uint8Array.of(1, 2));
		await files.appendToBlob("a", Uint8Array.of(3, 4));

		expect([...(await files.readBlobRange("a", offset, byteCount))]).toEqual(expectedBytes);
	},
);

test("deleteBlob removes only the named blob", async () => {
	await files.appendToBlob("a", Uint8Array.of(1));
	await files.appendToBlob("b", Uint8Array.of(2));

	await files.deleteBlob("a");

	expect(await files.listBlobIds()).toEqual(["b"]);
});

test("deleting a missing blob succeeds", async () => {
	await expect(files.deleteBlob("missing")).resolves.toBeUndefined();
});

test("reading a missing blob rejects with storageFailed", async () => {
	await expect(files.readBlobRange("missing", 0, 1)).rejects.toMatchObject({
		code: "storageFailed",
	});
});

test("an append that cannot be flushed to a full disk rejects with storageFull", async () => {
	nativeCarrelSystem.flushFileAsync.mockRejectedValueOnce(new Error("ENOSPC"));

	await expect(files.appendToBlob("a", Uint8Array.of(1))).rejects.toMatchObject({
		code: "storageFull",
	});
});
