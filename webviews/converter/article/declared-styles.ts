import { isBoxHidden, isTextHidden, type Style } from "@/src/screening/inbound/hidden-style";

const IMPORTANT_SPECIFICITY = 1_000_000;

interface StyleRule {
	readonly selector: string;
	readonly style: Style;
	readonly specificity: number;
}

function readDeclarations(declarations: CSSStyleDeclaration): Style {
	return Object.fromEntries(
		[...declarations].map((name) => [name, declarations.getPropertyValue(name).toLowerCase()]),
	);
}

function estimateSpecificity(selector: string): number {
	const countMatches = (pattern: RegExp): number => selector.match(pattern)?.length ?? 0;
	return 10_000 * countMatches(/#/g) + 100 * countMatches(/[.[:]/g) + countMatches(/(?:^| )\w/g);
}

/** A rule for some screen sizes can reveal an element but not hide it, since other sizes show it. */
function listRules(rules: CSSRuleList, media: string): StyleRule[] {
	if (media === "print") return [];
	const isConditional = !/^(?:|all|screen)$/.test(media);
	return [...rules].flatMap((rule) => {
		if (rule instanceof CSSMediaRule) return listRules(rule.cssRules, rule.media.mediaText);
		if (!(rule instanceof CSSStyleRule)) return [];
		const style = readDeclarations(rule.style);
		if (isConditional && (isBoxHidden(style) || isTextHidden(style) || /color-scheme/.test(media)))
			return [];
		const isImportant = ["display", "visibility"].some((name) =>
			rule.style.getPropertyPriority(name),
		);
		const baseSpecificity = isImportant ? IMPORTANT_SPECIFICITY : 0;
		return rule.selectorText.split(/,(?![^(]*\))/).map((selector) => ({
			selector,
			style,
			specificity: baseSpecificity + estimateSpecificity(selector),
		}));
	});
}

function selectElements(page: Document, selector: string): Iterable<Element> {
	try {
		return page.querySelectorAll(selector);
	} catch {
		// A style sheet accepts selectors, such as those with a namespace, that a query rejects.
		return [];
	}
}

/**
 * Applies the page's own `<style>` elements and attributes. An inert document has no computed
 * styles, and linked style sheets are never fetched.
 */
export function collectDeclaredStyles(page: Document): ReadonlyMap<Element, Style> {
	const styles = new Map<Element, Style>();
	function applyStyle(element: Element, style: Style): void {
		styles.set(element, { ...styles.get(element), ...style });
	}

	for (const element of page.querySelectorAll<HTMLElement>("font[color], [bgcolor]")) {
		element.style.color ||= element.getAttribute("color") ?? "";
		element.style.backgroundColor ||= element.getAttribute("bgcolor") ?? "";
	}

	const rules = [...page.querySelectorAll("style")].flatMap((element) => {
		if (element.closest("noscript")) return [];
		const sheet = new CSSStyleSheet();
		sheet.replaceSync(element.textContent);
		return listRules(sheet.cssRules, element.media);
	});
	for (const { selector, style } of rules.sort(
		(left, right) => left.specificity - right.specificity,
	)) {
		for (const element of selectElements(page, selector)) applyStyle(element, style);
	}

	for (const element of page.querySelectorAll<HTMLElement>("[style]:not(math, math *)"))
		applyStyle(element, readDeclarations(element.style));
	for (const element of page.querySelectorAll("[hidden]:not([hidden=until-found])"))
		applyStyle(element, { display: "none" });
	return styles;
}
