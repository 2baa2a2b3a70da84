import type { Node, ResolvedPos } from "@tiptap/pm/model";
import { Selection, TextSelection } from "@tiptap/pm/state";
import type { Transform } from "@tiptap/pm/transform";
import { type Body, getPlainText } from "./body";
import { bodySchema } from "./schema/body-schema";
import type { Citation } from "./schema/citation";
import { collapseWhitespace } from "./words";

/** Matches text that is blank, or that ends with a sentence or with a colon. */
const SENTENCE_END_PATTERN = /(?:^|[.!?:…。！？：؟][”’"')\]]*)\s*$/;
const QUOTED_PATTERN = /^(?:“[^“”]*”|"[^"]*")$/;

/** Returns the paragraphs of `quote`, with one space for each run of white space. */
export function splitQuote(quote: string): string[] {
	return quote.split("\n").map(collapseWhitespace).filter(Boolean);
}

/**
 * Inserts `quote` in quotation marks, followed by `citation`, and removes no text. Inside a sentence,
 * a list or a table it is inline. Anywhere else it is a block quotation.
 */
export function insertQuotation(
	transform: Transform,
	cursorPosition: number,
	quote: string,
	citation: Citation,
): void {
	const cursor = resolveCursor(transform.doc, cursorPosition);
	const lines = splitQuote(QUOTED_PATTERN.test(quote) ? quote : `“${quote}”`);
	const citationNode = bodySchema.node("citation", { citation });
	if (isInlinePosition(cursor)) insertInline(transform, cursor, lines.join(" "), citationNode);
	else insertBlock(transform, cursor, createBlockquote(lines, citationNode));
}

/** A cursor that was never placed is at the start, and a quotation does not belong above the title. */
function resolveCursor(body: Body, position: number): ResolvedPos {
	const isAtStart = position <= Selection.atStart(body).from;
	const isLastBlockText = body.lastChild?.isTextblock;
	if (isAtStart) return body.resolve(body.content.size - (isLastBlockText ? 1 : 0));
	const cursor = body.resolve(position);
	return TextSelection.between(cursor, cursor, -1).$to;
}

function getSurroundingText({ parent, parentOffset }: ResolvedPos): [string, string] {
	return [
		getPlainText(parent, { from: 0, to: parentOffset }),
		getPlainText(parent, { from: parentOffset, to: parent.content.size }),
	];
}

function isInlinePosition(cursor: ResolvedPos): boolean {
	if (cursor.parent.type.name !== "paragraph") return false;
	const blockName = cursor.node(1).type.name;
	if (blockName === "blockquote") return cursor.parent.content.size === 0;
	if (blockName !== "paragraph") return true;
	const [textBefore, textAfter] = getSurroundingText(cursor);
	const isBetweenWords = textBefore.trim() !== "" && textAfter.trim() !== "";
	return isBetweenWords || !SENTENCE_END_PATTERN.test(textBefore);
}

function insertInline(
	transform: Transform,
	cursor: ResolvedPos,
	text: string,
	citation: Node,
): void {
	const [textBefore, textAfter] = getSurroundingText(cursor);
	const nodes = [bodySchema.text(/[^\s([]$/.test(textBefore) ? ` ${text}` : text), citation];
	if (/^[^\s.,;:!?)\]]/.test(textAfter)) nodes.push(bodySchema.text(" "));
	transform.insert(cursor.pos, nodes);
}

/** The cursor moves to the end of the change. An empty paragraph keeps it out of the quotation. */
function insertBlock(transform: Transform, cursor: ResolvedPos, blockquote: Node): void {
	if (cursor.depth === 1 && cursor.parent.content.size === 0) {
		transform.replaceWith(cursor.before(1), cursor.after(1), [blockquote, cursor.parent]);
		return;
	}
	const isAtBlockStart = cursor.depth === 1 && cursor.parentOffset === 0;
	const position = isAtBlockStart ? cursor.before(1) : cursor.after(1);
	transform.insert(position, [blockquote, bodySchema.node("paragraph")]);
}

function createBlockquote(lines: string[], citation: Node): Node {
	const paragraphs = lines.map((line, index) => {
		const text = bodySchema.text(line);
		return bodySchema.node("paragraph", null, index === lines.length - 1 ? [text, citation] : text);
	});
	return bodySchema.node("blockquote", null, paragraphs);
}
