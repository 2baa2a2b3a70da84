import { foldText, type TextMatch } from "@/src/documents/text-search";

export interface Word extends TextMatch {
	readonly key: string;
	/** Differs from `key` only for a word broken at a line end, whose hyphen may be its own. */
	readonly hyphenatedKey: string;
}

export interface PatternWord {
	readonly key: string;
	/** The number of source words that may be skipped before this one. */
	readonly maxGap?: number;
	/** True if the source word may have another ending. */
	readonly isPrefix?: boolean;
}

const MAX_ENDING_LENGTH = 3;
/** Omitting more words than this drops a whole clause, so a "not" in it changes nothing else. */
const MAX_PHRASE_GAP = 4;

const UNSPACED = String.raw`\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff`;
const LETTERS = String.raw`(?:[a-zA-Z]+|[^\P{L}${UNSPACED}]|\p{M})`;
const JOINER = String.raw`[-‐‑\u00ad](?:[ \r]*\n\s*)?|['’](?![sS](?!\p{L}))`;
/** "can't", "non-compliant" and "2.5" are one word each, so that no part of them matches alone. */
const WORD_PATTERN = new RegExp(
	String.raw`${LETTERS}(?:(?:${JOINER})?${LETTERS})*|(?:(?<![^\s(])[-−.])?\d+(?:[.,·]\d+)*|[\p{Sc}%<>≤≥¼-¾${UNSPACED}]`,
	"gu",
);

export function splitWords(text: string): Word[] {
	return [...text.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => {
		const key = /^[a-z]+$/.test(word)
			? word
			: foldText(word)
					.replace("−", "-")
					.replace("·", ".")
					.replace(/,(?=\d{3}(?!\d))/g, "");
		return {
			key: key.replace(/-? /g, ""),
			hyphenatedKey: key.replaceAll(" ", ""),
			start: index,
			end: index + word.length,
		};
	});
}

/** Returns only the letters and digits. Any text that holds a phrase holds its compact form. */
export function compactText(text: string): string {
	return foldText(text).replace(/[^a-z\d\p{L}]+/gu, "");
}

export function isNegation({ key }: PatternWord): boolean {
	return /^(?:no|not|never|nor|neither|none|cannot|without)$|n't$/.test(key);
}

/** Returns the range of each occurrence of `pattern` in `words`. */
export function matchWords(words: readonly Word[], pattern: readonly PatternWord[]): TextMatch[] {
	const [first, ...rest] = pattern;
	if (!first) return [];
	const matches: TextMatch[] = [];
	words.forEach((word, startIndex) => {
		if (!isSameWord(word, first)) return;
		let indexes = [startIndex];
		for (const patternWord of rest) {
			indexes = [
				...new Set(indexes.flatMap((index) => findNextIndexes(words, index, patternWord))),
			];
			if (indexes.length === 0) return;
		}
		matches.push({ start: word.start, end: (words[Math.min(...indexes)] ?? word).end });
	});
	return matches;
}

function findNextIndexes(
	words: readonly Word[],
	index: number,
	patternWord: PatternWord,
): number[] {
	const candidates = words.slice(index + 1, index + 2 + (patternWord.maxGap ?? 0));
	return candidates.flatMap((word, gap) => {
		if (!isSameWord(word, patternWord)) return [];
		const omitsNegation = gap <= MAX_PHRASE_GAP && candidates.slice(0, gap).some(isNegation);
		return omitsNegation ? [] : index + 1 + gap;
	});
}

function isSameWord(word: Word, { key, isPrefix }: PatternWord): boolean {
	if (word.key === key || word.hyphenatedKey === key) return true;
	if (!isPrefix || !word.key.startsWith(key)) return false;
	return word.key.length - key.length <= MAX_ENDING_LENGTH && !isNegation(word);
}
