import { getEditor, openProject, openSampleVault, unlockVault } from "./support/app";
import { expect, test } from "./support/test";

test("the preview keeps typed text across a reload", async ({ page }) => {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await getEditor(page).pressSequentially("Typed before the reload. ");
	await expect(page.getByText("Saving…")).toBeVisible();
	await expect(page.getByText("Saved")).toBeVisible();

	await page.reload();
	await unlockVault(page);

	await expect(getEditor(page)).toContainText("Typed before the reload.");
});
