import { AppError } from "@/src/services/app-error";
import { concatBytes } from "@/src/services/bytes";
import type { Files } from "@/src/services/files";
import type { Conditions } from "./conditions";
import { assertDiskSpace, type Disk, listDirectory } from "./disk";

/** A `Disk` copies whole files, so with a blob in one, every append and read would copy it all. */
const PART_BYTE_COUNT = 256 * 1024;

function getPartPath(blobId: string, partIndex: number): string {
	return partIndex === 0 ? `blobs/${blobId}` : `blob-parts/${blobId}/${partIndex}`;
}

export function createFakeFiles(disk: Disk, conditions: Conditions): Files {
	async function getLastPartIndex(blobId: string): Promise<number> {
		return (await listDirectory(disk, `blob-parts/${blobId}`)).length;
	}

	return {
		listBlobIds: () => listDirectory(disk, "blobs"),
		appendToBlob: async (blobId, bytes) => {
			assertDiskSpace(conditions);
			let partIndex = await getLastPartIndex(blobId);
			const lastPart = (await disk.readFile(getPartPath(blobId, partIndex))) ?? new Uint8Array();
			let remainingBytes = concatBytes([lastPart, bytes]);
			do {
				const part = remainingBytes.slice(0, PART_BYTE_COUNT);
				await disk.writeFile(getPartPath(blobId, partIndex++), part);
				remainingBytes = remainingBytes.subarray(PART_BYTE_COUNT);
			} while (remainingBytes.length > 0);
		},
		readBlobRange: async (blobId, offset, byteCount) => {
			const parts: Uint8Array[] = [];
			const firstIndex = Math.floor(offset / PART_BYTE_COUNT);
			for (let index = firstIndex; index * PART_BYTE_COUNT < offset + byteCount; index++) {
				const part = await disk.readFile(getPartPath(blobId, index));
				if (!part) break;
				parts.push(part);
			}
			if (parts.length === 0 && !(await disk.readFile(getPartPath(blobId, 0))))
				throw new AppError("storageFailed", `blob ${blobId} does not exist`);
			const startOffset = offset % PART_BYTE_COUNT;
			return concatBytes(parts).slice(startOffset, startOffset + byteCount);
		},
		deleteBlob: async (blobId) => {
			for (let index = await getLastPartIndex(blobId); index >= 0; index--)
				await disk.deleteFile(getPartPath(blobId, index));
		},
		deleteTemporaryFiles: async () => {
			for (const name of await listDirectory(disk, "temporary"))
				await disk.deleteFile(`temporary/${name}`);
		},
	};
}
