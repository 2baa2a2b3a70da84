import type { Node } from "@tiptap/pm/model";
import type { Body } from "./body";
import { MARK_NAMES, type TextRun } from "./schema/footnote";
import { isRightToLeft } from "./text-direction";
import { formatCitationLabel } from "./version-text";

export interface LayoutRun extends TextRun {
	readonly reference?: "citation" | "footnote";
}

interface Nesting {
	readonly listDepth: number;
	/** The bullet or number, on the first block of a list item. */
	readonly listMarker?: string;
	readonly isQuoted: boolean;
}

export interface TextLayout {
	readonly type: "text";
	readonly runs: LayoutRun[];
	readonly headingLevel?: number;
	readonly isRightToLeft: boolean;
	readonly footnotes: { number: number; runs: TextRun[] }[];
}

export interface TableRowLayout {
	readonly type: "tableRow";
	readonly isLast: boolean;
	readonly cells: { id: number; isHeader: boolean; columnSpan: number; blocks: LayoutBlock[] }[];
}

export interface LayoutBlock extends Nesting {
	readonly id: number;
	readonly content: TextLayout | TableRowLayout | { type: "rule" };
}

const TOP_LEVEL: Nesting = { listDepth: 0, isQuoted: false };

/** Flattens a body for a virtualized list: each paragraph, list item and table row is a block. */
export function layOutBody(body: Body): LayoutBlock[] {
	return new LayoutBuilder().layOutNode(body, TOP_LEVEL);
}

class LayoutBuilder {
	private nextId = 0;
	private footnoteCount = 0;

	layOutNode(node: Node, nesting: Nesting): LayoutBlock[] {
		if (node.isTextblock) return [this.createBlock(nesting, this.layOutText(node))];
		switch (node.type.name) {
			case "horizontalRule":
				return [this.createBlock(nesting, { type: "rule" })];
			case "table":
				return node.children.map((row, index) =>
					this.createBlock(nesting, this.layOutTableRow(row, index === node.childCount - 1)),
				);
			case "bulletList":
				return this.layOutList(node, nesting, () => "•");
			case "orderedList":
				return this.layOutList(node, nesting, (index) => `${node.attrs.start + index}.`);
			default:
				return node.children.flatMap((child, index) =>
					this.layOutNode(child, {
						listDepth: nesting.listDepth,
						listMarker: index === 0 ? nesting.listMarker : undefined,
						isQuoted: nesting.isQuoted || node.type.name === "blockquote",
					}),
				);
		}
	}

	private createBlock(nesting: Nesting, content: LayoutBlock["content"]): LayoutBlock {
		return { ...nesting, id: this.nextId++, content };
	}

	private layOutList(
		list: Node,
		{ listDepth, isQuoted }: Nesting,
		getMarker: (index: number) => string,
	): LayoutBlock[] {
		return list.children.flatMap((item, index) =>
			this.layOutNode(item, { listDepth: listDepth + 1, listMarker: getMarker(index), isQuoted }),
		);
	}

	private layOutTableRow(row: Node, isLast: boolean): TableRowLayout {
		const cells = row.children.map((cell) => ({
			id: this.nextId++,
			isHeader: cell.type.name === "tableHeader",
			columnSpan: cell.attrs.colspan,
			blocks: this.layOutNode(cell, TOP_LEVEL),
		}));
		return { type: "tableRow", isLast, cells };
	}

	private layOutText(block: Node): TextLayout {
		const footnotes: TextLayout["footnotes"] = [];
		const runs = block.children.map((node): LayoutRun => {
			if (node.type.name === "citation")
				return { text: formatCitationLabel(node.attrs.citation), marks: [], reference: "citation" };
			if (node.type.name === "footnote") {
				const number = ++this.footnoteCount;
				footnotes.push({ number, runs: node.attrs.runs });
				return { text: String(number), marks: ["superscript"], reference: "footnote" };
			}
			const marks = MARK_NAMES.filter((name) => node.marks.some(({ type }) => type.name === name));
			return { text: node.text ?? "\n", marks };
		});
		return {
			type: "text",
			runs,
			footnotes,
			headingLevel: block.attrs.level,
			isRightToLeft: isRightToLeft(block),
		};
	}
}
