import { readFileSync } from "node:fs";
import { SAMPLE_PASSPHRASE } from "@/dev/sample/sample-passphrase";
import { getButton, getField, openSampleVault, openTab } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { pickFile, pressAndCapture, pressButtons, shareFile } from "./support/steps";

test("backup and restore", async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Settings");
	await pressAndCapture(page, /^Backup/, "backup-none");
	await pressAndCapture(page, "Back up now", "backup-passphrase");
	await getField(page, "Passphrase").fill(SAMPLE_PASSPHRASE);
	const download = await shareFile(page, "Continue");
	await captureScreen(page, "backup-confirmation");
	await pressAndCapture(page, "Yes, it is saved", "backup-saved");
	await pickFile(
		page,
		/^Restore from a backup/,
		download.suggestedFilename(),
		readFileSync(await download.path()),
	);
	await getField(page, "Backup’s passphrase").fill(SAMPLE_PASSPHRASE);
	await captureScreen(page, "backup-restore");
	await pressButtons(page, "Restore");
	await getButton(page, "Go to Projects").waitFor();
	await captureScreen(page, "backup-restore-report");
});
