import { getButton } from "./support/app";
import { openEmptyEditor, pasteContent } from "./support/editor";
import { expect, test } from "./support/test";

test("read-aloud keeps the spoken sentence in view until the user edits", async ({ page }) => {
	const editor = await openEmptyEditor(page);
	const highlight = editor.locator(".spoken-sentence");
	const lastSentence = `It came ${"very ".repeat(40)}late.`;
	await pasteContent(
		editor,
		"text/html",
		`<p>Facts.</p>${"<p>*</p>".repeat(40)}<p>${lastSentence}</p>`,
	);

	await getButton(page, "Hide keyboard").click();
	await getButton(page, "Read aloud").click();
	await expect(highlight).toHaveText(lastSentence);
	await expect(highlight).toBeInViewport();

	await getButton(page, "Pause").click();
	await getButton(page, "Previous sentence").click();
	await expect(highlight).toHaveText("Facts.");
	await expect(highlight).toBeInViewport();

	await highlight.click();
	await expect(highlight).toBeHidden();
	await expect(getButton(page, "Hide keyboard")).toBeVisible();
});
