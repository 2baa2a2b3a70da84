import { isCommonWord } from "@/src/entities/common-words";
import { FUNCTION_WORDS, isOrganisationWord } from "@/src/entities/name-vocabulary";
import { isCapitalized, isUpperCase, isWordEnding, type Token } from "@/src/entities/tokenizer";
import { isExactReason, type MatchReason } from "./protected-match";

export interface Term {
	/** Token keys, in order. */
	readonly keys: readonly string[];
	readonly reason: MatchReason;
	/** Absent when the term matches in any case. */
	readonly requiredCase?: "capitalized" | "upper";
	/** The term matches only before an organisation word, as "Swedish" does in "Swedish bank". */
	readonly isAdjective?: boolean;
	/** The last key has an added "s", which must not take a possessive into the match. */
	readonly isInflected?: boolean;
}

/** Consecutive tokens of `text`. */
interface TokenRun {
	readonly text: string;
	readonly tokens: readonly Token[];
	readonly first: Token;
	readonly last: Token;
	/** The token after the run. */
	readonly next: Token | undefined;
}

/** Shorter numbers change their meaning with their grouping: "1.2" is not "12". */
const MIN_REGROUPED_DIGIT_COUNT = 5;
const SUBJECT_OR_NUMBER_PATTERN = /^ (?:\d|(?:I|you|he|she|it|we|they|the|this|that|there|an?) )/;

/** Excludes the "S" of "DANA'S" and the "Don" of "Don't". */
function isOnWordBoundaries({ text, first, last, next }: TokenRun): boolean {
	const isNegation = next?.key === "t" && last.key.endsWith("n") && isWordEnding(text, next);
	return !isNegation && !isWordEnding(text, first);
}

function selectNumbers(keys: readonly string[]): string[] {
	return keys.filter((key) => /^\d/.test(key));
}

/** Whether the run spells the term only by chance: "to by" for "Toby", "as" for "A.S.". */
function isAccidentalSpelling(term: Term, { text, tokens, first, last }: TokenRun): boolean {
	if (tokens.every((token, index) => token.key === term.keys[index])) return false;
	const characters = term.keys.join("");
	const termNumbers = selectNumbers(term.keys);
	if (termNumbers.join() !== selectNumbers(tokens.map(({ key }) => key)).join()) {
		return /^\d/.test(characters) && termNumbers.join("").length < MIN_REGROUPED_DIGIT_COUNT;
	}
	if (tokens.every(isUpperCase)) return false;
	if (tokens.length === 1) {
		const isCamelCase = /\p{Ll}\p{Lu}/u.test(first.text);
		const isAbbreviated = term.keys.some((key) => key.length <= 2);
		return (
			(isAbbreviated || !isExactReason(term.reason)) && !isCamelCase && isCommonWord(characters)
		);
	}
	const isSpelledOut = tokens.every(({ key }) => key.length === 1);
	const hasWordBreak = /[\s'’]/.test(text.slice(first.start, last.end).replace(/-\s+/g, ""));
	if (isSpelledOut || !hasWordBreak) return false;
	const words = tokens.filter((token) => !isWordEnding(text, token));
	return (
		!words.every(isCapitalized) &&
		words.every(({ key }) => isCommonWord(key)) &&
		words.some(({ key }) => FUNCTION_WORDS.has(key))
	);
}

/** Whether a probable term is only grammar: "Will you sign?", "May 2020", "TO WHOM IT CONCERNS". */
function isFunctionWordUse(term: Term, { text, first, last, next }: TokenRun): boolean {
	if (isExactReason(term.reason) || first !== last || !FUNCTION_WORDS.has(first.key)) return false;
	const followingText = text.slice(last.end, last.end + 8);
	if (term.requiredCase !== "upper") return SUBJECT_OR_NUMBER_PATTERN.test(followingText);
	return followingText.startsWith(" ") && next !== undefined && isUpperCase(next);
}

function hasRequiredCase({ requiredCase }: Term, { tokens, first, last }: TokenRun): boolean {
	if (requiredCase === "upper") return tokens.every(isUpperCase);
	if (requiredCase === "capitalized")
		return [first, last].every(({ text }) => !/^\p{Ll}/u.test(text));
	return true;
}

/** Decides whether a run, whose concatenated keys equal those of `term`, is a use of the term. */
export function isTermUse(term: Term, run: TokenRun): boolean {
	return (
		hasRequiredCase(term, run) &&
		isOnWordBoundaries(run) &&
		!isAccidentalSpelling(term, run) &&
		!isFunctionWordUse(term, run) &&
		!(term.isInflected && isWordEnding(run.text, run.last)) &&
		(!term.isAdjective || isOrganisationWord(run.next?.key ?? ""))
	);
}
