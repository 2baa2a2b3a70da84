import type { JSONContent } from "@tiptap/core";
import type { Citation } from "./schema/citation";
import { getRunsText } from "./schema/footnote";

/** Returns a block as one line for comparison, with its footnotes and citations written out. */
export function getComparedText(block: JSONContent): string {
	if (block.type === "horizontalRule") return "———";
	return (block.content ?? []).map(getInlineText).join("").replaceAll("\n", " ↵ ");
}

export function formatCitationLabel({ title, locator }: Citation): string {
	return locator ? `${title}, ${locator}` : title;
}

function getInlineText({ type, text = "", attrs = {} }: JSONContent): string {
	if (type === "hardBreak") return "\n";
	if (type === "citation") return ` [${formatCitationLabel(attrs.citation)}]`;
	if (type === "footnote") return ` [Footnote: ${getRunsText(attrs.runs)}]`;
	return text;
}
