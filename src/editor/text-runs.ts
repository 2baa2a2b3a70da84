import type { Node } from "@tiptap/pm/model";
import { Transform } from "@tiptap/pm/transform";
import type { BodyRange } from "@/src/documents/body";
import { bodySchema } from "@/src/documents/schema/body-schema";
import {
	getRunsText,
	MARK_NAMES,
	type MarkName,
	type TextRun,
} from "@/src/documents/schema/footnote";

/** Converts rich text to runs, with "\n" for each line break and between blocks. */
export function createRuns(node: Node): TextRun[] {
	const runs: TextRun[] = [];
	node.descendants(({ text, marks, isTextblock, type }) => {
		if (text)
			runs.push({
				text,
				marks: MARK_NAMES.filter((name) => marks.some((mark) => mark.type.name === name)),
			});
		else if (runs.length > 0 && (isTextblock || type.name === "hardBreak"))
			runs.push({ text: "\n", marks: [] });
	});
	return runs;
}

/** Applies one edit of a plain text field. The text around the edit keeps its formatting. */
export function updateRunsText(runs: TextRun[], newText: string): TextRun[] {
	const oldCharacters = [...getRunsText(runs)];
	const newCharacters = [...newText];
	const prefix = getCommonPrefix(oldCharacters, newCharacters);
	const suffix = getCommonPrefix(
		oldCharacters.slice(prefix.length).reverse(),
		newCharacters.slice(prefix.length).reverse(),
	);
	const suffixLength = suffix.join("").length;
	const from = prefix.join("").length;
	const to = getRunsText(runs).length - suffixLength;
	return replaceRunsRange(runs, { from, to }, newText.slice(from, newText.length - suffixLength));
}

/** `range` holds offsets in the text. `text` takes the formatting that it replaces or follows. */
export function replaceRunsRange(
	runs: TextRun[],
	{ from, to }: BodyRange,
	text: string,
): TextRun[] {
	const paragraph = createParagraph(runs);
	const marks = from < to ? paragraph.nodeAt(from)?.marks : paragraph.resolve(from).marks();
	const content = text ? bodySchema.text(text, marks) : [];
	return createRuns(new Transform(paragraph).replaceWith(from, to, content).doc);
}

/** `range` holds offsets in the text. Removes the mark if any of it has the mark, and adds it otherwise. */
export function toggleRunsMark(
	runs: TextRun[],
	{ from, to }: BodyRange,
	markName: MarkName,
): TextRun[] {
	const transform = new Transform(createParagraph(runs));
	const mark = bodySchema.mark(markName);
	if (transform.doc.rangeHasMark(from, to, mark)) transform.removeMark(from, to, mark);
	else transform.addMark(from, to, mark);
	return createRuns(transform.doc);
}

function createParagraph(runs: TextRun[]): Node {
	const textNodes = runs
		.filter(({ text }) => text)
		.map(({ text, marks }) =>
			bodySchema.text(
				text,
				marks.map((name) => bodySchema.mark(name)),
			),
		);
	return bodySchema.node("paragraph", null, textNodes);
}

function getCommonPrefix(first: string[], second: string[]): string[] {
	const mismatchIndex = first.findIndex((character, index) => character !== second[index]);
	return mismatchIndex < 0 ? first : first.slice(0, mismatchIndex);
}
