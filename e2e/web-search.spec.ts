import { openDataFlow } from "./support/ai";
import {
	getButton,
	getEditor,
	getField,
	openProject,
	openSampleVault,
	openTab,
} from "./support/app";
import { expect, test } from "./support/test";

async function reviewSearch(page, query) {
	await getField(page, "Link, note or web search").fill(query);
	await getButton(page, "Search the web").click();
}

test("acceptance 5: a protected name blocks Send until the query is edited", async ({ page }) => {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await getEditor(page).fill("Harlow Mills contract breach");
	await getEditor(page).press("ControlOrMeta+a");

	await getButton(page, "Search").click();

	await expect(page.getByTestId("highlighted-term")).toHaveText("Harlow Mills");
	await expect(getButton(page, "Send")).toBeDisabled();

	await getButton(page, "Use “a company”").click();
	await expect(getField(page, "Words to send")).toHaveValue("a company contract breach");
	await getButton(page, "Send").click();

	await expect(page.getByText("Company contract breach: an overview")).toBeVisible();

	await getButton(page, "Done").click();
	await openDataFlow(page);

	await expect(
		page.getByRole("button", { name: "Edited a company contract breach" }),
	).toBeVisible();
});

test("acceptance 6: a seventh related search shows the guard warning", async ({ page }) => {
	const warning = page.getByText("Your searches are forming a pattern");
	await openSampleVault(page);
	await openTab(page, "Research");
	// This sample project has no earlier searches.
	await page.getByRole("button", { name: "Switch project" }).click();
	await page.getByRole("radio", { name: "The Salt Year" }).click();
	for (const topic of ["damages", "waiver", "notice", "delay", "remedies", "termination"]) {
		await reviewSearch(page, `contract ${topic}`);
		await expect(getButton(page, "Send")).toBeEnabled();
		await expect(warning).toBeHidden();
		await getButton(page, "Send").click();
		await getButton(page, "Done").click();
	}

	await reviewSearch(page, "frustrated contracts");

	await expect(warning).toBeVisible();
	await expect(page.getByText("7 of your last 7 share contracts")).toBeVisible();
	await expect(getButton(page, "Send")).toBeDisabled();
});
