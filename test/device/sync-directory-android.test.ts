import { createSyncDirectory } from "@/src/device/sync-directory";
import {
	addNativeEntry,
	createNativeError,
	nativeEntries,
	nativeSyncDirectory,
} from "./native/sync-directory-module";

const INCOMPLETE_ERROR = createNativeError("ERR_LISTING_INCOMPLETE");

async function listPackNames() {
	const directory = createSyncDirectory({ startTimer: (callback) => callback() });
	return (await directory.listEntries("directory", "packs")).map(({ name }) => name);
}

beforeEach(() => {
	nativeEntries.clear();
	addNativeEntry(addNativeEntry("", "packs"), "a.pack", Uint8Array.of(1));
});

test("directories with the same name are listed as one", async () => {
	addNativeEntry(addNativeEntry("", "packs"), "b.pack", Uint8Array.of(2));

	expect(await listPackNames()).toEqual(["a.pack", "b.pack"]);
});

test("an incomplete listing is requested again", async () => {
	nativeSyncDirectory.listChildrenAsync.mockRejectedValueOnce(INCOMPLETE_ERROR);

	expect(await listPackNames()).toEqual(["a.pack"]);
});

test("a listing that never completes rejects with syncDirectoryFailed", async () => {
	await nativeSyncDirectory.listChildrenAsync.withImplementation(
		() => Promise.reject(INCOMPLETE_ERROR),
		() => expect(listPackNames()).rejects.toMatchObject({ code: "syncDirectoryFailed" }),
	);
});
