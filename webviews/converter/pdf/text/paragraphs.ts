import { groupAdjacentRuns, hasSameDirection, type TextRun } from "./runs";
import { isUnspacedBoundary } from "./scripts";

const NEIGHBOR_LINE_COUNT = 3;
const MAX_FONT_SIZE_CHANGE = 0.12;
/** Double spacing is up to 2.5 em. */
const MAX_LINE_ADVANCE_EM = 2.8;
const MAX_LINE_ADVANCE_RATIO = 1.25;
const MIN_INDENT_EM = 0.7;
const MIN_WRAPPED_WIDTH_EM = 10;
const RAGGED_MARGIN_EM = 2;
// esbuild does not escape patterns, and Hermes stores a page with any non-ASCII character as UTF-16.
const SENTENCE_END_PATTERN = /[.!?:\u3002\uFF01\uFF1F\u061F]["'\u201D\u2019)\]\u300D]*\d*$/u;
const BULLET_PATTERN = /^[\u2022\u25E6\u25AA\u25A0\u25CF\u2023\u2610\u2612]/u;
const LIST_NUMBER_PATTERN = /^(?:\d{1,3}[.)]|\(\w{1,4}\)|[-\u2013*]) /u;

/** Groups lines, which are in reading order, into the texts of each paragraph's lines. */
export function groupParagraphs(lines: readonly TextRun[]): string[][] {
	const paragraphs = groupAdjacentRuns(lines, (previous, next, index) => {
		const firstIndex = Math.max(index - 1 - NEIGHBOR_LINE_COUNT, 0);
		return isSameParagraph(
			previous,
			next,
			lines.slice(firstIndex, index + 1 + NEIGHBOR_LINE_COUNT),
		);
	});
	return paragraphs.map((paragraph) => paragraph.map((line) => line.text));
}

function isSameParagraph(previous: TextRun, next: TextRun, neighbors: readonly TextRun[]): boolean {
	const { fontSize } = previous;
	const advance = next.baseline - previous.baseline;
	if (!hasSameDirection(previous, next) || BULLET_PATTERN.test(next.text)) return false;
	if (Math.abs(next.fontSize - fontSize) > MAX_FONT_SIZE_CHANGE * fontSize) return false;
	if (advance > MAX_LINE_ADVANCE_EM * fontSize) return false;
	if (/\p{L}[-\u00AD\u2010]$/u.test(previous.text) && advance > 0) return true;
	if (previous.isTabular || next.isTabular) return false;
	if (previous.end - previous.start < MIN_WRAPPED_WIDTH_EM * fontSize) return false;

	const isSentenceEnd = SENTENCE_END_PATTERN.test(previous.text);
	// This also continues a sentence from the bottom of one column to the top of the next.
	if (!isSentenceEnd && /^\p{Ll}/u.test(next.text)) return true;
	if (advance <= 0 || isShortLine(previous, next, neighbors)) return false;
	if (LIST_NUMBER_PATTERN.test(next.text) && (isSentenceEnd || previous.text.endsWith(";")))
		return false;
	if (isSentenceEnd && next.start - previous.start > MIN_INDENT_EM * fontSize) return false;
	return advance <= MAX_LINE_ADVANCE_RATIO * getMedianAdvance(neighbors);
}

/** Returns whether the first word of `next` would have fitted at the end of `line`. */
function isShortLine(line: TextRun, next: TextRun, neighbors: readonly TextRun[]): boolean {
	const columnLines = neighbors.filter(
		(other) => other.start < line.end && Math.abs(other.fontSize - line.fontSize) < 0.5,
	);
	const margin = Math.max(...columnLines.map((other) => other.end));
	// A block quotation is indented by the same amount on both sides.
	const indent =
		Math.min(line.start, next.start) - Math.min(...columnLines.map((other) => other.start));
	const wordLength = isUnspacedBoundary(line.text, next.text) ? 1 : next.text.search(/ |$/);
	const wordWidth = ((next.end - next.start) * wordLength) / next.text.length;
	return line.end + wordWidth + RAGGED_MARGIN_EM * line.fontSize < margin - indent;
}

function getMedianAdvance(lines: readonly TextRun[]): number {
	const advances = lines
		.map((line, index) => line.baseline - (lines[index - 1] ?? line).baseline)
		.filter((advance) => advance > 0)
		.sort((left, right) => left - right);
	return advances[Math.floor((advances.length - 1) / 2)] ?? 0;
}
