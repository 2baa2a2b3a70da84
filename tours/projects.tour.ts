import { readFileSync } from "node:fs";
import { getButton, getField, openSampleVault } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { pickFile, pressAndCapture, pressButtons, selectOption } from "./support/steps";

test.beforeEach(({ page }) => openSampleVault(page));

test("projects and search", async ({ page }) => {
	await captureScreen(page, "projects");
	await pressAndCapture(page, "New project", "projects-new");
	await pressButtons(page, "Cancel");
	await getField(page, "Search everything").fill("delivery");
	await page.getByRole("button", { name: "Late delivery" }).first().waitFor();
	await captureScreen(page, "projects-search");
	await getField(page, "Search everything").fill("zeppelin");
	await page.getByText("Nothing found").waitFor();
	await captureScreen(page, "projects-search-empty");
});

test("import", async ({ page }) => {
	await pickFile(page, "Import a file", "Damaged.docx", "PK\x03\x04");
	await page.getByText("Nothing was imported").waitFor();
	await captureScreen(page, "import-error");
	await pickFile(page, "Choose a file", "Brief.docx", readFileSync("test/fixtures/brief.docx"));
	await selectOption(page, "Harlow v. Ostrava");
	await captureScreen(page, "import-destination");
	await pressButtons(page, "Import");
	await getButton(page, "Open document").waitFor();
	await captureScreen(page, "import-report");
});
