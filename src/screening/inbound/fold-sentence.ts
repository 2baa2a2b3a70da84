const HOMOGLYPHS = "аеорсухіѕјοαεινρτυ013457@$";
const LATIN_LETTERS = "aeopcyxisjoaeivptuoieastas";
const HOMOGLYPH_PATTERN = new RegExp(`[${HOMOGLYPHS}]`, "g");
const OBFUSCATED_WORD_PATTERN = new RegExp(
	`[a-z][${HOMOGLYPHS}]{1,2}[a-z]|[а-џα-ω][a-z]|[a-z][а-џα-ω]`,
);
const SPACED_LETTERS_PATTERN = /\b[a-z]([ .*_-])(?:[a-z]\1){1,200}[a-z]\b/g;

function replaceHomoglyphs(word: string): string {
	if (!/[a-z]/.test(word)) return word;
	return word.replace(HOMOGLYPH_PATTERN, (character) =>
		LATIN_LETTERS.charAt(HOMOGLYPHS.indexOf(character)),
	);
}

/** Removes accents and replaces compatibility forms, such as full-width or bold letters. */
export function removeAccents(text: string): string {
	return text.normalize("NFKD").replace(/[\u0300-\u036f]/g, "");
}

/**
 * Returns the form that instruction rules match: lower case, without accents, emphasis, homoglyphs
 * or letter spacing. A line break remains only before a capital, where a clause may start.
 */
export function foldSentence(sentence: string): string {
	const folded = removeAccents(sentence)
		.replace(/\n(?![ \t]*[A-Z])/g, " ")
		.toLowerCase()
		.replace(SPACED_LETTERS_PATTERN, (letters, separator) => letters.replaceAll(separator, ""))
		.replace(/[*~]/g, "")
		.replace(/[‘’]/g, "'")
		.replace(/[“”„«»`]/g, '"')
		.replace(/[\s_]{2,}|[\t_]|\b-\b/g, (gap) => (gap.includes("\n") ? "\n" : " "));
	return OBFUSCATED_WORD_PATTERN.test(folded) ? folded.replace(/\S+/g, replaceHomoglyphs) : folded;
}
