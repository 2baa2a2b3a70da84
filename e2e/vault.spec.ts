import {
	completeSetup,
	getButton,
	getEditor,
	getField,
	openProject,
	openSampleVault,
	openTab,
	toggleCondition,
	unlockVault,
} from "./support/app";
import { expect, test } from "./support/test";

async function openDocumentWithFakeClock(page) {
	await page.clock.install();
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
}

async function eraseAndSetUpAgain(page) {
	await expect(getButton(page, "Erase")).toBeDisabled();
	await getField(page, "Confirmation").fill("erase everything");
	await getButton(page, "Erase").click();
	await completeSetup(page);
}

test("text typed before an auto-lock on a full disk is shown as not saved", async ({ page }) => {
	await openDocumentWithFakeClock(page);
	await toggleCondition(page, "Disk full");
	await getEditor(page).pressSequentially("Typed before the lock. ");

	await page.clock.fastForward("06:00");
	await expect(page.getByText("Your latest changes are not saved yet")).toBeVisible();
	await unlockVault(page);

	await expect(getEditor(page)).toContainText("Typed before the lock.");
	await expect(page.getByText("words · Not saved")).toBeVisible();
});

test("erasing from the lock screen over a document starts again at Projects", async ({ page }) => {
	await openDocumentWithFakeClock(page);
	await page.clock.fastForward("06:00");

	await getButton(page, "Forgot your passphrase?").click();
	await eraseAndSetUpAgain(page);

	await expect(page).toHaveURL("/");
});

test("erasing from Settings starts again at Projects", async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Settings");

	await getButton(page, "Erase and start over").click();
	await eraseAndSetUpAgain(page);

	await expect(page).toHaveURL("/");
});
