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
	return {
		async shareFile(file) {
			assertDiskSpace(conditions);
			const path = `temporary/${file.name}`;
			await disk.writeFile(path, file.bytes);
			try {
				await receiveFile(file);
			} finally {
				await disk.deleteFile(path);
			}
		},
	};
}
