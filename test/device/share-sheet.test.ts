import { shareTestFile } from "./share-sheet-fixture";

test("the file stays readable if the vault locks while the sheet is open", async () => {
	const readAfterLock = jest.fn(({ file, temporaryFiles }) => {
		temporaryFiles.deleteUnusedFiles();
		return [file.name, ...file.bytesSync()];
	});

	await shareTestFile(readAfterLock);

	expect(readAfterLock).toHaveReturnedWith(["Motion.md", 1, 2, 3]);
});

test("a sheet that fails to open rejects with shareFailed and leaves no file", async () => {
	const { error, file } = await shareTestFile(
		jest.fn().mockRejectedValue(new Error("no activity")),
	);

	expect(error).toMatchObject({ code: "shareFailed" });
	expect(file.exists).toBe(false);
});
