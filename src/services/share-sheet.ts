export interface SharedFile {
	/** A file name without a directory. */
	readonly name: string;
	readonly mimeType: string;
	readonly bytes: Uint8Array;
}

export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

export interface StreamedFile extends Omit<SharedFile, "bytes"> {
	writeContent(appendBytes: AppendBytes): Promise<void>;
}

export interface ShareSheet {
	/**
	 * Offers `file` to other apps through a temporary file, which it deletes afterwards. Resolves when
	 * the sheet closes, whether or not the user chose an app. Rejects with `shareFailed`,
	 * `storageFull` or `storageFailed`.
	 */
	shareFile(file: SharedFile): Promise<void>;
	/** Like `shareFile`, for a file too large for memory. If `writeContent` rejects, no sheet opens. */
	shareStream(file: StreamedFile): Promise<void>;
}
