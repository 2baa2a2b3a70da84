import { SAMPLE_PASSPHRASE } from "@/dev/sample/sample-passphrase";
import {
	getButton,
	getEditor,
	getField,
	openProject,
	openSampleVault,
	openTab,
} from "./support/app";
import { expect, test } from "./support/test";

async function downloadBackup(page) {
	await page.getByRole("button", { name: /^Backup/ }).click();
	await getButton(page, "Back up now").click();
	await getField(page, "Passphrase").fill(SAMPLE_PASSPHRASE);
	const download = page.waitForEvent("download");
	await getButton(page, "Continue").click();
	await getButton(page, "Yes, it is saved").click();
	await getButton(page, "Back").click();
	return (await download).path();
}

test("a backup restores the vault after everything is erased", async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Settings");
	const backupPath = await downloadBackup(page);
	await getButton(page, "Erase and start over").click();
	await getField(page, "Confirmation").fill("erase everything");
	await getButton(page, "Erase").click();

	await getButton(page, "I already have a vault").click();
	const fileChooser = page.waitForEvent("filechooser");
	await page.getByRole("button", { name: "Restore from a backup" }).click();
	await (await fileChooser).setFiles(backupPath);
	await getField(page, "Backup’s passphrase").fill(SAMPLE_PASSPHRASE);
	await getButton(page, "Restore").click();
	await getButton(page, "Go to Projects").click();

	await openProject(page, "Harlow v. Ostrava");
	await expect(getEditor(page)).toContainText("Motion for summary judgment");
});
