import type { Node } from "@tiptap/pm/model";
import type { Body, BodyRange } from "./body";
import type { Citation } from "./schema/citation";
import { getRunsText } from "./schema/footnote";
import type { TextMatch } from "./text-search";
import { collapseWhitespace } from "./words";

/** A clipped citation or a footnote. */
export interface Annotation extends TextMatch {
	/** A footnote's text, or an empty string. */
	readonly text: string;
	readonly citation?: Citation;
}

/** A text block as plain text. */
export interface FlatBlock {
	readonly kind: "paragraph" | "heading" | "quote" | "cell";
	/** The body position of the first character. */
	readonly position: number;
	/** Has a space in place of each annotation, so that offsets follow body positions. */
	readonly text: string;
	readonly annotations: readonly Annotation[];
}

const BLOCK_KINDS: Record<string, FlatBlock["kind"]> = {
	heading: "heading",
	blockquote: "quote",
	tableCell: "cell",
	tableHeader: "cell",
};

export function flattenBody(body: Body): FlatBlock[] {
	const blocks: FlatBlock[] = [];
	body.descendants((node, position, parent) => {
		if (!node.isTextblock) return true;
		blocks.push({
			kind: BLOCK_KINDS[node.type.name] ?? BLOCK_KINDS[parent?.type.name ?? ""] ?? "paragraph",
			position: position + 1,
			text: node.textBetween(0, node.content.size, "", ({ type }) =>
				type.name === "hardBreak" ? "\n" : " ",
			),
			annotations: listAnnotations(node),
		});
		return false;
	});
	return blocks;
}

export function toBodyRange({ position }: FlatBlock, { start, end }: TextMatch): BodyRange {
	return { from: position + start, to: position + end };
}

/** Returns a part of a block's text as one line, without the spaces that annotations left. */
export function formatBlockText(text: string): string {
	return collapseWhitespace(text).replace(/ (?=[.,;](?: [^.]|$))/g, "");
}

function listAnnotations(block: Node): Annotation[] {
	const annotations: Annotation[] = [];
	block.forEach(({ attrs: { citation, runs } }, start) => {
		if (!citation && !runs) return;
		const text = getRunsText(runs ?? []);
		annotations.push({ start, end: start + 1, text, citation });
	});
	return annotations;
}
