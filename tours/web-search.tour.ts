import { getButton, openSampleVault, openTab, toggleCondition } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { getCaptureField, pressAndCapture, pressButtons, selectOption } from "./support/steps";

test.beforeEach(async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Research");
});

test("a search with a protected name", async ({ page }) => {
	await getCaptureField(page).fill("Harlow Mills contract breach");
	await captureScreen(page, "research-typing");
	await pressAndCapture(page, "Search the web", "search-blocked");
	await pressAndCapture(page, "Use “a company”", "search-generalised");
	await toggleCondition(page, "Offline");
	await pressAndCapture(page, "Send", "search-queued");
	await pressAndCapture(page, "Done", "research-queued-search");
});

test("a search with probable matches", async ({ page }) => {
	await getCaptureField(page).fill("did Okafor write to sales@example.org about Priya Raman");
	await pressAndCapture(page, "Search the web", "search-probable");
	await getButton(page, "Keep for this project").first().click();
	await pressAndCapture(page, "Keep once", "search-kept");
	await pressButtons(page, "Cancel");
	await openTab(page, "Settings");
	await pressAndCapture(page, /^Kept words/, "settings-kept-words");
});

test("the search guard", async ({ page }) => {
	await pressAndCapture(page, /^Switch project/, "research-projects");
	await selectOption(page, "The Salt Year");
	for (const topic of ["marsh", "tax", "trade", "mines", "roads", "pans"]) {
		await getCaptureField(page).fill(`salt ${topic}`);
		await pressButtons(page, "Search the web", "Send", "Done");
	}
	await getCaptureField(page).fill("salt smugglers");
	await pressAndCapture(page, "Search the web", "search-guard");
	await pressAndCapture(page, "Generalise", "search-guard-generalise");
	await pressAndCapture(page, "Pause", "search-paused");
});
