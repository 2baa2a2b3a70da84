import { getField, openSampleVault, openTab, toggleCondition } from "@/e2e/support/app";
import { readSampleHostCode } from "@/e2e/support/nearby";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { pressAndCapture, pressButtons, waitAndCapture } from "./support/steps";

test.beforeEach(async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Settings");
	await pressButtons(page, /^Nearby devices/);
});

test("pairing", async ({ page }) => {
	await captureScreen(page, "nearby-empty");
	await pressAndCapture(page, "Pair a device", "nearby-pairing");
	await getField(page, "Pairing code").fill(await readSampleHostCode(page));
	await pressButtons(page, "Pair");
	await page.getByText("Reachable", { exact: true }).waitFor();
	await captureScreen(page, "nearby-paired");
	await toggleCondition(page, "Nearby device away");
	await pressButtons(page, "Check again");
	await page.getByText("Not reachable", { exact: true }).waitFor();
	await captureScreen(page, "nearby-unreachable");
	await pressButtons(page, /^Options for/);
	await pressAndCapture(page, "Unpair", "nearby-unpair");
	await pressButtons(page, "Cancel", "Pair a device", "Pair");
	await waitAndCapture(page, "No devices found", "nearby-pairing-errors");
});

test("sharing", async ({ page }) => {
	await toggleCondition(page, "Permission denied");
	await page.getByRole("switch", { name: "Share this device’s model" }).click();
	await captureScreen(page, "nearby-permission-denied");
	await pressButtons(page, "Open settings", "Try again");
	await pressAndCapture(page, /^Show a pairing code/, "nearby-code");
	await pressButtons(page, "Cancel", "Back");
	await pressAndCapture(page, "Lock now", "nearby-locked");
});
