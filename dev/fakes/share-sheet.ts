import { concatBytes } from "@/src/services/bytes";
import type { SharedFile, ShareSheet } from "@/src/services/share-sheet";
import type { Conditions } from "./conditions";
import { assertDiskSpace, type Disk } from "./disk";

/** Acts as the app that the user chooses in the share sheet. */
export type ReceiveFile = (file: SharedFile) => Promise<void>;

/** Keeps a temporary file while the sheet is open, as a phone does. */
export function createFakeShareSheet(
	disk: Disk,
	conditions: Conditions,
	receiveFile: ReceiveFile,
): ShareSheet {
	async function shareFile(file: SharedFile): Promise<void> {
		assertDiskSpace(conditions);
		const path = `temporary/${file.name}`;
		await disk.writeFile(path, file.bytes);
		try {
			await receiveFile(file);
		} finally {
			await disk.deleteFile(path);
		}
	}

	return {
		shareFile,
		async shareStream({ name, mimeType, writeContent }) {
			const chunks: Uint8Array[] = [];
			await writeContent(async (bytes) => {
				assertDiskSpace(conditions);
				chunks.push(bytes);
			});
			await shareFile({ name, mimeType, bytes: concatBytes(chunks) });
		},
	};
}
