import { SAMPLE_PROVIDER_KEY } from "@/dev/fakes/http-cloud-provider";
import { setUpProvider, startAiAction } from "@/e2e/support/ai";
import {
	getButton,
	getEditor,
	getField,
	openProject,
	openSampleVault,
	toggleCondition,
} from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { pressAndCapture, pressButtons, visitScreen, visitSheet } from "./support/steps";

test.beforeEach(({ page }) => openSampleVault(page));

test("branches", async ({ page }) => {
	await openProject(page, "Harlow v. Ostrava");
	await visitScreen(page, "Branches", "branches-empty");
	await getEditor(page).getByText("never waived the deadline").click();
	await pressAndCapture(page, "AI", "branch-actions");
	await pressButtons(page, /^Pressure-test/, "Keep writing");
	await getEditor(page).getByText("eleven weeks late").click();
	await page.keyboard.insertText(" Nobody disputes this. ");
	await pressAndCapture(page, "1 branch ready to review", "branch-review");
	await visitSheet(page, /^Plan and critique/, "branch-notes");
	await pressAndCapture(page, "Adopt", "branch-merge");
	await pressButtons(page, "Merge");
	await pressAndCapture(page, "Branches", "branches");
});

test("model failures", async ({ page }) => {
	await openProject(page, "Harlow v. Ostrava");
	await toggleCondition(page, "Model failure");
	await startAiAction(page, "Continue");
	await getButton(page, "Retry").waitFor();
	await captureScreen(page, "branch-failed");
	await pressButtons(page, "Back");
	await toggleCondition(page, "No model");
	await pressAndCapture(page, "AI", "branch-actions-no-model");
	await pressAndCapture(page, /^Continue/, "branch-no-model");
});

test("cloud review", async ({ page }) => {
	await toggleCondition(page, "No model");
	await setUpProvider(page, "OpenAI", { "API key": SAMPLE_PROVIDER_KEY });
	await openProject(page, "Harbour contracts");
	await startAiAction(page, "Continue");
	await getField(page, "Words to send").waitFor();
	await captureScreen(page, "branch-cloud-review");
});

test("questions, extraction and checks", async ({ page }) => {
	await openProject(page, "Harlow v. Ostrava");
	await pressButtons(page, "Extract");
	await page.getByText("The on-device model chose").waitFor();
	await captureScreen(page, "extraction");
	await pressButtons(page, "Back", "More");
	await visitScreen(page, "Check against my sources", "source-check");
	await pressButtons(page, "More");
	await pressAndCapture(page, "Ask this project", "ask-empty");
	await getField(page, "Question").fill("What are the remedies for late delivery?");
	await pressButtons(page, "Ask");
	await getButton(page, "Make a branch").waitFor();
	await captureScreen(page, "ask-answer");
	await pressButtons(page, "Back", "AI");
	await pressAndCapture(page, /^Uses .* Change$/, "ask-sources");
});
