import {
	getEditor,
	openProject,
	openSampleVault,
	openTab,
	toggleCondition,
	unlockVault,
} from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { corruptVault } from "./support/corrupt-vault";
import {
	pressAndCapture,
	pressButtons,
	visitForm,
	waitAndCapture,
	waitForToast,
} from "./support/steps";

const MISSING_ID = "00000000-0000-4000-8000-000000000000";
const MISSING_RESEARCH_PATHS = {
	source: `/sources/${MISSING_ID}`,
	original: `/sources/${MISSING_ID}/original`,
	sources: `/projects/${MISSING_ID}/sources`,
	link: `/links/${MISSING_ID}`,
	search: `/searches/${MISSING_ID}`,
};

function createCorruptionSql(tableName) {
	return `UPDATE records SET ciphertext = zeroblob(64) WHERE table_name = '${tableName}'`;
}

function createContentCorruptionSql(tableName) {
	return `UPDATE contents SET ciphertext = zeroblob(64) WHERE id IN (SELECT id FROM records WHERE table_name = '${tableName}')`;
}

test.beforeEach(({ page }) => openSampleVault(page));

test("a full disk", async ({ page }) => {
	await openProject(page, "Harlow v. Ostrava");
	await toggleCondition(page, "Disk full");
	await getEditor(page).getByText("eleven weeks late").click();
	await page.keyboard.insertText(" Nobody disputes this. ");
	await pressButtons(page, "Hide keyboard");
	await waitAndCapture(page, "Your latest changes are not saved", "failure-save");
	await pressButtons(page, "Snapshot");
	await visitForm(page, "Save", "failure-snapshot");
	await pressButtons(page, "Back", "Lock now");
	await waitAndCapture(page, "not saved yet", "failure-save-locked");
});

test("an unknown route and a missing document", async ({ page }) => {
	await page.goto("/missing");
	await unlockVault(page);
	await waitAndCapture(page, "Nothing here", "failure-not-found");
	await page.goto(`/documents/${MISSING_ID}`);
	await unlockVault(page);
	await waitAndCapture(page, "no longer exists", "failure-document-not-found");
});

test("research that no longer exists", async ({ page }) => {
	for (const [screenName, path] of Object.entries(MISSING_RESEARCH_PATHS)) {
		await page.goto(path);
		await unlockVault(page);
		await waitAndCapture(page, "no longer exists", `failure-${screenName}-not-found`);
	}
});

test("a corrupt source", async ({ page }) => {
	await corruptVault(page, createContentCorruptionSql("sources"));
	await unlockVault(page);
	await openTab(page, "Research");
	await pressButtons(page, /^Supply agreement/);
	await waitAndCapture(page, "The text could not be loaded", "failure-damaged-source-text");
	const sourceUrl = page.url();
	await corruptVault(page, createCorruptionSql("sources"));
	await unlockVault(page);
	await openTab(page, "Research");
	await waitAndCapture(page, "damaged items", "failure-damaged-research");
	await page.goto(sourceUrl);
	await unlockVault(page);
	await waitAndCapture(page, "This source cannot be opened", "failure-damaged-source");
});

test("corrupt records", async ({ page }) => {
	await corruptVault(
		page,
		`${createCorruptionSql("projects")} AND sort_order = (SELECT min(sort_order) FROM records WHERE table_name = 'projects')`,
		createCorruptionSql("versions"),
	);
	await unlockVault(page);
	await waitAndCapture(page, "damaged item", "failure-damaged-projects");
	await openProject(page, "Harlow v. Ostrava");
	await pressAndCapture(page, "History", "failure-damaged-history");
});

test("corrupt document bodies", async ({ page }) => {
	await corruptVault(page, createContentCorruptionSql("documents"));
	await unlockVault(page);
	await pressButtons(page, /^Harlow v. Ostrava/);
	await waitForToast(page, "cannot be read");
	await pressButtons(page, /^Untitled/, /^Motion/);
	await waitAndCapture(page, "Recover as a new document", "failure-damaged-document");
});

test("a corrupt vault header", async ({ page }) => {
	await corruptVault(page, "UPDATE vault_header SET json = '{}'");
	await waitAndCapture(page, "This vault cannot be opened", "failure-damaged-vault");
});
