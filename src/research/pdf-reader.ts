import { type ByteSource, parsePageData } from "@/src/converter/conversion";
import type { Converter } from "@/src/converter/converter";
import { AppError, throwIfAborted } from "@/src/services/app-error";
import { assertPdfByteCount } from "./pdf-limits";
import {
	type PdfMetadata,
	type PdfPage,
	type ReaderArgs,
	type ReaderResult,
	readerEventSchema,
	readerResultSchema,
} from "./pdf-protocol";

export interface ReadPdfOptions {
	readonly input: ByteSource;
	readonly password?: string;
	/** The index after the last checkpointed page. */
	readonly firstPageIndex?: number;
	readonly signal?: AbortSignal;
	/** Called once, before the first page. */
	onMetadata?(metadata: PdfMetadata): void | Promise<void>;
	/** Called in page order. The next call waits until this one resolves. */
	onPage(page: PdfPage): void | Promise<void>;
}

/**
 * Extracts the text of each page. The text and metadata are untrusted and not yet screened.
 * Rejects with a code of `PDF_MESSAGES`, a failure of the conversion, or a callback's error.
 */
export async function readPdf(
	converter: Converter,
	{ input, password, firstPageIndex = 0, signal, onMetadata, onPage }: ReadPdfOptions,
): Promise<void> {
	assertPdfByteCount(input.byteCount);
	let isSettled = false;
	let hasMetadata = false;
	let hasIntactPage = firstPageIndex > 0;

	async function receiveEvent(value: unknown): Promise<void> {
		const event = parsePageData(() => readerEventSchema.parse(value));
		if (event.type === "pages") {
			for (const page of event.pages) {
				if (isSettled) return;
				if (signal) throwIfAborted(signal);
				hasIntactPage ||= page.kind !== "damaged";
				await onPage(page);
			}
		} else if (event.type === "metadata" && !hasMetadata) {
			hasMetadata = true;
			await onMetadata?.(event.metadata);
		}
	}

	async function runReader(pageName: string, pageIndex: number): Promise<ReaderResult> {
		const args: ReaderArgs = { operation: "read", password, firstPageIndex: pageIndex };
		const request = { pageName, args, input, signal, onEvent: receiveEvent };
		const { result } = await converter.runConversion(request);
		return parsePageData(() => readerResultSchema.parse(result));
	}

	try {
		const { scannedPageIndex } = await runReader("pdf", firstPageIndex);
		if (scannedPageIndex !== null) await runReader("pdf-ocr", scannedPageIndex);
	} finally {
		// A lock can end the conversion in the middle of a batch of pages.
		isSettled = true;
	}
	if (!hasIntactPage) throw new AppError("pdfDamaged", "every page failed to parse");
}
