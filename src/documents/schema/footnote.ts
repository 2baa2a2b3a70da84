import { Node } from "@tiptap/core";
import * as z from "zod/mini";
import { createJsonAttribute, createJsonParseRule } from "./json-attribute";

export const MARK_NAMES = [
	"bold",
	"italic",
	"underline",
	"strike",
	"superscript",
	"subscript",
] as const;
export type MarkName = (typeof MARK_NAMES)[number];

/** A span of a footnote's text with uniform formatting. "\n" separates paragraphs. */
const textRunSchema = z.object({ text: z.string(), marks: z.array(z.enum(MARK_NAMES)) });
export type TextRun = z.infer<typeof textRunSchema>;

const runsSchema = z.array(textRunSchema);

export function getRunsText(runs: readonly TextRun[]): string {
	return runs.map(({ text }) => text).join("");
}

/** The text is an attribute, so that it does not interrupt the sentence that holds the footnote. */
export const FootnoteNode = Node.create({
	name: "footnote",
	group: "inline",
	inline: true,
	atom: true,
	draggable: false,
	addAttributes: () => ({ runs: createJsonAttribute("runs", runsSchema) }),
	parseHTML: () => [createJsonParseRule("runs", runsSchema)],
	renderHTML: ({ HTMLAttributes }) => ["span", HTMLAttributes],
});
