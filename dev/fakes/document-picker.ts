import { v4 as createId } from "uuid";
import type { DocumentPicker, PickedFile } from "@/src/services/document-picker";
import type { Disk } from "./disk";

export interface ChosenFile {
	readonly name: string;
	readonly bytes: Uint8Array;
}

export interface FileChooser {
	/** Supplies the user's choice, or `undefined` to cancel. */
	readonly chooseFile: () => Promise<ChosenFile | undefined>;
	/** Supplies a multiple selection. Without it, that is the result of `chooseFile`. */
	readonly chooseFiles?: () => Promise<ChosenFile[]>;
}

export function createFakeDocumentPicker(disk: Disk, chooser: FileChooser): DocumentPicker {
	async function pickFile(): Promise<PickedFile | undefined> {
		const file = await chooser.chooseFile();
		return file && createPickedFile(disk, file);
	}

	async function pickFiles(): Promise<PickedFile[]> {
		const files = (await chooser.chooseFiles?.()) ?? [await chooser.chooseFile()];
		return Promise.all(files.flatMap((file) => (file ? createPickedFile(disk, file) : [])));
	}

	return { pickFile, pickFiles };
}

/** Makes a temporary plaintext copy of the chosen file, as iOS does. */
async function createPickedFile(disk: Disk, { name, bytes }: ChosenFile): Promise<PickedFile> {
	const path = `temporary/${createId()}`;
	await disk.writeFile(path, bytes);
	return {
		name,
		byteCount: bytes.length,
		readRange: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
		release: () => disk.deleteFile(path),
	};
}
