import { addNotice } from "@/src/documents/formats/import-notices";
import { createParagraph, createText, hasText, type NodeJson } from "../nodes";
import { EQUATION_PLACEHOLDER, readInlines } from "./inlines";
import { type FlatBlock, isListNumber, nestBlocks } from "./nesting";
import type { Story } from "./story";
import { getHeadingLevel, isQuotationStyle, type Style } from "./styles";
import { readTable } from "./tables";
import { findElements, findProperty, getAttribute, getChild, getInteger, isEnabled } from "./xml";

interface ParagraphFormat {
	readonly properties: Element | undefined;
	readonly style: Style;
	readonly headingLevel: number | undefined;
	readonly isQuotation: boolean;
}

/** Reads the body, a note, a table cell or a text box. */
export function readBlocks(container: Element, story: Story): NodeJson[] {
	const blocks: FlatBlock[] = [];
	let inlines: NodeJson[] = [];
	for (const element of findElements(container, ["p", "tbl", "altChunk", "oMath"])) {
		if (element.localName !== "p") {
			if (inlines.length > 0) blocks.push({ node: createParagraph(inlines.splice(0)) });
			blocks.push(...readNonParagraph(element, story).map((node) => ({ node })));
			continue;
		}
		const format = readParagraphFormat(element, story);
		const textBoxes: Element[] = [];
		const inheritsMarks =
			!format.headingLevel && !format.isQuotation && !format.style.names.includes("table heading");
		const context = { story, paragraphStyle: format.style, inheritsMarks, textBoxes };
		inlines = inlines.concat(readInlines(element, context));
		if (!isMarkDeleted(format) && (inlines.length > 0 || !isMarkHidden(format))) {
			blocks.push(createBlock(inlines, format, story));
			inlines = [];
		}
		for (const textBox of textBoxes)
			blocks.push(...readTextBox(textBox, story).map((node) => ({ node })));
	}
	if (inlines.length > 0) blocks.push({ node: createParagraph(inlines) });
	return nestBlocks(blocks);
}

function readNonParagraph(element: Element, story: Story): NodeJson[] {
	if (element.localName === "tbl") return readTable(element, (cell) => readBlocks(cell, story));
	const isEquation = element.localName === "oMath";
	addNotice(story.noticeCounts, isEquation ? "equation" : "embeddedFile");
	return isEquation ? [createParagraph(createText(EQUATION_PLACEHOLDER))] : [];
}

function readTextBox(textBox: Element, story: Story): NodeJson[] {
	const blocks = readBlocks(textBox, story);
	if (!blocks.some(hasText)) return [];
	addNotice(story.noticeCounts, "textBox");
	return blocks;
}

function readParagraphFormat(paragraph: Element, story: Story): ParagraphFormat {
	const properties = getChild(paragraph, "pPr");
	const style = story.getStyle(getAttribute(getChild(properties, "pStyle")));
	return {
		properties,
		style,
		headingLevel: getHeadingLevel(properties, style),
		isQuotation: isQuotationStyle(style),
	};
}

/** A paragraph whose mark is deleted joins the next one, and takes no number. */
function isMarkDeleted({ properties }: ParagraphFormat): boolean {
	const markProperties = getChild(properties, "rPr");
	return Boolean(getChild(markProperties, "del") ?? getChild(markProperties, "moveFrom"));
}

function isMarkHidden({ properties, style }: ParagraphFormat): boolean {
	return isEnabled(findProperty([getChild(properties, "rPr"), ...style.runProperties], "vanish"));
}

function createBlock(inlines: NodeJson[], format: ParagraphFormat, story: Story): FlatBlock {
	const { style, headingLevel, isQuotation } = format;
	const number = story.numbering.allocateNumber(format.properties, style);
	const properties = [format.properties, number?.paragraphProperties, ...style.paragraphProperties];
	const isListItem = number !== undefined && !headingLevel && !story.isNote && isListNumber(number);
	const hasFixedNumber = !isListItem && Boolean(number?.label);
	if (hasFixedNumber) addNotice(story.noticeCounts, "fixedNumber");

	const content = hasFixedNumber ? [...createText(`${number?.label} `), ...inlines] : inlines;
	const hasBorder = isEnabled(getChild(findProperty(properties, "pBdr"), "bottom"));
	if (hasBorder && content.length === 0 && !isListItem) return { node: { type: "horizontalRule" } };
	const dir = isEnabled(findProperty(properties, "bidi")) ? "rtl" : null;
	if (headingLevel && content.length > 0)
		return { node: { type: "heading", attrs: { level: headingLevel, dir }, content } };
	const node = { type: "paragraph", attrs: { dir }, content };
	return { node, isQuotation, isListItem, number, indent: getIndent(properties) };
}

function getIndent(properties: (Element | undefined)[]): number | undefined {
	return properties
		.map((parent) => getChild(parent, "ind"))
		.map((indent) => getInteger(indent, "start") ?? getInteger(indent, "left"))
		.find((indent) => indent !== undefined);
}
