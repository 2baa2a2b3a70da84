import { readFileSync } from "node:fs";
import { getButton, openSampleVault, openTab, toggleCondition } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import {
	getCaptureField,
	pickFile,
	pressAndCapture,
	pressButtons,
	selectOption,
	visitSheet,
} from "./support/steps";

test.beforeEach(async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Research");
});

test("a PDF source", async ({ page }) => {
	await captureScreen(page, "research");
	await pressAndCapture(page, /^Supply agreement/, "source");
	await pressAndCapture(page, "More", "source-menu");
	await pressAndCapture(page, "Edit details", "source-details");
	await pressButtons(page, "Cancel");
	await selectOption(page, "Clips");
	await captureScreen(page, "source-clips");
	await selectOption(page, "Original");
	await captureScreen(page, "source-original");
	await pressButtons(page, /^View the PDF/);
	await getButton(page, "Zoom in").waitFor();
	await captureScreen(page, "source-pdf");
});

test("capture failures", async ({ page }) => {
	await toggleCondition(page, "Permission denied");
	await visitSheet(page, "Record", "research-microphone-denied");
	await toggleCondition(page, "Offline");
	await getCaptureField(page).fill("https://example.org/moved");
	await pressAndCapture(page, "Add link", "research-link-review");
	await pressButtons(page, "Send");
	await pickFile(page, "Add a PDF", "Minutes.pdf", readFileSync("e2e/fixtures/pdf/protected.pdf"));
	await getButton(page, /Enter password$/).waitFor();
	await captureScreen(page, "research-offline");
	await pressAndCapture(page, /Enter password$/, "research-pdf-password");
});

test("a search with a protected name", async ({ page }) => {
	await getCaptureField(page).fill("Harlow Mills contract breach");
	await captureScreen(page, "research-typing");
	await pressAndCapture(page, "Search the web", "search-blocked");
	await pressAndCapture(page, "Use “a company”", "search-generalised");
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
});
