import { findSegmentStart } from "@/src/ai/verification/locators";
import { findMatches, type TextMatch } from "@/src/documents/text-search";
import type { YieldIfDue } from "@/src/services/time-slicing";
import type { ContentTypes } from "@/src/stores/tables";
import { joinLocators } from "./locators";

/** A space, because a sentence often continues on the next page. */
const SEGMENT_SEPARATOR = " ";

/** A range in UTF-16 units that starts in one segment, and can continue into later ones. */
export interface SegmentRange {
	readonly segmentIndex: number;
	readonly offset: number;
	readonly length: number;
}

export interface Quotation {
	/** Verbatim text of the source. */
	readonly quote: string;
	readonly locator: string;
}

interface Segment extends TextMatch {
	readonly locator: string;
	readonly text: string;
	readonly isAfterGap?: boolean;
}

/** A source's segments as one text, so that a range can span pages. */
export class SourceText {
	readonly segments: Segment[] = [];
	readonly text: string;
	readonly hiddenTexts: readonly string[] | undefined;

	constructor({ segments, hiddenTexts }: ContentTypes["sources"]) {
		let start = 0;
		for (const segment of segments) {
			const end = start + segment.text.length;
			this.segments.push({ ...segment, start, end });
			start = end + SEGMENT_SEPARATOR.length;
		}
		this.text = segments.map(({ text }) => text).join(SEGMENT_SEPARATOR);
		this.hiddenTexts = hiddenTexts;
	}

	/** Returns `undefined` if there is no such segment. */
	toTextRange({ segmentIndex, offset, length }: SegmentRange): TextMatch | undefined {
		const segment = this.segments[segmentIndex];
		if (!segment) return undefined;
		const start = Math.min(segment.start + offset, segment.end);
		return { start, end: Math.min(start + length, this.text.length) };
	}

	toSegmentRange({ start, end }: TextMatch): SegmentRange {
		const segmentIndex = this.findSegmentIndex(start);
		const offset = start - (this.segments[segmentIndex]?.start ?? 0);
		return { segmentIndex, offset, length: end - start };
	}

	/** Ignores white space at both ends of the range, and returns `undefined` if nothing else is in it. */
	getQuotation({ start, end }: TextMatch): Quotation | undefined {
		const quote = this.text.slice(start, end).trim();
		if (quote === "") return undefined;
		const quoteStart = this.text.indexOf(quote, start);
		const lastOffset = quoteStart + quote.length - 1;
		return {
			quote,
			locator: joinLocators(this.getLocator(quoteStart), this.getLocator(lastOffset)),
		};
	}

	/** Prefers the first occurrence from `locator` on. If there is none, returns where `locator` starts. */
	findQuotation({ quote, locator }: Quotation): TextMatch | undefined {
		const segment = this.segments[findSegmentStart(this.segments, locator)?.segmentIndex ?? -1];
		const start = quote === "" ? -1 : this.text.indexOf(quote, segment?.start);
		if (start >= 0) return { start, end: start + quote.length };
		return segment && { start: segment.start, end: segment.start };
	}

	async searchText(query: string, yieldIfDue: YieldIfDue): Promise<TextMatch[]> {
		const matches: TextMatch[] = [];
		for (const segment of this.segments) {
			await yieldIfDue();
			// The overlap finds a phrase that continues in the next segment.
			const text = this.text.slice(segment.start, segment.end + 2 * query.length);
			for (const { start, end } of findMatches(text, query)) {
				if (start < segment.text.length)
					matches.push({ start: segment.start + start, end: segment.start + end });
			}
		}
		return matches;
	}

	private findSegmentIndex(offset: number): number {
		return this.segments.findIndex(({ end }) => offset <= end);
	}

	private getLocator(offset: number): string {
		return this.segments[this.findSegmentIndex(offset)]?.locator ?? "";
	}
}
