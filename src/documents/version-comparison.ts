import type { Node } from "@tiptap/pm/model";
import type { YieldIfDue } from "@/src/services/time-slicing";
import type { Body } from "./body";
import { type Coroutine, runCoroutineInSlices, visitItems } from "./coroutine";
import { type DiffSegment, diffTextAsCoroutine } from "./text-diff";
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
	readonly ancestorPath: string;
}

/** Returns no rows only if the bodies are equal. Unchanged blocks not beside a change are collapsed. */
export function compareBodies(
	before: Body,
	after: Body,
	yieldIfDue?: YieldIfDue,
	onProgress?: (fraction: number) => void,
): Promise<ComparisonRow[]> {
	return runCoroutineInSlices(compareBodiesAsCoroutine(before, after, onProgress), yieldIfDue);
}

function* compareBodiesAsCoroutine(
	before: Body,
	after: Body,
	onProgress?: (fraction: number) => void,
): Coroutine<ComparisonRow[]> {
	if (yield* areNodesEqual(before, after)) return [];
	const beforeBlocks = yield* listLeafBlocks(before);
	const afterBlocks = yield* listLeafBlocks(after);
	const segments = yield* diffTextAsCoroutine(
		joinText(beforeBlocks),
		joinText(afterBlocks),
		onProgress,
	);
	const lines = yield* splitIntoLines(segments);
	return yield* collapseUnchanged(yield* compareBlocks(lines, beforeBlocks, afterBlocks));
}

function* areNodesEqual(first: Node, second: Node): Coroutine<boolean> {
	if (first.isTextblock) return first.eq(second);
	if (!first.sameMarkup(second) || first.childCount !== second.childCount) return false;
	for (const [index, child] of first.children.entries()) {
		if (!(yield* areNodesEqual(child, second.child(index)))) return false;
		yield;
	}
	return true;
}

function* listLeafBlocks(
	node: Node,
	ancestorPath = "",
	blocks: LeafBlock[] = [],
): Coroutine<LeafBlock[]> {
	if (node.isTextblock || node.isLeaf) {
		blocks.push({ node, ancestorPath, text: `${getComparedText(node.toJSON())}\n` });
		yield;
	} else {
		const childPath = `${ancestorPath}/${node.type.name}${JSON.stringify(node.attrs)}`;
		for (const child of node.children) yield* listLeafBlocks(child, childPath, blocks);
	}
	return blocks;
}

function* compareBlocks(
	lines: DiffSegment[][],
	before: LeafBlock[],
	after: LeafBlock[],
): Coroutine<ComparedBlock[]> {
	const blocks: ComparedBlock[] = [];
	let beforeIndex = 0;
	let afterIndex = 0;
	yield* visitItems(lines, (line, index) => {
		const lineEndKind = line.at(-1)?.kind;
		const beforeBlock = lineEndKind === "inserted" ? undefined : before[beforeIndex++];
		const afterBlock = lineEndKind === "deleted" ? undefined : after[afterIndex++];
		const kind = classifyLine(line, beforeBlock, afterBlock);
		blocks.push({ kind, index, segments: formatLineEnd(line) });
	});
	return blocks;
}

function classifyLine(
	line: DiffSegment[],
	before: LeafBlock | undefined,
	after: LeafBlock | undefined,
): ComparedBlock["kind"] {
	if (line.some(({ kind }) => kind !== "equal")) return "edited";
	return before && after && differsInFormat(before, after) ? "reformatted" : "unchanged";
}

function joinText(blocks: LeafBlock[]): string {
	return blocks.map(({ text }) => text).join("");
}

function differsInFormat(before: LeafBlock, after: LeafBlock): boolean {
	if (before.text !== after.text) return false;
	return before.ancestorPath !== after.ancestorPath || !before.node.eq(after.node);
}

/** The last segment of each line is its "\n". */
function* splitIntoLines(segments: DiffSegment[]): Coroutine<DiffSegment[][]> {
	const lines: DiffSegment[][] = [];
	let line: DiffSegment[] = [];
	for (const { kind, text } of segments) {
		yield* visitItems(text.split("\n"), (lineText, index) => {
			if (index > 0) {
				lines.push([...line, { kind, text: "\n" }]);
				line = [];
			}
			if (lineText) line.push({ kind, text: lineText });
		});
		yield;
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

function* collapseUnchanged(blocks: ComparedBlock[]): Coroutine<ComparisonRow[]> {
	const rows: ComparisonRow[] = [];
	yield* visitItems(blocks, (block) => {
		const neighbours = blocks.slice(Math.max(0, block.index - 1), block.index + 2);
		const previous = rows.at(-1);
		if (neighbours.some(({ kind }) => kind !== "unchanged")) rows.push(block);
		else if (previous?.kind === "collapsed") previous.blocks.push(block);
		else rows.push({ kind: "collapsed", index: block.index, blocks: [block] });
	});
	return rows.flatMap<ComparisonRow>((row) =>
		row.kind === "collapsed" && row.blocks.length === 1 ? row.blocks : row,
	);
}
