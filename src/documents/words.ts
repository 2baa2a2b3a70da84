/** Letters that have no Unicode decomposition. */
export const LETTER_FOLDINGS: Record<string, string> = {
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ø: "o",
	ł: "l",
	đ: "d",
	ð: "d",
	þ: "th",
	ħ: "h",
	ı: "i",
	ς: "σ",
};

export function createWordSet(words: string): ReadonlySet<string> {
	return new Set(words.split(/\s+/));
}

export function listLowerCaseWords(text: string): string[] {
	return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function collapseWhitespace(text: string): string {
	return text.replace(/\s+/g, " ").trim();
}
