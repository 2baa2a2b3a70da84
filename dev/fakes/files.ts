import { AppError } from "@/src/services/app-error";
import { concatBytes } from "@/src/services/bytes";
import type { Files } from "@/src/services/files";
import type { Conditions } from "./conditions";
import { assertDiskSpace, type Disk, listDirectory } from "./disk";

export function createFakeFiles(disk: Disk, conditions: Conditions): Files {
	return {
		listBlobIds: () => listDirectory(disk, "blobs"),
		appendToBlob: async (blobId, bytes) => {
			assertDiskSpace(conditions);
			const storedBytes = (await disk.readFile(`blobs/${blobId}`)) ?? new Uint8Array();
			await disk.writeFile(`blobs/${blobId}`, concatBytes([storedBytes, bytes]));
		},
		readBlobRange: async (blobId, offset, byteCount) => {
			const bytes = await disk.readFile(`blobs/${blobId}`);
			if (!bytes) throw new AppError("storageFailed", `blob ${blobId} does not exist`);
			return bytes.slice(offset, offset + byteCount);
		},
		deleteBlob: (blobId) => disk.deleteFile(`blobs/${blobId}`),
		deleteTemporaryFiles: async () => {
			for (const name of await listDirectory(disk, "temporary"))
				await disk.deleteFile(`temporary/${name}`);
		},
	};
}
