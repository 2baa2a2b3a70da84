import { type Body, type BodyRange, getPlainText } from "@/src/documents/body";
import { collapseWhitespace } from "@/src/documents/words";

const EXCERPT_LENGTH = 120;

export interface SurroundingText {
	readonly textBefore: string;
	readonly textAfter: string;
}

/** Returns at most `maxLength` characters, without a partial word or surrogate pair at the end. */
export function takeStart(text: string, maxLength: number): string {
	if (text.length <= maxLength) return text;
	return text.slice(0, maxLength).replace(/\s\S{0,30}$|[\ud800-\udbff]$/, "");
}

/** Returns at most `maxLength` characters, without a partial word or surrogate pair at the start. */
export function takeEnd(text: string, maxLength: number): string {
	if (text.length <= maxLength) return text;
	return text.slice(text.length - maxLength).replace(/^\S{0,30}\s|^[\udc00-\udfff]/, "");
}

/** Returns about `maxLength` characters on each side of `range`. An ellipsis marks omitted text. */
export function getSurroundingText(
	body: Body,
	{ from, to }: BodyRange,
	maxLength: number,
): SurroundingText {
	// Block boundaries take positions too, so twice the length is read.
	const size = 2 * maxLength;
	const before = getPlainText(body, { from: Math.max(0, from - size), to: from }).trimStart();
	const after = getPlainText(body, {
		from: to,
		to: Math.min(body.content.size, to + size),
	}).trimEnd();
	return {
		textBefore: before.length > maxLength ? `…${takeEnd(before, maxLength)}` : before,
		textAfter: abbreviateText(after, maxLength),
	};
}

/** Returns one line: the start of `range`, or the words before an empty range. */
export function getExcerpt(body: Body, range: BodyRange): string {
	const text =
		abbreviateText(getPlainText(body, range), EXCERPT_LENGTH) ||
		getSurroundingText(body, range, EXCERPT_LENGTH).textBefore;
	return collapseWhitespace(text);
}

function abbreviateText(text: string, maxLength: number): string {
	return text.length > maxLength ? `${takeStart(text, maxLength)}…` : text;
}
