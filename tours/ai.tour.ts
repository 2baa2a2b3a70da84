import { SAMPLE_PROVIDER_KEY } from "@/dev/fakes/http-cloud-provider";
import { setUpProvider, startAiAction } from "@/e2e/support/ai";
import {
	getButton,
	getEditor,
	getField,
	openProject,
	openSampleVault,
	openTab,
	toggleCondition,
} from "@/e2e/support/app";
import { pairWithSampleHost } from "@/e2e/support/nearby";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import {
	pressAndCapture,
	pressButtons,
	selectOption,
	visitForm,
	visitScreen,
	visitSheet,
	waitAndCapture,
	waitForToast,
} from "./support/steps";

async function askQuestion(page) {
	await getField(page, "Question").fill("What are the remedies for late delivery?");
	await pressButtons(page, "Ask");
}

test.beforeEach(({ page }) => openSampleVault(page));

test("branches", async ({ page }) => {
	await openProject(page, "Harlow v. Ostrava");
	await getEditor(page).getByText("never waived the deadline").click();
	await pressAndCapture(page, "AI", "branch-actions");
	await pressButtons(page, /^Pressure-test/, "Keep writing");
	await getEditor(page).getByText("eleven weeks late").click();
	await page.keyboard.insertText(" Nobody disputes this. ");
	await pressAndCapture(page, "1 branch ready to review", "branch-review");
	await visitSheet(page, /^Plan and critique/, "branch-notes");
	await pressAndCapture(page, "Adopt", "branch-merge");
	await pressButtons(page, "Merge");
	await waitForToast(page, "Adopted.");
	await pressAndCapture(page, "Branches", "branches");
});

test("a run in progress", async ({ page }) => {
	await openProject(page, "Harlow v. Ostrava");
	await toggleCondition(page, "Model stalls");
	await startAiAction(page, "Continue");
	await page.getByRole("heading", { name: "Planning, in progress" }).waitFor();
	await captureScreen(page, "branch-run");
	await pressAndCapture(page, "Stop", "branch-stopped");
	await pressButtons(page, "Back", "More", "Ask this project");
	await askQuestion(page);
	await waitAndCapture(page, "Reading…", "ask-running");
});

test("an edited passage", async ({ page }) => {
	await openProject(page, "Harlow v. Ostrava");
	await getEditor(page).getByText("never waived the deadline").click();
	await startAiAction(page, "Argue differently");
	await pressButtons(page, "Keep writing");
	await getEditor(page).getByText("never waived the deadline").click();
	await page.keyboard.press("End");
	await page.keyboard.insertText(" at both firms ");
	await pressButtons(page, "1 branch ready to review");
	await pressAndCapture(page, "Adopt", "branch-merge-edited");
	await pressButtons(page, "Add my passage");
	await pressAndCapture(page, "Back", "branch-merge-leave");
	await pressButtons(page, "Leave", "Discard", "Branches");
	await pressAndCapture(page, /^Argue differently/, "branch-discarded");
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
	await pressButtons(page, "Back");
	await visitScreen(page, "Extract", "extraction-no-model");
	await pressButtons(page, "More", "Ask this project");
	await askQuestion(page);
	await waitAndCapture(page, "This could not be answered", "ask-no-model");
});

test("cloud review", async ({ page }) => {
	await openTab(page, "Settings");
	await page.getByRole("switch", { name: "Prefer on-device" }).click();
	await setUpProvider(page, "OpenAI", { "API key": SAMPLE_PROVIDER_KEY });
	await openProject(page, "Harbour contracts");
	await pressButtons(page, "AI");
	await selectOption(page, "Cloud");
	await captureScreen(page, "branch-actions-cloud");
	await pressButtons(page, /^Continue/);
	await getField(page, "Words to send").waitFor();
	await captureScreen(page, "branch-cloud-review");
});

test("cloud failures", async ({ page }) => {
	await toggleCondition(page, "No model");
	await setUpProvider(page, "OpenAI", { "API key": SAMPLE_PROVIDER_KEY });
	await toggleCondition(page, "Model failure");
	await openProject(page, "Harbour contracts");
	await startAiAction(page, "Continue");
	await pressButtons(page, "Send");
	await waitAndCapture(page, "did not finish", "branch-cloud-failed");
	await toggleCondition(page, "Model stalls");
	await pressButtons(page, "Retry");
	await page.getByText("60 seconds").waitFor({ timeout: 90_000 });
	await captureScreen(page, "branch-cloud-timeout");
});

test("a nearby connection that drops", async ({ page }) => {
	await pairWithSampleHost(page);
	await toggleCondition(page, "No model");
	await toggleCondition(page, "Nearby connection drops");
	await openProject(page, "Harlow v. Ostrava");
	await startAiAction(page, "Continue");
	await pressButtons(page, "Send");
	await waitAndCapture(page, "The connection dropped", "branch-nearby-dropped");
});

test("questions, extraction and checks", async ({ page }) => {
	await openProject(page, "Harlow v. Ostrava");
	await pressButtons(page, "Extract");
	await waitAndCapture(page, "The on-device model chose", "extraction");
	await pressButtons(page, "Back", "More");
	await visitScreen(page, "Check against my sources", "source-check");
	await pressButtons(page, "More");
	await pressAndCapture(page, "Ask this project", "ask-empty");
	await askQuestion(page);
	await getButton(page, "Make a branch").waitFor();
	await captureScreen(page, "ask-answer");
	await visitForm(page, "Clear conversation", "ask-clear");
	await pressButtons(page, "Back", "AI");
	await pressAndCapture(page, /^Uses .* Change$/, "ask-sources");
});
