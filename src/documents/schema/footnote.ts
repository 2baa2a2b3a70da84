import { Node } from "@tiptap/core";
import { z } from "zod";
import { createJsonAttribute } from "./json-attribute";

export const MARK_NAMES = [
	"bold",
	"italic",
	"underline",
	"strike",
	"superscript",
	"subscript",
] as const;
export type MarkName = (typeof MARK_NAMES)[number];

/** A stretch of a footnote's text with uniform formatting. "\n" separates paragraphs. */
const textRunSchema = z.object({ text: z.string(), marks: z.array(z.enum(MARK_NAMES)) });
export type TextRun = z.infer<typeof textRunSchema>;

/** The text is an attribute, so that it does not interrupt the sentence that holds the footnote. */
export const FootnoteNode = Node.create({
	name: "footnote",
	group: "inline",
	inline: true,
	atom: true,
	draggable: false,
	addAttributes: () => ({ runs: createJsonAttribute("runs", z.array(textRunSchema)) }),
	parseHTML: () => [{ tag: "span[data-carrel-runs]" }],
	renderHTML: ({ HTMLAttributes }) => ["span", HTMLAttributes],
});
