import { AppError } from "@/src/services/app-error";
import { GIGABYTE } from "@/src/services/byte-count";
import { concatBytes } from "@/src/services/bytes";
import type { ModelFiles } from "@/src/services/local-model";
import type { ReadableFile } from "@/src/services/readable-file";
import type { Conditions } from "./conditions";
import { assertDiskSpace, type Disk, listDirectory } from "./disk";

export function createFakeModelFiles(disk: Disk, conditions: Conditions): ModelFiles {
	async function readFile(fileName: string): Promise<Uint8Array> {
		const bytes = await disk.readFile(`models/${fileName}`);
		if (!bytes) throw new AppError("storageFailed", `${fileName} does not exist`);
		return bytes;
	}

	async function openFile(name: string): Promise<ReadableFile> {
		const bytes = await readFile(name);
		return {
			name,
			byteCount: bytes.length,
			readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
		};
	}

	return {
		listFiles: async () => Promise.all((await listDirectory(disk, "models")).map(openFile)),
		getFreeByteCount: async () => (conditions.isActive("diskFull") ? 0 : 32 * GIGABYTE),
		createFile: async (fileName) => {
			const chunks: Uint8Array[] = [];
			await disk.writeFile(`models/${fileName}`, new Uint8Array());
			return {
				writeBytes: async (bytes) => {
					assertDiskSpace(conditions);
					chunks.push(bytes);
				},
				close: () => disk.writeFile(`models/${fileName}`, concatBytes(chunks)),
			};
		},
		renameFile: async (fileName, newFileName) => {
			await disk.writeFile(`models/${newFileName}`, await readFile(fileName));
			await disk.deleteFile(`models/${fileName}`);
		},
		deleteFile: (fileName) => disk.deleteFile(`models/${fileName}`),
	};
}
