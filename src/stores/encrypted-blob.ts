import { base64 } from "@scure/base";
import { AppError } from "@/src/services/app-error";
import { concatBytes } from "@/src/services/bytes";
import {
	ignoreDecryptionFailure,
	KEY_BYTE_COUNT,
	NONCE_BYTE_COUNT,
} from "@/src/services/cryptography";
import type { Services } from "@/src/services/services";
import { encodeUtf8 } from "@/src/services/text-encoding";

/*
 * A blob is a sequence of AES-256-GCM chunks under its own key. Each holds CHUNK_BYTE_COUNT bytes,
 * except the final chunk, which holds fewer and may be empty.
 */
const FORMAT_VERSION = 1;
/** Two seconds of audio, which is the most that a crash of the app loses. */
export const CHUNK_BYTE_COUNT = 64 * 1024;
const TAG_BYTE_COUNT = 16;
export const CHUNK_OVERHEAD_BYTE_COUNT = NONCE_BYTE_COUNT + TAG_BYTE_COUNT;
const STORED_CHUNK_BYTE_COUNT = CHUNK_BYTE_COUNT + CHUNK_OVERHEAD_BYTE_COUNT;

type BlobServices = Pick<Services, "cryptography" | "files">;

interface BlobRef {
	readonly keyBase64: string;
	/** The size of the plaintext. */
	readonly byteCount: number;
}

/** Calls take effect in order, awaited or not. After one rejects, all later calls reject. */
export interface BlobWriter {
	/** A recording commits this before its first write, so that it can be opened after a crash. */
	readonly keyBase64: string;
	writeBytes(bytes: Uint8Array): Promise<void>;
	finishBlob(): Promise<BlobRef>;
}

/** A `ByteSource` over the plaintext. */
interface BlobReader {
	readonly byteCount: number;
	/** Rejects with `recordUnreadable` if a chunk in the range fails authentication. */
	readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

class ChunkFile {
	constructor(
		private readonly services: BlobServices,
		private readonly blobId: string,
		private readonly key: Uint8Array,
	) {}

	async appendChunk(index: number, isFinal: boolean, plaintext: Uint8Array): Promise<void> {
		const { cryptography, files } = this.services;
		const address = encodeAssociatedData(index, isFinal);
		const ciphertext = await cryptography.encryptBytes(this.key, plaintext, address);
		await files.appendToBlob(this.blobId, ciphertext);
	}

	/** Returns undefined if the chunk is missing, incomplete or not authentic. */
	async findChunk(index: number, isFinal: boolean): Promise<Uint8Array | undefined> {
		const { cryptography, files } = this.services;
		const offset = index * STORED_CHUNK_BYTE_COUNT;
		const ciphertext = await files.readBlobRange(this.blobId, offset, STORED_CHUNK_BYTE_COUNT);
		return cryptography
			.decryptBytes(this.key, ciphertext, encodeAssociatedData(index, isFinal))
			.catch(ignoreDecryptionFailure);
	}

	async readChunk(index: number, isFinal: boolean): Promise<Uint8Array> {
		const plaintext = await this.findChunk(index, isFinal);
		if (plaintext) return plaintext;
		throw new AppError("recordUnreadable", `chunk ${index} of blob ${this.blobId} is corrupt`);
	}

	/** Uses an exponential search, because `Files` reports no sizes. */
	async countWholeChunks(): Promise<number> {
		let step = 1;
		while (await this.hasWholeChunks(step * 2)) step *= 2;
		let chunkCount = 0;
		for (; step >= 1; step /= 2) {
			if (await this.hasWholeChunks(chunkCount + step)) chunkCount += step;
		}
		return chunkCount;
	}

