import { type ListMarker, parseListMarker } from "./list-marker";

const LEVEL_PATTERN = /mso-list:\s*l\d+\s+level(\d+)/i;
const MARKER_SELECTOR = "span[style*='mso-list'][style*='ignore' i]";

interface OpenList {
	readonly element: Element;
	readonly level: number;
	readonly firstMarker: ListMarker;
}

/**
 * Word writes a list as sibling paragraphs that hold their level in a style and their marker as
 * text. Headings, and paragraphs whose numbering a list cannot show, keep the marker as text.
 */
export function convertWordLists(content: DocumentFragment): void {
	/** The lists that the next paragraph can continue, outermost first. */
	let openLists: OpenList[] = [];
	for (const block of content.querySelectorAll("[style*='mso-list']")) {
		const level = Number(LEVEL_PATTERN.exec(block.getAttribute("style") ?? "")?.[1]);
		const markerElement = block.querySelector(MARKER_SELECTOR);
		if (!level || !markerElement) continue;

		const markerText = markerElement.textContent.trim();
		const markers = block.tagName === "P" ? parseListMarker(markerText) : [];
		const [preferredMarker] = markers;
		if (!preferredMarker) {
			markerElement.replaceWith(`${markerText} `);
			continue;
		}
		markerElement.remove();

		if (block.previousElementSibling !== openLists[0]?.element) openLists = [];
		const parentLists = openLists.filter((list) => list.level < level);
		const list =
			openLists.find((list) => list.level === level && isNextItem(list, markers)) ??
			startList(block, level, preferredMarker, parentLists.at(-1));
		list.element.appendChild(block.ownerDocument.createElement("li")).append(block);
		openLists = [...parentLists, list];
	}
}

function isNextItem({ element, firstMarker }: OpenList, markers: ListMarker[]): boolean {
	const nextValue = firstMarker.value + element.childElementCount;
	return markers.some(
		({ type, value }) => type === firstMarker.type && (type === "bullet" || value === nextValue),
	);
}

function startList(
	block: Element,
	level: number,
	firstMarker: ListMarker,
	parentList: OpenList | undefined,
): OpenList {
	const { type, value } = firstMarker;
	const element = block.ownerDocument.createElement(type === "bullet" ? "ul" : "ol");
	if (type !== "bullet") element.setAttribute("start", String(value));
	if (type !== "bullet" && type !== "1") element.setAttribute("type", type);
	if (parentList) parentList.element.lastElementChild?.append(element);
	else block.before(element);
	return { element, level, firstMarker };
}
