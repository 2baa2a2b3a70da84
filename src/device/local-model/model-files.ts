import { type Directory, File, FileMode, Paths } from "expo-file-system";
import { CarrelSystem } from "@/modules/carrel-system";
import type { FileWriter, ModelFiles } from "@/src/services/local-model";
import type { ReadableFile } from "@/src/services/readable-file";
import { readFileRange } from "../file-range";
import { deleteFileIfExists } from "../file-writes";
import { runStorageOperation } from "../storage-error";

export function createModelFiles(directory: Directory): ModelFiles {
	return {
		listFiles: () =>
			runStorageOperation("listFiles", () => {
				const entries = directory.exists ? directory.list() : [];
				return entries.filter((entry) => entry instanceof File).map(createReadableFile);
			}),
		getFreeByteCount: () => runStorageOperation("getFreeByteCount", () => Paths.availableDiskSpace),
		createFile: (fileName) =>
			runStorageOperation("createFile", () => createFileWriter(new File(directory, fileName))),
		renameFile: (fileName, newFileName) =>
			runStorageOperation("renameFile", async () => {
				const file = new File(directory, fileName);
				await CarrelSystem.flushFileAsync(file.uri);
				file.rename(newFileName);
			}),
		deleteFile: (fileName) =>
			runStorageOperation("deleteFile", () => deleteFileIfExists(new File(directory, fileName))),
	};
}

function createReadableFile(file: File): ReadableFile {
	return {
		name: file.name,
		byteCount: file.size,
		readRange: (offset, byteCount) =>
			runStorageOperation("readRange", () => readFileRange(file, offset, byteCount)),
	};
}

function createFileWriter(file: File): FileWriter {
	file.create({ intermediates: true, overwrite: true });
	const handle = file.open(FileMode.WriteOnly);
	return {
		writeBytes: async (bytes) => {
			await runStorageOperation("writeBytes", () => handle.writeBytes(bytes));
			// File I/O is synchronous. Without a macrotask, a copy would block rendering and touches.
			await new Promise((resolve) => setTimeout(resolve, 0));
		},
		close: () => runStorageOperation("close", () => handle.close()),
	};
}
