import { readdirSync, readFileSync } from "node:fs";
import { basename } from "node:path";
import { gzipSync } from "node:zlib";

/** What a page needs beyond its own script. */
export interface PageOptions {
	readonly styleSheetPath?: string;
	readonly assetPaths?: readonly string[];
	/** Bundled into the data block `#worker-script`. The page may then run workers and WebAssembly. */
	readonly workerPath?: string;
}

const PDFJS_DIRECTORY = "node_modules/pdfjs-dist";
const PDF_WORKER_PATH = `${PDFJS_DIRECTORY}/legacy/build/pdf.worker.mjs`;

/** System fonts replace the other standard fonts. */
const PDF_ASSET_PATHS = [
	...readdirSync(`${PDFJS_DIRECTORY}/cmaps`)
		.filter((fileName) => fileName.endsWith(".bcmap"))
		.map((fileName) => `cmaps/${fileName}`),
	"standard_fonts/FoxitDingbats.pfb",
	"standard_fonts/FoxitSymbol.pfb",
	"wasm/jbig2.wasm",
	"wasm/openjpeg.wasm",
].map((path) => `${PDFJS_DIRECTORY}/${path}`);

const OCR_ASSET_PATHS = [
	"node_modules/tesseract.js/dist/worker.min.js",
	"node_modules/tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
	"node_modules/@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
];

export const CONVERTER_PAGE_OPTIONS: Record<string, PageOptions> = {
	pdf: {
		styleSheetPath: "webviews/converter/pdf/viewer/styles.css",
		assetPaths: PDF_ASSET_PATHS,
		workerPath: PDF_WORKER_PATH,
	},
	"pdf-ocr": {
		assetPaths: [...PDF_ASSET_PATHS, ...OCR_ASSET_PATHS],
		workerPath: PDF_WORKER_PATH,
	},
};

/** Returns a data block, which the browser does not execute, with the gzipped file in base64. */
export function createAssetElement(path: string): string {
	const bytes = readFileSync(path);
	const gzippedBytes = path.endsWith(".gz") ? bytes : gzipSync(bytes);
	return `<script type="application/gzip" id="${basename(path)}">${gzippedBytes.toString("base64")}</script>`;
}
