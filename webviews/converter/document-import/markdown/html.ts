import { addNotice, type NoticeCounts } from "@/src/documents/formats/import-notices";
import type { MarkName } from "@/src/documents/schema/footnote";
import { createLines, createParagraph, createText, hasText, type NodeJson } from "../nodes";

const MARKS_BY_TAG_NAME = new Map<string, MarkName>([
	["b", "bold"],
	["strong", "bold"],
	["i", "italic"],
	["em", "italic"],
	["u", "underline"],
	["ins", "underline"],
	["s", "strike"],
	["del", "strike"],
	["sup", "superscript"],
	["sub", "subscript"],
]);

const BLOCK_TAG_PATTERN =
	/^(blockquote|center|d[dlt]|details|div|figcaption|figure|h[1-6r]|li|[ou]l|p|pre|summary|table|t(body|head|[dhr]))$/;
const INLINE_TAG_PATTERN = /^(a|abbr|cite|code|font|kbd|mark|small|span)$/;

/** Requires a value for each attribute, so that "a <b and c> d" stays text. */
const TAG_PATTERN =
	/^<(\/?)([a-z][a-z\d]*)(?:\s+[\w:-]+\s*=\s*(?:"[^"]*"|'[^']*'|[^\s"'>]+))*\s*\/?>$/i;
const TOKEN_PATTERN = /(<!--.*?-->|<[^<>]+>)/s;

export interface HtmlContext {
	readonly noticeCounts: NoticeCounts;
	/** The marks of the tags that are open. */
	readonly openMarks: Set<MarkName>;
}

/** Reads one tag or comment. Any other, such as the placeholder "<name>", stays as it was typed. */
export function readHtmlTag(html: string, marks: MarkName[], context: HtmlContext): NodeJson[] {
	const { noticeCounts, openMarks } = context;
	const { tagName, isClosing } = parseTag(html);
	const markName = MARKS_BY_TAG_NAME.get(tagName);
	if (tagName === "br") return [{ type: "hardBreak" }];
	if (tagName === "img") {
		addNotice(noticeCounts, "image");
		return createText(parseHtml(html).querySelector("img")?.alt ?? "", marks);
	}

	if (markName && isClosing) openMarks.delete(markName);
	else if (markName) openMarks.add(markName);
	else if (html.startsWith("<!--")) addNotice(noticeCounts, "comment");
	else if (!BLOCK_TAG_PATTERN.test(tagName) && !INLINE_TAG_PATTERN.test(tagName))
		return createLines(html, marks);
	else if (!isClosing) addNotice(noticeCounts, tagName === "a" ? "linkUrl" : "html");
	return BLOCK_TAG_PATTERN.test(tagName) ? createText(" ") : [];
}

/** Returns a paragraph for the text of each block element. */
export function readHtmlBlock(html: string, noticeCounts: NoticeCounts): NodeJson[] {
	const context = { noticeCounts, openMarks: new Set<MarkName>() };
	const paragraphs: NodeJson[][] = [[]];
	const trimmedHtml = html.replace(/(<pre[^>]*>)\n|\n(<\/pre>)/gi, "$1$2");
	let isPreformatted = false;
	for (const [index, token] of trimmedHtml.split(TOKEN_PATTERN).entries()) {
		const marks = [...context.openMarks];
		const isTag = index % 2 === 1;
		const { tagName, isClosing } = parseTag(token);
		if (tagName === "pre") isPreformatted = !isClosing;
		if (BLOCK_TAG_PATTERN.test(tagName)) paragraphs.push([]);
		const inlines = isTag
			? readHtmlTag(token, marks, context)
			: readHtmlText(token, marks, isPreformatted);
		paragraphs.at(-1)?.push(...inlines);
	}
	return paragraphs.filter((inlines) => inlines.some(isVisible)).map(createTrimmedParagraph);
}

function parseTag(html: string): { tagName: string; isClosing: boolean } {
	const [, slash, tagName = ""] = TAG_PATTERN.exec(html) ?? [];
	return { tagName: tagName.toLowerCase(), isClosing: slash === "/" };
}

/** A parsed document is inert: it runs no script and loads nothing. */
function parseHtml(html: string): HTMLElement {
	return new DOMParser().parseFromString(`<body>${html}`, "text/html").body;
}

function readHtmlText(html: string, marks: MarkName[], isPreformatted: boolean): NodeJson[] {
	if (isPreformatted) return createLines(decodeEntities(html), marks);
	return createText(decodeEntities(html.replace(/[ \t\n]+/g, " ")), marks);
}

function decodeEntities(text: string): string {
	return text.includes("&") ? parseHtml(text.replaceAll("<", "&lt;")).textContent : text;
}

function isVisible(node: NodeJson): boolean {
	return node.type === "hardBreak" || hasText(node);
}

function createTrimmedParagraph(inlines: NodeJson[]): NodeJson {
	const content = inlines.slice(inlines.findIndex(isVisible), inlines.findLastIndex(isVisible) + 1);
	const [first, last] = [content[0], content.at(-1)];
	if (first?.text) first.text = first.text.trimStart();
	if (last?.text) last.text = last.text.trimEnd();
	return createParagraph(content);
}
