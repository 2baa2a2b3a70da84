import type { MarkName } from "../schema/footnote";

export const MARK_TAG_NAMES: Record<string, string> = {
	bold: "strong",
	italic: "em",
	underline: "u",
	strike: "del",
	superscript: "sup",
	subscript: "sub",
} satisfies Record<MarkName, string>;
