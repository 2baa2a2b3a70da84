import { installCryptoPolyfill } from "@/src/device/cryptography";
import { systemUi } from "@/src/device/system-ui";
import { nativeScreenCapture } from "./native/system-modules";
import { pickTestFile } from "./pick-test-file";

beforeAll(installCryptoPolyfill);

test("the user's original is never deleted", async () => {
	const { file, pickedFile, temporaryFiles } = await pickTestFile();

	await pickedFile.release();
	temporaryFiles.deleteUnusedFiles();

	expect(file.exists).toBe(true);
});

test("screen privacy sets FLAG_SECURE again for a recreated activity", async () => {
	await systemUi.enableScreenPrivacy();
	await systemUi.enableScreenPrivacy();

	expect(nativeScreenCapture.preventScreenCapture).toHaveBeenCalledTimes(2);
});
