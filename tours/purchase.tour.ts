import {
	getField,
	openProject,
	openSampleVault,
	openTab,
	toggleCondition,
} from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { pressAndCapture } from "./support/steps";

test.beforeEach(({ page }) => openSampleVault(page));

test("purchase", async ({ page }) => {
	await toggleCondition(page, "Not purchased");
	await openProject(page, "Harlow v. Ostrava");
	await captureScreen(page, "purchase-read-only");
	await pressAndCapture(page, /Buy Carrel/, "purchase");
	await toggleCondition(page, "Offline");
	await pressAndCapture(page, "Continue to the store", "purchase-failed");
	await toggleCondition(page, "Offline");
	await pressAndCapture(page, "Continue to the store", "purchase-complete");
});

test("about and licences", async ({ page }) => {
	await openTab(page, "Settings");
	await pressAndCapture(page, /^About Carrel/, "about");
	await pressAndCapture(page, /^Open-source licences/, "about-licenses");
	await getField(page, "Search packages").fill("axios");
	await pressAndCapture(page, /^axios/, "about-license");
});
