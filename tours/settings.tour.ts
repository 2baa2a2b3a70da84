import { SAMPLE_PROVIDER_KEY } from "@/dev/fakes/http-cloud-provider";
import { createSampleGguf } from "@/dev/fakes/local-model-gguf";
import { getButton, getField, openSampleVault, openTab, toggleCondition } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { LONG_NAME } from "./support/long-name";
import {
	pickFile,
	pressAndCapture,
	pressButtons,
	visitScreen,
	waitAndCapture,
} from "./support/steps";

test.beforeEach(async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Settings");
});

test("general settings", async ({ page }) => {
	await captureScreen(page, "settings");
	await visitScreen(page, /^Kept words/, "settings-no-kept-words");
	await visitScreen(page, /^Speech language/, "settings-speech-language");
	await visitScreen(page, /^Read-aloud voice/, "settings-voice");
	await visitScreen(page, /^Change passphrase/, "settings-passphrase");
	await getButton(page, /^About Carrel/).scrollIntoViewIfNeeded();
	await captureScreen(page, "settings-vault");
	await pressAndCapture(page, /^Auto-lock/, "settings-auto-lock");
});

test("the search service", async ({ page }) => {
	await pressButtons(page, /^Search service/);
	await pressAndCapture(page, "Test connection", "settings-search-service");
	await getField(page, "Search service address").fill("https://searx.example.org");
	await pressAndCapture(page, "Test connection", "settings-search-service-error");
	await pressAndCapture(page, "Back", "settings-search-service-unsaved");
});

test("importing a model", async ({ page }) => {
	await toggleCondition(page, "No model");
	await pressAndCapture(page, /^On-device model/, "settings-no-model");
	await toggleCondition(page, "No model");
	await captureScreen(page, "settings-model");
	await pickFile(page, "Import a model file", "Brief.pdf", "%PDF-1.7");
	await getButton(page, "Dismiss").waitFor();
	await captureScreen(page, "settings-model-error");
	await toggleCondition(page, "Model stalls");
	const model = createSampleGguf({ "general.name": LONG_NAME });
	await pickFile(page, "Import a model file", "model.gguf", model);
	await waitAndCapture(page, "Checking that it runs…", "settings-model-import");
	await toggleCondition(page, "Model stalls");
	await getButton(page, "Remove model").waitFor();
	await captureScreen(page, "settings-model-imported");
	await pressAndCapture(page, "Remove model", "settings-model-remove");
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
	await pressAndCapture(page, "Remove OpenAI", "settings-cloud-remove");
	await pressButtons(page, "Remove");
	await pressAndCapture(page, /^Ollama/, "settings-cloud-ollama");
});
