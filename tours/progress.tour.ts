import { readFileSync } from "node:fs";
import { SAMPLE_PASSPHRASE } from "@/dev/sample/sample-passphrase";
import { getButton, getField, openProject, openSampleVault, openTab } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { pickFile, pressAndCapture, pressButtons, selectOption } from "./support/steps";

/** Lets `callCount` more calls of a Web Crypto method complete, and leaves later ones pending. */
function stallCryptography(page, methodName, callCount = 0) {
	return page.evaluate(
		([name, count]) => {
			const method = crypto.subtle[name].bind(crypto.subtle);
			let remainingCount = count;
			crypto.subtle[name] = (...args) =>
				remainingCount-- > 0 ? method(...args) : new Promise(() => undefined);
		},
		[methodName, callCount],
	);
}

test.beforeEach(({ page }) => openSampleVault(page));

test("a document that is opening", async ({ page }) => {
	await openProject(page, "Harlow v. Ostrava");
	await pressButtons(page, /^Motion/);
	await getButton(page, "New document").waitFor();
	await stallCryptography(page, "decrypt");
	await pressAndCapture(page, /^Chronology/, "editor-loading");
});

test("an export in progress", async ({ page }) => {
	await openProject(page, "Harlow v. Ostrava");
	await pressButtons(page, "More", "Export");
	await selectOption(page, "Word");
	await page.getByText("Checking for protected names").waitFor({ state: "hidden" });
	await stallCryptography(page, "encrypt");
	await pressAndCapture(page, "Share Word file", "export-progress");
});

test("an import in progress", async ({ page }) => {
	await pickFile(page, "Import a file", "brief.docx", readFileSync("test/fixtures/brief.docx"));
	await selectOption(page, /Harlow v\. Ostrava/);
	await stallCryptography(page, "encrypt");
	await pressAndCapture(page, "Import", "import-progress");
});

test("a backup in progress", async ({ page }) => {
	await openTab(page, "Settings");
	await pressButtons(page, /^Backup/, "Back up now");
	await getField(page, "Passphrase").fill(SAMPLE_PASSPHRASE);
	await stallCryptography(page, "decrypt", 40);
	await pressButtons(page, "Continue");
	await page.getByRole("dialog").waitFor({ state: "hidden" });
	await captureScreen(page, "backup-progress");
});
