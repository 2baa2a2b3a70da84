import {
	getEditor,
	openProject,
	openSampleVault,
	toggleCondition,
	unlockVault,
} from "./support/app";
import { expect, test } from "./support/test";

test.use({ isPageShared: false });

test("text typed before an auto-lock on a full disk is shown as not saved", async ({ page }) => {
	await page.clock.install();
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await toggleCondition(page, "Disk full");
	await getEditor(page).pressSequentially("Typed before the lock. ");

	await page.clock.fastForward("06:00");
	await expect(page.getByText("Your latest changes are not saved yet")).toBeVisible();
	await unlockVault(page);

	await expect(getEditor(page)).toContainText("Typed before the lock.");
	await expect(page.getByText("words · Not saved")).toBeVisible();
});
