import { SAMPLE_PASSPHRASE } from "@/dev/sample/sample-passphrase";
import { getButton } from "./locators";
import { type PreviewStorage, readStorage, writeStorage } from "./storage";
import { expect } from "./test";

export { getButton };

export function getField(scope, label) {
	return scope.getByLabel(label, { exact: true });
}

export async function openTab(page, name) {
	await page.getByRole("tab", { name }).click();
}

/** Leaves a screen that was opened from the editor, which a wide window shows in the side panel. */
export async function closeScreen(page) {
	await getButton(page, "Back").or(getButton(page, "Close panel")).click();
}

/** Returns to the Projects tab. A wide window has the sidebar instead of a Back button. */
export async function closeEditor(page) {
	await getButton(page, "Back")
		.or(page.getByRole("tab", { name: "Projects" }))
		.click();
}

/** Toggles one of the fake device's conditions, by its label in the preview panel. */
export async function toggleCondition(page, label) {
	const panel = page.getByTestId("preview-panel");
	await getButton(panel, "Preview panel").click();
	await getButton(panel, label).click();
	await getButton(panel, "Preview panel").click();
}

export async function createVault(page) {
	await page.goto("/");
	await getButton(page, "Fresh install").click();
	await getButton(page, "Create your vault").click();
	await getField(page, "Passphrase").fill(SAMPLE_PASSPHRASE);
	await getField(page, "Type it again").fill(SAMPLE_PASSPHRASE);
	await getButton(page, "Create vault").click();
	await waitForProjectsTab(page);
}

async function waitForProjectsTab(page) {
	await page.getByRole("heading", { name: "Projects" }).waitFor();
}

/** Enters the passphrase, unless the fake Face ID unlocks first, as it does in the sample vault. */
export async function unlockVault(page) {
	const field = getField(page, "Passphrase");
	const screens = page.getByTestId("vault-screens");
	await expect(screens).toBeAttached();
	await expect(async () => {
		if (await field.isVisible()) {
			await field.fill(SAMPLE_PASSPHRASE, { timeout: 1_000 });
			await field.press("Enter", { timeout: 1_000 });
		}
		expect(await screens.getAttribute("aria-hidden")).not.toBe("true");
	}).toPass({ intervals: [200], timeout: 30_000 });
}

async function buildSampleStorage(page) {
	await page.goto("/");
	await getButton(page, "Open the sample vault").click();
	await waitForProjectsTab(page);
	return readStorage(page);
}

/** Each worker builds the sample vault once, and its tests open copies. */
let sampleStorage: PreviewStorage | undefined;

export async function openSampleVault(page) {
	sampleStorage ??= await buildSampleStorage(page);
	await writeStorage(page, sampleStorage);
	await page.goto("/");
	await waitForProjectsTab(page);
}

export async function openProject(page, name) {
	await page.getByRole("button", { name }).click();
	await expect(getEditor(page)).toBeVisible();
}

export function getEditor(page) {
	return page
		.frameLocator("iframe[title=Editor]:visible")
		.getByRole("textbox", { name: "Document" });
}
