import type { TextMatch } from "@/src/documents/text-search";

/** Returns the range of each match of the global `pattern`. */
export function findRanges(text: string, pattern: RegExp): TextMatch[] {
	return [...text.matchAll(pattern)].map(({ 0: match, index }) => ({
		start: index,
		end: index + match.length,
	}));
}
