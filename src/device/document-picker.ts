import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { AppError } from "@/src/services/app-error";
import type { DocumentPicker, PickedFile } from "@/src/services/document-picker";
import { readFileRange } from "./file-range";
import { runStorageOperation } from "./storage-error";
import type { TemporaryFiles } from "./temporary-files";

function createPickedFile(asset: DocumentPickerAsset, releaseDirectory: () => void): PickedFile {
	const file = new File(asset.uri);
	return {
		name: asset.name,
		uri: asset.uri,
		byteCount: asset.size ?? file.size,
		readRange: async (offset, byteCount) => {
			try {
				return readFileRange(file, offset, byteCount);
			} catch {
				throw new AppError("fileUnreadable", `readRange failed at offset ${offset}`);
			}
		},
		release: () =>
			runStorageOperation("release", () => {
				releaseDirectory();
				// iOS always returns a copy. On Android, `uri` is the user's original.
				if (Platform.OS === "ios" && file.exists) file.delete();
			}),
	};
}

export function createDocumentPicker(temporaryFiles: TemporaryFiles): DocumentPicker {
	return {
		pickFile: async (mimeTypes) => {
			const releaseDirectory = temporaryFiles.retainPickerDirectory();
			try {
				const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false });
				const asset = result.assets?.[0];
				if (asset) return createPickedFile(asset, releaseDirectory);
				releaseDirectory();
				return undefined;
			} catch {
				releaseDirectory();
				throw new AppError("fileUnreadable", "getDocumentAsync rejected");
			}
		},
	};
}
