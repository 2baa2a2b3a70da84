import { Fragment, type Node, type ResolvedPos, Slice } from "@tiptap/pm/model";
import type { Transform } from "@tiptap/pm/transform";
import type { BodyRange } from "@/src/documents/body";
import { isOrderedList, renumberLists } from "@/src/documents/list-numbering";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { createListItem, parseMarkup } from "./parse-markup";
import { type Passage, readPassage } from "./passage";
import { restoreMarkers } from "./reference-markers";
import { serializeMarkup } from "./serialize-markup";
import { isList } from "./target-range";

/** Chinese and Japanese, in U+3000 to U+9FFF and the full-width forms, have no spaces. */
const NO_SPACE_AFTER_PATTERN = /[\s([“‘—/\u3000-\u9fff\uff00-\uffef-]$/;
const NO_SPACE_BEFORE_PATTERN = /^[\s.,;:!?)\]”’—\u3000-\u9fff\uff00-\uffef]/;

/** Converts a rewrite into blocks that hold every citation and footnote of `passage`. */
export function createReplacement(markup: string, passage: Passage): Node[] {
	const blocks = parseMarkup(restoreMarkers(markup, serializeMarkup(passage)), passage);
	return restoreListAttributes(blocks, passage);
}

/**
 * Replaces `range` of `transform.before` with `markup`. The text and structure around the range keep
 * their formatting, and later lists are renumbered.
 */
export function replacePassage(
	transform: Transform,
	range: BodyRange,
	markup: string,
	addedReferences?: readonly Node[],
): void {
	const blocks = createReplacement(markup, readPassage(transform.doc, range, addedReferences));
	const start = transform.doc.resolve(range.from);
	const end = transform.doc.resolve(range.to);
	const isInTextblock = start.sameParent(end) && start.parent.isTextblock;
	const depth = start.sharedDepth(end.pos);
	const listDepth = findListDepth(start, end);
	if (isInTextblock && start.parent.type.name === "heading")
		replaceInTextblock(transform, start, end, [joinTextblocks(blocks)]);
	else if (listDepth !== undefined && !(isInTextblock && blocks[0]?.type.name === "paragraph"))
		replaceListItems(transform, start, end, listDepth, blocks);
	else if (isInTextblock) replaceInTextblock(transform, start, end, blocks);
	else replaceChildren(transform, start, end, depth, Fragment.from(blocks));
	renumberLists(transform, range.from);
}

/** Markup has no lettered lists, and a model often restarts at 1. Lists are paired in order. */
function restoreListAttributes(blocks: Node[], passage: Passage): Node[] {
	const oldLists = passage.blocks.filter(isOrderedList);
	if (oldLists.length !== blocks.filter(isOrderedList).length) return blocks;
	return blocks.map((block) => {
		const oldList = isOrderedList(block) ? oldLists.shift() : undefined;
		return oldList?.copy(block.content) ?? block;
	});
}

/** Returns the depth of the list if the range covers one whole item of it, or touches several. */
function findListDepth(start: ResolvedPos, end: ResolvedPos): number | undefined {
	const listRange = start.pos < end.pos && start.blockRange(end, isList);
	if (!listRange) return undefined;
	const { depth } = listRange;
	return depth === start.sharedDepth(end.pos) || coversNode(start, end, depth + 1)
		? depth
		: undefined;
}

function coversNode(start: ResolvedPos, end: ResolvedPos, depth: number): boolean {
	return (
		expandStart(start, depth) === start.start(depth) && expandEnd(end, depth) === end.end(depth)
	);
}

/** A first or last paragraph joins the text beside it. A heading or list is a block of its own. */
function replaceInTextblock(
	transform: Transform,
	start: ResolvedPos,
	end: ResolvedPos,
	blocks: Node[],
): void {
	const joinsStart = blocks[0]?.type.name === "paragraph";
	const joinsEnd = blocks.at(-1)?.type.name === "paragraph";
	const content = Fragment.from(start.pos === end.pos ? addSpaces(blocks, start) : blocks);
	transform.replace(
		joinsStart || start.nodeBefore ? start.pos : start.before(),
		joinsEnd || end.nodeAfter ? end.pos : end.after(),
		new Slice(content, Number(joinsStart), Number(joinsEnd)),
	);
}

/** Prose can replace a whole list. In part of one it becomes items, so the numbering continues. */
function replaceListItems(
	transform: Transform,
	start: ResolvedPos,
	end: ResolvedPos,
	listDepth: number,
	blocks: Node[],
): void {
	if (coversNode(start, end, listDepth)) {
		replaceChildren(transform, start, end, listDepth - 1, Fragment.from(blocks));
		return;
	}
	const items = blocks.flatMap((block) =>
		isList(block) ? block.children : createListItem([block]),
	);
	replaceChildren(transform, start, end, listDepth, Fragment.from(items));
}

/** `content` holds children for the node at `depth`. It joins a partly covered block of its kind. */
function replaceChildren(
	transform: Transform,
	start: ResolvedPos,
	end: ResolvedPos,
	depth: number,
	content: Fragment,
): void {
	const { openStart, openEnd } = Slice.maxOpen(content);
	const joinsStart = start.nodeBefore && getEdgeBlock(content, 0)?.type === start.parent.type;
	const joinsEnd = end.nodeAfter && getEdgeBlock(content, -1)?.type === end.parent.type;
	transform.replace(
		expandStart(start, depth),
		expandEnd(end, depth),
		new Slice(
			content,
			joinsStart && openStart === start.depth - depth ? openStart : 0,
			joinsEnd && openEnd === end.depth - depth ? openEnd : 0,
		),
	);
}

/** Moves out of each node below `minDepth` that starts at `position`, so that none is left empty. */
function expandStart(position: ResolvedPos, minDepth: number): number {
	if (position.depth <= minDepth || position.nodeBefore) return position.pos;
	return expandStart(position.doc.resolve(position.before()), minDepth);
}

function expandEnd(position: ResolvedPos, minDepth: number): number {
	if (position.depth <= minDepth || position.nodeAfter) return position.pos;
	return expandEnd(position.doc.resolve(position.after()), minDepth);
}

/** Returns the first (`index` 0) or last (`index` -1) text block. */
function getEdgeBlock(fragment: Fragment, index: 0 | -1): Node | undefined {
	const node = fragment.content.at(index);
	return !node || node.isTextblock ? node : getEdgeBlock(node.content, index);
}

function joinTextblocks(blocks: Node[]): Node {
	const nodes: Node[] = [];
	Fragment.from(blocks).descendants((node) => {
		if (node.isTextblock) nodes.push(bodySchema.text(" "), ...node.children);
	});
	return bodySchema.node("paragraph", null, nodes.slice(1));
}

/** Separates inserted text from the words on either side of `position`. */
function addSpaces(blocks: Node[], { nodeBefore, nodeAfter }: ResolvedPos): Node[] {
	const space = Fragment.from(bodySchema.text(" "));
	return blocks.map((block, index) => {
		if (block.type.name !== "paragraph") return block;
		let { content } = block;
		if (index === 0 && needsSpace(nodeBefore, block.firstChild)) content = space.append(content);
		if (index === blocks.length - 1 && needsSpace(block.lastChild, nodeAfter))
			content = content.append(space);
		return block.copy(content);
	});
}

function needsSpace(left: Node | null, right: Node | null): boolean {
	if (!left || left.type.name === "hardBreak" || !right?.text) return false;
	return (
		!NO_SPACE_AFTER_PATTERN.test(left.textContent) && !NO_SPACE_BEFORE_PATTERN.test(right.text)
	);
}
