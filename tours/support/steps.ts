import { getButton, getField } from "@/e2e/support/app";
import { expect } from "@/e2e/support/test";
import { captureScreen } from "./capture-screen";

/** Presses each button in turn. A string matches the whole name. An open sheet's button is last. */
export async function pressButtons(page, ...names) {
	for (const name of names) await getButton(page, name).last().click();
}

export async function pressAndCapture(page, buttonName, screenName) {
	await pressButtons(page, buttonName);
	await captureScreen(page, screenName);
}

/** Captures the screen once it shows `text`. */
export async function waitAndCapture(page, text, screenName) {
	await page.getByText(text).filter({ visible: true }).first().waitFor();
	await captureScreen(page, screenName);
}

/** Opens a screen, captures it and goes back. */
export async function visitScreen(page, buttonName, screenName) {
	await pressAndCapture(page, buttonName, screenName);
	await pressButtons(page, "Back");
}

/** Opens a sheet, captures it and closes it with a tap on the backdrop. */
export async function visitSheet(page, buttonName, screenName) {
	await pressAndCapture(page, buttonName, screenName);
	await dismissSheet(page);
}

/** Opens a sheet, captures it and closes it with its Cancel button. */
export async function visitForm(page, buttonName, screenName) {
	await pressAndCapture(page, buttonName, screenName);
	await pressButtons(page, "Cancel");
}

async function dismissSheet(page) {
	await page.getByRole("dialog").click({ position: { x: 4, y: 4 } });
	await expect(page.getByRole("dialog")).toBeHidden();
}

/** Waits until the toast that shows `message` has appeared and gone. */
export async function waitForToast(page, message) {
	await page.getByText(message).waitFor();
	await page.getByText(message).waitFor({ state: "hidden" });
}

export async function pickFile(page, buttonName, name, bytes) {
	const fileChooser = page.waitForEvent("filechooser");
	await pressButtons(page, buttonName);
	const file = { name, buffer: Buffer.from(bytes), mimeType: "application/octet-stream" };
	await (await fileChooser).setFiles(file);
}

/** Returns the download that the preview starts in place of the share sheet. */
export async function shareFile(page, buttonName) {
	await expect(page.getByText("Checking for protected names")).toBeHidden();
	const download = page.waitForEvent("download");
	await pressButtons(page, buttonName);
	return download;
}

export function selectOption(page, name) {
	return page.getByRole("radio", { name }).click();
}

export function getCaptureField(page) {
	return getField(page, "Link, note or web search");
}

export function tapPassage(page, text) {
	const reader = page.frameLocator("iframe[title='Source text']");
	return reader
		.getByText(text)
		.first()
		.click({ position: { x: 20, y: 10 } });
}
