import type { ReadableFile } from "./readable-file";

/** Its `readRange` rejects with `fileUnreadable`. */
export interface PickedFile extends ReadableFile {
	/** Closes the file and deletes the picker's temporary copy, never the user's original. */
	release(): Promise<void>;
}

export interface DocumentPicker {
	/** Returns `undefined` if the user cancels. Rejects with `fileUnreadable`. */
	pickFile(mimeTypes: string[]): Promise<PickedFile | undefined>;
	/** Like `pickFile`, with multiple selection. Returns an empty array if the user cancels. */
	pickFiles(mimeTypes: string[]): Promise<PickedFile[]>;
}

/** Never rejects: the next lock or launch deletes a copy that cannot be deleted now. */
export function releaseFile(file: PickedFile): Promise<void> {
	return file.release().catch(() => undefined);
}
