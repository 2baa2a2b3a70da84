import { getEditor, openProject, openSampleVault } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { TABLET_VIEWPORT } from "@/e2e/support/viewports";
import { pressAndCapture, pressButtons, waitAndCapture } from "./support/steps";

// Only a screen that is opened in a wide window goes into the side panel.
test.use({ viewport: TABLET_VIEWPORT });

test("the side panel", async ({ page }) => {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await pressAndCapture(page, "History", "panel-history");
	await pressButtons(page, "Close panel");
	await getEditor(page).getByText("never waived the deadline").click();
	await pressButtons(page, "AI", /^Pressure-test/);
	await waitAndCapture(page, "Plan and critique", "panel-branch");
	await pressButtons(page, "Close panel");
	await pressAndCapture(page, "Ask this project", "panel-ask");
	await pressButtons(page, "Close panel", "More");
	await pressAndCapture(page, "Sources", "panel-sources");
	await pressAndCapture(page, /^Supply agreement/, "panel-source");
});
