import { LETTER_FOLDINGS } from "./words";

/** UTF-16 offsets in the original text, with `end` exclusive. */
export interface TextMatch {
	readonly start: number;
	readonly end: number;
}

export interface Excerpt {
	readonly text: string;
	/** Offsets in the excerpt's `text`. */
	readonly matches: readonly TextMatch[];
}

const EXCERPT_LENGTH_BEFORE_MATCH = 32;
const EXCERPT_LENGTH_AFTER_MATCH = 100;

const NON_ASCII_RUN_PATTERN = /[\u0080-\uffff]+/g;
/** Accents, Hebrew and Arabic vowel points, and invisible characters. Indic vowel signs are kept. */
const IGNORED_CHARACTER_PATTERN = /(?=\p{M})[\u0300-\u06ff]|\p{Cf}/gu;

/** Equivalents that Unicode decomposition does not give. */
const SUBSTITUTIONS: Record<string, string> = {
	...LETTER_FOLDINGS,
	"‘": "'",
	"’": "'",
	"“": '"',
	"”": '"',
	"‐": "-",
	"–": "-",
	"—": "-",
};
const SUBSTITUTION_PATTERN = new RegExp(`[${Object.keys(SUBSTITUTIONS).join("")}]`, "g");

/**
 * Returns the form in which texts are compared: lower case, without accents, with plain quotes and
 * dashes, and with one space for each run of whitespace.
 */
export function foldText(text: string): string {
	return foldCharacters(text).replace(/\s{2,}|[^\S ]/g, " ");
}

/** A blank `query` is contained in every text, so an empty filter keeps every item. */
export function containsQuery(text: string, query: string): boolean {
	return foldText(text).includes(foldText(query).trim());
}

/** Returns ordered matches that do not overlap. `query` is literal text; a blank one has none. */
export function findMatches(text: string, query: string): TextMatch[] {
	const foldedQuery = foldText(query).trim();
	if (foldedQuery === "") return [];
	const pattern = foldedQuery.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&").replaceAll(" ", "\\s+");
	const foldedMatches = [...foldCharacters(text).matchAll(new RegExp(pattern, "g"))];
	if (foldedMatches.length === 0) return [];

	const locateCharacter = createCharacterLocator(text);
	const matches: TextMatch[] = [];
	for (const { index, 0: matchedText } of foldedMatches) {
		const { start } = locateCharacter(index);
		const { end } = locateCharacter(index + matchedText.length - 1);
		// Two matches can fall in one character, as "s" does in "ß".
		if (start >= (matches.at(-1)?.end ?? 0)) matches.push({ start, end });
	}
	return matches;
}

/** Returns one line of `text` around the first of `matches`, or its beginning if there are none. */
export function createExcerpt(text: string, matches: readonly TextMatch[]): Excerpt {
	const { start: matchStart, end: matchEnd } = matches[0] ?? { start: 0, end: 0 };
	let before = text.slice(Math.max(0, matchStart - EXCERPT_LENGTH_BEFORE_MATCH), matchStart);
	let after = text.slice(matchEnd, matchEnd + EXCERPT_LENGTH_AFTER_MATCH);
	const prefix = before.length < matchStart ? "…" : "";
	const suffix = matchEnd + after.length < text.length ? "…" : "";
	// Truncation drops the partial word, or half a surrogate pair in text without spaces.
	if (prefix) before = before.replace(/^\S*\s+|^[\udc00-\udfff]/, "");
	if (suffix) after = after.replace(/\s+\S*$|[\ud800-\udbff]$/, "");

	const start = matchStart - before.length;
	const end = matchEnd + after.length;
	const shift = prefix.length - start;
	return {
		text: prefix + text.slice(start, end).replace(/\s/g, " ") + suffix,
		matches: matches
			.filter((match) => match.end <= end)
			.map((match) => ({ start: match.start + shift, end: match.end + shift })),
	};
}

function foldCharacters(text: string): string {
	return text.toLowerCase().replace(NON_ASCII_RUN_PATTERN, (run) =>
		run
			.normalize("NFKD")
			.toLowerCase()
			.replace(IGNORED_CHARACTER_PATTERN, "")
			.replace(SUBSTITUTION_PATTERN, (character) => SUBSTITUTIONS[character] ?? character),
	);
}

/**
 * Returns a function that maps an offset in `foldCharacters(text)` to the character of `text` that
 * produced it, with its combining marks. Offsets must not decrease from one call to the next.
 */
function createCharacterLocator(text: string): (foldedOffset: number) => TextMatch {
	const clusters = text.matchAll(/[\u0080-\u{10ffff}]\p{M}*|[^\p{M}]\p{M}+/gu);
	let cluster = clusters.next().value;
	let shift = 0;
	return (foldedOffset) => {
		while (cluster && cluster.index <= foldedOffset + shift) {
			const { index: start, 0: clusterText } = cluster;
			const foldedLength = foldCharacters(clusterText).length;
			if (foldedOffset + shift < start + foldedLength)
				return { start, end: start + clusterText.length };
			shift += clusterText.length - foldedLength;
			cluster = clusters.next().value;
		}
		return { start: foldedOffset + shift, end: foldedOffset + shift + 1 };
	};
}
