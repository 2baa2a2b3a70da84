import { type Coroutine, isYieldPoint, runCoroutine, visitItems } from "./coroutine";
import {
	alignTokensAsCoroutine,
	coalesceHunks,
	type Hunk,
	isChanged,
	joinHunks,
} from "./token-alignment";
import { countTextWords } from "./word-count";

export interface DiffSegment {
	readonly kind: "equal" | "inserted" | "deleted";
	readonly text: string;
}

/** Thai, Lao, Burmese, Khmer, kana and Han have no spaces, so they are compared by character. */
const UNSPACED =
	"\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff\\u{20000}-\\u{3ffff}";
const LETTERS = `[^\\s\\p{P}\\p{S}${UNSPACED}]+`;
const WORD = `${LETTERS}(?:['’.,]${LETTERS})*`;
/** A flag, or a code point with its combining marks, skin tones and joined emoji. */
const GRAPHEME = "[\\u{1f1e6}-\\u{1f1ff}]{2}|[^](?:[\\p{M}\\u{1f3fb}-\\u{1f3ff}]|\\u200d\\p{S})*";

/** Longer passages that share no sentence count as rewritten, and are not compared by word. */
const MAX_WORD_DIFF_LENGTH = 150_000;

interface Granularity {
	/** Its matches cover all of a text. */
	readonly pattern: RegExp;
	readonly maxLength?: number;
}

/** Lines, sentences, words with their spaces, then bare words. */
const GRANULARITIES: Granularity[] = [
	{ pattern: /[^\n]+\n*|\n+/g },
	{ pattern: /[^\n]+?(?:[.!?] |[。！？]|(?=\n)|$)|\n+/g },
	{ pattern: new RegExp(`(?:${WORD}|${GRAPHEME}) *`, "gu"), maxLength: MAX_WORD_DIFF_LENGTH },
	{ pattern: new RegExp(`${WORD}|${GRAPHEME}`, "gu"), maxLength: MAX_WORD_DIFF_LENGTH },
];

/** More shared words than this are a kept phrase, not a coincidence. */
const MAX_INCIDENTAL_WORD_COUNT = 3;

/**
 * A word diff in O(n log n) time. The segments that are not inserted join to `before`, and those
 * not deleted to `after`. A rewritten phrase is one deletion followed by one insertion.
 */
export function diffText(before: string, after: string): DiffSegment[] {
	return runCoroutine(diffTextAsCoroutine(before, after));
}

export function* diffTextAsCoroutine(
	before: string,
	after: string,
	onProgress?: (fraction: number) => void,
): Coroutine<DiffSegment[]> {
	let hunks: Hunk[] = [{ before, after }];
	for (const [passIndex, granularity] of GRANULARITIES.entries()) {
		const refinedHunks: Hunk[] = [];
		for (const [hunkIndex, hunk] of hunks.entries()) {
			for (const part of yield* refineHunk(hunk, granularity)) refinedHunks.push(part);
			onProgress?.((passIndex + (hunkIndex + 1) / hunks.length) / GRANULARITIES.length);
			yield;
		}
		hunks = yield* coalesceHunks(refinedHunks);
	}
	const segments: DiffSegment[] = [];
	hunks = yield* mergeIncidentalMatches(hunks);
	yield* visitItems(hunks, (hunk) => segments.push(...toSegments(hunk)));
	return segments;
}

function* refineHunk(
	hunk: Hunk,
	{ pattern, maxLength = Infinity }: Granularity,
): Coroutine<Hunk[]> {
	const shorterLength = Math.min(hunk.before.length, hunk.after.length);
	if (shorterLength === 0 || shorterLength > maxLength || !isChanged(hunk)) return [hunk];
	const beforeTokens = yield* splitIntoTokens(hunk.before, pattern);
	const afterTokens = yield* splitIntoTokens(hunk.after, pattern);
	return yield* alignTokensAsCoroutine(beforeTokens, afterTokens);
}

function* splitIntoTokens(text: string, pattern: RegExp): Coroutine<string[]> {
	const tokens: string[] = [];
	for (let start = 0; start < text.length;) {
		// Another diff can use `pattern` while this one is paused.
		pattern.lastIndex = start;
		const end = pattern.test(text) ? pattern.lastIndex : text.length;
		tokens.push(text.slice(start, end));
		start = end;
		if (isYieldPoint(tokens.length)) yield;
	}
	return tokens;
}

function* mergeIncidentalMatches(hunks: Hunk[]): Coroutine<Hunk[]> {
	const merged: Hunk[] = [];
	yield* visitItems(hunks, (nextHunk) => {
		let hunk = nextHunk;
		while (isChanged(hunk)) {
			const [previous, match] = merged.slice(-2);
			if (!previous || !match || !isIncidentalMatch(previous, match.before, hunk)) break;
			merged.length -= 2;
			hunk = joinHunks(joinHunks(previous, match), hunk);
		}
		merged.push(hunk);
	});
	return merged;
}

/** True if `text` is a space or a few words within a line, between two longer rewritten parts. */
function isIncidentalMatch(previous: Hunk, text: string, next: Hunk): boolean {
	const isRewrite = (previous.before || next.before) && (previous.after || next.after);
	if (!isRewrite || text.includes("\n")) return false;
	return (
		text.trim().length <= Math.min(measureHunk(previous), measureHunk(next)) &&
		countTextWords(text) <= MAX_INCIDENTAL_WORD_COUNT
	);
}

function measureHunk({ before, after }: Hunk): number {
	return Math.max(before.length, after.length);
}

function toSegments(hunk: Hunk): DiffSegment[] {
	if (!isChanged(hunk)) return [{ kind: "equal", text: hunk.before }];
	const segments: DiffSegment[] = [
		{ kind: "deleted", text: hunk.before },
		{ kind: "inserted", text: hunk.after },
	];
	return segments.filter(({ text }) => text);
}
