import type { Node } from "@tiptap/pm/model";
import type { Body } from "../body";
import { bodySchema } from "../schema/body-schema";
import { isRightToLeft } from "../text-direction";
import { getFootnoteParagraphs, isFootnoteOrCitation, needsFootnoteSeparator } from "./footnotes";
import { MARK_TAG_NAMES } from "./mark-tag-names";

const STYLE_SHEET = `
html { -webkit-text-size-adjust: none; }
body { margin: 0; font: 12pt/1.4 "Times New Roman", serif; color: black; overflow-wrap: break-word; }
p, h1, h2, h3, h4, h5, h6 { margin: 0 0 8pt; white-space: pre-wrap; orphans: 2; widows: 2; }
p:empty { height: 1.4em; }
h1, h2, h3, h4, h5, h6 { margin-top: 14pt; font-size: 12pt; break-inside: avoid; break-after: avoid; }
h1 { font-size: 18pt; }
h2 { font-size: 15pt; }
h3 { font-size: 13pt; }
body > :first-child { margin-top: 0; }
sup, sub { line-height: 0; font-size: 0.7em; }
blockquote { margin: 0 36pt; }
ul, ol { margin: 0 0 8pt; padding: 0; }
li { margin-inline-start: 36pt; }
li p { margin-bottom: 4pt; }
hr { margin: 12pt 0; border: 0; border-top: 0.5pt solid black; }
table { width: 100%; margin: 0 0 10pt; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; }
th, td { padding: 2pt 5pt; border: 0.5pt solid black; text-align: start; vertical-align: top; }
th p, td p { margin: 2pt 0; }
footer { margin-top: 24pt; font-size: 10pt; }
footer hr { width: 144pt; margin: 0 0 8pt; break-after: avoid; }
footer li { margin-inline-start: 24pt; }`;

const BLOCK_TAG_NAMES: Record<string, string> = {
	paragraph: "p",
	blockquote: "blockquote",
	bulletList: "ul",
	orderedList: "ol",
	listItem: "li",
	table: "table",
	tableRow: "tr",
	tableHeader: "th",
	tableCell: "td",
};

function escapeHtml(text: string): string {
	return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderAttributes(block: Node): string {
	const { start, type, colspan, rowspan, align } = block.attrs;
	const attributes = {
		dir: isRightToLeft(block) ? "rtl" : "ltr",
		style: ["center", "right"].includes(align) ? `text-align:${align}` : undefined,
		start,
		type,
		colspan,
		rowspan,
	};
	return Object.entries(attributes)
		.filter(([, value]) => value !== undefined && value !== null)
		.map(([name, value]) => ` ${name}="${escapeHtml(String(value))}"`)
		.join("");
}

function renderNode(node: Node, footnotes: Node[]): string {
	if (node.isText) {
		return node.marks
			.map((mark) => MARK_TAG_NAMES[mark.type.name])
			.reduce(
				(html: string, tagName) => `<${tagName}>${html}</${tagName}>`,
				escapeHtml(node.textContent),
			);
	}
	// In right-to-left text, a number that is not isolated would join a number before it.
	if (isFootnoteOrCitation(node)) return `<sup><bdi>${footnotes.push(node)}</bdi></sup>`;
	if (node.type.name === "hardBreak") return "<br>";
	if (node.type.name === "horizontalRule") return "<hr>";
	const tagName =
		node.type.name === "heading" ? `h${Number(node.attrs.level)}` : BLOCK_TAG_NAMES[node.type.name];
	return `<${tagName}${renderAttributes(node)}>${renderNodes(node.children, footnotes)}</${tagName}>`;
}

/** Appends each footnote and citation to `footnotes`. */
function renderNodes(nodes: readonly Node[], footnotes: Node[]): string {
	return nodes
		.map((node, index) => {
			const separator = needsFootnoteSeparator(nodes, index) ? "<sup>,</sup>" : "";
			return separator + renderNode(node, footnotes);
		})
		.join("");
}

/**
 * Writes a page that loads nothing. Footnotes and citations follow the text, because neither WebKit
 * nor Chromium can place them at the foot of a printed page.
 */
export function writePrintHtml(body: Body): string {
	const footnotes: Node[] = [];
	const content = renderNodes(body.children, footnotes);
	const items = footnotes.map((node) =>
		bodySchema.node("listItem", null, getFootnoteParagraphs(node)),
	);
	const footer = `<footer${renderAttributes(body)}><hr><ol>${renderNodes(items, [])}</ol></footer>`;
	return `<!doctype html><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>${STYLE_SHEET}</style><body>${content}${items.length > 0 ? footer : ""}`;
}
