import { getButton, getEditor, getField, openProject, openSampleVault } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import {
	pressAndCapture,
	pressButtons,
	selectOption,
	visitScreen,
	visitSheet,
} from "./support/steps";

test.beforeEach(async ({ page }) => {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
});

test("editor toolbars", async ({ page }) => {
	await captureScreen(page, "editor");
	await pressButtons(page, "Read aloud");
	await pressAndCapture(page, "Pause", "editor-read-aloud");
	await pressButtons(page, "Stop reading", "More", "Find and replace");
	await page.getByRole("switch", { name: "Show replace" }).click();
	await getField(page, "Find").fill("deliver");
	await captureScreen(page, "editor-find");
	await pressButtons(page, "Close find");
	await getEditor(page).getByText("The delivery date was binding").click({ clickCount: 3 });
	await captureScreen(page, "editor-selection");
	await getEditor(page).press("End");
	await captureScreen(page, "editor-typing");
	await pressAndCapture(page, "Formatting", "editor-formatting");
	await pressAndCapture(page, "Footnote", "editor-footnote");
});

test("editor sheets", async ({ page }) => {
	await visitSheet(page, /^Motion/, "editor-documents");
	await pressAndCapture(page, "More", "editor-menu");
	await visitSheet(page, "Outline", "editor-outline");
	await pressButtons(page, "More");
	await visitSheet(page, "Text size", "editor-text-size");
	await pressButtons(page, "More");
	await visitScreen(page, "Project settings", "projects-settings");
	await getButton(getEditor(page), "Citation 1").click();
	await captureScreen(page, "editor-citation");
});

test("history", async ({ page }) => {
	await pressAndCapture(page, "Snapshot", "history-snapshot");
	await getField(page, "Name (optional)").fill("As filed");
	await pressButtons(page, "Save");
	await getEditor(page).getByText("eleven weeks late").click();
	await page.keyboard.insertText(" Nobody disputes this. ");
	await pressButtons(page, "Hide keyboard");
	await pressAndCapture(page, "History", "history");
	await pressAndCapture(page, /^As filed/, "history-version");
	await selectOption(page, "Changes since");
	await captureScreen(page, "history-changes");
	await pressAndCapture(page, "Restore this version", "history-restore");
});
