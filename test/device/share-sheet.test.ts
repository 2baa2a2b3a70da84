import { shareTestFile } from "./share-sheet-fixture";

test("the file stays readable if the vault locks while the sheet is open", async () => {
	const readAfterLock = jest.fn(({ file, temporaryFiles }) => {
		temporaryFiles.deleteUnusedFiles();
		return [file.name, ...file.bytesSync()];
	});

	await shareTestFile(readAfterLock);

	expect(readAfterLock).toHaveReturnedWith(["Motion.md", 1, 2, 3]);
});

function shareWithFailure() {
	return shareTestFile(jest.fn().mockRejectedValue(new Error("no activity")));
}

test("a sheet that fails to open rejects with shareFailed", async () => {
	expect((await shareWithFailure()).error).toMatchObject({ code: "shareFailed" });
});

test("a sheet that fails to open leaves no file", async () => {
	expect((await shareWithFailure()).file.exists).toBe(false);
});
