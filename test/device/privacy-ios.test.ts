import { systemUi } from "@/src/device/system-ui";
import { createTemporaryFiles } from "@/src/device/temporary-files";
import { nativeScreenCapture } from "./native/system-modules";
import { pickTestFile } from "./pick-test-file";

test("releasing a picked file deletes the picker's copy", async () => {
	const { file, pickedFile } = await pickTestFile();

	await pickedFile.release();

	expect(file.exists).toBe(false);
});

test("a copy that is still in use survives the deletion of temporary files", async () => {
	const { file, temporaryFiles } = await pickTestFile();

	temporaryFiles.deleteUnusedFiles();

	expect(file.exists).toBe(true);
});

test("a copy left by an earlier process is deleted", async () => {
	const { file } = await pickTestFile();

	createTemporaryFiles().deleteUnusedFiles();

	expect(file.exists).toBe(false);
});

test("screen privacy blurs the app switcher at full intensity", async () => {
	await systemUi.enableScreenPrivacy();

	expect(nativeScreenCapture.enableAppSwitcherProtection).toHaveBeenCalledWith(1);
});
