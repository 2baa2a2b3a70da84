import { Fragment, Slice } from "@tiptap/pm/model";
import { TextSelection } from "@tiptap/pm/state";
import type { Transform } from "@tiptap/pm/transform";
import { type Body, type BodyRange, getPlainText } from "@/src/documents/body";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { fitText, removeFullStop } from "./text-fitting";

export interface FieldSelection {
	readonly start: number;
	readonly end: number;
}

export interface FieldContent {
	readonly value: string;
	readonly selection: FieldSelection;
}

/** Returns the selection of `target` if the field still has its value, and otherwise the end. */
export function resolveFieldSelection(value: string, target?: FieldContent): FieldSelection {
	return target?.value === value ? target.selection : { start: value.length, end: value.length };
}

/** Replaces the field's selection. A single line holds a name or a query, so it gets no full stop. */
export function insertIntoField(
	{ value, selection }: FieldContent,
	text: string,
	isMultiline: boolean,
): FieldContent {
	const textBefore = value.slice(0, selection.start);
	const textAfter = value.slice(selection.end);
	const fieldText = isMultiline ? text : removeFullStop(text.trim().replace(/\s+/g, " "));
	const prefix = textBefore + fitText(textBefore, fieldText, textAfter);
	return { value: prefix + textAfter, selection: { start: prefix.length, end: prefix.length } };
}

/** Inserts `text` with the formatting at the cursor. Each run of line breaks starts a paragraph. */
export function insertIntoBody(transform: Transform, selection: BodyRange, text: string): void {
	const { doc } = transform;
	const { from, to } = getInsertionRange(doc, selection);
	const start = doc.resolve(from);
	const textBefore = getPlainText(doc, { from: start.start(), to: from });
	const textAfter = getPlainText(doc, { from: to, to: start.end() });
	// The plain text omits references, so a space before one must not count as a space after it.
	const isAfterReference = ["citation", "footnote"].includes(start.nodeBefore?.type.name ?? "");
	const paragraphs = fitText(
		isAfterReference ? textBefore.trimEnd() : textBefore,
		start.parentOffset === 0 ? text.trimStart() : text,
		textAfter,
	)
		.split(/\s*\n\s*/)
		.map((line) =>
			bodySchema.node(
				"paragraph",
				{ dir: start.parent.attrs.dir },
				line ? bodySchema.text(line, start.marks()) : [],
			),
		);
	transform.replace(from, to, new Slice(Fragment.from(paragraphs), 1, 1));
}

/** Only plain text within one block is replaced. Any other selection is kept, and followed. */
function getInsertionRange(body: Body, selection: BodyRange): BodyRange {
	const end = body.resolve(selection.to);
	const { content } = body.slice(selection.from, selection.to);
	if (end.parent.isTextblock && content.content.every((node) => node.isText)) return selection;
	const { to } = TextSelection.between(end, end, -1);
	return { from: to, to };
}
