import type { Mark, Node } from "@tiptap/pm/model";
import type { Token, Tokens } from "marked";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { createMarkupLexer } from "./markup-lexer";
import type { Passage } from "./passage";

/** Converts a rewrite of `passage` into blocks. */
export function parseMarkup(markup: string, passage: Passage): Node[] {
	return createBlocks(createMarkupLexer(passage).lexer(markup), passage);
}

function createBlocks(tokens: Token[], passage: Passage): Node[] {
	return tokens.flatMap((token: Tokens.Generic) => {
		const children = token.tokens ?? [];
		switch (token.type) {
			case "space":
				return [];
			case "hr":
				return bodySchema.node("horizontalRule");
			case "heading": {
				const content = createInlineNodes(children, passage.commonMarks);
				return bodySchema.node("heading", { level: token.depth }, content);
			}
			case "blockquote": {
				const content = createBlocks(children, passage);
				return content.length > 0 ? bodySchema.node("blockquote", null, content) : [];
			}
			case "list":
				return createList(token, passage);
			default:
				return createParagraphs(createInlineNodes(children, passage.commonMarks), passage);
		}
	});
}

function createList({ items, ordered, start }: Tokens.Generic, passage: Passage): Node {
	const content = items.map((item: Tokens.ListItem) =>
		createListItem(createBlocks(item.tokens, passage)),
	);
	return ordered
		? bodySchema.node("orderedList", { start }, content)
		: bodySchema.node("bulletList", null, content);
}

/** A list item must start with a paragraph. */
export function createListItem(blocks: Node[]): Node {
	const [first, ...rest] = blocks;
	const content = first?.isTextblock
		? [bodySchema.node("paragraph", null, first.content), ...rest]
		: [bodySchema.node("paragraph"), ...blocks];
	return bodySchema.node("listItem", null, content);
}

/** Small models separate paragraphs with one newline, so it is a break only if `passage` has any. */
function createParagraphs(nodes: Node[], passage: Passage): Node[] {
	const lines: Node[][] = [[]];
	for (const node of nodes) {
		if (node.type.name === "hardBreak" && !passage.typeNames.has("hardBreak")) lines.push([]);
		else lines.at(-1)?.push(node);
	}
	return lines
		.filter((line) => line.length > 0)
		.map((line) => bodySchema.node("paragraph", null, line));
}

function createInlineNodes(tokens: Token[], marks: readonly Mark[]): Node[] {
	return tokens.flatMap((token: Tokens.Generic) => {
		switch (token.type) {
			case "strong":
				return createMarkedNodes(token, "bold", marks);
			case "em":
				return createMarkedNodes(token, "italic", marks);
			case "markTag":
				return createMarkedNodes(token, token.markName, marks);
			case "marker":
				return token.node;
			case "br":
				return bodySchema.node("hardBreak");
			case "escape":
				return bodySchema.text(token.text, marks);
			default:
				return createTextNodes(token.raw, marks);
		}
	});
}

function createMarkedNodes(
	token: Tokens.Generic,
	markName: string,
	marks: readonly Mark[],
): Node[] {
	return createInlineNodes(token.tokens ?? [], bodySchema.mark(markName).addToSet(marks));
}

function createTextNodes(text: string, marks: readonly Mark[]): Node[] {
	return text
		.split(/(\n)/)
		.filter(Boolean)
		.map((part) => (part === "\n" ? bodySchema.node("hardBreak") : bodySchema.text(part, marks)));
}
