import { AppError } from "@/src/services/app-error";

const MAX_QUERY_LENGTH = 500;

/**
 * Removes what a review could not show, and SearXNG's operator prefixes: "!!" redirects to another
 * site, and "!", "?", ":" and "<" select engines, a language or a timeout. It keeps the spacing of
 * ordinary text, so it can run on every keystroke.
 */
export function normalizeSearchQuery(text: string): string {
	return (
		text
			// U+200C and U+200D are part of the spelling in Persian and Indic scripts.
			.replace(/(?!\u200c|\u200d)[\p{Cf}\p{Cs}]/gu, "")
			.replace(/[\s\p{Cc}\ufffc]/gu, " ")
			.replace(/(^| )[!?:]+/g, "$1")
			.replace(/(^| )<(?=\p{N})/gu, "$1< ")
	);
}

export function findQueryError(query: string): AppError | undefined {
	const { length } = query.trim();
	if (length === 0) return new AppError("searchQueryEmpty", "query is empty");
	if (length <= MAX_QUERY_LENGTH) return undefined;
	return new AppError("searchQueryTooLong", `query has ${length} characters`, {
		maxLength: MAX_QUERY_LENGTH,
	});
}
