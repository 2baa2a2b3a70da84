import { getListMarker } from "@tiptap/extension-list";
import type { Node } from "@tiptap/pm/model";
import type { YieldIfDue } from "@/src/services/time-slicing";
import type { Body } from "./body";
import { type Coroutine, runCoroutineInSlices } from "./coroutine";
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

/** `getListMarker` has letters from "a" to "zz". */
const MAX_LETTERED_NUMBER = 702;

/** Flattens a body for a virtualized list: each paragraph, list item and table row is a block. */
export async function layOutBody(body: Body, yieldIfDue?: YieldIfDue): Promise<LayoutBlock[]> {
	const blocks: LayoutBlock[] = [];
	await runCoroutineInSlices(new LayoutBuilder().appendBlocks(blocks, body, TOP_LEVEL), yieldIfDue);
	return blocks;
}

function getChildNesting({ type, attrs }: Node, nesting: Nesting, childIndex: number): Nesting {
	const { listDepth, isQuoted } = nesting;
	if (type.name === "bulletList") return { listDepth: listDepth + 1, listMarker: "•", isQuoted };
	if (type.name === "orderedList") {
		const listMarker = formatListMarker(attrs.type, attrs.start + childIndex);
		return { listDepth: listDepth + 1, listMarker, isQuoted };
	}
	return {
		listDepth,
		listMarker: childIndex === 0 ? nesting.listMarker : undefined,
		isQuoted: isQuoted || type.name === "blockquote",
	};
}

function formatListMarker(listType: string | null, itemNumber: number): string {
	const isInRange = itemNumber >= 1 && itemNumber <= MAX_LETTERED_NUMBER;
	return getListMarker(isInRange ? listType : null, itemNumber - 1, ".");
}

class LayoutBuilder {
	private nextId = 0;
	private footnoteCount = 0;

	*appendBlocks(blocks: LayoutBlock[], parent: Node, parentNesting: Nesting): Coroutine<void> {
		for (const [index, node] of parent.children.entries()) {
			const nesting = getChildNesting(parent, parentNesting, index);
			const content = yield* this.layOutContent(node, index === parent.childCount - 1);
			if (content) blocks.push({ ...nesting, id: this.nextId++, content });
			else yield* this.appendBlocks(blocks, node, nesting);
			yield;
		}
	}

	/** Returns `undefined` for a container, whose children are blocks of their own. */
	private *layOutContent(
		node: Node,
		isLast: boolean,
	): Coroutine<LayoutBlock["content"] | undefined> {
		if (node.isTextblock) return this.layOutText(node);
		if (node.type.name === "horizontalRule") return { type: "rule" };
		if (node.type.name === "tableRow") return yield* this.layOutTableRow(node, isLast);
		return undefined;
	}

	private *layOutTableRow(row: Node, isLast: boolean): Coroutine<TableRowLayout> {
		const cells: TableRowLayout["cells"] = [];
		for (const cell of row.children) {
			const blocks: LayoutBlock[] = [];
			yield* this.appendBlocks(blocks, cell, TOP_LEVEL);
			const isHeader = cell.type.name === "tableHeader";
			cells.push({ id: this.nextId++, isHeader, columnSpan: cell.attrs.colspan, blocks });
		}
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
