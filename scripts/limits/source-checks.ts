import assert from "node:assert/strict";
import { setImmediate } from "node:timers/promises";
import { createProsePdf } from "@/benchmarks/pdf-generator";
import { generateAudio } from "@/dev/fakes/audio";
import { capturePdfs } from "@/src/actions/capture-pdf";
import { startRecording } from "@/src/actions/capture-recording";
import { toByteCount } from "@/src/speech/recording/pcm";
import { createPdfOfSize } from "./input-files";
import { type LimitApp, loadReadySource, stubDocumentPicker } from "./limit-app";
import type { LimitCheck } from "./limit-check";

const LARGE_PDF_PAGE_COUNT = 100;
const MAX_RECORDING_MS = 14_400_000;

export const SOURCE_CHECKS: LimitCheck[] = [
	{
		name: "PDF, bytes",
		sizes: { under: 100_000_000, over: 100_000_001 },
		expectedText: "100 MB",
		createInput: (byteCount) => createPdfOfSize(LARGE_PDF_PAGE_COUNT, byteCount),
		runAction: (app) => addPdf(app, LARGE_PDF_PAGE_COUNT),
	},
	{
		name: "PDF, pages",
		sizes: { under: 2_000, over: 2_001 },
		expectedText: "2,000 pages",
		createInput: createProsePdf,
		runAction: addPdf,
	},
	{
		name: "Recording, seconds",
		sizes: { under: 14_399, over: 14_401 },
		runAction: recordAudio,
	},
];

async function addPdf(app: LimitApp, expectedPageCount: number): Promise<void> {
	stubDocumentPicker(app, "Bundle.pdf");
	await capturePdfs(app.session, app.project.id);
	const { segments } = await loadReadySource(app);
	assert.equal(segments.filter(({ text }) => text !== "").length, expectedPageCount);
}

/** A recording is not refused: it stops at the limit, is marked so, and keeps its audio. */
async function recordAudio(app: LimitApp, secondCount: number): Promise<void> {
	const pcm = generateAudio(0, 1_000);
	const { audioFocus, services } = app.vault;
	services.audioRecorder.recordAudio = async (listener, stopSignal) => {
		for (let second = 0; second < secondCount && !stopSignal.aborted; second++) {
			listener.onAudio(pcm);
			await setImmediate();
		}
		audioFocus.activeRecording.getValue()?.stopRecording();
	};

	await startRecording(app.vault, app.project.id);

	const { blobRef, interruptions, segments } = await loadReadySource(app);
	const expectedMs = Math.min(secondCount * 1_000, MAX_RECORDING_MS);
	assert.equal(blobRef?.byteCount, toByteCount(expectedMs));
	assert.match(segments.at(-1)?.locator ?? "", /^3:59:/);
	assert.deepEqual(
		interruptions,
		expectedMs < MAX_RECORDING_MS ? [] : [{ offsetMs: expectedMs, cause: "limit" }],
	);
}
