import { findSentenceRanges } from "@/src/documents/sentences";
import type { TextMatch } from "@/src/documents/text-search";
import type { ReaderHighlights, SegmentOutline } from "@/src/research/reader-protocol";
import { createParagraphs } from "./paragraphs";

/** The number of characters that fill a height of 1rem on a phone. */
const CHARACTERS_PER_REM = 22;

/** One page or transcript part. Until its text arrives, it is a blank area of estimated height. */
export class SegmentView {
	readonly element = document.createElement("section");
	private readonly textElement = document.createElement("div");
	private text?: string;
	private renderedHighlights?: ReaderHighlights;

	constructor(readonly outline: SegmentOutline) {
		this.element.style.height = `${2 + (outline.end - outline.start) / CHARACTERS_PER_REM}rem`;
	}

	hasText(): boolean {
		return this.text !== undefined;
	}

	setText(text: string, highlights: ReaderHighlights): void {
		if (this.hasText()) return;
		const { top, bottom } = this.element.getBoundingClientRect();
		this.text = text;
		if (this.outline.heading)
			this.element.appendChild(document.createElement("h2")).textContent = this.outline.heading;
		this.textElement.classList.toggle("blank", text.trim() === "");
		this.element.append(this.textElement);
		this.element.style.height = "";
		this.renderText(highlights);
		// A change of height above the viewport must not move what the user is reading.
		if (top < 0) window.scrollBy(0, this.element.getBoundingClientRect().bottom - bottom);
	}

	/** Does nothing for the same `highlights`, because new elements would lose the selection. */
	renderText(highlights: ReaderHighlights): void {
		if (this.text === undefined || highlights === this.renderedHighlights) return;
		this.renderedHighlights = highlights;
		this.textElement.replaceChildren(createParagraphs(this.text, this.outline.start, highlights));
	}

	/** Converts a DOM position to the nearest offset of the source that is in this segment. */
	getOffset(node: Node, nodeOffset: number): number {
		const range = document.createRange();
		range.selectNodeContents(this.hasText() ? this.textElement : this.element);
		if (range.comparePoint(node, nodeOffset) > 0) return this.outline.end;
		range.setEnd(node, nodeOffset);
		return this.outline.start + range.toString().length;
	}

	findSentence(offset: number): TextMatch | undefined {
		const segmentStart = this.outline.start;
		return findSentenceRanges(this.text ?? "")
			.map(({ start, end }) => ({ start: segmentStart + start, end: segmentStart + end }))
			.find(({ start, end }) => start <= offset && offset <= end);
	}
}
