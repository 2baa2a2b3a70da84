import type { TextMatch } from "./text-search";
import { CITATION_PATTERNS, type TypedCitationKind } from "./typed-citations-patterns";

export interface TypedCitation extends TextMatch {
	readonly kind: TypedCitationKind;
	readonly text: string;
	/** The part of `text` that every style keeps: a report, a title, a URL or the first author. */
	readonly identifier: string;
}

/** Returns the citations written out in `text`, in order and without overlaps. */
export function findTypedCitations(text: string): TypedCitation[] {
	const citations: TypedCitation[] = [];
	let remainingText = text.replace(/[^\S ]/g, " ");
	for (const { kind, prefilter, pattern } of CITATION_PATTERNS) {
		if (!prefilter.test(remainingText)) continue;
		const matches = [...remainingText.matchAll(pattern)].map((match) => ({
			kind,
			text: match[0],
			identifier: match.slice(1).find(Boolean) ?? match[0],
			start: match.index,
			end: match.index + match[0].length,
		}));
		citations.push(...matches);
		remainingText = maskRanges(remainingText, matches);
	}
	return citations.sort((first, second) => first.start - second.start);
}

/** Hides ordered, disjoint `ranges` from later patterns, and keeps every offset. */
export function maskRanges(text: string, ranges: readonly TextMatch[]): string {
	const parts = ranges.map(
		({ start, end }, index) => text.slice(ranges[index - 1]?.end, start) + "|".repeat(end - start),
	);
	return parts.join("") + text.slice(ranges.at(-1)?.end);
}
