import type { Node, ResolvedPos } from "@tiptap/pm/model";
import { Selection } from "@tiptap/pm/state";
import type { Body, BodyRange } from "@/src/documents/body";
import { AppError } from "@/src/services/app-error";
import type { AiAction } from "@/src/stores/schemas/branch";

/** Matches from the character before a cursor. Chinese and Japanese text can be split anywhere. */
const WORD_END_PATTERN = /^\S([^\s\u3000-\u9fff]*)/;

export function isList(node: Node): boolean {
	return node.type.isInGroup("list");
}

/** Returns the range that a branch replaces. It is empty for `continue`. */
export function resolveTargetRange(body: Body, selection: BodyRange, action: AiAction): BodyRange {
	if (action === "continue") {
		const position = findInsertionPosition(body, trimRange(body, selection)?.to ?? selection.to);
		return { from: position, to: position };
	}
	const range = findPassageRange(body, selection);
	if (!range) throw new AppError("passageEmpty", "body has no text");
	if (crossesTable(body, range))
		throw new AppError("passageCrossesTable", `range ${range.from}-${range.to} crosses a cell`);
	return range;
}

/** Returns the selected text, or without any, the paragraph or list at the cursor. */
export function findPassageRange(body: Body, selection: BodyRange): BodyRange | undefined {
	const selectedRange = trimRange(body, selection);
	if (selectedRange) return selectedRange;
	const position = findParagraph(body, selection.to);
	if (!position) return trimRange(body, { from: 0, to: body.content.size });
	for (let depth = 1; depth < position.depth; depth += 1) {
		if (isList(position.node(depth)))
			return { from: position.before(depth), to: position.after(depth) };
	}
	return trimRange(body, { from: position.start(), to: position.end() });
}

/** Shrinks `range` to its first and last visible character. Returns `undefined` if it has none. */
export function trimRange(body: Body, { from, to }: BodyRange): BodyRange | undefined {
	let trimmedRange: BodyRange | undefined;
	body.nodesBetween(from, to, (node, position) => {
		if (!node.isInline || node.type.name === "hardBreak") return;
		const start = Math.max(from, position);
		const text = (node.text ?? "\ufffc").slice(start - position, to - position);
		if (!text.trim()) return;
		trimmedRange = {
			from: trimmedRange?.from ?? start + text.search(/\S/),
			to: start + text.trimEnd().length,
		};
	});
	return trimmedRange;
}

/** True if `range` includes the edge of a table cell, which a rewrite would destroy. */
export function crossesTable(body: Body, { from, to }: BodyRange): boolean {
	let isCrossing = false;
	body.nodesBetween(from, to, (node, position, parent) => {
		const containsRange = position < from && to < position + node.nodeSize;
		if (parent?.type.name === "tableRow" && !containsRange) isCrossing = true;
		return !node.isTextblock;
	});
	return isCrossing;
}

function findInsertionPosition(body: Body, cursorPosition: number): number {
	// The editor reports a cursor that was never placed as the start of the body.
	if (cursorPosition <= Selection.atStart(body).from) {
		const { size } = body.content;
		return body.lastChild?.type.name === "paragraph" ? size - 1 : size;
	}
	const cursor = body.resolve(cursorPosition);
	if (!cursor.parent.isTextblock) return cursorPosition;
	if (cursor.parent.type.name === "heading") return cursor.after();
	// An insertion must not split a word, or separate it from its citation or footnote.
	const text = body.textBetween(cursor.start(), cursor.end(), "", (leaf) =>
		leaf.type.name === "hardBreak" ? "\n" : "\ufffc",
	);
	const wordEnd = WORD_END_PATTERN.exec(` ${text}`.slice(cursor.parentOffset))?.[1] ?? "";
	return cursorPosition + wordEnd.length;
}

/** From a heading it looks forward for a paragraph with text, and from an empty line backward. */
function findParagraph(body: Body, cursorPosition: number): ResolvedPos | undefined {
	let previousStart: number | undefined;
	let nextStart: number | undefined;
	body.descendants((node, position) => {
		if (nextStart === undefined && node.type.name === "paragraph" && node.textContent.trim()) {
			if (position < cursorPosition) previousStart = position + 1;
			else nextStart = position + 1;
		}
		return !node.isTextblock;
	});
	const isInHeading = body.resolve(cursorPosition).parent.type.name === "heading";
	const start = isInHeading ? (nextStart ?? previousStart) : (previousStart ?? nextStart);
	return start === undefined ? undefined : body.resolve(start);
}
