import { formatByteCount } from "../byte-count";
import type { MessageTable } from "./message-table";

export const PDF_MESSAGES = {
	pdfPasswordRequired: "This PDF is protected. Enter its password to open it.",
	pdfPasswordIncorrect: "That password does not open this PDF. Check it and try again.",
	pdfEmpty: "This PDF is empty. Save or download it again, then add the new copy.",
	pdfDamaged: "This PDF is damaged. Save or download it again, then add the new copy.",
	notPdf: "This file is not a PDF. Open it in the app that made it and export it as a PDF.",
	pdfTooLarge: ({ maxByteCount }) =>
		`A PDF can be up to ${formatByteCount(Number(maxByteCount))}. Split this one and add each part.`,
	pdfTooManyPages: ({ maxPageCount }) =>
		`A PDF can have up to ${Number(maxPageCount).toLocaleString("en-GB")} pages. Split this one and add each part.`,
	pdfOcrFailed: "This device could not read a scanned page. Close other apps, then try again.",
} satisfies MessageTable;
