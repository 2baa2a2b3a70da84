import { Node } from "@tiptap/core";
import * as z from "zod/mini";
import { createJsonAttribute, createJsonParseRule } from "./json-attribute";

/** A copy of the source's details, so that a citation stays readable after the source is deleted. */
export const citationSchema = z.object({
	sourceId: z.string(),
	sourceKind: z.enum(["link", "pdf", "note", "audio"]),
	title: z.string(),
	author: z.string(),
	publicationDate: z.string(),
	reference: z.string(),
	origin: z.string(),
	/** A page such as "p. 14", a timestamp such as "12:40", or an empty string. */
	locator: z.string(),
});
export type Citation = z.infer<typeof citationSchema>;

export const CitationNode = Node.create({
	name: "citation",
	group: "inline",
	inline: true,
	atom: true,
	// Backspace beside a draggable inline node dismisses Android's keyboard.
	draggable: false,
	addAttributes: () => ({ citation: createJsonAttribute("citation", citationSchema) }),
	parseHTML: () => [createJsonParseRule("citation", citationSchema)],
	renderHTML: ({ node, HTMLAttributes }) => ["span", HTMLAttributes, node.attrs.citation.locator],
});
