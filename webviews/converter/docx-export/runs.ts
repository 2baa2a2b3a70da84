import type { Node } from "@tiptap/pm/model";
import { FootnoteReferenceRun, type IRunOptions, type ParagraphChild, TextRun } from "docx";
import { isFootnoteOrCitation, needsFootnoteSeparator } from "@/src/documents/formats/footnotes";
import type { MarkName } from "@/src/documents/schema/footnote";
import { isRightToLeft, splitByDirection } from "@/src/documents/text-direction";

const MARK_OPTIONS: Record<string, IRunOptions> = {
	bold: { bold: true },
	italic: { italics: true },
	underline: { underline: {} },
	strike: { strike: true },
	superscript: { superScript: true },
	subscript: { subScript: true },
} satisfies Record<MarkName, IRunOptions>;

/** Word takes direction from each run's flag instead of from its letters. */
function convertText(node: Node, isBlockRightToLeft: boolean): TextRun[] {
	const options: IRunOptions = Object.assign(
		{},
		...node.marks.map(({ type }) => MARK_OPTIONS[type.name]),
	);
	return splitByDirection(node.textContent, isBlockRightToLeft).map(
		(span) =>
			new TextRun({ ...options, text: span.text, rightToLeft: span.isRightToLeft || undefined }),
	);
}

/** Converts a text block's children, and appends its footnotes and citations to `footnotes`. */
export function createRuns(block: Node, footnotes: Node[]): ParagraphChild[] {
	const isBlockRightToLeft = isRightToLeft(block);
	return block.children.flatMap((child, index): ParagraphChild[] => {
		if (child.isText) return convertText(child, isBlockRightToLeft);
		if (!isFootnoteOrCitation(child)) return [new TextRun({ break: 1 })];
		const reference = new FootnoteReferenceRun(footnotes.push(child));
		if (!needsFootnoteSeparator(block.children, index)) return [reference];
		return [new TextRun({ text: ",", superScript: true }), reference];
	});
}
