import type { Node } from "@tiptap/pm/model";
import { TableMap } from "@tiptap/pm/tables";
import type {
	BlockContent,
	FootnoteDefinition,
	List,
	PhrasingContent,
	Table,
	TableRow,
} from "mdast";
import { gfmToMarkdown } from "mdast-util-gfm";
import { type Options, toMarkdown } from "mdast-util-to-markdown";
import type { Body } from "../body";
import { getFootnoteParagraphs } from "./footnotes";
import { convertInlineContent, HTML_BREAK } from "./markdown-writer-inline";

const SERIALIZER_OPTIONS: Options = {
	bullet: "-",
	extensions: [gfmToMarkdown({ tablePipeAlign: false })],
	// A colon after a footnote reference would turn the line into that footnote's definition.
	unsafe: [{ before: "\\]", character: ":", inConstruct: "phrasing" }],
};

/** A GFM cell is one line, so blocks are separated by breaks and list markers become text. */
function flattenBlocks(node: Node, footnotes: Node[]): PhrasingContent[] {
	if (node.isTextblock) return convertInlineContent(node, footnotes, { isSingleLine: true });
	return node.children.flatMap((child, index) => {
		const prefix = index > 0 ? [HTML_BREAK] : [];
		if (node.type.name === "bulletList") prefix.push({ type: "text", value: "• " });
		if (node.type.name === "orderedList")
			prefix.push({ type: "text", value: `${node.attrs.start + index}. ` });
		return prefix.concat(flattenBlocks(child, footnotes));
	});
}

function createRow(cells: PhrasingContent[][]): TableRow {
	return { type: "tableRow", children: cells.map((children) => ({ type: "tableCell", children })) };
}

/** GFM has no spans and requires a header, so covered cells and a missing header are left empty. */
function convertTable(table: Node, footnotes: Node[]): Table {
	const { map: cellPositions, width, height } = TableMap.get(table);
	const contentByPosition = new Map<number, PhrasingContent[]>();
	table.descendants((node, position) => {
		if (node.type.name === "tableRow") return true;
		contentByPosition.set(position, flattenBlocks(node, footnotes));
		return false;
	});
	const cells = cellPositions.map((position) => {
		const content = contentByPosition.get(position) ?? [];
		contentByPosition.delete(position);
		return content;
	});
	const rows = Array.from({ length: height }, (_, index) =>
		createRow(cells.slice(index * width, (index + 1) * width)),
	);
	const firstRowCells = table.child(0).children;
	if (!firstRowCells.every((cell) => cell.type.name === "tableHeader"))
		rows.unshift(createRow(Array.from({ length: width }, () => [])));
	const align = firstRowCells.flatMap(({ attrs }) => Array(attrs.colspan).fill(attrs.align));
	return { type: "table", align, children: rows };
}

function convertList(list: Node, footnotes: Node[]): List {
	return {
		type: "list",
		ordered: list.type.name === "orderedList",
		start: list.attrs.start,
		spread: false,
		children: list.children.map((item) => ({
			type: "listItem",
			children: convertBlocks(item.children, footnotes),
		})),
	};
}

function convertBlock(block: Node, footnotes: Node[]): BlockContent {
	switch (block.type.name) {
		case "heading":
			return {
				type: "heading",
				depth: block.attrs.level,
				children: convertInlineContent(block, footnotes, { isSingleLine: true }),
			};
		case "blockquote":
			return { type: "blockquote", children: convertBlocks(block.children, footnotes) };
		case "bulletList":
		case "orderedList":
			return convertList(block, footnotes);
		case "table":
			return convertTable(block, footnotes);
		case "horizontalRule":
			return { type: "thematicBreak" };
		default:
			return {
				type: "paragraph",
				children: convertInlineContent(block, footnotes, { isSingleLine: false }),
			};
	}
}

/** Omits empty paragraphs, which Markdown cannot express. */
function convertBlocks(blocks: readonly Node[], footnotes: Node[]): BlockContent[] {
	return blocks
		.filter((block) => block.type.name !== "paragraph" || block.childCount > 0)
		.map((block) => convertBlock(block, footnotes));
}

/** Writes CommonMark with GFM tables, strikethrough and footnotes. Citations become footnotes. */
export function writeMarkdown(body: Body): string {
	const footnotes: Node[] = [];
	const blocks = convertBlocks(body.children, footnotes);
	const definitions = footnotes.map(
		(footnote, index): FootnoteDefinition => ({
			type: "footnoteDefinition",
			identifier: String(index + 1),
			children: convertBlocks(getFootnoteParagraphs(footnote), []),
		}),
	);
	return toMarkdown({ type: "root", children: [...blocks, ...definitions] }, SERIALIZER_OPTIONS);
}
