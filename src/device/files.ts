import { Directory, File, FileMode, Paths } from "expo-file-system";
import { CarrelSystem } from "@/modules/carrel-system";
import type { Files } from "@/src/services/files";
import { readFileRange } from "./file-range";
import { runStorageOperation } from "./storage-error";
import type { TemporaryFiles } from "./temporary-files";

/** `File.write` ignores a short write on Android; a handle writes every byte or throws. */
export function appendBytes(file: File, bytes: Uint8Array): void {
	if (!file.exists) file.create({ intermediates: true });
	const handle = file.open(FileMode.Append);
	try {
		handle.writeBytes(bytes);
	} finally {
		handle.close();
	}
}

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
			runStorageOperation("deleteBlob", () => {
				const file = new File(blobDirectory, blobId);
				if (file.exists) file.delete();
			}),
		deleteTemporaryFiles: () =>
			runStorageOperation("deleteTemporaryFiles", temporaryFiles.deleteUnusedFiles),
	};
}
