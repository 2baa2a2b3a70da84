import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import type { PdfPage } from "@/src/research/pdf-protocol";
import { isScannedPage } from "./scan-detection";
import { extractPageText } from "./text/page-text";

/** Keeps the pdf.js worker parsing while this thread orders the text of earlier pages. */
const CONCURRENT_PAGE_COUNT = 8;

/** Yields the text layer of each page from `firstPageIndex`, in page order. */
export async function* readTextLayers(
	pdf: PDFDocumentProxy,
	firstPageIndex: number,
): AsyncGenerator<PdfPage> {
	const pendingPages: Promise<PdfPage>[] = [];
	for (let pageIndex = firstPageIndex; pageIndex < pdf.numPages; pageIndex++) {
		pendingPages.push(readTextLayer(pdf, pageIndex));
		const oldestPage = pendingPages.length === CONCURRENT_PAGE_COUNT && pendingPages.shift();
		if (oldestPage) yield detectScan(pdf, await oldestPage);
	}
	for (const page of pendingPages) yield detectScan(pdf, await page);
}

async function readTextLayer(pdf: PDFDocumentProxy, pageIndex: number): Promise<PdfPage> {
	try {
		return {
			pageIndex,
			text: await extractPageText(await pdf.getPage(pageIndex + 1)),
			kind: "text",
		};
	} catch {
		return { pageIndex, text: "", kind: "damaged" };
	}
}

/** Decodes the page's images, so only one page at a time fits in memory. */
async function detectScan(pdf: PDFDocumentProxy, layer: PdfPage): Promise<PdfPage> {
	if (layer.kind === "damaged") return layer;
	try {
		const page = await pdf.getPage(layer.pageIndex + 1);
		const kind = (await isScannedPage(page, layer.text)) ? "scanned" : "text";
		page.cleanup();
		return { ...layer, kind };
	} catch {
		return { ...layer, text: "", kind: "damaged" };
	}
}
