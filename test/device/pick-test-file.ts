import assert from "node:assert";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { createDocumentPicker } from "@/src/device/document-picker";
import { createTemporaryFiles } from "@/src/device/temporary-files";
import { nativeCarrelSystem, nativeDocumentPicker } from "./native/system-modules";

/** Makes the next pick return files with the bytes 1 to 4, at the platform's kind of URI. */
export function stubPickerResult(...names: string[]) {
	const directoryUri =
		Platform.OS === "ios" ? nativeCarrelSystem.pickerDirectoryUri : "content://documents/document/";
	const assets = names.map((name) => ({ name, uri: directoryUri + name }));
	nativeDocumentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
	return assets.map(({ uri }) => {
		const file = new File(uri);
		file.create({ intermediates: true, overwrite: true });
		file.write(Uint8Array.of(1, 2, 3, 4));
		return file;
	});
}

export async function pickTestFile() {
	const [file] = stubPickerResult("brief.pdf");
	const temporaryFiles = createTemporaryFiles();
	const pickedFile = await createDocumentPicker(temporaryFiles).pickFile(["application/pdf"]);
	assert(pickedFile);
	return { file, pickedFile, temporaryFiles };
}
