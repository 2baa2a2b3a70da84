import type { Segment } from "@/src/ai/retrieval/source-segments";
import { parseSeconds } from "@/src/documents/timestamps";
import type { SourceLocation } from "./check";

export const PAGE_PATTERN = /\b(?:pp?\.? ?|pages? )(\d+)(?: ?[-–] ?(\d+))?/gi;
/** A segment's timestamp is its start, and a citation can give any time within it. */
const MAX_SEGMENT_SECONDS = 60;

/** Returns the start of the segment that has `citedLocator`, or of the first that agrees with it. */
export function findSegmentStart(
	segments: readonly Segment[],
	citedLocator: string,
): SourceLocation["match"] {
	const exactIndex = segments.findIndex(({ locator }) => locator === citedLocator);
	const segmentIndex =
		exactIndex >= 0
			? exactIndex
			: segments.findIndex(({ locator }) => !isLocatorConflict(citedLocator, locator));
	return segmentIndex < 0 ? undefined : { segmentIndex, offset: 0, length: 0 };
}

/** True only if both locators are pages, or both are timestamps, and they disagree. */
export function isLocatorConflict(citedLocator: string, actualLocator: string): boolean {
	const citedRanges = parsePageRanges(citedLocator);
	const [actualRange] = parsePageRanges(actualLocator);
	if (actualRange && citedRanges.length > 0)
		return citedRanges.every(
			({ first, last }) => actualRange.first < first || actualRange.first > last,
		);
	const citedSeconds = parseSeconds(citedLocator);
	const startSeconds = parseSeconds(actualLocator);
	if (citedSeconds === undefined || startSeconds === undefined) return false;
	return citedSeconds < startSeconds || citedSeconds > startSeconds + MAX_SEGMENT_SECONDS;
}

function parsePageRanges(locator: string): { first: number; last: number }[] {
	return [...locator.matchAll(PAGE_PATTERN)].map(([, first = "", last = first]) => ({
		first: Number(first),
		// "pp. 114-16" ends on page 116.
		last: Number(first.slice(0, -last.length) + last),
	}));
}
