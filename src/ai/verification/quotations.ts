import type { FlatBlock } from "@/src/documents/flat-body";
import type { TextMatch } from "@/src/documents/text-search";
import { findRanges } from "@/src/screening/pattern-ranges";
import { isNegation, type PatternWord, splitWords } from "./words";

/** The number of source words that an ellipsis or a bracketed phrase can stand for. */
const MAX_ELLIPSIS_GAP = 120;
const MAX_BRACKET_GAP = 4;

/** An apostrophe inside a word does not close single quotes, nor does a plural's if another mark follows. */
const SINGLE_QUOTED = String.raw`(?<![\p{L}\d.,])['‘](?!\s|\d\ds)(?:[^'‘’]|(?<=\p{L})['’](?=\p{L})|(?<=s)’(?= [^‘’]*[^s‘’]’(?!\p{L})))+['’](?!\p{L})`;
const QUOTATION_PATTERN = new RegExp(
	String.raw`„[^“”]+[“”]|“(?:[^“”]|“[^“”]*”)+”|(?<!\d)["“](?!\s)[^"“”]+["”]|«[^«»]+»|${SINGLE_QUOTED}`,
	"gu",
);
/** As in `(“the Convention”)`, which names a thing and quotes nobody. */
const DEFINITION_PATTERN =
	/\((?:hereinafter,? |together,? )?(?:the )?["“‘'](?:[^\s()]+ ){0,3}[^\s()]+\)$/;
const DEFINITION_PREFIX_LENGTH = 20;
const TRAILING_REFERENCE_PATTERN = /\s*(?:\([^()]*\d[^()]*\)\.?\s*)?$/;
const ALTERATION_PATTERN = /([[(]?(?:…|\.(?: ?\.){2,3})[\])]?|\[[^[\]]*\])/;

/** Returns the quotations with their quotation marks. A block quote is one even without marks. */
export function findQuotations({ kind, text }: Pick<FlatBlock, "kind" | "text">): TextMatch[] {
	const quotations = findRanges(text, QUOTATION_PATTERN).filter(
		({ start, end }) =>
			!DEFINITION_PATTERN.test(text.slice(Math.max(0, start - DEFINITION_PREFIX_LENGTH), end + 1)),
	);
	const isEnclosed = quotations[0]?.start === 0 && quotations[0].end > text.length / 2;
	if (kind !== "quote" || isEnclosed) return quotations;
	return [{ start: 0, end: text.search(TRAILING_REFERENCE_PATTERN) }];
}

/** Returns the words that a source must have, with the gaps that ellipses and brackets allow. */
export function parseQuotation(quotation: string): PatternWord[] {
	// "[T]he" changes only case, and a bracketed number or negation would change the meaning.
	const text = quotation.replace(/\[([^[\]]*)\](\p{L})?/gu, (match, content, nextLetter = "") =>
		nextLetter || /\d/.test(content) || splitWords(content).some(isNegation)
			? content + nextLetter
			: match,
	);
	const pattern: PatternWord[] = [];
	const parts = text.split(ALTERATION_PATTERN);
	let maxGap = 0;
	for (let index = 0; index < parts.length; index += 2) {
		const [literal = "", alteration = ""] = parts.slice(index, index + 2);
		const isEllipsis = /…|\. ?\./.test(alteration);
		const isEnding = alteration !== "" && !isEllipsis && /\p{L}$/u.test(literal);
		for (const { key, end } of splitWords(literal)) {
			pattern.push({ key, maxGap, isPrefix: isEnding && end === literal.length });
			maxGap = 0;
		}
		if (!isEnding && alteration !== "[sic]")
			maxGap += isEllipsis ? MAX_ELLIPSIS_GAP : MAX_BRACKET_GAP;
	}
	return pattern;
}
