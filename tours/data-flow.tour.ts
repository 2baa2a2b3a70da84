import { getField, openProject, openSampleVault } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { pressAndCapture, pressButtons, selectOption, visitScreen } from "./support/steps";

test("the log of a project", async ({ page }) => {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await pressButtons(page, "More");
	await pressAndCapture(page, "Data flow", "data-flow");
	await visitScreen(page, /^Blocked/, "data-flow-entry");
	await visitScreen(page, /^Received/, "data-flow-received");
	await pressButtons(page, "Search the log");
	await getField(page, "Search the log").fill("turbine");
	await captureScreen(page, "data-flow-search");
	await selectOption(page, "Exports");
	await captureScreen(page, "data-flow-no-matches");
});
