import { Directory, File, Paths } from "expo-file-system";
import { ManualClock } from "@/dev/fakes/manual-clock";
import { installCryptoPolyfill } from "@/src/device/cryptography";
import { createShareSheet } from "@/src/device/share-sheet";
import { createTemporaryFiles } from "@/src/device/temporary-files";
import { nativeSharing } from "./native/system-modules";

installCryptoPolyfill();

function shareStream(writeContent) {
	const shareSheet = createShareSheet(createTemporaryFiles(), new ManualClock(0));
	return shareSheet.shareStream({ name: "Carrel backup", mimeType: "text/plain", writeContent });
}

test("the shared file holds the appended chunks in order", async () => {
	const readFile = jest.fn((uri) => [...new File(uri).bytesSync()]);
	nativeSharing.shareAsync.mockImplementationOnce(async (uri) => readFile(uri));

	await shareStream(async (appendBytes) => {
		await appendBytes(Uint8Array.of(1, 2));
		await appendBytes(Uint8Array.of(3));
	});

	expect(readFile).toHaveReturnedWith([1, 2, 3]);
});

test("a partial file is deleted if writeContent rejects", async () => {
	const sharing = shareStream(async (appendBytes) => {
		await appendBytes(Uint8Array.of(1));
		throw new Error("writeContent failed");
	});

	await expect(sharing).rejects.toThrow("writeContent failed");
	expect(new Directory(Paths.cache, "exports").list()).toEqual([]);
});
