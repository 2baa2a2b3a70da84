import type { MessageTable } from "./message-table";

export const ARTICLE_MESSAGES = {
	articleEmpty:
		"That page has no text that Carrel can read. It may need a sign-in or a browser. Save it as a PDF and add that instead.",
} satisfies MessageTable;
