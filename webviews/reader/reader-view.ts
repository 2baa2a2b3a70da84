import type { TextMatch } from "@/src/documents/text-search";
import type { ReaderHighlights, SegmentOutline } from "@/src/research/reader-protocol";
import { SegmentView } from "./segment-view";

/** Lays out every segment, but requests and renders the text only of those near the viewport. */
export class ReaderView {
	private readonly segments: SegmentView[];
	private readonly nearbySegments = new Set<SegmentView>();
	private highlights: ReaderHighlights = { query: "" };
	/** Holds the highlight to scroll to once its text arrives. */
	private awaitedSegment?: SegmentView;

	constructor(
		container: HTMLElement,
		outlines: SegmentOutline[],
		private readonly requestText: (segmentIndex: number) => void,
	) {
		this.segments = outlines.map((outline) => new SegmentView(outline));
		const observer = new IntersectionObserver((entries) => this.updateNearbySegments(entries), {
			root: document,
			rootMargin: "300% 0px",
		});
		for (const { element } of this.segments) {
			container.append(element);
			observer.observe(element);
		}
	}

	setText(segmentIndex: number, text: string): void {
		const segment = this.segments[segmentIndex];
		segment?.setText(text, this.highlights);
		if (segment === this.awaitedSegment) this.revealHighlight();
	}

	setHighlights(highlights: ReaderHighlights): void {
		const isMatchChanged = highlights.activeMatch?.start !== this.highlights.activeMatch?.start;
		this.highlights = highlights;
		for (const segment of this.nearbySegments) segment.renderText(highlights);
		if (highlights.passage || isMatchChanged) this.revealHighlight();
	}

	toTextRange(range: Range): TextMatch | undefined {
		// "Select all" puts both ends outside every segment.
		const first = this.findSegment(range.startContainer) ?? this.segments[0];
		const last = this.findSegment(range.endContainer) ?? this.segments.at(-1);
		if (!first || !last) return undefined;
		return {
			start: first.getOffset(range.startContainer, range.startOffset),
			end: last.getOffset(range.endContainer, range.endOffset),
		};
	}

	findSentence({ startContainer, startOffset }: Range): TextMatch | undefined {
		const segment = this.findSegment(startContainer);
		return segment?.findSentence(segment.getOffset(startContainer, startOffset));
	}

	private findSegment(node: Node): SegmentView | undefined {
		return this.segments.find(({ element }) => element.contains(node));
	}

	private updateNearbySegments(entries: IntersectionObserverEntry[]): void {
		const isNearbyByElement = new Map(entries.map((entry) => [entry.target, entry.isIntersecting]));
		for (const [index, segment] of this.segments.entries()) {
			const isNearby = isNearbyByElement.get(segment.element);
			if (isNearby === false) this.nearbySegments.delete(segment);
			if (!isNearby) continue;
			this.nearbySegments.add(segment);
			if (segment.hasText()) segment.renderText(this.highlights);
			else this.requestText(index);
		}
	}

	private revealHighlight(): void {
		const { activeMatch, passage } = this.highlights;
		const range = passage ?? activeMatch;
		const segment = range && this.segments.find(({ outline }) => range.start <= outline.end);
		this.awaitedSegment = segment?.hasText() ? undefined : segment;
		if (!segment) return;
		segment.renderText(this.highlights);
		// A match is always scrolled to, because the keyboard covers part of the viewport.
		if (passage && [...document.querySelectorAll(".passage")].some(isInViewport)) return;
		const selector = passage ? ".passage" : ".active-match";
		(segment.element.querySelector(selector) ?? segment.element).scrollIntoView();
	}
}

/** True if at least one whole line of `element` is visible. */
function isInViewport(element: Element): boolean {
	return [...element.getClientRects()].some(
		({ top, bottom }) => top >= 0 && bottom <= window.innerHeight,
	);
}