	private async hasWholeChunks(chunkCount: number): Promise<boolean> {
		const lastOffset = chunkCount * STORED_CHUNK_BYTE_COUNT - 1;
		return (await this.services.files.readBlobRange(this.blobId, lastOffset, 1)).length > 0;
	}
}

function encodeAssociatedData(index: number, isFinal: boolean): Uint8Array {
	return encodeUtf8(`carrel/${FORMAT_VERSION}/blob/${index}/${isFinal ? 1 : 0}`);
}

/** Returns the size of the chunks that hold `byteCount` bytes, without an empty final chunk. */
export function getStoredByteCount(byteCount: number): number {
	return byteCount + Math.ceil(byteCount / CHUNK_BYTE_COUNT) * CHUNK_OVERHEAD_BYTE_COUNT;
}

/** Starts a blob with a new key. A retry must first delete the blob of the earlier attempt. */
export async function createBlobWriter(
	services: BlobServices,
	blobId: string,
): Promise<BlobWriter> {
	if ((await services.files.listBlobIds()).includes(blobId))
		throw new Error(`blob ${blobId} already exists`);
	const key = services.cryptography.getRandomBytes(KEY_BYTE_COUNT);
	const keyBase64 = base64.encode(key);
	const file = new ChunkFile(services, blobId, key);
	let bufferedBytes: Uint8Array = new Uint8Array();
	let wholeChunkCount = 0;
	let isFinished = false;
	let lastAppend = Promise.resolve();

	function enqueueChunk(index: number, isFinal: boolean, plaintext: Uint8Array): void {
		lastAppend = lastAppend.then(() => file.appendChunk(index, isFinal, plaintext));
	}

	async function writeBytes(bytes: Uint8Array): Promise<void> {
		if (isFinished) throw new Error(`blob ${blobId} is finished`);
		bufferedBytes = concatBytes([bufferedBytes, bytes]);
		while (bufferedBytes.length >= CHUNK_BYTE_COUNT) {
			enqueueChunk(wholeChunkCount++, false, bufferedBytes.slice(0, CHUNK_BYTE_COUNT));
			bufferedBytes = bufferedBytes.subarray(CHUNK_BYTE_COUNT);
		}
		await lastAppend;
	}

	async function finishBlob(): Promise<BlobRef> {
		if (!isFinished) enqueueChunk(wholeChunkCount, true, bufferedBytes.slice());
		isFinished = true;
		await lastAppend;
		return { keyBase64, byteCount: wholeChunkCount * CHUNK_BYTE_COUNT + bufferedBytes.length };
	}

	return { keyBase64, writeBytes, finishBlob };
}

/** Opens a finished blob. Rejects with `recordUnreadable` if it was truncated or extended. */
export async function openBlob(
	services: BlobServices,
	blobId: string,
	{ keyBase64, byteCount }: BlobRef,
): Promise<BlobReader> {
	const file = new ChunkFile(services, blobId, base64.decode(keyBase64));
	const wholeChunkCount = Math.floor(byteCount / CHUNK_BYTE_COUNT);
	return createReader(file, wholeChunkCount, await file.readChunk(wholeChunkCount, true));
}

/** Opens a blob whose writer may not have finished, up to its last authentic chunk. */
export async function openInterruptedBlob(
	services: BlobServices,
	blobId: string,
	keyBase64: string,
): Promise<BlobReader> {
	const file = new ChunkFile(services, blobId, base64.decode(keyBase64));
	if (!(await services.files.listBlobIds()).includes(blobId)) return createReader(file, 0);
	let chunkCount = await file.countWholeChunks();
	// After a power failure, the end of a file can have its size but not its content.
	while (chunkCount > 1 && !(await file.findChunk(chunkCount - 1, false))) chunkCount--;
	return createReader(file, chunkCount, await file.findChunk(chunkCount, true));
}

function createReader(
	file: ChunkFile,
	wholeChunkCount: number,
	finalChunk: Uint8Array = new Uint8Array(),
): BlobReader {
	const totalByteCount = wholeChunkCount * CHUNK_BYTE_COUNT + finalChunk.length;

	async function readRange(offset: number, byteCount: number): Promise<Uint8Array> {
		const endOffset = Math.min(offset + byteCount, totalByteCount);
		const firstIndex = Math.floor(offset / CHUNK_BYTE_COUNT);
		const parts: Uint8Array[] = [];
		for (let index = firstIndex; index * CHUNK_BYTE_COUNT < endOffset; index++) {
			const chunk = index < wholeChunkCount ? await file.readChunk(index, false) : finalChunk;
			const chunkOffset = index * CHUNK_BYTE_COUNT;
			parts.push(chunk.subarray(Math.max(offset - chunkOffset, 0), endOffset - chunkOffset));
		}
		return concatBytes(parts);
	}

	return { byteCount: totalByteCount, readRange };
}
