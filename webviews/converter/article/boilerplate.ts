export const NAVIGATION_SELECTOR =
	"nav, dialog, button, select, [role=navigation], [role=menu], [role=dialog], [role=search]";

const BOILERPLATE_NAME_PATTERN =
	/(?:^|[\s_-])(?:caption|(?:photo|image)[_-]?credits?|newsletter|cookies?|consent|breadcrumbs?|share|sharing|related|promo|advert|advertisement|author[_-]?(?:bio|box)|edit[_-]?section|no[_-]?print|nocontent)(?:$|[\s_-])/i;
/** A longer element may be the article, whose class can name a feature: "has-share-bar". */
const MAX_BOILERPLATE_LENGTH = 600;

/** A numbered caption, a table or a quotation is part of the article, unlike a photo's caption. */
function isArticleContent(element: Element): boolean {
	return (
		/^\s*(?:fig(?:ure|\.)?|table)\s*\d/i.test(element.textContent) ||
		element.querySelector("blockquote, table") !== null
	);
}

/** Removes the boilerplate that Readability keeps when it is inside the article's container. */
export function removeBoilerplate(page: Document): void {
	const maxLength = Math.min(MAX_BOILERPLATE_LENGTH, measureText(page.body) / 4);
	for (const element of page.body.querySelectorAll("*")) {
		const names = `${element.getAttribute("class")} ${element.getAttribute("id")}`;
		const hasBoilerplateName =
			BOILERPLATE_NAME_PATTERN.test(names) && !element.matches("p *, h2, h3");
		if (!hasBoilerplateName && !element.matches("nav, dialog, figcaption")) continue;
		if (measureText(element) < maxLength && !isArticleContent(element)) element.remove();
	}
}

/** Counts the characters under `root`, without white space, scripts and style sheets. */
export function measureText(root: Element): number {
	const walker = root.ownerDocument.createTreeWalker(root, NodeFilter.SHOW_TEXT);
	let length = 0;
	for (let node = walker.nextNode(); node; node = walker.nextNode()) {
		if (!node.parentElement?.matches("script, style"))
			length += (node.nodeValue ?? "").replace(/\s+/g, "").length;
	}
	return length;
}
