import { AppError } from "@/src/services/app-error";
import { MEGABYTE } from "@/src/services/byte-count";

const MAX_BYTE_COUNT = 100 * MEGABYTE;
const MAX_PAGE_COUNT = 2_000;

/** Throws `pdfEmpty` or `pdfTooLarge`. */
export function assertPdfByteCount(byteCount: number): void {
	if (byteCount === 0) throw new AppError("pdfEmpty", "byteCount is 0");
	if (byteCount > MAX_BYTE_COUNT) {
		throw new AppError("pdfTooLarge", `byteCount ${byteCount} exceeds ${MAX_BYTE_COUNT}`, {
			maxByteCount: MAX_BYTE_COUNT,
		});
	}
}

/** Throws `pdfEmpty` or `pdfTooManyPages`. */
export function assertPdfPageCount(pageCount: number): void {
	if (pageCount === 0) throw new AppError("pdfEmpty", "pageCount is 0");
	if (pageCount > MAX_PAGE_COUNT) {
		throw new AppError("pdfTooManyPages", `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`, {
			maxPageCount: MAX_PAGE_COUNT,
		});
	}
}
