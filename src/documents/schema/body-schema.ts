import { Extension, type Extensions, getSchema } from "@tiptap/core";
import { Blockquote } from "@tiptap/extension-blockquote";
import { Bold } from "@tiptap/extension-bold";
import { Document } from "@tiptap/extension-document";
import { HardBreak } from "@tiptap/extension-hard-break";
import { Heading } from "@tiptap/extension-heading";
import { HorizontalRule } from "@tiptap/extension-horizontal-rule";
import { Italic } from "@tiptap/extension-italic";
import { BulletList, ListItem, OrderedList } from "@tiptap/extension-list";
import { Paragraph } from "@tiptap/extension-paragraph";
import { Strike } from "@tiptap/extension-strike";
import { Subscript } from "@tiptap/extension-subscript";
import { Superscript } from "@tiptap/extension-superscript";
import { Table, TableCell, TableHeader, TableRow } from "@tiptap/extension-table";
import { Text } from "@tiptap/extension-text";
import { Underline } from "@tiptap/extension-underline";
import { CitationNode } from "./citation";
import { FootnoteNode } from "./footnote";

/** Adds `dir` to text blocks: "ltr", "rtl", or `null` to follow the block's first letter. */
const BlockDirection = Extension.create({
	name: "blockDirection",
	addGlobalAttributes: () => [
		{
			types: ["paragraph", "heading"],
			attributes: {
				dir: {
					default: null,
					parseHTML: (element) => (element.dir === "rtl" ? "rtl" : null),
					renderHTML: ({ dir }) => ({ dir: dir ?? "auto" }),
				},
			},
		},
	],
});

/** Every node and mark that a body can hold. It has no link or image, so a body loads nothing. */
export const BODY_EXTENSIONS: Extensions = [
	Document,
	Paragraph,
	Text,
	Heading,
	Blockquote,
	BulletList,
	// Its plugin turns pasted plain text into a list, which renumbers lines such as "4." and "7.".
	OrderedList.extend({ addProseMirrorPlugins: () => [] }),
	ListItem,
	HardBreak,
	HorizontalRule,
	Table.configure({ cellMinWidth: 112 }),
	TableRow,
	TableHeader,
	TableCell,
	CitationNode,
	FootnoteNode,
	Bold,
	Italic,
	Underline,
	Strike,
	Superscript.extend({ excludes: "superscript subscript" }),
	Subscript.extend({ excludes: "superscript subscript" }),
	BlockDirection,
];

export const bodySchema = getSchema(BODY_EXTENSIONS);
