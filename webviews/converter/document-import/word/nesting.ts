import type { NodeJson } from "../nodes";
import { formatListNumber } from "./number-formats";
import type { ParagraphNumber } from "./numbering";

/** The `type` attribute of the ordered list that shows each Word format. */
const LIST_TYPES = new Map([
	["decimal", null],
	["lowerLetter", "a"],
	["upperLetter", "A"],
	["lowerRoman", "i"],
	["upperRoman", "I"],
]);

/** After "z", Word counts "aa", "bb" and an HTML list "aa", "ab". */
const LETTER_COUNT = 26;

/** Word stores lists and quotations as a flat sequence of paragraphs. */
export interface FlatBlock {
	readonly node: NodeJson;
	readonly isQuotation?: boolean;
	readonly isListItem?: boolean;
	readonly number?: ParagraphNumber;
	readonly indent?: number;
}

interface OpenList {
	readonly items: NodeJson[];
	readonly lastNumber: ParagraphNumber;
	readonly lastIndent: number;
	readonly lastItemContent: NodeJson[];
}

/** True if a list in the editor shows `number` as Word does. */
export function isListNumber({ format, value, label }: ParagraphNumber): boolean {
	if (format === "bullet") return true;
	if (!LIST_TYPES.has(format) || (format.endsWith("Letter") && value > LETTER_COUNT)) return false;
	return label === `${formatListNumber(value, format)}.`;
}

export function nestBlocks(blocks: FlatBlock[]): NodeJson[] {
	const rootContent: NodeJson[] = [];
	const openLists: OpenList[] = [];
	let isListQuoted = false;
	for (const block of blocks) {
		const { node, number, isListItem, isQuotation = false, indent = 0 } = block;
		const depth = openLists.findLastIndex((list) => isInsideLastItem(block, list)) + 1;
		const [siblingList] = openLists.splice(depth);
		const parentContent = openLists.at(-1)?.lastItemContent ?? rootContent;
		const needsQuotation = isQuotation && (depth === 0 || !isListQuoted);
		if (depth === 0) isListQuoted = isQuotation;
		if (!isListItem || !number) {
			appendNode(parentContent, node, needsQuotation);
			continue;
		}

		const items =
			siblingList && isNextNumber(number, siblingList.lastNumber) ? siblingList.items : [];
		if (items.length === 0) appendNode(parentContent, createList(number, items), needsQuotation);
		const lastItemContent = [node];
		items.push({ type: "listItem", content: lastItemContent });
		openLists.push({ items, lastNumber: number, lastIndent: indent, lastItemContent });
	}
	return rootContent;
}

/** Within one definition the level decides. Otherwise only the indent shows what is nested. */
function isInsideLastItem(
	{ number, isQuotation, indent = 0 }: FlatBlock,
	{ lastNumber, lastIndent }: OpenList,
): boolean {
	if (!number?.label) return isQuotation ? indent > lastIndent : indent > 0 && indent >= lastIndent;
	if (number.definitionId === lastNumber.definitionId || indent === lastIndent)
		return number.levelIndex > lastNumber.levelIndex;
	return indent > lastIndent;
}

function isNextNumber({ format, value }: ParagraphNumber, previous: ParagraphNumber): boolean {
	return format === previous.format && (format === "bullet" || value === previous.value + 1);
}

function createList({ format, value }: ParagraphNumber, content: NodeJson[]): NodeJson {
	if (format === "bullet") return { type: "bulletList", content };
	return { type: "orderedList", attrs: { start: value, type: LIST_TYPES.get(format) }, content };
}

function appendNode(content: NodeJson[], node: NodeJson, needsQuotation: boolean): void {
	const lastNode = content.at(-1);
	if (!needsQuotation) content.push(node);
	else if (lastNode?.type === "blockquote") lastNode.content?.push(node);
	else content.push({ type: "blockquote", content: [node] });
}
