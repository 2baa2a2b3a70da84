import type { Node } from "@tiptap/pm/model";
import type { Body } from "./body";
import { type DiffSegment, diffText } from "./text-diff";
import { getComparedText } from "./version-text";

/** One paragraph of a comparison. A "reformatted" one has the same text in both bodies. */
export interface ComparedBlock {
	readonly kind: "unchanged" | "edited" | "reformatted";
	readonly index: number;
	readonly segments: DiffSegment[];
}

/** Consecutive unchanged blocks. `index` is that of the first. */
export interface CollapsedBlocks {
	readonly kind: "collapsed";
	readonly index: number;
	readonly blocks: ComparedBlock[];
}

export type ComparisonRow = ComparedBlock | CollapsedBlocks;

interface LeafBlock {
	readonly node: Node;
	readonly text: string;
	/** The types and attributes of the enclosing nodes. */
	readonly ancestry: string;
}

/** Returns no rows only if the bodies are equal. Unchanged blocks not beside a change are collapsed. */
export function compareBodies(before: Body, after: Body): ComparisonRow[] {
	if (before.eq(after)) return [];
	return collapseUnchanged(compareBlocks(listLeafBlocks(before, ""), listLeafBlocks(after, "")));
}

function listLeafBlocks(node: Node, ancestry: string): LeafBlock[] {
	if (node.isTextblock || node.isLeaf)
		return [{ node, ancestry, text: `${getComparedText(node.toJSON())}\n` }];
	const childAncestry = `${ancestry}/${node.type.name}${JSON.stringify(node.attrs)}`;
	return node.children.flatMap((child) => listLeafBlocks(child, childAncestry));
}

function compareBlocks(before: LeafBlock[], after: LeafBlock[]): ComparedBlock[] {
	let beforeIndex = 0;
	let afterIndex = 0;
	return splitIntoLines(diffText(joinText(before), joinText(after))).map((line, index) => {
		const lineEndKind = line.at(-1)?.kind;
		const beforeBlock = lineEndKind === "inserted" ? undefined : before[beforeIndex++];
		const afterBlock = lineEndKind === "deleted" ? undefined : after[afterIndex++];
		const segments = formatLineEnd(line);
		if (line.some(({ kind }) => kind !== "equal")) return { kind: "edited", index, segments };
		const isReformatted = beforeBlock && afterBlock && differsInFormat(beforeBlock, afterBlock);
		return { kind: isReformatted ? "reformatted" : "unchanged", index, segments };
	});
}

function joinText(blocks: LeafBlock[]): string {
	return blocks.map(({ text }) => text).join("");
}

function differsInFormat(before: LeafBlock, after: LeafBlock): boolean {
	if (before.text !== after.text) return false;
	return before.ancestry !== after.ancestry || !before.node.eq(after.node);
}

/** The last segment of each line is its "\n". */
function splitIntoLines(segments: DiffSegment[]): DiffSegment[][] {
	const lines: DiffSegment[][] = [];
	let line: DiffSegment[] = [];
	for (const segment of segments) {
		for (const text of segment.text.match(/[^\n]+|\n/g) ?? []) {
			line.push({ kind: segment.kind, text });
			if (text !== "\n") continue;
			lines.push(line);
			line = [];
		}
	}
	return lines;
}

/** Shows an added or removed paragraph break as "¶", unless it belongs to the changed text before it. */
function formatLineEnd(line: DiffSegment[]): DiffSegment[] {
	const segments = line.slice(0, -1);
	const kind = line.at(-1)?.kind ?? "equal";
	const isImplied = kind === "equal" || kind === segments.at(-1)?.kind;
	return isImplied ? segments : [...segments, { kind, text: "¶" }];
}

function collapseUnchanged(blocks: ComparedBlock[]): ComparisonRow[] {
	const rows: ComparisonRow[] = [];
	for (const block of blocks) {
		const neighbours = blocks.slice(Math.max(0, block.index - 1), block.index + 2);
		const previous = rows.at(-1);
		if (neighbours.some(({ kind }) => kind !== "unchanged")) rows.push(block);
		else if (previous?.kind === "collapsed") previous.blocks.push(block);
		else rows.push({ kind: "collapsed", index: block.index, blocks: [block] });
	}
	return rows.flatMap<ComparisonRow>((row) =>
		row.kind === "collapsed" && row.blocks.length === 1 ? row.blocks : row,
	);
}
