import { Directory, File, Paths } from "expo-file-system";
import { CarrelSystem } from "@/modules/carrel-system";
import type { Files } from "@/src/services/files";
import { readFileRange } from "./file-range";
import { appendBytes, deleteFileIfExists } from "./file-writes";
import { runStorageOperation } from "./storage-error";
import type { TemporaryFiles } from "./temporary-files";

export function createFiles(temporaryFiles: TemporaryFiles): Files {
	const blobDirectory = new Directory(Paths.document, "blobs");

	return {
		listBlobIds: () =>
			runStorageOperation("listBlobIds", () =>
				blobDirectory.exists ? blobDirectory.list().map((entry) => entry.name) : [],
			),
		appendToBlob: (blobId, bytes) =>
			runStorageOperation("appendToBlob", async () => {
				const file = new File(blobDirectory, blobId);
				appendBytes(file, bytes);
				await CarrelSystem.flushFileAsync(file.uri);
			}),
		readBlobRange: (blobId, offset, byteCount) =>
			runStorageOperation("readBlobRange", () =>
				readFileRange(new File(blobDirectory, blobId), offset, byteCount),
			),
		deleteBlob: (blobId) =>
			runStorageOperation("deleteBlob", () => deleteFileIfExists(new File(blobDirectory, blobId))),
		deleteTemporaryFiles: () =>
			runStorageOperation("deleteTemporaryFiles", temporaryFiles.deleteUnusedFiles),
	};
}
