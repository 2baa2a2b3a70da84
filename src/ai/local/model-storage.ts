import { AppError, throwIfAborted } from "@/src/services/app-error";
import { MEGABYTE } from "@/src/services/byte-count";
import type { ModelFiles } from "@/src/services/local-model";
import type { ReadableFile } from "@/src/services/readable-file";

export const TEMPORARY_FILE_NAME = "import.partial";

/** A model is stored as `<generation>.gguf`. The highest is current, so one rename replaces a model. */
const MODEL_FILE_PATTERN = /^\d+\.gguf$/;

const CHUNK_BYTE_COUNT = 4 * 1024 * 1024;

/** Stays free after an import, so that the vault can still save. */
const RESERVED_BYTE_COUNT = 200 * MEGABYTE;

export async function findModelFile(files: ModelFiles): Promise<ReadableFile | undefined> {
	const modelFiles = (await files.listFiles()).filter(({ name }) => MODEL_FILE_PATTERN.test(name));
	return modelFiles.sort((first, second) => getGeneration(second) - getGeneration(first))[0];
}

export async function copyToTemporaryFile(
	files: ModelFiles,
	source: ReadableFile,
	signal: AbortSignal,
	onProgress: (copiedByteCount: number) => void,
): Promise<void> {
	await assertFreeSpace(files, source.byteCount + RESERVED_BYTE_COUNT);
	const writer = await files.createFile(TEMPORARY_FILE_NAME);
	try {
		let offset = 0;
		while (offset < source.byteCount) {
			onProgress(offset);
			throwIfAborted(signal);
			const chunk = await source.readRange(offset, CHUNK_BYTE_COUNT);
			if (chunk.length === 0) {
				throw new AppError("modelFileTruncated", `source ended at offset ${offset}`);
			}
			await writer.writeBytes(chunk);
			offset += chunk.length;
		}
	} finally {
		await writer.close();
	}
}

/** Makes the temporary file the current model, and returns its new name. */
export async function commitTemporaryFile(files: ModelFiles): Promise<string> {
	const previousFile = await findModelFile(files);
	const fileName = `${previousFile ? getGeneration(previousFile) + 1 : 1}.gguf`;
	await files.renameFile(TEMPORARY_FILE_NAME, fileName);
	return fileName;
}

/** Deletes the temporary file and any replaced model. */
export async function deleteUnusedFiles(files: ModelFiles): Promise<void> {
	const modelFile = await findModelFile(files);
	for (const { name } of await files.listFiles()) {
		if (name !== modelFile?.name) await files.deleteFile(name);
	}
}

export async function deleteAllFiles(files: ModelFiles): Promise<void> {
	for (const { name } of await files.listFiles()) await files.deleteFile(name);
}

async function assertFreeSpace(files: ModelFiles, requiredByteCount: number): Promise<void> {
	const availableByteCount = await files.getFreeByteCount();
	if (availableByteCount < requiredByteCount) {
		const params = { requiredByteCount, availableByteCount };
		throw new AppError("modelStorageLow", `only ${availableByteCount} bytes are free`, params);
	}
}

function getGeneration(file: ReadableFile): number {
	return Number.parseInt(file.name, 10);
}
