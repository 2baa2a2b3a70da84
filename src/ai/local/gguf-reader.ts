import { AppError } from "@/src/services/app-error";
import type { ReadableFile } from "@/src/services/readable-file";
import { decodeUtf8 } from "@/src/services/text-encoding";

const BUFFER_BYTE_COUNT = 1024 * 1024;

/** Several times the largest vocabulary. It bounds the work that a corrupt length can cause. */
const MAX_HEADER_BYTE_COUNT = 64 * 1024 * 1024;

/** Reads the little-endian values of a GGUF header in order, one buffer at a time. */
export class GgufReader {
	offset = 0;
	private buffer: DataView = new DataView(new ArrayBuffer(0));
	private bufferStart = 0;
	private bufferEnd = 0;

	constructor(private readonly file: ReadableFile) {}

	/** Reads an unsigned integer. */
	async readInteger(byteCount: number): Promise<number> {
		const bytes = await this.readBytes(byteCount);
		return bytes.reduceRight((value, byte) => value * 256 + byte, 0);
	}

	async readString(): Promise<string> {
		return decodeUtf8(await this.readBytes(await this.readInteger(8)));
	}

	skipBytes(byteCount: number): void {
		this.assertReadable(byteCount);
		this.offset += byteCount;
	}

	/** A vocabulary has up to 800,000 strings, so this loop awaits only when the buffer is exhausted. */
	async skipStrings(stringCount: number): Promise<void> {
		for (let index = 0; index < stringCount; index += 1) {
			if (this.offset + 8 > this.bufferEnd) await this.fillBuffer(8);
			this.offset += 8 + this.buffer.getUint32(this.offset - this.bufferStart, true);
		}
	}

	private async readBytes(byteCount: number): Promise<Uint8Array> {
		if (this.offset + byteCount > this.bufferEnd) await this.fillBuffer(byteCount);
		const byteOffset = this.buffer.byteOffset + this.offset - this.bufferStart;
		this.offset += byteCount;
		return new Uint8Array(this.buffer.buffer, byteOffset, byteCount);
	}

	private async fillBuffer(minByteCount: number): Promise<void> {
		this.assertReadable(minByteCount);
		const bytes = await this.file.readRange(this.offset, Math.max(minByteCount, BUFFER_BYTE_COUNT));
		if (bytes.length < minByteCount) {
			throw new AppError("modelFileTruncated", `short read at offset ${this.offset}`);
		}
		this.buffer = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
		this.bufferStart = this.offset;
		this.bufferEnd = this.offset + bytes.length;
	}

	private assertReadable(byteCount: number): void {
		const endOffset = this.offset + byteCount;
		if (endOffset > MAX_HEADER_BYTE_COUNT) {
			throw new AppError("modelFileCorrupt", `header exceeds ${MAX_HEADER_BYTE_COUNT} bytes`);
		}
		if (endOffset > this.file.byteCount) {
			throw new AppError("modelFileTruncated", `header exceeds ${this.file.byteCount} file bytes`);
		}
	}
}
