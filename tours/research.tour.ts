import { readFileSync } from "node:fs";
import { createSamplePdf } from "@/dev/sample/sample-pdf";
import { getButton, getField, openSampleVault, openTab, toggleCondition } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { LONG_NAME } from "./support/long-name";
import {
	getCaptureField,
	pickFile,
	pressAndCapture,
	pressButtons,
	selectOption,
	tapPassage,
	visitSheet,
	waitAndCapture,
} from "./support/steps";

const LONG_PRESS = { delay: 1_000 };

test.beforeEach(async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Research");
});

test("a PDF source", async ({ page }) => {
	await captureScreen(page, "research");
	await pressAndCapture(page, /^Supply agreement/, "source");
	await visitSheet(page, /^Key passages/, "source-summary");
	await pressButtons(page, "Search this source");
	await getField(page, "Find").fill("deliver");
	await waitAndCapture(page, /^1 of \d/, "source-find");
	await pressButtons(page, "Close search");
	await tapPassage(page, "Force majeure");
	await visitSheet(page, /^Into “/, "source-clip-destination");
	await pressAndCapture(page, "More", "source-menu");
	await pressAndCapture(page, "Edit details", "source-details");
	await pressButtons(page, "Cancel", "More");
	await pressAndCapture(page, "Delete", "source-delete");
	await pressButtons(page, "Cancel");
	await selectOption(page, "Clips");
	await captureScreen(page, "source-clips");
	await selectOption(page, "Original");
	await captureScreen(page, "source-original");
	await visitSheet(page, "Export the original", "source-export");
	await pressButtons(page, /^View the PDF/);
	await getButton(page, "Zoom in").waitFor();
	await captureScreen(page, "source-pdf");
});

test("a recording", async ({ page }) => {
	await pressButtons(page, "Record");
	await toggleCondition(page, "Phone call");
	await captureScreen(page, "recording-interrupted");
	await pressAndCapture(page, "Discard", "recording-discard");
	await pressButtons(page, "Discard", /^Site visit notes/);
	await tapPassage(page, "turbine");
	await captureScreen(page, "recording-transcript");
	await pressAndCapture(page, "Correct the transcript", "recording-correction");
});

test("links", async ({ page }) => {
	await getCaptureField(page).fill("https://example.org/missing");
	await pressButtons(page, "Add link", "Send");
	await getButton(page, /Retry$/).click(LONG_PRESS);
	await pressAndCapture(page, "Open", "source-failed");
	await pressButtons(page, "Back");
	await getCaptureField(page).fill("https://journal.example.org/delay");
	await pressButtons(page, "Add link", "Send", /^Remedies.*journal\.example\.org/);
	await selectOption(page, "Clips");
	await captureScreen(page, "source-no-clips");
	await selectOption(page, "Original");
	await pressAndCapture(page, /^Kept from the co-author/, "source-removed-content");
});

test("sources in progress", async ({ page }) => {
	// The reader's page never loads, so the first PDF stays in its reading state.
	await page.route(/\/pdf-\w+\.js$/, () => undefined);
	for (const name of ["Delivery note.pdf", "Site report.pdf"])
		await pickFile(page, "Add a PDF", name, createSamplePdf([["The turbine arrived late."]]));
	await waitAndCapture(page, "Queued", "research-in-progress");
});

test("a recording that is being transcribed", async ({ page }) => {
	await toggleCondition(page, "Model stalls");
	await pressButtons(page, "Record");
	await page.getByRole("timer").filter({ hasText: /[1-9]/ }).waitFor();
	await pressButtons(page, "Stop and save");
	await waitAndCapture(page, "Transcribing", "research-transcribing");
	await pressAndCapture(page, /^Recording, /, "source-transcribing");
});

test("a link that is being summarised", async ({ page }) => {
	await toggleCondition(page, "Model stalls");
	await getCaptureField(page).fill("https://journal.example.org/delay");
	await pressButtons(page, "Add link", "Send");
	await waitAndCapture(page, "Summarising", "research-summarising");
	await pressAndCapture(page, /Summarising/, "source-summarising");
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

test("a source with a long title", async ({ page }) => {
	const pdf = createSamplePdf([["The company entered administration on 3 June."]]);
	await pickFile(page, "Add a PDF", `${LONG_NAME}.pdf`, pdf);
	await getButton(page, /^Northumberland.*Key passages/).waitFor();
	await captureScreen(page, "research-long-title");
	await pressAndCapture(page, /^Northumberland/, "source-long-title");
});
