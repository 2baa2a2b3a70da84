import type { Files } from "@/src/services/files";
import {
	CHUNK_BYTE_COUNT,
	CHUNK_OVERHEAD_BYTE_COUNT,
	getStoredByteCount,
} from "@/src/stores/encrypted-blob";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import type { RecordStore } from "@/src/stores/record-store";
import type { RawRecordEntry } from "@/src/stores/replica-entry";
import type { Source } from "@/src/stores/schemas/source";

/** A blob is copied in parts of 4 MiB, which bounds memory and lets an interrupted copy resume. */
const PART_BYTE_COUNT = getStoredByteCount(64 * CHUNK_BYTE_COUNT);

/** A range of a blob's encrypted file. */
export interface BlobPart {
	readonly blobId: string;
	readonly keyBase64: string;
	readonly offset: number;
	/** It does not count an empty final chunk, which an interrupted recording lacks. */
	readonly byteCount: number;
	readonly isLast: boolean;
}

/** Returns the parts of each blob that a source refers to, in order. */
export async function listBlobParts(store: RecordStore): Promise<BlobPart[]> {
	const { records } = await store.loadRecords("sources", ANY_PARENT_ID);
	return records.flatMap(listSourceParts);
}

/** Returns false if this device's file lacks the end of the source's blob. */
export async function hasWholeBlob(files: Files, source: Source): Promise<boolean> {
	const lastPart = listSourceParts(source).at(-1);
	return !lastPart || (await LocalBlobs.openBlobs(files)).hasPart(lastPart);
}

export function listSourceParts({ id: blobId, blobRef }: Source): BlobPart[] {
	if (!blobRef) return [];
	const totalByteCount = getStoredByteCount(blobRef.byteCount);
	const parts: BlobPart[] = [];
	for (let offset = 0; offset < totalByteCount; offset += PART_BYTE_COUNT) {
		const byteCount = Math.min(PART_BYTE_COUNT, totalByteCount - offset);
		const isLast = offset + byteCount === totalByteCount;
		parts.push({ blobId, keyBase64: blobRef.keyBase64, offset, byteCount, isLast });
	}
	return parts;
}

/** True for a recording that ended in a crash and is not recovered yet. Its blob cannot be copied. */
export function hasPendingBlob({ record }: RawRecordEntry): boolean {
	return ("pendingBlobKey" satisfies keyof Source) in record;
}

/** Reads and extends this device's blob files by part. */
export class LocalBlobs {
	private constructor(
		private readonly files: Files,
		private readonly blobIds: Set<string>,
	) {}

	static async openBlobs(files: Files): Promise<LocalBlobs> {
		return new LocalBlobs(files, new Set(await files.listBlobIds()));
	}

	listBlobIds(): string[] {
		return [...this.blobIds];
	}

	async hasPart({ blobId, offset, byteCount }: BlobPart): Promise<boolean> {
		return (await this.readRange(blobId, offset + byteCount - 1, 1)).length > 0;
	}

	/** True if the file has exactly `byteCount` bytes, and no part can follow them. */
	async hasFinalSize(blobId: string, byteCount: number): Promise<boolean> {
		if (byteCount % PART_BYTE_COUNT === 0) return false;
		return (await this.readRange(blobId, byteCount - 1, 2)).length === 1;
	}

	readPart({ blobId, offset, byteCount, isLast }: BlobPart): Promise<Uint8Array> {
		return this.readRange(
			blobId,
			offset,
			isLast ? byteCount + CHUNK_OVERHEAD_BYTE_COUNT : byteCount,
		);
	}

	/** Appends what the file lacks of `bytes`. It must already hold every byte before `offset`. */
	async writePart(blobId: string, offset: number, bytes: Uint8Array): Promise<void> {
		const storedBytes = await this.readRange(blobId, offset, bytes.length);
		if (storedBytes.length === bytes.length) return;
		await this.files.appendToBlob(blobId, bytes.slice(storedBytes.length));
		this.blobIds.add(blobId);
	}

	private async readRange(blobId: string, offset: number, byteCount: number): Promise<Uint8Array> {
		if (!this.blobIds.has(blobId)) return new Uint8Array();
		return this.files.readBlobRange(blobId, offset, byteCount);
	}
}
