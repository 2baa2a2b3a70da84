import { addNotice } from "@/src/documents/formats/import-notices";
import type { MarkName } from "@/src/documents/schema/footnote";
import { createText, type NodeJson } from "../nodes";
import type { Story } from "./story";
import { getMarkNames, type Style } from "./styles";
import { decodeSymbols, readSymbol } from "./symbols";
import {
	findElements,
	findProperty,
	getAttribute,
	getChild,
	getChildren,
	getVisibleChildren,
	isEnabled,
} from "./xml";

/** The text of an equation would mislead without its layout: a half would read "12". */
export const EQUATION_PLACEHOLDER = "[equation]";

/** Compared by identity. It is kept only where it separates words. */
const PAGE_BREAK: NodeJson = { type: "hardBreak" };

interface InlineContext {
	readonly story: Story;
	readonly paragraphStyle: Style;
	/** False in headings, quotations and table headers, which the editor styles itself. */
	readonly inheritsMarks: boolean;
	readonly fontName?: string;
	/** Receives the text boxes that are anchored in the paragraph. */
	readonly textBoxes: Element[];
}

export function readInlines(paragraph: Element, context: InlineContext): NodeJson[] {
	const inlines = readChildren(paragraph, [], context);
	return inlines.filter(
		(node, index) => node !== PAGE_BREAK || (index > 0 && index < inlines.length - 1),
	);
}

function readChildren(parent: Element, marks: MarkName[], context: InlineContext): NodeJson[] {
	return getVisibleChildren(parent).flatMap((child) => readInline(child, marks, context));
}

function readInline(element: Element, marks: MarkName[], context: InlineContext): NodeJson[] {
	const { fields, noticeCounts, readNote } = context.story;
	const createVisibleText = (text: string): NodeJson[] =>
		fields.isInInstruction ? [] : createText(text, marks);

	switch (element.localName) {
		case "r":
			return readRun(element, context);
		case "t":
			return createVisibleText(
				decodeSymbols(element.textContent.replace(/[\r\n]/g, " "), context.fontName),
			);
		case "tab":
		case "ptab":
			return createVisibleText("\t");
		case "noBreakHyphen":
			return createVisibleText("\u2011");
		case "sym":
			return createVisibleText(readSymbol(element));
		case "br":
		case "cr":
			return [getAttribute(element, "type") === "page" ? PAGE_BREAK : { type: "hardBreak" }];
		case "ruby":
			return readRuby(element, marks, context);
		case "footnoteReference":
			return readNote("footnote", getAttribute(element, "id"));
		case "endnoteReference":
			return readNote("endnote", getAttribute(element, "id"));
		case "fldChar":
			return createVisibleText(fields.readDelimiter(element));
		case "instrText":
			fields.appendInstruction(element.textContent);
			return [];
		case "fldSimple":
			fields.reportField(getAttribute(element, "instr") ?? "", element.textContent !== "");
			return readChildren(element, marks, context);
		case "hyperlink":
			if (element.getAttributeNames().some((name) => name.endsWith(":id")))
				addNotice(noticeCounts, "linkUrl");
			return readChildren(element, marks, context);
		case "oMath":
			addNotice(noticeCounts, "equation");
			return createVisibleText(EQUATION_PLACEHOLDER);
		case "object":
		case "subDoc":
			addNotice(noticeCounts, "embeddedFile");
			return [];
		case "drawing":
		case "pict":
			collectTextBoxes(element, context);
			return [];
		default:
			return readChildren(element, marks, context);
	}
}

function readRun(run: Element, context: InlineContext): NodeJson[] {
	const { story, paragraphStyle, inheritsMarks } = context;
	const ownProperties = getChild(run, "rPr");
	const style = story.getStyle(getAttribute(getChild(ownProperties, "rStyle")));
	// A link loses its URL, so it must not look like one.
	const isLink = style.names.some((name) => /hyperlink|internet link/.test(name));
	const runProperties = isLink ? [ownProperties] : [ownProperties, ...style.runProperties];
	const allProperties = [...runProperties, ...paragraphStyle.runProperties];
	if (!isEnabled(findProperty(allProperties, "vanish"))) {
		const fontName = getAttribute(findProperty(allProperties, "rFonts"), "ascii");
		const marks = getMarkNames(inheritsMarks ? allProperties : runProperties);
		return readChildren(run, marks, { ...context, fontName });
	}

	// A body cannot hide text, so an export would reveal it. The run may still delimit a field.
	const textBoxes: Element[] = [];
	const inlines = readChildren(run, [], { ...context, textBoxes });
	if (inlines.length + textBoxes.length > 0) addNotice(story.noticeCounts, "hiddenText");
	return [];
}

/** Word stores a phonetic guide before its base text, which plain text writes first. */
function readRuby(ruby: Element, marks: MarkName[], context: InlineContext): NodeJson[] {
	const readPart = (name: string): NodeJson[] =>
		getChildren(ruby, name).flatMap((part) => readChildren(part, marks, context));
	return [...readPart("rubyBase"), ...createText("("), ...readPart("rt"), ...createText(")")];
}

function collectTextBoxes(drawing: Element, { story, textBoxes }: InlineContext): void {
	const parts = findElements(drawing, ["txbxContent", "blip", "imagedata"]);
	const contents = parts.filter(({ localName }) => localName === "txbxContent");
	textBoxes.push(...contents);
	// A chart or a shape has neither a picture nor a text box.
	addNotice(story.noticeCounts, "image", parts.length === 0 ? 1 : parts.length - contents.length);
}
