import { MARK_NAMES } from "@/src/documents/schema/footnote";

/** Separate from protocol.ts, so that the editor page can import it without the whole of zod. */
export const FORMAT_NAMES = [
	"heading1",
	"heading2",
	"heading3",
	...MARK_NAMES,
	"bulletList",
	"orderedList",
	"blockquote",
	"rightToLeft",
] as const;
export type FormatName = (typeof FORMAT_NAMES)[number];
