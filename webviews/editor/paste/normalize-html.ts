import { postPageMessage } from "../post-page-message";
import { convertFootnotes } from "./footnotes";
import { removeWordAnnotations } from "./word-annotations";
import { convertWordLists } from "./word-lists";

/** ProseMirror reads these blocks as inline, which would join the words on either side. */
const UNKNOWN_BLOCK_SELECTOR = "caption, center, details, dt, legend, main, nav, option, summary";

/** These refer to resources, and any text inside them was not shown on the copied page. */
const RESOURCE_SELECTOR = "audio, base, iframe, img, link, script, video, xml";

/** Rewrites the clipboard HTML of word processors and web pages into what the schema parses. */
export function normalizePastedHtml(html: string): string {
	// A template's content is inert: it runs no script and loads no resource.
	const template = document.createElement("template");
	template.innerHTML = html;
	const { content } = template;

	if (content.querySelector("img")) postPageMessage({ type: "imagesOmitted" });
	for (const element of content.querySelectorAll(RESOURCE_SELECTOR)) element.remove();
	for (const caption of content.querySelectorAll("caption"))
		caption.closest("table")?.before(caption);
	for (const element of content.querySelectorAll(UNKNOWN_BLOCK_SELECTOR))
		renameElement(element, "div");
	// Google Docs writes an empty paragraph as a line break between blocks.
	for (const lineBreak of content.querySelectorAll("[id^=docs-internal-guid] > br"))
		renameElement(lineBreak, "p");
	removeWordAnnotations(content);
	convertFootnotes(content);
	convertWordLists(content);
	return template.innerHTML;
}

function renameElement(element: Element, tagName: string): void {
	const replacement = element.ownerDocument.createElement(tagName);
	replacement.append(...element.childNodes);
	element.replaceWith(replacement);
}
