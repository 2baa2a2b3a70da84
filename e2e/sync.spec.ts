import { SAMPLE_PASSPHRASE } from "@/dev/sample/sample-passphrase";
import {
	getButton,
	getEditor,
	getField,
	openProject,
	openSampleVault,
	openTab,
	toggleCondition,
	unlockVault,
} from "./support/app";
import { expect, test } from "./support/test";

const PROJECT_NAME = "Harlow v. Ostrava";

test.use({ isPageShared: false });

async function openSyncScreen(page) {
	await openTab(page, "Settings");
	await page.getByRole("button", { name: /^Sync/ }).click();
}

async function leaveWhenSynced(page) {
	await expect(getButton(page, "Sync now")).toHaveAttribute("aria-busy", "false");
	await expect(page.getByRole("heading", { name: "Up to date" })).toBeVisible();
	await getButton(page, "Back").click();
	await openTab(page, "Projects");
}

async function enableSync(page) {
	await openSyncScreen(page);
	await getButton(page, "Choose a folder").click();
	await getButton(page, "Carrel").click();
	await getField(page, "Passphrase").fill(SAMPLE_PASSPHRASE);
	await getButton(page, "Start sync").click();
	await leaveWhenSynced(page);
}

async function joinVault(page) {
	await page.goto("/");
	await getButton(page, "Fresh install").click();
	await getButton(page, "I already have a vault").click();
	await page.getByRole("button", { name: "Join from a sync folder" }).click();
	await getButton(page, "Carrel").click();
	await getField(page, "Passphrase").fill(SAMPLE_PASSPHRASE);
	await getButton(page, "Open vault").click();
	await expect(page.getByRole("button", { name: PROJECT_NAME })).toBeVisible();
}

async function typeOffline(page, text) {
	await toggleCondition(page, "Offline");
	await openProject(page, PROJECT_NAME);
	await getEditor(page).press("ControlOrMeta+End");
	await page.keyboard.insertText(` ${text}`);
	await getButton(page, "Back").click();
}

async function syncVault(page) {
	await openSyncScreen(page);
	await getButton(page, "Sync now").click();
	await leaveWhenSynced(page);
}

test("concurrent edits on two devices converge, and the losing body is kept", async ({
	page,
	secondPage,
}) => {
	await openSampleVault(page);
	await enableSync(page);
	await page.reload();
	await unlockVault(page);
	await joinVault(secondPage);
	await typeOffline(page, "Earlier edit.");
	await typeOffline(secondPage, "Later edit.");

	await toggleCondition(secondPage, "Offline");
	await syncVault(secondPage);
	await openProject(page, PROJECT_NAME);
	await toggleCondition(page, "Offline");

	await expect(getEditor(page)).toContainText("Later edit.");
	await expect(getEditor(page)).not.toContainText("Earlier edit.");
	await getButton(page, "View it").click();
	await expect(page.getByRole("heading", { name: "Kept from iPhone" })).toBeVisible();
	await expect(page.getByText("Earlier edit.").filter({ visible: true })).toHaveCount(1);
});
