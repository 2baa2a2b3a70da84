import { createVault, getField, openSampleVault, openTab } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { LONG_NAME } from "./support/long-name";
import { pressAndCapture, pressButtons, visitScreen } from "./support/steps";

test("the list", async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Knowledge");
	await captureScreen(page, "knowledge");
	await visitScreen(page, /not listed yet/, "knowledge-suggestions");
	await visitScreen(page, /^Harlow Mills/, "knowledge-entry");
	await getField(page, "Search names and facts").fill("zeppelin");
	await captureScreen(page, "knowledge-no-matches");
});

test("a new entry with a long name", async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Knowledge");
	await pressAndCapture(page, "New entry", "knowledge-types");
	await pressButtons(page, "Party");
	await getField(page, "Role").fill("Parent company of the defendant");
	await pressAndCapture(page, "Done", "knowledge-entry-no-name");
	await getField(page, "Name").fill(LONG_NAME);
	await captureScreen(page, "knowledge-entry-long-name");
	await pressAndCapture(page, "Back", "knowledge-entry-unsaved");
	await pressAndCapture(page, "Save", "knowledge-long-name");
	await pressButtons(page, /^Northumberland/);
	await pressAndCapture(page, "Delete party", "knowledge-entry-delete");
});

test("a vault without projects", async ({ page }) => {
	await createVault(page);
	await openTab(page, "Knowledge");
	await captureScreen(page, "knowledge-no-project");
});
