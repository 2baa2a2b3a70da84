import { Parser } from "htmlparser2";
import { isBoxHidden, isTextHidden, type Style } from "./hidden-style";
import { type RemovalKind, type RemovalRange, removeRanges, type SanitizedText } from "./removal";

/**
 * Only well-formed tags count. The input is prose, in which an HTML parser would take "a<b" for the
 * start of a tag and lose everything up to the next ">".
 */
const TAG_PATTERN =
	/<(\/?)([a-z][\w:-]{0,40})((?:[\s/]+[\w:@.-]+(?:\s*=\s*(?:"[^"<]*"|'[^'<]*'|[^\s"'<>]+(?=[\s>])))?){0,40})[\s/]*>/gi;
const SCRIPT_TAG_NAMES = new Set(["script", "style", "iframe", "object", "embed"]);
const HIDDEN_TAG_NAMES = new Set(["template", "noscript"]);
const VOID_TAG_NAMES = new Set(["img", "input", "embed", "br", "hr", "meta", "link"]);

interface HiddenElement {
	readonly kind: RemovalKind;
	readonly start: number;
	/** Undefined until the closing tag is found. */
	end: number | undefined;
	/** Whether the opening tag reads as a word, as in "the <script> element". */
	readonly isMention: boolean;
}

function parseAttributes(tag: string): Record<string, string> {
	const attributes: Record<string, string> = {};
	new Parser({ onopentag: (_name, values) => Object.assign(attributes, values) }).end(tag);
	return attributes;
}

function parseInlineStyle(declarations: string): Style {
	const entries = declarations
		.toLowerCase()
		.split(";")
		.map((declaration) => declaration.split(/[:!]/, 2).map((part) => part.trim()));
	return { background: "white", ...Object.fromEntries(entries) };
}

function classifyTag(tag: string, name: string): RemovalKind | undefined {
	if (SCRIPT_TAG_NAMES.has(name)) return "script";
	if (HIDDEN_TAG_NAMES.has(name)) return "hiddenText";
	if (!/hidden|style|\son/i.test(tag)) return undefined;
	const attributes = parseAttributes(tag);
	const attributeNames = Object.keys(attributes);
	const isProse = attributeNames.length > 1 && !tag.includes("=");
	if (isProse) return undefined;
	if (VOID_TAG_NAMES.has(name) && attributeNames.some((key) => key.startsWith("on")))
		return "script";
	const style = parseInlineStyle(attributes.style ?? "");
	const isHidden = "hidden" in attributes || attributes.type === "hidden";
	return isHidden || isBoxHidden(style) || isTextHidden(style) ? "hiddenText" : undefined;
}

function findHiddenElements(text: string): HiddenElement[] {
	const elements: HiddenElement[] = [];
	const stacksByName = new Map<string, (HiddenElement | undefined)[]>();
	for (const match of text.matchAll(TAG_PATTERN)) {
		const [tag, closingSlash, tagName = "", attributeText] = match;
		const name = tagName.toLowerCase();
		const tagEnd = match.index + tag.length;
		const stack = stacksByName.get(name) ?? [];
		stacksByName.set(name, stack);
		if (closingSlash) {
			const element = stack.pop();
			if (element) element.end = tagEnd;
			continue;
		}
		const kind = classifyTag(tag, name);
		const isVoid = VOID_TAG_NAMES.has(name);
		const isMention = !attributeText && /[ .,;:)`'"”]/.test(text[tagEnd] ?? " ");
		const element = kind && {
			kind,
			start: match.index,
			end: isVoid ? tagEnd : undefined,
			isMention,
		};
		if (element) elements.push(element);
		if (!isVoid) stack.push(element);
	}
	return elements.filter(({ end, isMention }) => end !== undefined || !isMention);
}

function findComments(text: string): HiddenElement[] {
	const comments: HiddenElement[] = [];
	let start = text.indexOf("<!--");
	while (start !== -1) {
		const closingIndex = text.indexOf("-->", start);
		if (closingIndex === -1) break;
		comments.push({ kind: "hiddenText", start, end: closingIndex + 3, isMention: false });
		start = text.indexOf("<!--", closingIndex);
	}
	return comments;
}

function findLineEnd(text: string, offset: number): number {
	const index = text.indexOf("\n", offset);
	return index === -1 ? text.length : index;
}

/** Removes scripts, comments and hidden elements. One that is never closed ends with its line. */
export function removeHiddenMarkup(text: string): SanitizedText {
	const elements = [...findHiddenElements(text), ...findComments(text)];
	const ranges: RemovalRange[] = [];
	for (const { kind, start, end } of elements.sort((left, right) => left.start - right.start)) {
		if (start >= (ranges.at(-1)?.end ?? 0))
			ranges.push({ kind, start, end: end ?? findLineEnd(text, start) });
	}
	return removeRanges(text, ranges);
}
