import {
	getButton,
	getEditor,
	getField,
	openProject,
	openSampleVault,
	openTab,
	toggleCondition,
} from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import {
	pressAndCapture,
	pressButtons,
	selectOption,
	visitForm,
	visitScreen,
	visitSheet,
	waitAndCapture,
	waitForToast,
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
	await getField(page, "Footnote text").fill("Hadley v Baxendale (1854)");
	await getField(page, "Footnote text").press("Shift+Home");
	await pressButtons(page, "Italic");
	await pressAndCapture(page, "Cancel", "editor-footnote-discard");
	await pressButtons(page, "Discard");
	await getEditor(page).getByText("Generator hire").click();
	await pressAndCapture(page, "Edit table", "editor-table");
});

test("editor sheets", async ({ page }) => {
	await pressAndCapture(page, "More", "editor-menu");
	await visitSheet(page, "Outline", "editor-outline");
	await pressButtons(page, "More");
	await visitSheet(page, "Text size", "editor-text-size");
	await getButton(getEditor(page), "Citation 1").click();
	await captureScreen(page, "editor-citation");
});

test("documents", async ({ page }) => {
	await pressAndCapture(page, /^Motion/, "documents");
	await visitForm(page, "New document", "documents-new");
	await pressAndCapture(page, "Actions for Chronology", "documents-menu");
	await visitForm(page, "Move", "documents-move");
	await pressButtons(page, "Actions for Chronology");
	await pressAndCapture(page, "Delete", "documents-delete");
});

test("dictation", async ({ page }) => {
	await toggleCondition(page, "Permission denied");
	await pressAndCapture(page, "Dictate", "dictation-denied");
	await pressButtons(page, "Open settings", "Resume");
	await waitAndCapture(page, "second inspection took", "dictation");
	await pressAndCapture(page, "Cancel", "dictation-discard");
});

test("read-aloud voices", async ({ page }) => {
	await pressButtons(page, "Back");
	await openTab(page, "Settings");
	await pressButtons(page, /^Read-aloud voice/);
	await visitScreen(page, /^Use your Personal Voice/, "voices-personal");
	await toggleCondition(page, "No offline voice");
	await pressAndCapture(page, /^Read-aloud voice/, "voices-empty");
});

test("history", async ({ page }) => {
	await pressAndCapture(page, "Snapshot", "history-snapshot");
	await getField(page, "Name (optional)").fill("As filed");
	await pressButtons(page, "Save");
	await waitForToast(page, "Snapshot saved");
	await getEditor(page).getByText("eleven weeks late").click();
	await page.keyboard.insertText(" Nobody disputes this. ");
	await pressButtons(page, "Hide keyboard");
	await pressAndCapture(page, "History", "history");
	await selectOption(page, "Adopted");
	await captureScreen(page, "history-filter-empty");
	await selectOption(page, "Snapshots");
	await pressAndCapture(page, /^As filed/, "history-version");
	await selectOption(page, "Changes since");
	await captureScreen(page, "history-changes");
	await pressAndCapture(page, "Restore this version", "history-restore");
});
