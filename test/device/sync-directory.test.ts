import { createSyncDirectory } from "@/src/device/sync-directory";
import { systemClock } from "@/src/services/clock";
import {
	createNativeError,
	nativeEntries,
	nativeSyncDirectory,
} from "./native/sync-directory-module";

const DIRECTORY_ID = "directory";
const PATH = "vault/packs/a.pack";
const BYTES = Uint8Array.of(1, 2, 3);

/** Creates a file at `PATH`, and returns the service of a later launch. */
async function createFileAndRestart() {
	nativeEntries.clear();
	await createSyncDirectory(systemClock).createFile(DIRECTORY_ID, PATH, BYTES);
	jest.clearAllMocks();
	return createSyncDirectory(systemClock);
}

test("a file is readable after a restart", async () => {
	const directory = await createFileAndRestart();

	expect(await directory.readFile(DIRECTORY_ID, PATH)).toEqual(BYTES);
});

test.each([
	["vault", [{ name: "packs", isDirectory: true, byteCount: null }]],
	["vault/packs", [{ name: "a.pack", isDirectory: false, byteCount: 3 }]],
	["missing/packs", []],
])("listEntries describes the children of %s", async (path, expectedEntries) => {
	const directory = await createFileAndRestart();

	expect(await directory.listEntries(DIRECTORY_ID, path)).toMatchObject(expectedEntries);
});

test("createFile reuses existing subdirectories", async () => {
	const directory = await createFileAndRestart();
	await directory.createFile(DIRECTORY_ID, "vault/packs/b.pack", BYTES);

	expect(nativeSyncDirectory.createDirectoryAsync).not.toHaveBeenCalled();
});

test("reading a listed file needs no further listing", async () => {
	const directory = await createFileAndRestart();
	await directory.listEntries(DIRECTORY_ID, "vault/packs");
	nativeSyncDirectory.listChildrenAsync.mockClear();

	await directory.readFile(DIRECTORY_ID, PATH);

	expect(nativeSyncDirectory.listChildrenAsync).not.toHaveBeenCalled();
});

test("reading a missing file rejects with syncDirectoryFailed", async () => {
	const directory = await createFileAndRestart();

	await expect(directory.readFile(DIRECTORY_ID, "vault/packs/b.pack")).rejects.toMatchObject({
		code: "syncDirectoryFailed",
	});
});

test("deleteFile removes the file", async () => {
	const directory = await createFileAndRestart();
	await directory.deleteFile(DIRECTORY_ID, PATH);

	expect(await directory.listEntries(DIRECTORY_ID, "vault/packs")).toEqual([]);
});

test("deleteFile ignores a file that was deleted after it was listed", async () => {
	const directory = await createFileAndRestart();
	const [{ id }] = await directory.listEntries(DIRECTORY_ID, "vault/packs");
	nativeEntries.delete(id);

	await expect(directory.deleteFile(DIRECTORY_ID, PATH)).resolves.toBeUndefined();
});

test("deleteFile rejects if the file remains", async () => {
	const directory = await createFileAndRestart();
	nativeSyncDirectory.deleteFileAsync.mockRejectedValueOnce(createNativeError("ERR_UNEXPECTED"));

	await expect(directory.deleteFile(DIRECTORY_ID, PATH)).rejects.toMatchObject({
		code: "syncDirectoryFailed",
	});
});

test.each([
	["ERR_ACCESS_LOST", "syncAccessLost"],
	["ERR_STORAGE_FULL", "syncStorageFull"],
	["ERR_UNEXPECTED", "syncDirectoryFailed"],
])("%s becomes %s", async (nativeCode, code) => {
	const directory = await createFileAndRestart();
	nativeSyncDirectory.createFileAsync.mockRejectedValueOnce(createNativeError(nativeCode));

	await expect(directory.createFile(DIRECTORY_ID, "b.pack", BYTES)).rejects.toMatchObject({ code });
});

test("cancelling the picker returns undefined", async () => {
	const directory = await createFileAndRestart();
	nativeSyncDirectory.pickDirectoryAsync.mockResolvedValueOnce(null);

	expect(await directory.pickDirectory()).toBeUndefined();
});

test("releasing a revoked permission resolves", async () => {
	const directory = await createFileAndRestart();
	nativeSyncDirectory.releaseDirectoryAsync.mockRejectedValueOnce(
		createNativeError("ERR_ACCESS_LOST"),
	);

	await expect(directory.releaseDirectory(DIRECTORY_ID)).resolves.toBeUndefined();
});
