import {
	createVault,
	getButton,
	getEditor,
	openProject,
	openSampleVault,
	toggleCondition,
} from "./support/app";
import { createProject } from "./support/projects";
import { expect, test } from "./support/test";

const WEAK_SENTENCE = "Harlow Mills clearly never waived the deadline";
const REVISED_SENTENCE = "Harlow Mills never waived the deadline";

async function openSamplePassage(page) {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await getEditor(page).getByText(WEAK_SENTENCE).click();
}

async function startAiAction(page, title) {
	await getButton(page, "AI").click();
	await page.getByRole("dialog").getByRole("button", { name: title }).click();
}

test("acceptance 2: a privileged project without a local model fails the branch", async ({
	page,
}) => {
	await openSamplePassage(page);
	await toggleCondition(page, "No model");

	await startAiAction(page, "Continue");

	await expect(page.getByText("No permitted model available", { exact: true })).toBeVisible();
});

test("acceptance 3: discarding a branch leaves the body identical", async ({ page }) => {
	await createVault(page);
	await createProject(page, { name: "Case B", register: "legal", privileged: false });
	await getEditor(page).click();
	await page.keyboard.insertText(WEAK_SENTENCE);
	await startAiAction(page, "Pressure-test");

	await getButton(page, "Discard").click();

	await expect(getEditor(page)).toHaveText(WEAK_SENTENCE);
	await getButton(page, "Branches").click();
	await expect(page.getByRole("button", { name: "Pressure-test" })).toContainText("Discarded");
});

test("acceptance 4: adopting a branch updates the body and adds a Version", async ({ page }) => {
	await openSamplePassage(page);
	await startAiAction(page, "Pressure-test");

	await getButton(page, "Adopt").click();

	await expect(getEditor(page)).toContainText(REVISED_SENTENCE);
	await getButton(page, "History").click();
	await expect(page.getByText("Adopted pressure-test")).toBeVisible();
});

test("text typed during a run is kept when the branch is merged", async ({ page }) => {
	await openSamplePassage(page);
	await startAiAction(page, "Pressure-test");
	await getButton(page, "Keep writing").click();
	await getEditor(page).getByText("eleven weeks late").click();
	await page.keyboard.insertText(" Typed meanwhile. ");

	await getButton(page, "1 branch ready to review").click();
	await getButton(page, "Adopt").click();
	await getButton(page, "Merge").click();

	await expect(getEditor(page)).toContainText(REVISED_SENTENCE);
	await expect(getEditor(page)).toContainText("Typed meanwhile.");
});
