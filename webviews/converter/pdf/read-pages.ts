import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import type { PdfPage, ReaderArgs, ReaderEvent, ReaderResult } from "@/src/research/pdf-protocol";
import type { ConversionContext } from "../serve-conversion";
import { parseMetadata } from "./metadata";
import { openPdf } from "./open-pdf";
import { loadDictionary } from "./text/dictionary";
import { readTextLayers } from "./text-layers";

/** A round trip to the app can take longer than extracting one page. */
const BATCH_PAGE_COUNT = 10;

/** Returns the whole text of a scanned page, including `layerText`. */
export type RecognizePage = (page: PDFPageProxy, layerText: string) => Promise<string>;

/** Emits the metadata and each page. Without `recognizePage`, it stops at the first scanned page. */
export async function readPages(
	{ password, firstPageIndex }: ReaderArgs,
	{ input, emitEvent }: ConversionContext,
	recognizePage?: RecognizePage,
): Promise<ReaderResult> {
	// The dictionary loads while the worker starts.
	const [pdf] = await Promise.all([openPdf(input, password), loadDictionary()]);
	const metadata = { pageCount: pdf.numPages, ...parseMetadata(await pdf.getMetadata()) };
	let acknowledgement = emitEvent({ type: "metadata", metadata } satisfies ReaderEvent);

	/** Returns once `pages` are sent, so that extraction continues while the app stores them. */
	async function emitPages(pages: PdfPage[]): Promise<void> {
		await acknowledgement;
		acknowledgement = emitEvent({ type: "pages", pages } satisfies ReaderEvent);
	}

	let scannedPageIndex: number | null = null;
	const batch: PdfPage[] = [];
	for await (const page of readTextLayers(pdf, firstPageIndex)) {
		if (page.kind === "scanned") {
			if (!recognizePage) {
				scannedPageIndex = page.pageIndex;
				break;
			}
			page.text = await recognizePage(await pdf.getPage(page.pageIndex + 1), page.text);
		}
		batch.push(page);
		if (page.kind === "scanned" || batch.length === BATCH_PAGE_COUNT)
			await emitPages(batch.splice(0));
	}
	await emitPages(batch);
	await acknowledgement;
	return { scannedPageIndex };
}
