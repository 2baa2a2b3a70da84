import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { AppError } from "@/src/services/app-error";
import type { Clock } from "@/src/services/clock";
import type { ShareSheet, StreamedFile } from "@/src/services/share-sheet";
import { appendBytes } from "./file-writes";
import { runStorageOperation } from "./storage-error";
import { type TemporaryFiles, tryDeleteUnusedFiles } from "./temporary-files";

/** Android's chooser can return before the receiving app opens the file. iOS waits for the receiver. */
const ANDROID_RETENTION_MS = 60_000;

export function createShareSheet(temporaryFiles: TemporaryFiles, clock: Clock): ShareSheet {
	async function shareStream({ name, mimeType, writeContent }: StreamedFile): Promise<void> {
		const { directory, releaseDirectory } = temporaryFiles.retainExportDirectory();
		const file = new File(directory, name);

		function deleteFile(): Promise<void> {
			releaseDirectory();
			return tryDeleteUnusedFiles(temporaryFiles);
		}

		try {
			await writeContent((bytes) =>
				runStorageOperation("appendBytes", () => appendBytes(file, bytes)),
			);
			await shareAsync(file.uri, { mimeType }).catch(() => {
				throw new AppError("shareFailed", "shareAsync rejected");
			});
		} catch (error) {
			await deleteFile();
			throw error;
		}
		if (Platform.OS === "android") clock.startTimer(deleteFile, ANDROID_RETENTION_MS);
		else await deleteFile();
	}

	return {
		shareStream,
		shareFile: (file) => shareStream({ ...file, writeContent: (append) => append(file.bytes) }),
	};
}
