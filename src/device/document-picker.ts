import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { AppError } from "@/src/services/app-error";
import type { DocumentPicker, PickedFile } from "@/src/services/document-picker";
import { readFileRange } from "./file-range";
import { deleteFileIfExists } from "./file-writes";
import { runStorageOperation } from "./storage-error";
import type { TemporaryFiles } from "./temporary-files";

function createPickedFile(asset: DocumentPickerAsset, temporaryFiles: TemporaryFiles): PickedFile {
	const file = new File(asset.uri);
	const byteCount = asset.size ?? file.size;
	const releaseDirectory = temporaryFiles.retainPickerDirectory();
	return {
		name: asset.name,
		byteCount,
		readRange: async (offset, rangeByteCount) => {
			try {
				return readFileRange(file, offset, rangeByteCount);
			} catch {
				throw new AppError("fileUnreadable", `readRange failed at offset ${offset}`);
			}
		},
		release: () =>
			runStorageOperation("release", () => {
				releaseDirectory();
				// iOS always returns a copy. On Android, `file` is the user's original.
				if (Platform.OS === "ios") deleteFileIfExists(file);
			}),
	};
}

export function createDocumentPicker(temporaryFiles: TemporaryFiles): DocumentPicker {
	async function showPicker(type: string[], multiple: boolean): Promise<PickedFile[]> {
		const releaseDirectory = temporaryFiles.retainPickerDirectory();
		try {
			const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory: false });
			return assets?.map((asset) => createPickedFile(asset, temporaryFiles)) ?? [];
		} catch {
			throw new AppError("fileUnreadable", "getDocumentAsync rejected");
		} finally {
			releaseDirectory();
		}
	}

	return {
		pickFile: async (mimeTypes) => (await showPicker(mimeTypes, false))[0],
		pickFiles: (mimeTypes) => showPicker(mimeTypes, true),
	};
}
