export interface SharedFile {
	/** A file name without a directory. */
	readonly name: string;
	readonly mimeType: string;
	readonly bytes: Uint8Array;
}

export interface ShareSheet {
	/**
	 * Offers `file` to other apps through a temporary file, which it deletes afterwards. Resolves when
	 * the sheet closes, whether or not the user chose an app. Rejects with `shareFailed`,
	 * `storageFull` or `storageFailed`.
	 */
	shareFile(file: SharedFile): Promise<void>;
}
