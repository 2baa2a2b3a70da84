import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { createWorker, OEM, PSM, type Page as Recognition, type Worker } from "tesseract.js";
import { AppError } from "@/src/services/app-error";
import { decodeUtf8 } from "@/src/services/text-encoding";
import { readAsset, readDataBlock } from "../pdf/assets";
import type { RecognizePage } from "../pdf/read-pages";
import { releaseCanvas, renderPage } from "../pdf/render-page";
import { mergeRecognizedText } from "./recognized-text";

const PIXELS_PER_POINT = 200 / 72;
/** Out of 100. Text that is upside down or sideways scores well below this. */
const MIN_UPRIGHT_CONFIDENCE = 65;

/** The engine starts with the first page and ends with the WebView. */
export function createPageRecognizer(onProgress: () => void): RecognizePage {
	let worker: Worker | undefined;
	return async (page, layerText) => {
		try {
			worker ??= await startWorker(onProgress);
			const { blocks } = await recognizeBestRotation(worker, page);
			page.cleanup();
			return mergeRecognizedText(layerText, blocks?.flatMap((block) => block.paragraphs) ?? []);
		} catch {
			throw new AppError("pdfOcrFailed", `OCR failed for pageNumber ${page.pageNumber}`);
		}
	};
}

/** Tries other orientations while the result is illegible, and returns the most confident one. */
async function recognizeBestRotation(worker: Worker, page: PDFPageProxy): Promise<Recognition> {
	let best = await recognizeRotatedPage(worker, page, 0);
	for (const rotation of [90, 180, 270]) {
		if (best.confidence >= MIN_UPRIGHT_CONFIDENCE || best.text.trim() === "") break;
		const candidate = await recognizeRotatedPage(worker, page, rotation);
		if (candidate.text.trim() !== "" && candidate.confidence > best.confidence) best = candidate;
	}
	return best;
}

async function recognizeRotatedPage(
	worker: Worker,
	page: PDFPageProxy,
	rotation: number,
): Promise<Recognition> {
	// The print intent waits for no animation frames, which a hidden WebView may not get.
	const canvas = await renderPage(page, PIXELS_PER_POINT, "print", rotation);
	const { data } = await worker.recognize(canvas, { rotateAuto: true }, { blocks: true });
	releaseCanvas(canvas);
	return data;
}

async function startWorker(onProgress: () => void): Promise<Worker> {
	const worker = await createWorker("eng", OEM.LSTM_ONLY, {
		workerPath: URL.createObjectURL(new Blob([createWorkerScript()], { type: "text/javascript" })),
		workerBlobURL: false,
		langPath: "file:///embedded",
		cacheMethod: "none",
		logger: onProgress,
	});
	// The default mode reads across columns.
	await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: "/dev/null" });
	return worker;
}

/**
 * tesseract.js 7.0 fails to initialize a language that is passed as bytes, and the content security
 * policy permits no request, so the worker gets a `fetch` that returns the embedded language data.
 */
function createWorkerScript(): string {
	const languageData = readDataBlock("eng.traineddata.gz");
	return [
		`self.fetch = async () => new Response(Uint8Array.from(atob("${languageData}"), (character) => character.charCodeAt(0)))`,
		decodeUtf8(readAsset("tesseract-core-simd-lstm.wasm.js")),
		decodeUtf8(readAsset("worker.min.js")),
	].join("\n;");
}
