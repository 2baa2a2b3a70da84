import { type Body, getPlainText } from "@/src/documents/body";

export interface OutlineEntry {
	readonly title: string;
	readonly level: number;
	/** The start of the heading's text. */
	readonly position: number;
}

/** Lists the headings that have text, in document order. */
export function getOutline(body: Body): OutlineEntry[] {
	const entries: OutlineEntry[] = [];
	body.descendants((node, position) => {
		const title = node.type.name === "heading" && getPlainText(node).trim();
		if (title) entries.push({ title, level: node.attrs.level, position: position + 1 });
		return !node.isTextblock;
	});
	return entries;
}
