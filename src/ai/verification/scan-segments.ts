import type { Segment } from "@/src/ai/retrieval/source-segments";
import type { YieldIfDue } from "@/src/services/time-slicing";
import type { Check, SourceLocation } from "./check";
import { createMatcher } from "./matchers";
import { TextWindow } from "./text-window";

/** One window is matched without yielding, so this bounds how long the UI waits. */
const WINDOW_LENGTH = 12_000;
/** Keeps a value at the edge of a window whole, with its context. */
const WINDOW_MARGIN = 400;
const MAX_CHARACTERS_PER_WORD = 10;

export interface Occurrence {
	readonly match: NonNullable<SourceLocation["match"]>;
	/** Those of every segment that the match touches. */
	readonly locators: readonly string[];
	readonly score: number;
}

type SegmentScanner = (segments: readonly Segment[]) => Promise<Map<Check, Occurrence[]>>;

/** Returns a function that finds the best occurrence of each check in each segment of a source. */
export function createSegmentScanner(
	checks: readonly Check[],
	yieldIfDue: YieldIfDue,
): SegmentScanner {
	const matchers = checks.map((check) => ({ check, findMatches: createMatcher(check) }));
	const overlapLength = checks.reduce(
		(length, check) => Math.max(length, getMaxSpan(check)),
		WINDOW_MARGIN,
	);

	return async (segments) => {
		// The segments are joined because a quotation can run over a page break.
		const text = segments.map((segment) => segment.text).join("\n");
		const locateMatch = createMatchLocator(segments);
		const occurrencesByCheck = new Map<Check, Map<number, Occurrence>>();
		for (let offset = 0; offset < text.length; offset += WINDOW_LENGTH) {
			const windowStart = Math.max(0, offset - WINDOW_MARGIN);
			const window = new TextWindow(
				text.slice(windowStart, offset + WINDOW_LENGTH + overlapLength),
			);
			for (const { check, findMatches } of matchers) {
				const matches = findMatches(window);
				for (const { start, end, score } of matches) {
					// A match that starts in a margin belongs to the adjacent window.
					if (windowStart + start < offset || windowStart + start >= offset + WINDOW_LENGTH)
						continue;
					const occurrence = { ...locateMatch(windowStart + start, windowStart + end), score };
					const bySegment = occurrencesByCheck.get(check) ?? new Map<number, Occurrence>();
					if (score > (bySegment.get(occurrence.match.segmentIndex)?.score ?? -1))
						occurrencesByCheck.set(check, bySegment.set(occurrence.match.segmentIndex, occurrence));
				}
				if (matches.length > 0) await yieldIfDue();
			}
			await yieldIfDue();
		}
		return new Map(
			[...occurrencesByCheck].map(([check, bySegment]) => [check, [...bySegment.values()]]),
		);
	};
}

/** Returns an upper bound for the number of source characters that a quotation covers. */
function getMaxSpan({ query }: Check): number {
	if (query.type !== "words") return 0;
	const wordCount = query.pattern.reduce((count, { maxGap = 0 }) => count + 1 + maxGap, 0);
	return wordCount * MAX_CHARACTERS_PER_WORD;
}

function createMatchLocator(
	segments: readonly Segment[],
): (start: number, end: number) => Omit<Occurrence, "score"> {
	let length = 0;
	const ends = segments.map(({ text }) => {
		length += text.length + 1;
		return length;
	});
	return (start, end) => {
		const segmentIndex = ends.findIndex((segmentEnd) => segmentEnd > start);
		const lastIndex = ends.findIndex((segmentEnd) => segmentEnd > end);
		const endInSegment = Math.min(end, (ends[segmentIndex] ?? 0) - 1);
		return {
			match: {
				segmentIndex,
				offset: start - (ends[segmentIndex - 1] ?? 0),
				length: endInSegment - start,
			},
			locators: segments.slice(segmentIndex, lastIndex + 1).map(({ locator }) => locator),
		};
	};
}
