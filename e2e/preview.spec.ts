import { unlockVault } from "./support/app";
import { openEmptyEditor } from "./support/editor";
import { expect, test } from "./support/test";

test("the preview keeps typed text across a reload", async ({ page }) => {
	const editor = await openEmptyEditor(page);
	await editor.fill("Typed before the reload.");
	await expect(page.getByText("· 4 words · Saved")).toBeVisible();

	await page.reload();
	await unlockVault(page);

	await expect(editor).toHaveText("Typed before the reload.");
});
