import { readFileSync } from "node:fs";
import {
	createVault,
	getButton,
	getEditor,
	getField,
	openProject,
	openSampleVault,
	openTab,
} from "./support/app";
import { expect, test } from "./support/test";

const ARCHIVE_PASSWORD = "river-stone-42";

async function pickFile(page, name, buffer) {
	const fileChooser = page.waitForEvent("filechooser");
	await getButton(page, "Import a file").click();
	await (await fileChooser).setFiles({ name, buffer, mimeType: "application/octet-stream" });
}

/** Saves a search result as a note, and returns the bytes of its archive. */
async function exportNote(page, query, title) {
	await openTab(page, "Research");
	await getField(page, "Link, note or web search").fill(query);
	await getButton(page, "Search the web").click();
	await getButton(page, "Send").click();
	await getButton(page, "Done").click();
	await page.getByRole("button", { name: title }).click();
	await getButton(page, "More").click();
	await getButton(page, "Export").click();
	await getField(page, "Archive password").fill(ARCHIVE_PASSWORD);
	await getField(page, "Type it again").fill(ARCHIVE_PASSWORD);
	const download = page.waitForEvent("download");
	await getButton(page, "Encrypt and share").click();
	return readFileSync(await (await download).path());
}

async function enterPassword(page, password) {
	await getField(page, "Archive password").fill(password);
	await getButton(page, "Open archive").click();
}

test("acceptance 9: an exported note opens only with its password", async ({ page }) => {
	const title = "Frustrated contracts: an overview";
	await openSampleVault(page);
	const archiveBytes = await exportNote(page, "frustrated contracts", title);
	await getButton(page, "Back").click();
	await openTab(page, "Projects");
	await pickFile(page, "Archive.carrel", archiveBytes);

	await enterPassword(page, "river-stone-43");
	await expect(page.getByText("That password does not open this archive.")).toBeVisible();

	await enterPassword(page, ARCHIVE_PASSWORD);
	await page.getByRole("radio", { name: "Assessment reports" }).click();
	await getButton(page, "Import").click();
	await getButton(page, "Open note").click();
	await expect(page.getByRole("heading", { name: title })).toBeVisible();
});

test("a Word brief starts the first project, with a report of what was left out", async ({
	page,
}) => {
	await createVault(page);

	await pickFile(page, "brief.docx", readFileSync("test/fixtures/brief.docx"));
	await expect(page.getByText("Add to a project")).toBeVisible();
	await getButton(page, "New project").click();
	await getField(page, "Project name").fill("Case A");
	await getButton(page, "Create project").click();

	await expect(page.getByText("1 comment")).toBeVisible();
	await expect(page.getByText("2 tracked changes")).toBeVisible();
	await getButton(page, "Open document").click();
	await expect(getEditor(page).locator("[data-carrel-runs]")).toHaveCount(3);
});

test("the document switcher imports Windows-1252 text into the open project", async ({ page }) => {
	const bytes = Buffer.from("The buyer\x92s fee is \x93\x805\x94 for the caf\xe9.\r\n", "latin1");
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await page.getByRole("button", { name: "Motion" }).click();

	await pickFile(page, "Fee.txt", bytes);
	await getButton(page, "Import").click();
	await getButton(page, "Open document").click();

	await expect(getEditor(page)).toHaveText("The buyer’s fee is “€5” for the café.");
	await expect(page.locator("iframe[title=Editor]")).toHaveCount(1);
});
