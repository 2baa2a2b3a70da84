import { getButton, getField } from "./support/app";
import { openEmptyEditor, pasteContent } from "./support/editor";
import { expect, test } from "./support/test";

const UNCITED_CLAIM = "The first turbine arrived eleven weeks late.";
const TEXT = [
	"A contract can exclude any oral variation: Rock Advertising v MWB [2018] UKSC 24.",
	"Most delays begin with a failed casting (Rao, 2019).",
	UNCITED_CLAIM,
].join("\n");

async function extractText(page) {
	const editor = await openEmptyEditor(page);
	await pasteContent(editor, "text/plain", TEXT);
	await getButton(page, "Hide keyboard").click();
	await getButton(page, "Extract").click();
	return editor;
}

test("acceptance 11: Extract lists two citations, the claims and the follow-ups", async ({
	page,
}) => {
	await extractText(page);

	await expect(page.getByText("The on-device model chose")).toBeVisible();
	await expect(page.getByRole("heading", { name: "Citations · 2" })).toBeVisible();
	await expect(getButton(page, "Rock Advertising v MWB [2018] UKSC 24")).toBeVisible();
	await expect(getButton(page, "Rao, 2019")).toBeVisible();
	await expect(page.getByText(/^(Cited|No source)$/)).toHaveText(["Cited", "Cited", "No source"]);

	await getButton(page, "Background on oral variation").click();

	await expect(getField(page, "Words to send")).toHaveValue("Background on oral variation");
});

test("a claim selects its sentence in the editor", async ({ page }) => {
	const editor = await extractText(page);

	await page.getByRole("button", { name: UNCITED_CLAIM }).click();
	await editor.press("Backspace");

	await expect(editor).toHaveText(/\(Rao, 2019\)\.$/);
});

test("the source check starts with the selection and widens to the document", async ({ page }) => {
	const emptyMessage = page.getByText("This selection has no quotation");
	const editor = await openEmptyEditor(page);
	await pasteContent(editor, "text/plain", "It cost £987,654 in all");
	await editor.press("Shift+ArrowLeft");
	await getButton(page, "More").click();
	await getButton(page, "Check against my sources").click();
	await expect(emptyMessage).toBeVisible();

	await page.getByRole("radio", { name: "Whole document" }).click();

	await expect(page.getByText("Figure not in your sources")).toBeVisible();
});
