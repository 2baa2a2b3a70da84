import { startAiAction } from "./support/ai";
import { getButton, getEditor, openProject, openSampleVault, toggleCondition } from "./support/app";
import { pairWithSampleHost } from "./support/nearby";
import { expect, test } from "./support/test";

test("a socket that closes in mid-stream leaves a failed branch with its partial text and Retry", async ({
	page,
}) => {
	await openSampleVault(page);
	await pairWithSampleHost(page);
	await toggleCondition(page, "No model");
	await toggleCondition(page, "Nearby connection drops");
	await openProject(page, "Harlow v. Ostrava");
	await getEditor(page).fill("The deadline was clearly binding on both sides.");
	await startAiAction(page, "Pressure-test");

	await getButton(page, "Send").click();

	await expect(page.getByText("The connection dropped")).toBeVisible();
	await expect(page.getByText("Test “The deadline was")).toBeVisible();

	await toggleCondition(page, "Nearby connection drops");
	await getButton(page, "Retry").click();
	await getButton(page, "Adopt").click();
	await expect(getEditor(page)).toContainText("The deadline was binding on both sides.");
});
