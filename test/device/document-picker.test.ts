import { createDocumentPicker } from "@/src/device/document-picker";
import { createTemporaryFiles } from "@/src/device/temporary-files";
import { nativeDocumentPicker } from "./native/system-modules";
import { pickTestFile, stubPickerResult } from "./pick-test-file";

test("a picked file is readable by range", async () => {
	const { pickedFile } = await pickTestFile();

	expect(await pickedFile.readRange(2, 10)).toEqual(Uint8Array.of(3, 4));
});

test("byteCount comes from the file when the provider reports no size", async () => {
	const { pickedFile } = await pickTestFile();

	expect(pickedFile.byteCount).toBe(4);
});

test("the picker makes no copy in the cache directory", async () => {
	await pickTestFile();

	expect(nativeDocumentPicker.getDocumentAsync).toHaveBeenCalledWith(
		expect.objectContaining({ copyToCacheDirectory: false }),
	);
});

test("reading a file that has disappeared rejects with fileUnreadable", async () => {
	const { file, pickedFile } = await pickTestFile();
	file.delete();

	await expect(pickedFile.readRange(0, 1)).rejects.toMatchObject({ code: "fileUnreadable" });
});

test("cancelling the picker returns undefined", async () => {
	nativeDocumentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

	expect(await createDocumentPicker(createTemporaryFiles()).pickFile(["*/*"])).toBeUndefined();
});

test.each([
	["pickFile", false],
	["pickFiles", true],
])("%s sets multiple to %s", async (methodName, multiple) => {
	stubPickerResult("brief.pdf");

	await createDocumentPicker(createTemporaryFiles())[methodName](["*/*"]);

	expect(nativeDocumentPicker.getDocumentAsync).toHaveBeenLastCalledWith(
		expect.objectContaining({ multiple }),
	);
});

test("releasing one file of a selection keeps the others readable", async () => {
	stubPickerResult("brief.pdf", "letter.pdf");
	const temporaryFiles = createTemporaryFiles();
	const [brief, letter] = await createDocumentPicker(temporaryFiles).pickFiles(["*/*"]);

	await brief.release();
	temporaryFiles.deleteUnusedFiles();

	expect(await letter.readRange(0, 1)).toEqual(Uint8Array.of(1));
});
