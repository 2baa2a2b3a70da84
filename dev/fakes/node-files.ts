import {
	appendFileSync,
	closeSync,
	mkdirSync,
	openSync,
	readdirSync,
	readSync,
	rmSync,
	statSync,
} from "node:fs";
import { join } from "node:path";
import type { PickedFile } from "@/src/services/document-picker";
import type { Files } from "@/src/services/files";

function readFileRange(path: string, offset: number, byteCount: number): Uint8Array {
	const descriptor = openSync(path, "r");
	try {
		const bytes = new Uint8Array(byteCount);
		return bytes.subarray(0, readSync(descriptor, bytes, 0, byteCount, offset));
	} finally {
		closeSync(descriptor);
	}
}

/** Stores blobs in real files, so that they count towards memory no more than on a phone. */
export function createNodeFiles(directory: string): Files {
	mkdirSync(directory);
	return {
		listBlobIds: async () => readdirSync(directory),
		appendToBlob: async (blobId, bytes) => appendFileSync(join(directory, blobId), bytes),
		readBlobRange: async (blobId, offset, byteCount) =>
			readFileRange(join(directory, blobId), offset, byteCount),
		deleteBlob: async (blobId) => rmSync(join(directory, blobId), { force: true }),
		// `createNodePickedFile` makes no temporary copy.
		deleteTemporaryFiles: async () => undefined,
	};
}

/** Reads the file at `path` synchronously, as the phone's picker does. */
export function createNodePickedFile(path: string, name: string): PickedFile {
	return {
		name,
		byteCount: statSync(path).size,
		readRange: async (offset, byteCount) => readFileRange(path, offset, byteCount),
		release: async () => undefined,
	};
}
