import type { Body, BodyRange } from "@/src/documents/body";
import { type FlatBlock, flattenBody } from "@/src/documents/flat-body";

/** Identifies a selection by its text block, because sync can move the block before it is restored. */
export interface SelectionAnchor {
	readonly range: BodyRange;
	readonly blockPosition: number;
	readonly blockText: string;
	/** How many blocks of the body have `blockText`. */
	readonly matchCount: number;
}

/** Returns `undefined` unless `range` is within one text block. */
export function createSelectionAnchor(body: Body, range: BodyRange): SelectionAnchor | undefined {
	const blocks = flattenBody(body);
	const block = blocks.find(
		({ position, text }) => position <= range.from && range.to <= position + text.length,
	);
	if (!block) return undefined;
	const matchCount = filterBlocks(blocks, block.text).length;
	return { range, blockPosition: block.position, blockText: block.text, matchCount };
}

/** Returns `undefined` if the anchor's block was edited, or cannot be told from an equal one. */
export function resolveSelectionAnchor(
	body: Body,
	{ range, blockPosition, blockText, matchCount }: SelectionAnchor,
): BodyRange | undefined {
	const matches = filterBlocks(flattenBody(body), blockText);
	if (matches.length !== matchCount) return undefined;
	const block = matches.find(({ position }) => matchCount === 1 || position === blockPosition);
	if (!block) return undefined;
	const offset = block.position - blockPosition;
	return { from: range.from + offset, to: range.to + offset };
}

function filterBlocks(blocks: FlatBlock[], blockText: string): FlatBlock[] {
	return blocks.filter(({ text }) => text === blockText);
}
