import { getButton, getEditor, getField, openProject, openSampleVault } from "./support/app";
import { expect, test } from "./support/test";

const SOURCE_TITLE = "Remedies for late delivery: an overview";

test.beforeEach(async ({ page }) => {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await getEditor(page).fill("The delivery was late.");
});

test("a cited answer becomes a branch, and Adopt puts its citations on the page", async ({
	page,
}) => {
	await getButton(page, "More").click();
	await getButton(page, "Ask this project").click();
	await getField(page, "Question").fill("What are the remedies for late delivery?");
	await getButton(page, "Ask").click();
	await getButton(page, "Make a branch").click();
	await expect(page.getByText("Quotation found in your sources")).toHaveCount(2);

	await getButton(page, "Adopt").click();

	await expect(getEditor(page).locator("[data-carrel-citation]")).toHaveCount(2);
});

test("a run uses only the source chosen from the co-author sheet", async ({ page }) => {
	await getButton(page, "AI").click();
	await page.getByRole("button", { name: /^Uses .* Change$/ }).click();
	await getButton(page, "Use none").click();
	await page.getByRole("switch", { name: SOURCE_TITLE, checked: false }).click();
	await getButton(page, "Back").click();
	await expect(getButton(page, "Uses 1 source Change")).toBeVisible();

	await page.getByRole("button", { name: "Pressure-test" }).click();

	await expect(page.getByRole("heading", { name: "What it used" })).toBeVisible();
	await expect(page.getByRole("button", { name: "delivery" })).toHaveText([SOURCE_TITLE]);
});
