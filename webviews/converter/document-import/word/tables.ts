import { createParagraph, ensureBlock, hasText, type NodeJson } from "../nodes";
import { findElements, getAttribute, getChild, getInteger, isEnabled } from "./xml";

/** Word's own limit. */
const MAX_COLUMN_COUNT = 63;

interface Cell extends NodeJson {
	attrs: { colspan: number; rowspan: number };
	content: NodeJson[];
}

interface Row {
	/** The cells that start in this row. */
	readonly cells: Cell[];
	/** The cell that covers each grid column, which may start in an earlier row. */
	readonly columns: Cell[];
}

type ReadCell = (cell: Element) => NodeJson[];

/** Returns a rectangular table, or nothing if every row is deleted. */
export function readTable(table: Element, readCell: ReadCell): NodeJson[] {
	const rows: Row[] = [];
	for (const row of findElements(table, ["tr"])) {
		if (!getChild(getChild(row, "trPr"), "del")) rows.push(readRow(row, rows.at(-1), readCell));
	}
	const columnCount = rows.reduce((count, { columns }) => Math.max(count, columns.length), 0);
	if (columnCount === 0) return [];
	const content = rows.map(({ cells, columns }) => ({
		type: "tableRow",
		content: [...cells, ...createEmptyCells(columnCount - columns.length)],
	}));
	return [{ type: "table", content }];
}

function readRow(row: Element, previousRow: Row | undefined, readCell: ReadCell): Row {
	const rowProperties = getChild(row, "trPr");
	const type = isEnabled(getChild(rowProperties, "tblHeader")) ? "tableHeader" : "tableCell";
	const cells = createEmptyCells(getColumnCount(rowProperties, "gridBefore"));
	const columns = [...cells];
	for (const element of findElements(row, ["tc"])) {
		const properties = getChild(element, "tcPr");
		if (getChild(properties, "cellDel")) continue;
		const colspan = Math.max(1, getColumnCount(properties, "gridSpan"));
		const content = readCell(element);
		const cellAbove = findCellStartingAt(previousRow, columns.length);
		const previousCell = columns.at(-1);

		let cell: Cell;
		if (continuesMerge(properties, "vMerge") && cellAbove?.attrs.colspan === colspan) {
			cell = cellAbove;
			cell.attrs.rowspan += 1;
			cell.content.push(...content.filter(hasText));
		} else if (continuesMerge(properties, "hMerge") && previousCell?.attrs.rowspan === 1) {
			cell = previousCell;
			cell.attrs.colspan += colspan;
			cell.content.push(...content.filter(hasText));
		} else {
			cell = { type, attrs: { colspan, rowspan: 1 }, content: ensureBlock(content) };
			cells.push(cell);
		}
		columns.push(...Array<Cell>(colspan).fill(cell));
	}
	return { cells, columns };
}

function findCellStartingAt(row: Row | undefined, columnIndex: number): Cell | undefined {
	const cell = row?.columns[columnIndex];
	return cell === row?.columns[columnIndex - 1] ? undefined : cell;
}

function continuesMerge(properties: Element | undefined, name: "vMerge" | "hMerge"): boolean {
	const merge = getChild(properties, name);
	return merge !== undefined && getAttribute(merge) !== "restart";
}

function getColumnCount(properties: Element | undefined, name: string): number {
	return Math.min(getInteger(getChild(properties, name)) ?? 0, MAX_COLUMN_COUNT);
}

function createEmptyCells(cellCount: number): Cell[] {
	return Array.from({ length: cellCount }, () => ({
		type: "tableCell",
		attrs: { colspan: 1, rowspan: 1 },
		content: [createParagraph()],
	}));
}
