import {
	isBoxHidden,
	isTextHidden,
	isTransparent,
	type Style,
} from "@/src/screening/inbound/hidden-style";
import { measureText, NAVIGATION_SELECTOR } from "./boilerplate";
import { collectDeclaredStyles } from "./declared-styles";
import { listParagraphs } from "./paragraphs";

/** Shorter hidden texts are labels such as "Close" or "Skip to content". */
const MIN_REPORTED_LENGTH = 20;

function inheritStyle(parent: Style, own: Style): Style {
	const style = { ...parent };
	for (const name of ["visibility", "font-size", "color", "background-clip"]) {
		const value = own[name];
		if (value !== undefined && value !== "inherit") style[name] = value;
	}
	const background = own["background-color"] ?? "initial";
	if (!/^(?:initial|inherit|unset)$/.test(background) && !isTransparent(background))
		style["background-color"] = background;
	if (own["background-image"]?.includes("(")) style["background-color"] = "";
	return style;
}

/** Whether a browser shows the content of `element` although its style hides it. */
function isVisibleDespiteStyle(element: Element, pageLength: number): boolean {
	// MathML is hidden beside a picture of the same formula.
	if (element.childNodes.length === 1 && element.firstElementChild?.matches("math")) return true;
	// Many sites hide the whole page until a script has run.
	if (element.matches("html, body")) return true;
	const isPageWrapper =
		element.matches("main, article") || element.querySelector("h1, main, article");
	return Boolean(isPageWrapper) && measureText(element) > pageLength / 2;
}

function findHiddenNodes(
	page: Document,
	styles: ReadonlyMap<Element, Style>,
	pageBackground: string,
): ChildNode[] {
	const pageLength = measureText(page.body);

	function visitElement(element: Element, parentStyle: Style): ChildNode[] {
		if (element.matches("head, script, style, noscript, svg")) return [];
		const ownStyle = styles.get(element) ?? {};
		let style = inheritStyle(parentStyle, ownStyle);
		if (isBoxHidden(ownStyle) || ownStyle.visibility === "hidden") {
			if (isVisibleDespiteStyle(element, pageLength)) style = { ...style, visibility: "visible" };
			else if (isBoxHidden(ownStyle)) return [element];
		}
		const isOwnTextHidden = isTextHidden(style);
		const children = [...element.childNodes];
		const hiddenNodes = children.flatMap((child) => {
			if (child instanceof Element) return visitElement(child, style);
			return isOwnTextHidden ? [child] : [];
		});
		const isAllHidden = children.every((child, index) => child === hiddenNodes[index]);
		return isOwnTextHidden && isAllHidden && !element.matches("html, body")
			? [element]
			: hiddenNodes;
	}

	return visitElement(page.documentElement, { "background-color": pageBackground });
}

/** A page that would be largely white on white gets its background from a linked style sheet. */
function selectHiddenNodes(page: Document): ChildNode[] {
	const styles = collectDeclaredStyles(page);
	const nodesOnWhite = findHiddenNodes(page, styles, "white");
	if (!page.querySelector("link[rel~=stylesheet], body[background]")) return nodesOnWhite;
	const nodesOnAnyColor = findHiddenNodes(page, styles, "");
	const whiteLength = measureNodes(nodesOnWhite) - measureNodes(nodesOnAnyColor);
	return whiteLength > measureText(page.body) / 3 ? nodesOnAnyColor : nodesOnWhite;
}

function measureNodes(nodes: readonly Node[]): number {
	return nodes.reduce((length, node) => length + (node.textContent?.trim().length ?? 0), 0);
}

/** Removes what a reader of `page` would not see. Returns its text, without menus and labels. */
export function extractHiddenTexts(page: Document): string[] {
	const texts = new Set<string>();
	for (const node of selectHiddenNodes(page)) {
		const element = node instanceof Element ? node : node.parentElement;
		const text = element?.closest(NAVIGATION_SELECTOR) ? "" : listParagraphs(node).join(" ");
		if (text.length >= MIN_REPORTED_LENGTH) texts.add(text);
		node.remove();
	}
	// Readability would drop what remains only because `isVisibleDespiteStyle`.
	for (const element of page.querySelectorAll("[hidden], [style]")) {
		element.removeAttribute("hidden");
		element.removeAttribute("style");
	}
	return [...texts];
}
