import type { Node } from "@tiptap/pm/model";
import { Selection } from "@tiptap/pm/state";
import { diffArrays } from "diff";
import type { Body, BodyRange } from "@/src/documents/body";
import { crossesTable, trimRange } from "./target-range";

/** Blocks are compared first, then the words of the changed blocks around a position. */
const TOKEN_PATTERNS = [/[^\n]*\n+/g, /[\p{L}\p{N}]+|[\s\S]/gu];
/** Bounds the time of one diff. Beyond it, the whole text counts as replaced. */
const MAX_EDIT_LENGTH = 600;
/** Changed blocks with more characters than this are not compared word by word. */
const MAX_REFINED_LENGTH = 40_000;
/** A range that grew by more positions than this is no longer the same passage. */
const MAX_GROWTH_SIZE = 2_000;

/** Which end of a replacement a position inside it, or at an insertion, moves to. */
type Bias = "start" | "end";

interface Hunk {
	oldStart: number;
	oldEnd: number;
	newStart: number;
	newEnd: number;
}

interface MappedRange {
	readonly range: BodyRange;
	/** For an empty range, this describes the block that holds it. */
	readonly isTextUnchanged: boolean;
}

/** Finds where `range` of `oldBody` is in `newBody`. The edits between them are not known. */
export function mapRange(oldBody: Body, newBody: Body, range: BodyRange): MappedRange {
	const oldText = flattenContent(oldBody);
	const newText = flattenContent(newBody);
	const offset = findOffset(oldText, newText, getAnchorRange(oldBody, range));
	if (offset !== undefined)
		return { range: { from: range.from + offset, to: range.to + offset }, isTextUnchanged: true };

	const to = mapPosition(oldText, newText, range.to, "end");
	const from = range.from === range.to ? to : mapPosition(oldText, newText, range.from, "start");
	const newRange = trimRange(newBody, { from, to });
	const isSimilarSize = to - from <= range.to - range.from + MAX_GROWTH_SIZE;
	if (newRange && isSimilarSize && !crossesTable(newBody, newRange))
		return { range: newRange, isTextUnchanged: false };

	const end = newBody.resolve(to);
	const position = end.depth === 0 ? to : Selection.near(end, -1).to;
	return { range: { from: position, to: position }, isTextUnchanged: false };
}

/** Returns one character for each position, so that a string index is a ProseMirror position. */
function flattenContent(parent: Node): string {
	return parent.children
		.map((node) => node.text ?? (node.isLeaf ? "\ufffc" : `\v${flattenContent(node)}\n`))
		.join("");
}

function getAnchorRange(body: Body, range: BodyRange): BodyRange {
	if (range.from < range.to) return range;
	const position = body.resolve(range.from);
	if (position.parent.isTextblock) return { from: position.before(), to: position.after() };
	return { from: range.from - (position.nodeBefore?.nodeSize ?? 0), to: range.to };
}

/** Returns how far the text of a range moved, or `undefined` if it was edited. */
function findOffset(oldText: string, newText: string, { from, to }: BodyRange): number | undefined {
	const anchor = oldText.slice(from, to);
	const isUnique = [oldText, newText].every(
		(text) => text.indexOf(anchor) === text.lastIndexOf(anchor),
	);
	const newFrom = isUnique ? newText.indexOf(anchor) : mapPosition(oldText, newText, from, "end");
	return newFrom >= 0 && newText.startsWith(anchor, newFrom) ? newFrom - from : undefined;
}

function mapPosition(
	oldText: string,
	newText: string,
	position: number,
	bias: Bias,
	[tokenPattern, ...finerPatterns]: RegExp[] = TOKEN_PATTERNS,
): number {
	if (!tokenPattern) {
		if (oldText && position === 0) return 0;
		if (oldText && position === oldText.length) return newText.length;
		return bias === "start" ? 0 : newText.length;
	}
	const hunks = findHunks(oldText, newText, tokenPattern);
	const hunk = hunks.filter(({ oldStart }) => oldStart <= position).at(-1);
	if (!hunk) return position;
	if (position > hunk.oldEnd) return position + hunk.newEnd - hunk.oldEnd;
	const oldPart = oldText.slice(hunk.oldStart, hunk.oldEnd);
	const newPart = newText.slice(hunk.newStart, hunk.newEnd);
	const patterns = oldPart.length + newPart.length > MAX_REFINED_LENGTH ? [] : finerPatterns;
	return hunk.newStart + mapPosition(oldPart, newPart, position - hunk.oldStart, bias, patterns);
}

function findHunks(oldText: string, newText: string, tokenPattern: RegExp): Hunk[] {
	const changes = diffArrays<string>(
		oldText.match(tokenPattern) ?? [],
		newText.match(tokenPattern) ?? [],
		{
			maxEditLength: MAX_EDIT_LENGTH,
		},
	);
	if (!changes)
		return [{ oldStart: 0, oldEnd: oldText.length, newStart: 0, newEnd: newText.length }];
	const hunks: Hunk[] = [];
	let hunk: Hunk = { oldStart: 0, oldEnd: 0, newStart: 0, newEnd: 0 };
	for (const { added, removed, value } of changes) {
		const { length } = value.join("");
		if (added) hunk.newEnd += length;
		else if (removed) hunk.oldEnd += length;
		else {
			hunks.push(hunk);
			const [oldStart, newStart] = [hunk.oldEnd + length, hunk.newEnd + length];
			hunk = { oldStart, oldEnd: oldStart, newStart, newEnd: newStart };
		}
	}
	return [...hunks, hunk];
}
