import type { PDFDocumentProxy, PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import type { PdfPage, ReaderArgs, ReaderEvent, ReaderResult } from "@/src/research/pdf-protocol";
import type { ConversionContext } from "../serve-conversion";
import { parseMetadata } from "./metadata";
import { openPdf } from "./open-pdf";
import { isScannedPage } from "./scan-detection";
import { extractPageText } from "./text/page-text";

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
	// Each page is extracted while the app stores the previous one.
	let acknowledgement = emitEvent({ type: "metadata", metadata } satisfies ReaderEvent);

	for (let pageIndex = firstPageIndex; pageIndex < pdf.numPages; pageIndex++) {
		const page = await readTextLayer(pdf, pageIndex);
		await acknowledgement;
		if (page.kind === "scanned") {
			if (!recognizePage) return { scannedPageIndex: pageIndex };
			page.text = await recognizePage(await pdf.getPage(pageIndex + 1), page.text);
		}
		acknowledgement = emitEvent({ type: "page", page } satisfies ReaderEvent);
	}
	await acknowledgement;
	return { scannedPageIndex: null };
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
