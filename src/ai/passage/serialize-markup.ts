import type { Node } from "@tiptap/pm/model";
import { MARK_NAMES, type MarkName } from "@/src/documents/schema/footnote";
import { MARK_TAGS } from "./markup-lexer";
import { parseMarkup } from "./parse-markup";
import type { Passage } from "./passage";
import { formatMarker } from "./reference-markers";
import { isList } from "./target-range";

const EMPHASIS_DELIMITERS: Partial<Record<MarkName, string>> = { bold: "**", italic: "*" };
const SYNTAX_PATTERN = /[\\*_<]|\[(?=\^)|^(?:[-+>]|#(?=#* ))/g;

interface BlockFormat {
	readonly bullet: string;
	readonly quotePrefix: string;
	formatTextblock(block: Node): string;
}

/** Returns the text that a model reads and that the user edits in a merge. */
export function serializeMarkup(passage: Passage): string {
	let referenceCount = 0;
	return formatBlocks(passage.blocks, "\n\n", {
		bullet: "- ",
		quotePrefix: "> ",
		formatTextblock: (block) => {
			const texts = block.children.map(
				(node) =>
					node.text ?? (node.type.name === "hardBreak" ? "\n" : formatMarker(referenceCount++)),
			);
			const prefix = block.type.name === "heading" ? `${"#".repeat(block.attrs.level)} ` : "";
			return prefix + serializeInline(block, texts, passage);
		},
	});
}

/** Returns plain text that still shows where the list items, citations and footnotes are. */
export function formatDisplayText(blocks: readonly Node[]): string {
	return formatBlocks(blocks, "\n\n", {
		bullet: "• ",
		quotePrefix: "",
		formatTextblock: (block) => block.textBetween(0, block.content.size, "", formatLeaf),
	});
}

function formatLeaf({ type, attrs }: Node): string {
	if (type.name === "hardBreak") return "\n";
	return `[${attrs.citation?.locator || type.name}]`;
}

function formatBlocks(blocks: readonly Node[], separator: string, format: BlockFormat): string {
	return blocks
		.map((block) => formatBlock(block, format))
		.filter(Boolean)
		.join(separator);
}

function formatBlock(block: Node, format: BlockFormat): string {
	if (block.isTextblock) return format.formatTextblock(block);
	if (block.type.name === "horizontalRule") return "---";
	if (!isList(block))
		return formatBlocks(block.children, "\n\n", format).replace(/^/gm, format.quotePrefix);
	const items = block.children.map((item, index) => {
		const isOrdered = block.type.name === "orderedList";
		const prefix = isOrdered ? `${block.attrs.start + index}. ` : format.bullet;
		const text = formatBlocks(item.children, "\n", format);
		return prefix + text.replaceAll("\n", `\n${" ".repeat(prefix.length)}`);
	});
	return items.join("\n");
}

/** Small models handle plain Markdown best, so tags and escapes are used only where it is ambiguous. */
function serializeInline(block: Node, texts: string[], passage: Passage): string {
	const markdown = texts
		.map((text, index) => wrapInMarks(text, block.child(index), passage, EMPHASIS_DELIMITERS))
		.join("");
	if (markdown.search(SYNTAX_PATTERN) < 0) return markdown;
	const parsedTexts = parseMarkup(markdown, passage).map((node) => node.textContent);
	if (parsedTexts.join("").trim() === block.textContent.trim()) return markdown;
	return block.children
		.map((node, index) =>
			node.text
				? wrapInMarks(node.text.replace(SYNTAX_PATTERN, "\\$&"), node, passage, {})
				: texts[index],
		)
		.join("");
}

function wrapInMarks(
	text: string,
	node: Node,
	{ commonMarks }: Passage,
	delimiters: typeof EMPHASIS_DELIMITERS,
): string {
	if (!node.isText) return text;
	const markNames = MARK_NAMES.filter((name) =>
		node.marks.some((mark) => mark.type.name === name && !mark.isInSet(commonMarks)),
	);
	return markNames.reduce((markup, name) => {
		const delimiter = delimiters[name];
		if (!delimiter) return `<${MARK_TAGS[name]}>${markup}</${MARK_TAGS[name]}>`;
		// Emphasis cannot start or end with white space.
		return markup.replace(/\S(?:[\s\S]*\S)?/, `${delimiter}$&${delimiter}`);
	}, text);
}
