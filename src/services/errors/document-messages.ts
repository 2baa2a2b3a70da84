import type { MessageTable } from "./message-table";

export const DOCUMENT_MESSAGES = {
	documentTooLong: "A document can hold up to 250,000 words. Put the rest in another document.",
} satisfies MessageTable;
