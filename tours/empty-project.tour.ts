import { createVault } from "@/e2e/support/app";
import { createProject } from "@/e2e/support/projects";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { pressAndCapture, pressButtons, visitScreen, visitSheet } from "./support/steps";

test("the screens of a project that has no text", async ({ page }) => {
	await createVault(page);
	await createProject(page, { name: "Case A", privileged: true });
	await captureScreen(page, "empty-editor");
	await visitScreen(page, "History", "empty-history");
	await visitScreen(page, "Branches", "empty-branches");
	await visitScreen(page, "Extract", "empty-extraction");
	await pressButtons(page, "More");
	await visitSheet(page, "Outline", "empty-outline");
	await pressButtons(page, "More");
	await visitScreen(page, "Check against my sources", "empty-source-check");
	await pressButtons(page, "More");
	await visitScreen(page, "Ask this project", "empty-ask");
	await pressAndCapture(page, "Read aloud", "empty-read-aloud");
	await pressButtons(page, "Stop reading", "AI");
	await pressAndCapture(page, /^Pressure-test/, "empty-branch-actions");
	await pressAndCapture(page, /^Uses .* Change$/, "empty-ask-sources");
});
