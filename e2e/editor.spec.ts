import { getButton, getEditor, getField, openProject, toggleCondition } from "./support/app";
import { openEmptyEditor, pasteContent } from "./support/editor";
import { expect, test } from "./support/test";

const LONG_HTML = `<h1>Start</h1>${"<p>A line of filler.</p>".repeat(400)}<h2>Remedies</h2>${"<p>More filler.</p>".repeat(100)}`;

function createFootnoteHtml(text) {
	return `<span data-carrel-runs='${JSON.stringify([{ text, marks: [] }])}'></span>`;
}

async function chooseMenuItem(page, label) {
	await getButton(page, "More").click();
	await getButton(page.getByRole("dialog"), label).click();
}

async function reopenDocument(page) {
	await getButton(page, "Back").click();
	await openProject(page, "Harlow v. Ostrava");
}

test("Back keeps text that is still being composed", async ({ page }) => {
	const editor = await openEmptyEditor(page);
	await editor.pressSequentially("Typed ");
	const devTools = await page.context().newCDPSession(page);
	await devTools.send("Input.imeSetComposition", {
		text: "にほん",
		selectionStart: 3,
		selectionEnd: 3,
	});

	await reopenDocument(page);

	await expect(getEditor(page)).toHaveText("Typed にほん");
});

test("text that could not be saved survives a reload of the page", async ({ page }) => {
	const editor = await openEmptyEditor(page);
	await toggleCondition(page, "Disk full");
	await editor.pressSequentially("Unsaved");
	await expect(page.getByText("out of storage")).toBeVisible();

	await Promise.all([
		page.waitForEvent("framenavigated"),
		editor.evaluate(() => location.reload()),
	]);
	await toggleCondition(page, "Disk full");

	await expect(page.getByText("1 word · Saved")).toBeVisible();
	await expect(editor).toHaveText("Unsaved");
});

test("footnotes are renumbered as they are added and deleted", async ({ page }) => {
	const editor = await openEmptyEditor(page);
	await pasteContent(
		editor,
		"text/html",
		`<p>First</p><p>Second${createFootnoteHtml("Old")} claim</p>`,
	);
	await editor.getByText("First").click();

	await getButton(page, "Footnote").click();
	await getField(page, "Footnote text").fill("New");
	await getButton(page, "Save").click();
	await expect(editor.getByLabel("Footnote 2")).toHaveAttribute("data-carrel-runs", /Old/);

	await editor.getByLabel("Footnote 1").tap();
	await getButton(page, "Delete footnote").click();
	await expect(editor.getByLabel("Footnote 1")).toHaveAttribute("data-carrel-runs", /Old/);
});

test("an unsaved footnote reopens after a lock and replaces the one it edits", async ({ page }) => {
	const editor = await openEmptyEditor(page);
	await pasteContent(editor, "text/html", `<p>First${createFootnoteHtml("Old")} claim</p>`);
	await editor.getByLabel("Footnote 1").tap();
	await getField(page, "Footnote text").fill("Edited");

	await page.keyboard.press("ControlOrMeta+l");
	await getButton(page, "Use Face ID").click();
	await getButton(page, "Save").click();

	await expect(editor.getByLabel("Footnote")).toHaveAttribute("data-carrel-runs", /Edited/);
});

test("Replace all inserts literal text in the body and in footnotes", async ({ page }) => {
	const editor = await openEmptyEditor(page);
	await pasteContent(
		editor,
		"text/html",
		`<p>Pay Jo’s (fee)${createFootnoteHtml("Only jo’s (fee).")} now.</p>`,
	);

	await chooseMenuItem(page, "Find and replace");
	await getField(page, "Find").fill("Jo's (fee)");
	await expect(page.getByText("1 of 2")).toBeVisible();
	await getField(page, "Show replace").click();
	await getField(page, "Replace with").fill("$100");
	await getButton(page, "Replace all").click();

	await expect(editor).toHaveText("Pay $100 now.");
	await expect(editor.getByLabel("Footnote 1")).toHaveAttribute("data-carrel-runs", /Only \$100\./);
});

test("the table tools change rows and columns", async ({ page }) => {
	const editor = await openEmptyEditor(page);

	for (const label of ["Formatting", "Insert table", "Edit table", "Add row", "Delete column"])
		await getButton(page, label).click();

	await expect(editor.locator("tr")).toHaveCount(4);
	await expect(editor.locator("th")).toHaveCount(2);
});

test("a document reopens at the heading chosen in the outline", async ({ page }) => {
	const editor = await openEmptyEditor(page);
	await pasteContent(editor, "text/html", LONG_HTML);
	await chooseMenuItem(page, "Outline");
	await getButton(page, "Remedies").click();
	await expect(editor.getByText("Remedies")).toBeInViewport();

	await reopenDocument(page);

	await expect(editor.getByText("Remedies")).toBeInViewport();
});
