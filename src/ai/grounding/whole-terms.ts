import type { TextMatch } from "@/src/documents/text-search";
import { matchProtectedTerms } from "@/src/screening/outbound/match-protected-terms";
import type { ProtectedTermIndex } from "@/src/screening/outbound/protected-term-index";

/** Longer than any protected term. */
const MARGIN_LENGTH = 500;

/** Widens `range` over any protected term that it cuts, because a part of one no longer matches. */
export function sliceWholeTerms(index: ProtectedTermIndex, text: string, range: TextMatch): string {
	const offset = Math.max(0, range.start - MARGIN_LENGTH);
	const window = text.slice(offset, range.end + MARGIN_LENGTH);
	let start = range.start - offset;
	let end = range.end - offset;
	for (const match of matchProtectedTerms(index, window)) {
		if (match.start < start && start < match.end) start = match.start;
		if (match.start < end && end < match.end) end = match.end;
	}
	return window.slice(start, end);
}
