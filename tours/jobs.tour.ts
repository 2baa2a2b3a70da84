import { readFileSync } from "node:fs";
import mammoth from "mammoth";
import { PDFDocument } from "pdf-lib";
import { SAMPLE_SEARCH_SERVICE_URL } from "@/dev/fakes/http-search-service";
import { SAMPLE_UTTERANCES } from "@/dev/fakes/speech-recognition";
import { createSamplePdf } from "@/dev/sample/sample-pdf";
import { startAiAction } from "@/e2e/support/ai";
import {
	createVault,
	getButton,
	getEditor,
	getField,
	openProject,
	openTab,
} from "@/e2e/support/app";
import { createProject } from "@/e2e/support/projects";
import { expect, test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import {
	getCaptureField,
	pressAndCapture,
	pressButtons,
	selectOption,
	shareFile,
	tapPassage,
	visitScreen,
} from "./support/steps";

const EXHIBITS = {
	"Supply agreement": "Delivery dates are firm and may be varied only in writing.",
	"Delivery note": "The first turbine was delivered to the mill on 17 May.",
	"Letter of objection": "We object to the delay and reserve all of our rights.",
};

async function pickExhibits(page) {
	const fileChooser = page.waitForEvent("filechooser");
	await pressButtons(page, "Add a PDF");
	const files = Object.entries(EXHIBITS).map(([title, sentence]) => ({
		name: `${title}.pdf`,
		mimeType: "application/pdf",
		buffer: Buffer.from(createSamplePdf([[sentence]])),
	}));
	await (await fileChooser).setFiles(files);
}

async function readWordText(download) {
	return (await mammoth.extractRawText({ path: await download.path() })).value;
}

test.beforeEach(({ page }) => createVault(page));

test("a motion from three PDFs", async ({ page }) => {
	await createProject(page, { name: "Harlow v. Ostrava", register: "legal", privileged: true });
	await captureScreen(page, "job-motion-1-blank");
	await pressButtons(page, "More");
	await pressAndCapture(page, "Sources", "job-motion-2-no-sources");
	await pickExhibits(page);
	for (const [title, sentence] of Object.entries(EXHIBITS)) {
		await pressButtons(page, new RegExp(`^${title}.*1 page`));
		await tapPassage(page, sentence);
		await pressButtons(page, "Clip to draft", "Back");
	}
	await captureScreen(page, "job-motion-3-sources");
	await pressButtons(page, "Back");
	await startAiAction(page, "Continue");
	await captureScreen(page, "job-motion-4-run");
	await pressAndCapture(page, "Adopt", "job-motion-5-draft");
	await expect(getEditor(page).locator("blockquote").last()).toHaveText(/p\. 1$/);
	await pressButtons(page, "More", "Export", "Rename");
	await getField(page, "Title").fill("Motion");
	await pressButtons(page, "Rename");
	await selectOption(page, "Word");
	await captureScreen(page, "job-motion-6-export");

	const download = await shareFile(page, "Share Word file");

	const text = await readWordText(download);
	expect(download.suggestedFilename()).toBe("Motion.docx");
	for (const sentence of Object.values(EXHIBITS)) expect(text).toContain(sentence);
});

test("a clinical report by dictation, with research kept local", async ({ page }) => {
	await createProject(page, { name: "Assessments", register: "clinical", privileged: true });
	await pressButtons(page, "More", "Project settings");
	await page.getByRole("switch", { name: "Keep research on this device" }).click();
	await pressButtons(page, "Back", "Dictate");
	await expect(getField(page, "Dictated text")).toHaveValue(SAMPLE_UTTERANCES[0]);
	await captureScreen(page, "job-report-1-dictation");
	await pressButtons(page, "Done", "Back");
	await openTab(page, "Knowledge");
	await captureScreen(page, "job-report-2-no-entries");
	await openTab(page, "Research");
	await getCaptureField(page).fill("https://example.org/guideline");
	await captureScreen(page, "job-report-3-link-refused");
	await openTab(page, "Projects");
	await openProject(page, "Assessments");
	await pressButtons(page, "More");
	await visitScreen(page, "Data flow", "job-report-4-data-flow");
	await pressButtons(page, "More");
	await pressAndCapture(page, "Export", "job-report-5-archive");
	await selectOption(page, "PDF");
	await captureScreen(page, "job-report-6-export");

	const download = await shareFile(page, "Share PDF file");

	const pdf = await PDFDocument.load(readFileSync(await download.path()));
	expect(pdf.getPageCount()).toBe(1);
});

test("a news story from an interview and web searches", async ({ page }) => {
	await createProject(page, { name: "Night shift", register: "journalism" });
	await pressButtons(page, "Back");
	await openTab(page, "Research");
	await pressButtons(page, "Record");
	await expect(page.getByRole("timer")).toHaveText(/[1-9]/);
	await captureScreen(page, "job-story-1-recording");
	await pressButtons(page, "Stop and save");
	await getCaptureField(page).fill("crane inspection rules");
	await pressAndCapture(page, "Search the web", "job-story-2-review");
	await pressButtons(page, /Set one$/);
	await getField(page, "Search service address").fill(SAMPLE_SEARCH_SERVICE_URL);
	await pressButtons(page, "Save", "Send");
	await getButton(page, /an overview/).waitFor();
	await captureScreen(page, "job-story-3-results");
	await pressAndCapture(page, "Done", "job-story-4-sources");
	await pressButtons(page, /^Recording, /);
	await tapPassage(page, "night shift");
	await captureScreen(page, "job-story-5-transcript");
	await pressButtons(page, "Clip to draft");
	await pressAndCapture(page, "Show", "job-story-6-draft");
	await pressButtons(page, "More", "Export");
	await selectOption(page, "Word");
	await captureScreen(page, "job-story-7-export");

	expect(await readWordText(await shareFile(page, "Share Word file"))).toContain("night shift");
});
