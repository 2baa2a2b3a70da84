import { v4 as createId } from "uuid";
import type { DocumentPicker } from "@/src/services/document-picker";
import type { Disk } from "./disk";

/** Supplies the user's choice, or `undefined` to cancel. */
export type ChooseFile = () => Promise<{ name: string; bytes: Uint8Array } | undefined>;

/** Makes a temporary plaintext copy of the chosen file, as iOS does. Its `uri` is the copy's path. */
export function createFakeDocumentPicker(disk: Disk, chooseFile: ChooseFile): DocumentPicker {
	return {
		async pickFile() {
			const file = await chooseFile();
			if (!file) return undefined;
			const uri = `temporary/${createId()}`;
			await disk.writeFile(uri, file.bytes);
			return {
				name: file.name,
				uri,
				byteCount: file.bytes.length,
				readRange: async (offset, byteCount) => file.bytes.slice(offset, offset + byteCount),
				release: () => disk.deleteFile(uri),
			};
		},
	};
}
