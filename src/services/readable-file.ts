export interface ReadableFile {
	readonly name: string;
	readonly byteCount: number;
	/** Returns fewer than `byteCount` bytes at the end of the file. */
	readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}
