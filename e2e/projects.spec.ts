import {
	closeEditor,
	createVault,
	getButton,
	getEditor,
	getField,
	openProject,
	openSampleVault,
} from "./support/app";
import { createProject } from "./support/projects";
import { expect, test } from "./support/test";

test("acceptance 1: a new privileged project is listed and opens a blank document", async ({
	page,
}) => {
	await createVault(page);

	await createProject(page, { name: "Case A", register: "legal", privileged: true });

	await expect(getEditor(page)).toHaveText("");
	await closeEditor(page);
	await expect(page.getByRole("button", { name: "Case A" })).toContainText(
		/Legal · 1 document.*Privileged/,
	);
});

test("a search result opens its document with the match selected", async ({ page }) => {
	await openSampleVault(page);

	await getField(page, "Search everything").fill("tomas dvorak");
	await page.getByRole("button", { name: "telephoned Tomáš Dvořák" }).click();
	await getEditor(page).pressSequentially("him");

	await expect(getEditor(page)).toContainText("I telephoned him at Ostrava");
});

test("text typed just before switching documents is kept", async ({ page }) => {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await page.getByRole("button", { name: /^Motion/ }).click();
	await getButton(page, "New document").click();
	await getField(page, "Title").fill("Reply");
	await getButton(page, "Create").click();
	await expect(getEditor(page)).toHaveText("");
	await getEditor(page).pressSequentially("Last words");

	await switchDocument(page, /^Reply/, /^Chronology/);
	await expect(getEditor(page)).toContainText("Supply agreement signed");
	await switchDocument(page, /^Chronology/, /^Reply/);

	await expect(getEditor(page)).toHaveText("Last words");
});

test("Undo brings back the open document after it is deleted", async ({ page }) => {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await page.getByRole("button", { name: /^Motion/ }).click();
	await getButton(page, "Actions for Motion").click();
	await getButton(page, "Delete").click();
	await getButton(page.getByRole("dialog", { name: "Delete this document?" }), "Delete").click();
	await expect(getEditor(page)).toContainText("Supply agreement signed");

	await getButton(page.getByRole("status"), "Undo").click();
	await switchDocument(page, /^Chronology/, /^Motion/);

	await expect(getEditor(page)).toContainText("Motion for summary judgment");
});

async function switchDocument(page, currentTitle, targetTitle) {
	await page.getByRole("button", { name: currentTitle }).click();
	await page
		.getByRole("dialog", { name: "Documents" })
		.getByRole("button", { name: targetTitle })
		.click();
}
