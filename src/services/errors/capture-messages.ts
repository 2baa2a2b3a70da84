import { formatByteCount } from "../byte-count";
import type { MessageTable } from "./message-table";

export const CAPTURE_MESSAGES = {
	noteEmpty: "Type the note first.",
	pdfCopyInterrupted: "Carrel was locked or closed while it copied this file. Add the file again.",
	linkUnreachable: "That site could not be reached securely. Check the link and your connection.",
	linkNotFound: ({ status }) => `There is no page at that link (${status}).`,
	linkForbidden: ({ status }) =>
		`That page needs a sign-in or a browser (${status}). Save it as a PDF and add that instead.`,
	linkFailed: ({ status }) => `That site answered with an error (${status}). Try later.`,
	linkTooLarge: ({ maxByteCount }) =>
		`Carrel fetches up to ${formatByteCount(Number(maxByteCount))} from a link. Save this one as a PDF and add that instead.`,
	linkTypeUnsupported: "That link leads to something other than a web page or a PDF.",
	linkRedirectLimit: ({ maxRedirectCount }) =>
		`That link was passed on more than ${maxRedirectCount} times. Open it in your browser and add the address it ends at.`,
	linkRedirectPrivate: "That site pointed to a private network address, so Carrel stopped there.",
	linkRedirectInvalid: "That site pointed to something other than a web address.",
	browserUnavailable: "No browser could be opened on this device.",
} satisfies MessageTable;
