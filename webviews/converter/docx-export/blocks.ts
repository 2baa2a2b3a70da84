import type { Node } from "@tiptap/pm/model";
import { TableMap } from "@tiptap/pm/tables";
import { type IParagraphOptions, Paragraph, Table, TableCell, TableRow, WidthType } from "docx";
import { isRightToLeft } from "@/src/documents/text-direction";
import { createListDefinition, type ListDefinition, MAX_LIST_LEVEL } from "./numbering";
import { createRuns } from "./runs";
import { INDENT_WIDTH, STYLE_IDS } from "./styles";

const CELL_PADDING = 100;

type Block = Paragraph | Table;

/** Word has no nested blocks, so each paragraph carries what its ancestors contribute. */
export interface BlockContext {
	/** Collects the footnotes and citations, in order. */
	readonly footnotes: Node[];
	/** Collects one definition for each list. */
	readonly listDefinitions: ListDefinition[];
	/** The width of the page's text area, or of the enclosing cell. */
	readonly width: number;
	readonly listDepth: number;
	readonly quoteDepth: number;
	readonly style?: string;
	readonly alignment?: IParagraphOptions["alignment"];
}

function getIndent({ listDepth, quoteDepth }: BlockContext): number {
	return (listDepth + quoteDepth) * INDENT_WIDTH;
}

function convertTextBlock(
	block: Node,
	context: BlockContext,
	numbering?: IParagraphOptions["numbering"],
): Paragraph {
	const indent = getIndent(context);
	return new Paragraph({
		children: createRuns(block, context.footnotes),
		style: block.type.name === "heading" ? `Heading${block.attrs.level}` : context.style,
		bidirectional: isRightToLeft(block) || undefined,
		indent: indent > 0 ? { left: indent } : undefined,
		alignment: context.alignment,
		numbering,
	});
}

function convertList(list: Node, context: BlockContext): Block[] {
	const level = Math.min(context.listDepth, MAX_LIST_LEVEL);
	const reference = `list${context.listDefinitions.length}`;
	context.listDefinitions.push(createListDefinition(list, level, reference));
	const itemContext = { ...context, listDepth: level + 1 };
	return list.children.flatMap((item) => [
		convertTextBlock(item.child(0), itemContext, { reference, level }),
		...convertBlocks(item.children.slice(1), itemContext),
	]);
}

function isHeaderCell(cell: Node): boolean {
	return cell.type.name === "tableHeader";
}

function convertCell(cell: Node, columnWidth: number, context: BlockContext): TableCell {
	const { colspan, rowspan, align } = cell.attrs;
	return new TableCell({
		columnSpan: colspan > 1 ? colspan : undefined,
		rowSpan: rowspan > 1 ? rowspan : undefined,
		children: convertBlocks(cell.children, {
			...context,
			width: colspan * columnWidth - 2 * CELL_PADDING,
			listDepth: 0,
			quoteDepth: 0,
			style: isHeaderCell(cell) ? STYLE_IDS.tableHeading : STYLE_IDS.tableText,
			alignment: align ?? undefined,
		}),
	});
}

function convertTable(table: Node, context: BlockContext): Table {
	const columnCount = TableMap.get(table).width;
	const indent = getIndent(context);
	const width = Math.max(context.width - indent, INDENT_WIDTH);
	const columnWidth = Math.floor(width / columnCount);
	const rows = table.children.map(
		(row, index) =>
			new TableRow({
				tableHeader: (index === 0 && row.children.every(isHeaderCell)) || undefined,
				children: row.children.map((cell) => convertCell(cell, columnWidth, context)),
			}),
	);
	return new Table({
		rows,
		width: { size: width, type: WidthType.DXA },
		indent: { size: indent, type: WidthType.DXA },
		columnWidths: Array(columnCount).fill(columnWidth),
		margins: { left: CELL_PADDING, right: CELL_PADDING },
		visuallyRightToLeft: isRightToLeft(table) || undefined,
	});
}

export function convertBlocks(blocks: readonly Node[], context: BlockContext): Block[] {
	return blocks.flatMap((block, index): Block[] => {
		switch (block.type.name) {
			case "blockquote":
				return convertBlocks(block.children, {
					...context,
					quoteDepth: context.quoteDepth + 1,
					style: STYLE_IDS.quote,
				});
			case "bulletList":
			case "orderedList":
				return convertList(block, context);
			case "table": {
				// Word merges two tables that have no paragraph between them.
				const separator = blocks[index - 1]?.type === block.type ? [new Paragraph({})] : [];
				return [...separator, convertTable(block, context)];
			}
			case "horizontalRule":
				return [new Paragraph({ thematicBreak: true })];
			default:
				return [convertTextBlock(block, context)];
		}
	});
}
