import { readFileSync } from "node:fs";
import { getButton, getField, openSampleVault } from "@/e2e/support/app";
import { createProject } from "@/e2e/support/projects";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { LONG_NAME } from "./support/long-name";
import {
	pickFile,
	pressAndCapture,
	pressButtons,
	selectOption,
	visitForm,
	visitScreen,
	visitSheet,
	waitAndCapture,
	waitForToast,
} from "./support/steps";

const LONG_PRESS_MS = 800;

test.beforeEach(({ page }) => openSampleVault(page));

test("projects and search", async ({ page }) => {
	await captureScreen(page, "projects");
	await pressAndCapture(page, "New project", "projects-new");
	await visitForm(page, "Create project", "projects-new-error");
	await getField(page, "Search everything").fill("delivery");
	await page.getByRole("button", { name: "Late delivery" }).first().waitFor();
	await captureScreen(page, "projects-search");
	await getField(page, "Search everything").fill("zeppelin");
	await waitAndCapture(page, "Nothing found", "projects-search-empty");
});

test("project actions", async ({ page }) => {
	const card = getButton(page, /^Harbour contracts/);
	await card.dragTo(card, {
		sourcePosition: { x: 300, y: 30 },
		targetPosition: { x: 60, y: 30 },
		force: true,
		steps: 10,
	});
	await captureScreen(page, "projects-swiped");
	await visitForm(page, "Rename", "projects-rename");
	await card.click({ delay: LONG_PRESS_MS });
	await captureScreen(page, "projects-menu");
	await pressAndCapture(page, "Settings", "projects-settings");
	await page.getByRole("switch", { name: "Privileged" }).click();
	await captureScreen(page, "projects-privileged");
});

test("120-character names", async ({ page }) => {
	await createProject(page, { name: LONG_NAME, privileged: true });
	await pressButtons(page, /^Untitled/, "New document");
	await getField(page, "Title").fill(LONG_NAME);
	await pressButtons(page, "Create");
	await getButton(page, /^Northumberland.*Saved$/).waitFor();
	await visitSheet(page, /^Northumberland.*Saved$/, "long-name-documents");
	await pressButtons(page, "Snapshot");
	await getField(page, "Name (optional)").fill(LONG_NAME);
	await pressButtons(page, "Save");
	await waitForToast(page, "Snapshot saved");
	await visitScreen(page, "History", "long-name-history");
	await pressAndCapture(page, "More", "long-name-menu");
	await pressAndCapture(page, "Project settings", "long-name-settings");
	await visitForm(page, "Delete project", "long-name-delete");
	await pressButtons(page, "Back");
	await pressAndCapture(page, "Back", "long-name-projects");
});

test("import", async ({ page }) => {
	await pickFile(page, "Import a file", "Damaged.docx", "PK\x03\x04");
	await waitAndCapture(page, "Nothing was imported", "import-error");
	await pickFile(page, "Choose a file", "Brief.docx", readFileSync("test/fixtures/brief.docx"));
	await selectOption(page, "Harlow v. Ostrava");
	await captureScreen(page, "import-destination");
	await pressButtons(page, "Import");
	await getButton(page, "Open document").waitFor();
	await captureScreen(page, "import-report");
});
