import { getButton, getEditor, getField, openSampleVault, openTab } from "./support/app";
import { expect, test } from "./support/test";

function getReader(page) {
	return page.frameLocator("iframe[title='Source text']");
}

function tapPassage(page, text) {
	return getReader(page)
		.getByText(text)
		.click({ position: { x: 20, y: 10 } });
}

test.beforeEach(async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Research");
});

test("a held recording is transcribed, and clipped with its timestamp", async ({ page }) => {
	await getButton(page, "Record").hover();
	await page.mouse.down();
	await expect(page.getByRole("timer")).toHaveText(/[1-9]/);
	await page.mouse.up();
	await page.getByText(/^Recording, /).click();

	await tapPassage(page, "night shift");
	await getButton(page, "Clip to draft").click();
	await getButton(page, "Show").click();

	await expect(getEditor(page).locator("blockquote").last()).toHaveText(/night shift.*0:00/);
});

test("playback starts at a tapped passage", async ({ page }) => {
	await page.getByText("Site visit notes").click();

	await tapPassage(page, "The crane was booked");
	await getButton(page, "Play").click();

	await expect(page.getByRole("slider")).toHaveAttribute("aria-valuetext", /^0:2[1-9] of/);
});

test("a correction replaces its passage in the transcript", async ({ page }) => {
	await page.getByText("Site visit notes").click();
	await tapPassage(page, "The crane was booked");

	await getButton(page, "Correct the transcript").click();
	await getField(page, "What was said").fill("The barge was booked twice.");
	await getButton(page, "Save").click();

	await expect(getReader(page).locator("p").last()).toHaveText("The barge was booked twice.");
});
