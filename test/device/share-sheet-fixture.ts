import { File } from "expo-file-system";
import { ManualClock } from "@/dev/fakes/manual-clock";
import { installCryptoPolyfill } from "@/src/device/cryptography";
import { createShareSheet } from "@/src/device/share-sheet";
import { createTemporaryFiles } from "@/src/device/temporary-files";
import { nativeSharing } from "./native/system-modules";

installCryptoPolyfill();

/** Shares the bytes 1 to 3, and calls `whileOpen` before the system's sheet closes. */
export async function shareTestFile(whileOpen = jest.fn()) {
	const clock = new ManualClock(0);
	const temporaryFiles = createTemporaryFiles();
	nativeSharing.shareAsync.mockImplementationOnce(async (uri) =>
		whileOpen({ file: new File(uri), temporaryFiles }),
	);
	const error = await createShareSheet(temporaryFiles, clock)
		.shareFile({ name: "Motion.md", mimeType: "text/markdown", bytes: Uint8Array.of(1, 2, 3) })
		.catch((shareError) => shareError);
	const [uri] = nativeSharing.shareAsync.mock.lastCall;
	return { file: new File(uri), clock, temporaryFiles, error };
}
