import {
	getButton,
	getEditor,
	getField,
	openProject,
	openSampleVault,
	toggleCondition,
} from "./support/app";
import { expect, test } from "./support/test";

test.beforeEach(async ({ page }) => {
	await openSampleVault(page);
	await toggleCondition(page, "Not purchased");
	await openProject(page, "Harlow v. Ostrava");
});

test("the editor is read-only until the purchase", async ({ page }) => {
	await expect(getEditor(page)).toHaveAttribute("contenteditable", "false");

	await page.getByRole("button", { name: "Buy Carrel" }).click();
	await getButton(page, "Continue to the store").click();
	await getButton(page, "Done").click();
	await getEditor(page).pressSequentially("Purchased");

	await expect(getEditor(page)).toContainText("Purchased");
});

test("Replace all is refused without a purchase", async ({ page }) => {
	await getButton(page, "More").click();
	await getButton(page.getByRole("dialog"), "Find and replace").click();
	await getField(page, "Find").fill("Harlow");
	await page.getByLabel("Show replace").click();
	await getButton(page, "Replace all").click();

	await expect(page.getByText("Buy Carrel to edit")).toBeVisible();
	await expect(getEditor(page)).toContainText("Harlow");
});
