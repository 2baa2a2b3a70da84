import { getButton, getEditor, getField, openProject, openSampleVault } from "./support/app";
import { expect, test } from "./support/test";

test("restoring a snapshot updates the editor and keeps later typing in History", async ({
	page,
}) => {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await getButton(page, "Snapshot").click();
	await getField(page, "Name (optional)").fill("As filed");
	await getButton(page, "Save").click();
	await expect(getField(page, "Name (optional)")).toBeHidden();
	await getEditor(page).pressSequentially("Afterthought ");
	await getEditor(page).blur();

	await getButton(page, "History").click();
	await page.getByRole("button", { name: /^As filed/ }).click();
	await getButton(page, "Restore this version").click();
	await getButton(page, "Restore").click();

	await expect(getEditor(page)).toContainText("turbines");
	await expect(getEditor(page)).not.toContainText("Afterthought");
	await getButton(page, "History").click();
	await expect(page.getByRole("button", { name: /^Restored “As filed”.*Current/ })).toBeVisible();
	await expect(page.getByRole("button", { name: /^Edited.*Afterthought/ })).toBeVisible();
});
