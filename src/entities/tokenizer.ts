import { LETTER_FOLDINGS } from "@/src/documents/words";

/** A run of letters, a run of digits, or one character of a script that has no word spacing. */
export interface Token {
	readonly text: string;
	/** `text` without case, accents, ligatures and soft hyphens. */
	readonly key: string;
	readonly start: number;
	readonly end: number;
}

// Hangul is listed because Korean particles attach to a name without a space.
const UNSPACED_SCRIPTS = [
	"Han",
	"Hiragana",
	"Katakana",
	"Hangul",
	"Thai",
	"Lao",
	"Khmer",
	"Myanmar",
]
	.map((script) => `\\p{Script=${script}}`)
	.join("");
// U+02B9 to U+02BF are apostrophes that Unicode classifies as letters.
const SPACED_LETTER = `[^\\P{L}\\u02b9-\\u02bf${UNSPACED_SCRIPTS}]`;
const TOKEN_PATTERN = new RegExp(
	[
		// The group captures a plain ASCII word, which needs no Unicode normalization.
		"([A-Za-z][a-z]*)(?=[ ,.\\n]|$)",
		// A part of "DanaOkaforReport", but not the "Mac" of "MacDonald".
		"\\p{Lu}?\\p{Ll}{3,}(?=\\p{Lu}\\p{Ll})",
		`${SPACED_LETTER}+(?:[\\p{M}\\u00ad]${SPACED_LETTER}*)*`,
		"\\p{Nd}+",
		`[${UNSPACED_SCRIPTS}]\\p{M}*`,
	].join("|"),
	"gu",
);
/** Camel case, or a character that is neither ASCII nor common punctuation. */
const FULL_TOKENIZER_PATTERN = /[a-z][A-Z]|[^\t\n -~\u00a0£§€\u2010-\u2026]/;
const ASCII_KEY_PATTERN = /[a-z]+|\d+/g;
const UNSPACED_SCRIPT_PATTERN = new RegExp(`[${UNSPACED_SCRIPTS}]`, "u");
const IGNORED_MARK_PATTERN = /\p{Script=Inherited}|[\u0591-\u05c7]|\u00ad|\u0640/gu;

const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDINGS).join("")}]`, "g");

function normalizeWord(word: string): string {
	return word
		.normalize("NFKD")
		.toLowerCase()
		.replace(IGNORED_MARK_PATTERN, "")
		.replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDINGS[letter] ?? letter);
}

/** Returns the tokens of `text` with UTF-16 offsets. All other characters are separators. */
export function tokenizeText(text: string): Token[] {
	const tokens: Token[] = [];
	for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
		const word = match[0];
		const start = match.index;
		const key = match[1] === undefined ? normalizeWord(word) : word.toLowerCase();
		tokens.push({ text: word, key, start, end: start + word.length });
	}
	return tokens;
}

export function getTokenKeys(text: string): string[] {
	// Ranking calls this for every word of a project's sources, and most text needs no `Token` objects.
	if (!FULL_TOKENIZER_PATTERN.test(text)) return text.toLowerCase().match(ASCII_KEY_PATTERN) ?? [];
	return tokenizeText(text).map((token) => token.key);
}

export function hasUnspacedScript(text: string): boolean {
	return UNSPACED_SCRIPT_PATTERN.test(text);
}

export function isCapitalized({ text }: Token): boolean {
	return text.charAt(0) !== text.charAt(0).toLowerCase();
}

export function isUpperCase({ text }: Token): boolean {
	return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** Whether `token` only ends the word before it, as in "Dana's", "we'll" and "3rd". */
export function isWordEnding(text: string, { start, key }: Token): boolean {
	const context = text.slice(Math.max(0, start - 2), start) + key;
	return /^\p{L}['’ʼ](?:s|t|d|m|ll|re|ve)$|\d(?:st|nd|rd|th)$/u.test(context);
}
