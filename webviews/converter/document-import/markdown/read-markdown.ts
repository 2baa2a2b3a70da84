import type { FootnoteDefinition, ListItem, Nodes, RootContent, Table } from "mdast";
import { fromMarkdown } from "mdast-util-from-markdown";
import { frontmatterFromMarkdown } from "mdast-util-frontmatter";
import { gfmFromMarkdown } from "mdast-util-gfm";
import { frontmatter } from "micromark-extension-frontmatter";
import { gfm } from "micromark-extension-gfm";
import { addNotice, type NoticeCounts } from "@/src/documents/formats/import-notices";
import {
	createFootnote,
	createLines,
	createParagraph,
	createText,
	ensureBlock,
	type NodeJson,
} from "../nodes";
import { readHtmlBlock } from "./html";
import { type InlineContext, readInlines } from "./inlines";

const PARSER_OPTIONS = {
	// In prose, a single tilde means "about".
	extensions: [gfm({ singleTilde: false }), frontmatter()],
	mdastExtensions: [gfmFromMarkdown(), frontmatterFromMarkdown()],
};

interface BlockContext extends InlineContext {
	readonly markdown: string;
	readonly linkIdentifiers: Set<string>;
}

/** Reads CommonMark with the GFM extensions and YAML front matter. */
export function readMarkdown(markdown: string, noticeCounts: NoticeCounts): NodeJson[] {
	const root = fromMarkdown(markdown, PARSER_OPTIONS);
	const nodes = listNodes(root);
	const definitions = nodes.filter((node) => node.type === "footnoteDefinition");
	const definitionsByIdentifier = new Map(
		definitions.map((node) => [node.identifier, node] as const).reverse(),
	);
	const unreferencedDefinitions = new Set<FootnoteDefinition>(definitions);
	const links = nodes.filter(
		(node) => node.type === "linkReference" || node.type === "imageReference",
	);
	const footnoteContext: BlockContext = {
		markdown,
		noticeCounts,
		linkIdentifiers: new Set(links.map(({ identifier }) => identifier)),
		// A footnote cannot hold another.
		readFootnote: (identifier) => createText(`[^${identifier}]`),
	};

	function readFootnote(identifier: string): NodeJson[] {
		const definition = definitionsByIdentifier.get(identifier);
		if (!definition) return footnoteContext.readFootnote(identifier);
		unreferencedDefinitions.delete(definition);
		return [createFootnote(readBlocks(definition.children, footnoteContext))];
	}

	const blocks = readBlocks(root.children, { ...footnoteContext, readFootnote });
	addNotice(noticeCounts, "unreferencedNote", unreferencedDefinitions.size);
	const unreferencedNodes = [...unreferencedDefinitions].flatMap(({ children }) => children);
	return blocks.concat(readBlocks(unreferencedNodes, footnoteContext));
}

function listNodes(node: Nodes): Nodes[] {
	return "children" in node ? [node, ...node.children.flatMap(listNodes)] : [node];
}

function readBlocks(nodes: RootContent[], context: BlockContext): NodeJson[] {
	return nodes.flatMap((node) => readBlock(node, context));
}

function readBlock(node: RootContent, context: BlockContext): NodeJson | NodeJson[] {
	switch (node.type) {
		case "paragraph":
			return createParagraph(readInlines(node.children, context));
		case "heading":
			return {
				type: "heading",
				attrs: { level: node.depth },
				content: readInlines(node.children, context),
			};
		case "blockquote":
			return { type: "blockquote", content: ensureBlock(readBlocks(node.children, context)) };
		case "list":
			if (node.ordered) return readOrderedLists(node.children, context);
			return {
				type: "bulletList",
				content: node.children.map((item) => readListItem(item, context)),
			};
		case "table":
			return readTable(node, context);
		case "thematicBreak":
			return { type: "horizontalRule" };
		case "code":
		case "yaml":
			addNotice(context.noticeCounts, node.type === "code" ? "code" : "frontMatter");
			return createParagraph(createLines(node.value));
		case "html":
			return readHtmlBlock(node.value, context.noticeCounts);
		case "footnoteDefinition":
			return [];
		default:
			// A transcript's "[Witness]: Yes." parses as a link definition that nothing uses.
			if (node.type === "definition" && context.linkIdentifiers.has(node.identifier)) return [];
			return createParagraph(createLines(getSourceText(node, context)));
	}
}

function getSourceText({ position }: Nodes, { markdown }: BlockContext): string {
	return markdown.slice(position?.start.offset, position?.end.offset);
}

/** Starts a new list where the typed numbers skip ahead, so that "4." and "7." are not renumbered. */
function readOrderedLists(items: ListItem[], context: BlockContext): NodeJson[] {
	const lists: NodeJson[] = [];
	let nextNumber = Number.NEGATIVE_INFINITY;
	for (const item of items) {
		const typedNumber = Number.parseInt(getSourceText(item, context), 10) || 0;
		if (typedNumber > nextNumber)
			lists.push({ type: "orderedList", attrs: { start: typedNumber }, content: [] });
		nextNumber = Math.max(nextNumber, typedNumber) + 1;
		lists.at(-1)?.content?.push(readListItem(item, context));
	}
	return lists;
}

function readListItem({ children, checked }: ListItem, context: BlockContext): NodeJson {
	const content = readBlocks(children, context);
	if (content[0]?.type !== "paragraph") content.unshift(createParagraph());
	if (typeof checked === "boolean")
		content[0]?.content?.unshift(...createText(checked ? "☒ " : "☐ "));
	return { type: "listItem", content };
}

/** Keeps the cells beyond the header's width, which GFM ignores. An empty header row is no header. */
function readTable({ children: rows, align }: Table, context: BlockContext): NodeJson {
	const columnCount = rows.reduce((count, row) => Math.max(count, row.children.length), 0);
	const content = rows.map((row, rowIndex) => ({
		type: "tableRow",
		content: Array.from({ length: columnCount }, (_, index) => ({
			type: rowIndex === 0 ? "tableHeader" : "tableCell",
			attrs: { align: align?.[index] ?? null },
			content: [createParagraph(readInlines(row.children[index]?.children ?? [], context))],
		})),
	}));
	const hasHeader = rows.length === 1 || rows[0]?.children.some((cell) => cell.children.length > 0);
	return { type: "table", content: hasHeader ? content : content.slice(1) };
}
