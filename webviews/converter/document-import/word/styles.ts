import type { MarkName } from "@/src/documents/schema/footnote";
import { findProperty, getAttribute, getChild, getInteger, indexChildren, isEnabled } from "./xml";

const MAX_HEADING_LEVEL = 6;
const BODY_TEXT_OUTLINE_LEVEL = 9;

/** A style and those that it is based on. Each array starts with the most specific. */
export interface Style {
	readonly ids: (string | undefined)[];
	/** In lower case. Word stores a built-in style's name in English, and localizes only its id. */
	readonly names: string[];
	readonly paragraphProperties: Element[];
	readonly runProperties: Element[];
}

export type GetStyle = (styleId: string | undefined) => Style;

export function readStyles(stylesRoot: Element | undefined): GetStyle {
	const elements = indexChildren(stylesRoot, "style", "styleId");
	const styles = new Map<string | undefined, Style>();

	function resolveStyle(styleId: string | undefined): Style {
		const chain: Element[] = [];
		let element = elements.get(styleId);
		while (element && !chain.includes(element)) {
			chain.push(element);
			element = elements.get(getAttribute(getChild(element, "basedOn")));
		}
		return {
			ids: chain.map((style) => getAttribute(style, "styleId")),
			names: chain.map((style) => getAttribute(getChild(style, "name"))?.toLowerCase() ?? ""),
			paragraphProperties: chain.flatMap((style) => getChild(style, "pPr") ?? []),
			runProperties: chain.flatMap((style) => getChild(style, "rPr") ?? []),
		};
	}

	return (styleId) => {
		const style = styles.get(styleId) ?? resolveStyle(styleId);
		styles.set(styleId, style);
		return style;
	};
}

export function getHeadingLevel(properties: Element | undefined, style: Style): number | undefined {
	const outlineLevel =
		getInteger(getChild(properties, "outlineLvl")) ??
		getBuiltInOutlineLevel(style.names[0] ?? "") ??
		getInteger(findProperty(style.paragraphProperties, "outlineLvl")) ??
		BODY_TEXT_OUTLINE_LEVEL;
	if (outlineLevel < 0 || outlineLevel >= BODY_TEXT_OUTLINE_LEVEL) return undefined;
	return Math.min(outlineLevel + 1, MAX_HEADING_LEVEL);
}

export function isQuotationStyle({ names }: Style): boolean {
	return names.some((name) => /quot|block ?text/.test(name));
}

/** `runProperties` starts with the most specific. */
export function getMarkNames(runProperties: (Element | undefined)[]): MarkName[] {
	const hasProperty = (name: string): boolean => isEnabled(findProperty(runProperties, name));
	const isComplexScript = hasProperty("rtl") || hasProperty("cs");
	const alignment = getAttribute(findProperty(runProperties, "vertAlign"));
	const markNames: MarkName[] = [];
	if (hasProperty(isComplexScript ? "bCs" : "b")) markNames.push("bold");
	if (hasProperty(isComplexScript ? "iCs" : "i")) markNames.push("italic");
	if (hasProperty("u")) markNames.push("underline");
	if (hasProperty("strike") || hasProperty("dstrike")) markNames.push("strike");
	if (alignment === "superscript" || alignment === "subscript") markNames.push(alignment);
	return markNames;
}

function getBuiltInOutlineLevel(styleName: string): number | undefined {
	if (styleName === "title") return 0;
	const headingLevel = /^heading ([1-9])$/.exec(styleName)?.[1];
	return headingLevel ? Number(headingLevel) - 1 : undefined;
}
