import { AppError } from "@/src/services/app-error";
import type { PickedFile } from "@/src/services/document-picker";

/** A length is not authenticated. With 16 bits, a corrupt one cannot cause a large read. */
const LENGTH_BYTE_COUNT = 2;

export type BackupFile = Pick<PickedFile, "byteCount" | "readRange">;

/** Prefixes `bytes`, of which there must be fewer than 65,536, with their length. */
export function encodeFrame(bytes: Uint8Array): Uint8Array {
	const frame = new Uint8Array(LENGTH_BYTE_COUNT + bytes.length);
	new DataView(frame.buffer).setUint16(0, bytes.length);
	frame.set(bytes, LENGTH_BYTE_COUNT);
	return frame;
}

/** Reads a file sequentially. A read past its end rejects with `backupDamaged`. */
export class FrameReader {
	constructor(
		private readonly file: BackupFile,
		private offset: number,
	) {}

	getOffset(): number {
		return this.offset;
	}

	async readBytes(byteCount: number): Promise<Uint8Array> {
		const endOffset = this.offset + byteCount;
		if (endOffset > this.file.byteCount)
			throw new AppError("backupDamaged", `the file ends before offset ${endOffset}`);
		const bytes = await this.file.readRange(this.offset, byteCount);
		if (bytes.length < byteCount)
			throw new AppError("fileUnreadable", `readRange ended before offset ${endOffset}`);
		this.offset = endOffset;
		return bytes;
	}

	async readFrame(): Promise<Uint8Array> {
		const { buffer, byteOffset } = await this.readBytes(LENGTH_BYTE_COUNT);
		return this.readBytes(new DataView(buffer, byteOffset).getUint16(0));
	}
}
