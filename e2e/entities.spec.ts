import { getButton, getField, openSampleVault, openTab } from "./support/app";
import { expect, test } from "./support/test";

test.beforeEach(async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Knowledge");
});

test("one tap adds and protects a name from the draft", async ({ page }) => {
	await page.getByRole("button", { name: "not listed yet" }).click();

	await getButton(page, "Add and protect Tomáš Dvořák").click();
	await getButton(page, "Back").click();

	await expect(page.getByRole("button", { name: /^Tomáš Dvořák/ })).toContainText("Protected");
});

test("going back from a new entry offers to save it", async ({ page }) => {
	await getButton(page, "New entry").click();
	await getButton(page, "Party").click();
	await getField(page, "Name").fill("Kestrel Freight");

	await getButton(page, "Back").click();
	await getButton(page, "Save").click();

	await expect(page.getByRole("button", { name: "Kestrel Freight" })).toContainText("Protected");
});
