import { startAiAction } from "./support/ai";
import {
	createVault,
	getButton,
	getEditor,
	getField,
	openProject,
	openSampleVault,
	openTab,
} from "./support/app";
import { openEmptyEditor } from "./support/editor";
import { createProject } from "./support/projects";
import { expect, test } from "./support/test";
import { PHONE_VIEWPORT, TABLET_VIEWPORT } from "./support/viewports";

test.use({ viewport: TABLET_VIEWPORT });

function getPanel(page) {
	return page.getByRole("complementary", { name: "Side panel" });
}

function getSidebar(page) {
	return page.getByRole("navigation", { name: "Sidebar" });
}

/** Returns the locator of the passage's highlight. */
async function startSampleBranch(page) {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await getEditor(page).getByText("clearly never waived").click();
	await startAiAction(page, "Pressure-test");
	return getEditor(page).locator(".branch-passage");
}

async function resizeAcrossBreakpoint(page) {
	await page.setViewportSize(PHONE_VIEWPORT);
	await expect(getSidebar(page)).toBeHidden();
	await page.setViewportSize(TABLET_VIEWPORT);
	await expect(getSidebar(page)).toBeVisible();
}

test("a resize remounts neither the editor, the side panel nor a dialog", async ({ page }) => {
	const editor = await openEmptyEditor(page);
	await getButton(page, "Ask this project").click();
	await getPanel(page).getByRole("textbox").fill("Who signed?");
	await getButton(page, "New document").click();
	await getField(page, "Title").fill("Reply");

	await resizeAcrossBreakpoint(page);

	await expect(getField(page, "Title")).toHaveValue("Reply");
	await getButton(page, "Cancel").click();
	await expect(getPanel(page).getByRole("textbox")).toHaveValue("Who signed?");
	await editor.press("ControlOrMeta+z");
	await expect(editor).toContainText("eleven weeks late");
});

test("a dialog moves to the top of a window that becomes too short for it", async ({ page }) => {
	await createVault(page);
	await getButton(page, "New project").click();
	await getField(page, "Project name").click();

	await page.setViewportSize({ width: 844, height: 390 });

	const heading = page.getByRole("heading", { name: "New project" });
	await expect.poll(async () => (await heading.boundingBox())?.y).toBeLessThan(100);
});

test("the sidebar stores the last keystrokes before it switches document", async ({ page }) => {
	const editor = await openEmptyEditor(page);
	await editor.pressSequentially("Just typed.");

	await getButton(getSidebar(page), "Chronology").click();
	await expect(getButton(getSidebar(page), "Chronology, open")).toBeVisible();
	await getButton(getSidebar(page), "Motion").click();

	await expect(editor).toHaveText("Just typed.");
});

test("the sidebar asks before it discards text in the side panel", async ({ page }) => {
	await openEmptyEditor(page);
	await getButton(page, "Ask this project").click();
	await getPanel(page).getByRole("textbox").fill("Who signed?");

	await openTab(page, "Knowledge");
	await getButton(page.getByRole("dialog"), "Discard").click();

	await expect(page.getByRole("heading", { name: "Knowledge" })).toBeVisible();
});

test("Escape closes a dialog first and the side panel second", async ({ page }) => {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await getEditor(page).press("ControlOrMeta+Shift+h");
	await expect(getPanel(page).getByRole("heading", { name: "History" })).toBeVisible();
	await getEditor(page).press("ControlOrMeta+j");
	await expect(page.getByRole("dialog")).toBeVisible();

	await page.keyboard.press("Escape");
	await expect(page.getByRole("dialog")).toBeHidden();
	await expect(getPanel(page)).toBeVisible();

	await page.keyboard.press("Escape");
	await expect(getPanel(page)).toBeHidden();
});

test("the sidebar cannot dismiss an outbound review", async ({ page }) => {
	const editor = await openEmptyEditor(page);
	await editor.fill("contract breach");
	await editor.press("ControlOrMeta+a");
	await getButton(page, "Search").click();
	await getField(page, "Words to send").fill("contract waiver");

	await openTab(page, "Projects");

	await expect(page.getByText("Send or cancel")).toBeVisible();
	await expect(getField(page, "Words to send")).toHaveValue("contract waiver");
});

test("the lock shortcut removes the sidebar and an open dialog", async ({ page }) => {
	await createVault(page);
	await createProject(page, { name: "Case A" });
	await getButton(page, "More").click();

	await page.keyboard.press("ControlOrMeta+l");

	await expect(getField(page, "Passphrase")).toBeVisible();
	await expect(page.getByText("Case A")).toHaveCount(0);
	await expect(page.getByText("Find and replace")).toHaveCount(0);
});

test("the editor marks a branch's passage again after its page loads", async ({ page }) => {
	const highlight = await startSampleBranch(page);
	await highlight.waitFor();

	await Promise.all([
		page.waitForEvent("framenavigated"),
		highlight.evaluate(() => location.reload()),
	]);

	await expect(highlight).toContainText("clearly never waived");
});

test("the editor marks a branch's passage only while the side panel shows it", async ({ page }) => {
	const highlight = await startSampleBranch(page);
	await expect(highlight).toContainText("clearly never waived");

	await getButton(page, "Close panel").click();
	await expect(highlight).toHaveCount(0);
});

test("a finding selects its text after an edit beside the checks", async ({ page }) => {
	const editor = await openEmptyEditor(page);
	await editor.fill("It cost £7,351.");
	await getButton(page, "More").click();
	await getButton(page, "Check against my sources").click();
	const finding = getPanel(page).getByRole("button", { name: "£7,351" });
	await finding.waitFor();
	// ProseMirror restores its selection shortly after a focus, which can undo an immediate key.
	await editor.locator("p").click({ position: { x: 1, y: 10 }, delay: 300 });
	await editor.press("Home");
	await editor.pressSequentially("Note. ");

	await finding.click();

	await expect(getPanel(page)).toBeHidden();
	await editor.press("Backspace");
	await expect(editor).toHaveText("Note. It cost .");
});
