import { shareTestFile } from "./share-sheet-fixture";

test("the file is deleted when the sheet closes", async () => {
	const { file } = await shareTestFile();

	expect(file.exists).toBe(false);
});
