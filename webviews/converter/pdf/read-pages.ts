import type { PDFDocumentProxy, PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import type { PdfPage, ReaderArgs, ReaderEvent, ReaderResult } from "@/src/research/pdf-protocol";
import type { ConversionContext } from "../serve-conversion";
import { parseMetadata } from "./metadata";
import { openPdf } from "./open-pdf";
import { isScannedPage } from "./scan-detection";
import { extractPageText } from "./text/page-text";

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
	const pdf = await openPdf(input, password);
	const metadata = { pageCount: pdf.numPages, ...parseMetadata(await pdf.getMetadata()) };
	let acknowledgement = emitEvent({ type: "metadata", metadata } satisfies ReaderEvent);

	/** Returns once `pages` are sent, so that extraction continues while the app stores them. */
	async function emitPages(pages: PdfPage[]): Promise<void> {
		await acknowledgement;
		acknowledgement = emitEvent({ type: "pages", pages } satisfies ReaderEvent);
	}

	let scannedPageIndex: number | null = null;
	for (let pageIndex = firstPageIndex; pageIndex < pdf.numPages && scannedPageIndex === null;) {
		const pages = await readBatch(pdf, pageIndex);
		pageIndex += pages.length;
		const scannedPage = pages.find((page) => page.kind === "scanned");
		if (scannedPage && recognizePage) {
			scannedPage.text = await recognizePage(
				await pdf.getPage(scannedPage.pageIndex + 1),
				scannedPage.text,
			);
		} else if (scannedPage) {
			scannedPageIndex = scannedPage.pageIndex;
			pages.pop();
		}
		await emitPages(pages);
	}
	await acknowledgement;
	return { scannedPageIndex };
}

/** Reads text layers from `firstPageIndex`. A scanned page is the last of its batch. */
async function readBatch(pdf: PDFDocumentProxy, firstPageIndex: number): Promise<PdfPage[]> {
	const endIndex = Math.min(firstPageIndex + BATCH_PAGE_COUNT, pdf.numPages);
	const pages: PdfPage[] = [];
	for (let pageIndex = firstPageIndex; pageIndex < endIndex; pageIndex++) {
		const page = await readTextLayer(pdf, pageIndex);
		pages.push(page);
		if (page.kind === "scanned") break;
	}
	return pages;
}

async function readTextLayer(pdf: PDFDocumentProxy, pageIndex: number): Promise<PdfPage> {
	try {
		const page = await pdf.getPage(pageIndex + 1);
		const text = await extractPageText(page);
		const kind = (await isScannedPage(page, text)) ? "scanned" : "text";
		page.cleanup();
		return { pageIndex, text, kind };
	} catch {
		return { pageIndex, text: "", kind: "damaged" };
	}
}
