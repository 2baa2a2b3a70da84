import { SAMPLE_PASSPHRASE } from "@/dev/sample/sample-passphrase";
import { getField, openSampleVault, openTab, toggleCondition } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { pressAndCapture, pressButtons } from "./support/steps";

test("starting sync and joining from a second device", async ({ page, secondPage }) => {
	await openSampleVault(page);
	await openTab(page, "Settings");
	await pressAndCapture(page, /^Sync/, "sync-off");
	await pressButtons(page, "Choose a folder", "Carrel");
	await getField(page, "Passphrase").fill(SAMPLE_PASSPHRASE);
	await captureScreen(page, "sync-passphrase");
	await pressButtons(page, "Start sync");
	await page.getByRole("heading", { name: "Up to date" }).waitFor();
	await captureScreen(page, "sync-on");
	await toggleCondition(page, "Offline");
	await captureScreen(page, "sync-offline");

	await secondPage.goto("/");
	await pressButtons(secondPage, "Fresh install");
	await pressAndCapture(secondPage, "I already have a vault", "sync-existing-vault");
	await pressButtons(secondPage, /^Join from a sync folder/);
	await pressAndCapture(secondPage, "Carrel", "sync-join");
});
