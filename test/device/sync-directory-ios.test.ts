import { createSyncDirectory } from "@/src/device/sync-directory";
import { systemClock } from "@/src/services/clock";
import { addNativeEntry, nativeSyncDirectory } from "./native/sync-directory-module";

beforeAll(() => {
	addNativeEntry(addNativeEntry("", "packs"), ".a.pack.icloud", new Uint8Array(160));
});

test("an iCloud placeholder is listed under its real name, without its own size", async () => {
	const entries = await createSyncDirectory(systemClock).listEntries("directory", "packs");

	expect(entries).toMatchObject([{ name: "a.pack", byteCount: null }]);
});

test("an iCloud placeholder is read at its real path", async () => {
	nativeSyncDirectory.readFileAsync.mockResolvedValueOnce(Uint8Array.of(1));

	await createSyncDirectory(systemClock).readFile("directory", "packs/a.pack");

	expect(nativeSyncDirectory.readFileAsync).toHaveBeenCalledWith("directory", "packs/a.pack");
});
