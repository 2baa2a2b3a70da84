import { getButton, getEditor, getField, openProject, openSampleVault } from "./support/app";
import { expect, test } from "./support/test";

function getReader(page) {
	return page.frameLocator("iframe[title='Source text']");
}

async function openCitedSource(page) {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await getButton(getEditor(page), "Citation 1").click();
	await getButton(page, "Open source").click();
}

test("a selection across two pages is clipped, and its citation opens it again", async ({
	page,
}) => {
	await openCitedSource(page);
	const reader = getReader(page);
	await reader.getByText("19. Force majeure").evaluate((heading) => {
		const clause = document.querySelector("section:nth-child(2) p:last-child");
		getSelection().setBaseAndExtent(clause.firstChild, 4, heading.firstChild, 9);
	});

	await expect(page.getByText("cited as pp. 2–3")).toBeVisible();
	await getButton(page, "Clip to draft").click();
	await getButton(page, "Show").click();
	await getEditor(page).getByText("pp. 2–3").click();
	await getButton(page, "Open source").click();

	await expect(reader.locator(".passage")).toHaveText([/^If delivery is late/, "19. Force"]);
});

test("a search scrolls to its match, whose sentence a tap chooses", async ({ page }) => {
	await openCitedSource(page);
	await getButton(page, "Search this source").click();
	await getField(page, "Find").fill("ten days");
	const match = getReader(page).locator(".active-match");
	await expect(match).toBeInViewport();

	await match.click();

	await expect(page.getByText("cited as p. 3")).toBeVisible();
});

test("deleting a cited source names the document and leaves the citation", async ({ page }) => {
	await openCitedSource(page);
	await getButton(page, "More").click();
	await getButton(page, "Delete").click();
	await expect(page.getByText("It is cited in “Motion”.")).toBeVisible();
	await getButton(page, "Delete").click();

	await getButton(getEditor(page), "Citation 1").click();

	await expect(page.getByText("This source was deleted.")).toBeVisible();
});

test("Clip saves the editor's selection as a note", async ({ page }) => {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await getEditor(page).getByText("I. The delivery date was binding").click({ clickCount: 3 });

	await getButton(page, "Clip").click();
	await getButton(page, "Open").click();

	await expect(getReader(page).locator("p")).toHaveText("I. The delivery date was binding");
});
