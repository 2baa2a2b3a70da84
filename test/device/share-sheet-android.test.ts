import { createTemporaryFiles } from "@/src/device/temporary-files";
import { shareTestFile } from "./share-sheet-fixture";

test("a receiver can open the file 59 seconds after the chooser returns, despite a lock", async () => {
	const { file, clock, temporaryFiles } = await shareTestFile();

	clock.advanceTime(59_000);
	temporaryFiles.deleteUnusedFiles();

	expect(file.exists).toBe(true);
});

test("the file is deleted 60 seconds after the chooser returns", async () => {
	const { file, clock } = await shareTestFile();

	clock.advanceTime(60_000);

	expect(file.exists).toBe(false);
});

test("the next launch deletes a file that the process left behind", async () => {
	const { file } = await shareTestFile();

	createTemporaryFiles().deleteUnusedFiles();

	expect(file.exists).toBe(false);
});
