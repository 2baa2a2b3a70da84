import { SAMPLE_PROVIDER_KEY } from "@/dev/fakes/http-cloud-provider";
import { openDataFlow, setUpProvider, startAiAction } from "./support/ai";
import {
	closeScreen,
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

test("acceptance 2: a privileged project with a cloud key and no local model sends nothing", async ({
	page,
}) => {
	await createVault(page);
	await toggleCondition(page, "No model");
	await setUpProvider(page, "OpenAI", { "API key": SAMPLE_PROVIDER_KEY });
	await createProject(page, { name: "Case A", register: "legal", privileged: true });
	await getEditor(page).fill(WEAK_SENTENCE);

	await startAiAction(page, "Continue");

	await expect(page.getByText("No permitted model available", { exact: true })).toBeVisible();
	await closeScreen(page);
	await openDataFlow(page);
	await expect(page.getByText("Nothing has left this device")).toBeVisible();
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
