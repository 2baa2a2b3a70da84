import {
	getButton,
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

test("an editor that was covered during an unlock is scrolled to the cursor", async ({ page }) => {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	const lastParagraph = getEditor(page).getByText("The court should enter judgment");
	await lastParagraph.click();
	await page.keyboard.press("ControlOrMeta+Shift+h");
	await page.getByRole("heading", { name: "History" }).waitFor();
	await page.keyboard.press("ControlOrMeta+l");
	await getButton(page, "Use Face ID").click();
	await page.frameLocator("iframe[title=Editor]").locator("h1").waitFor({ state: "attached" });

	await getButton(page, "Back").click();

	await expect(lastParagraph).toBeInViewport();
});
