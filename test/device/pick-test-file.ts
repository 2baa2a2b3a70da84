import assert from "node:assert";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { createDocumentPicker } from "@/src/device/document-picker";
import { createTemporaryFiles } from "@/src/device/temporary-files";
import { nativeCarrelSystem, nativeDocumentPicker } from "./native/system-modules";

/** Picks a file with the bytes 1 to 4, at the kind of URI that the platform's picker returns. */
export async function pickTestFile() {
	const file = new File(
		Platform.OS === "ios"
			? `${nativeCarrelSystem.pickerDirectoryUri}brief.pdf`
			: "content://documents/document/17",
	);
	file.create({ intermediates: true, overwrite: true });
	file.write(Uint8Array.of(1, 2, 3, 4));
	nativeDocumentPicker.getDocumentAsync.mockResolvedValueOnce({
		canceled: false,
		assets: [{ name: "brief.pdf", uri: file.uri }],
	});
	const temporaryFiles = createTemporaryFiles();
	const pickedFile = await createDocumentPicker(temporaryFiles).pickFile(["application/pdf"]);
	assert(pickedFile);
	return { file, pickedFile, temporaryFiles };
}
