import { collapseWhitespace } from "@/src/documents/words";
import { groupAdjacentRuns, type Row, type TextRun } from "./runs";
import { isRightToLeft, isUnspacedBoundary } from "./scripts";

const MIN_SPACE_EM = 0.1;
const MIN_UNSPACED_SCRIPT_SPACE_EM = 0.8;
const MIN_CELL_GAP_EM = 3;
/** A paragraph or line number, which a tab separates from prose. */
const MARGIN_LABEL_PATTERN = /^(?:\P{L}{1,6}|\(?\w{1,4}[.)])$/u;
/** Justification stretches two spaces after a sentence to the width of a cell gap. */
const SENTENCE_END_PATTERN = /[.!?]["'\u201D\u2019)\]]*$/;
const MAX_OVERPRINT_OFFSET_EM = 0.1;

/** Merges `row` into one run in reading order. A right-to-left line has mirrored coordinates. */
export function mergeRow(row: Row): TextRun {
	const visualRuns = [...row]
		.sort((left, right) => left.start - right.start)
		.filter((run, index, runs) => !isOverprint(runs[index - 1], run));
	const isMirrored = isRightToLeft(row.map((run) => run.text).join(""));
	const text = orderRuns(visualRuns, isMirrored)
		.map((run, index, runs) => (hasSpaceBetween(runs[index - 1], run) ? ` ${run.text}` : run.text))
		.join("");
	const start = Math.min(...row.map((run) => run.start));
	const end = Math.max(...row.map((run) => run.end));
	const longestRun = row.reduce((longest, run) =>
		run.text.length > longest.text.length ? run : longest,
	);
	return {
		...longestRun,
		text: collapseWhitespace(text),
		start: isMirrored ? -end : start,
		end: isMirrored ? -start : end,
		isTabular: visualRuns.some(
			(run, index) => run.isTabular || isCellBoundary(visualRuns[index - 1], run),
		),
	};
}

function isCellBoundary(previous: TextRun | undefined, run: TextRun): boolean {
	if (!previous || run.start - previous.end < MIN_CELL_GAP_EM * run.fontSize) return false;
	return !MARGIN_LABEL_PATTERN.test(previous.text) && !SENTENCE_END_PATTERN.test(previous.text);
}

/** Some producers imitate bold type by drawing the same text twice. */
function isOverprint(previous: TextRun | undefined, run: TextRun): boolean {
	return (
		previous?.text === run.text &&
		run.start - previous.start < MAX_OVERPRINT_OFFSET_EM * run.fontSize
	);
}

/** pdf.js puts the characters of each run in logical order, but not the runs of a line. */
function orderRuns(visualRuns: readonly TextRun[], isMirrored: boolean): TextRun[] {
	function isReversed({ text }: TextRun): boolean {
		return /[\p{L}\p{N}]/u.test(text) ? isRightToLeft(text) : isMirrored;
	}
	const groups = groupAdjacentRuns(
		visualRuns,
		(previous, next) => isReversed(previous) === isReversed(next),
	);
	if (isMirrored) groups.reverse();
	return groups.flatMap((group) => (isReversed(group[0]) ? group.reverse() : group));
}

function hasSpaceBetween(previous: TextRun | undefined, run: TextRun): boolean {
	if (!previous) return false;
	const gap = Math.max(run.start - previous.end, previous.start - run.end);
	const isUnspaced = isUnspacedBoundary(previous.text, run.text);
	return gap > (isUnspaced ? MIN_UNSPACED_SCRIPT_SPACE_EM : MIN_SPACE_EM) * run.fontSize;
}
