import { SAMPLE_PROVIDER_KEY } from "@/dev/fakes/http-cloud-provider";
import { getField, openSampleVault, openTab } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { pressAndCapture, pressButtons, visitScreen } from "./support/steps";

test.beforeEach(async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Settings");
});

test("general settings", async ({ page }) => {
	await captureScreen(page, "settings");
	await visitScreen(page, /^On-device model/, "settings-model");
	await visitScreen(page, /^Search service/, "settings-search-service");
	await visitScreen(page, /^Kept words/, "settings-kept-words");
	await visitScreen(page, /^Speech language/, "settings-speech-language");
	await visitScreen(page, /^Read-aloud voice/, "settings-voice");
	await visitScreen(page, /^Change passphrase/, "settings-passphrase");
	await pressAndCapture(page, /^Auto-lock/, "settings-auto-lock");
});

test("cloud settings", async ({ page }) => {
	await page.getByRole("switch", { name: "Allow cloud" }).click();
	await pressAndCapture(page, /^Cloud keys/, "settings-cloud");
	await pressButtons(page, /^OpenAI/);
	await getField(page, "API key").fill("invalid-key");
	await pressAndCapture(page, "Test and save", "settings-cloud-error");
	await getField(page, "API key").fill(SAMPLE_PROVIDER_KEY);
	await pressAndCapture(page, "Test and save", "settings-cloud-models");
	await page.getByRole("radio").first().click();
	await captureScreen(page, "settings-cloud-provider");
});
