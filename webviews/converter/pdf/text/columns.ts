import { mergeRow } from "./lines";
import { groupAdjacentRuns, hasSameBaseline, type Row, type TextRun } from "./runs";

const MIN_GUTTER_EM = 0.9;
const MIN_COLUMN_WIDTH_EM = 10;
const MIN_WRAPPED_LINE_COUNT = 3;
const ALIGNMENT_TOLERANCE = 2;

/**
 * Most producers draw text in reading order, and their rows are returned as they are. This reorders
 * columns of prose that were drawn line by line across the page. A table keeps its rows.
 */
export function separateColumns(rows: readonly Row[]): Row[] {
	const gutter = findGutter(rows);
	if (gutter === undefined) return [...rows];

	const orderedRows: Row[] = [];
	let section: Row[] = [];
	for (const row of rows) {
		if (splitCells(row).some(({ start, end }) => start < gutter && end > gutter)) {
			orderedRows.push(...splitSection(section, gutter), row);
			section = [];
		} else {
			section.push(row);
		}
	}
	return [...orderedRows, ...splitSection(section, gutter)];
}

function splitSection(rows: Row[], gutter: number): Row[] {
	if (findGutter(rows) === undefined) return rows;
	const leftRuns = rows.flat().filter((run) => run.start < gutter);
	const rightRuns = rows.flat().filter((run) => run.start >= gutter);
	if (leftRuns.length === 0 || rightRuns.length === 0) return rows;
	return [leftRuns, rightRuns].flatMap((runs) =>
		separateColumns(groupAdjacentRuns(runs, hasSameBaseline)),
	);
}

/** Returns the position just before a column in which several lines start in mid-sentence. */
function findGutter(rows: readonly Row[]): number | undefined {
	const starts = rows
		.filter((row) => row.length > 1)
		.flatMap((row) => splitCells(row).filter(isColumnWide).slice(1))
		.filter((cell) => /^\p{Ll}/u.test(cell.text))
		.map((cell) => cell.start);
	const columnStart = starts.find((start) => {
		const alignedStarts = starts.filter((other) => Math.abs(other - start) < ALIGNMENT_TOLERANCE);
		return alignedStarts.length >= MIN_WRAPPED_LINE_COUNT;
	});
	return columnStart === undefined ? undefined : columnStart - ALIGNMENT_TOLERANCE;
}

function splitCells(row: Row): TextRun[] {
	return groupAdjacentRuns(
		row,
		(previous, next) => next.start - previous.end < MIN_GUTTER_EM * next.fontSize,
	).map(mergeRow);
}

function isColumnWide({ start, end, fontSize }: TextRun): boolean {
	return end - start >= MIN_COLUMN_WIDTH_EM * fontSize;
}
