import { isAmbiguousAffix, isCommonWord } from "@/src/entities/common-words";
import { FUNCTION_WORDS, isOrganisationWord, TITLES } from "@/src/entities/name-vocabulary";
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
	/** The term matches only after a title, as "Court" does in "Mr Court". */
	readonly isTitleRequired?: boolean;
	/** The last key has an added "s", which must not take a possessive into the match. */
	readonly isInflected?: boolean;
}

/** Consecutive tokens of `text`. */
interface TokenRun {
	readonly text: string;
	readonly tokens: readonly Token[];
	readonly first: Token;
	readonly last: Token;
	/** The tokens on either side of the run. */
	readonly previous: Token | undefined;
	readonly next: Token | undefined;
}

/** Shorter numbers change their meaning with their grouping: "1.2" is not "12". */
const MIN_REGROUPED_DIGIT_COUNT = 5;
/** A longer text is prose, which capitalizes names: its "judge advocate" is not a Judge Advocate. */
const MAX_QUERY_LENGTH = 500;
const SUBJECT_PATTERN = /^ (?:I|you|he|she|it|we|they|the|this|that|there|an?) /;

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

/** Whether the run follows a title, as in "mr smith", and is not its verb, as in "the judge may". */
function isAfterTitle({ text, first, previous }: TokenRun): boolean {
	if (!previous || !TITLES.has(previous.key)) return false;
	const gap = text.slice(previous.end, first.start);
	if (!isAmbiguousAffix(previous.key)) return /^\.?[\s_+-]?$/.test(gap);
	if (!/^[ \u00a0]$/.test(gap)) return false;
	return (
		isCapitalized(first) || (text.length <= MAX_QUERY_LENGTH && !FUNCTION_WORDS.has(first.key))
	);
}

/** Whether the run is a party in a case name, as in "smith v jones". */
function isCaseParty({ previous, next }: TokenRun): boolean {
	return previous?.key === "v" || next?.key === "v";
}

/** Whether a probable term is only grammar: "Will you sign?", "May 2020", "TO WHOM IT CONCERNS". */
function isFunctionWordUse(term: Term, run: TokenRun): boolean {
	const { text, first, last, previous, next } = run;
	if (isExactReason(term.reason) || first !== last || !FUNCTION_WORDS.has(first.key)) return false;
	if (isAfterTitle(run)) return false;
	const followingText = text.slice(last.end, last.end + 8);
	if (term.requiredCase === "upper") {
		return followingText.startsWith(" ") && !!next && isUpperCase(next) && isCommonWord(next.key);
	}
	if (/^ \d/.test(followingText)) return first.key === "may";
	const isMidSentence =
		previous !== undefined && /^,? $/.test(text.slice(previous.end, first.start));
	return !isMidSentence && SUBJECT_PATTERN.test(followingText);
}

function hasRequiredCase({ requiredCase, reason }: Term, run: TokenRun): boolean {
	if (requiredCase === undefined) return true;
	if (requiredCase === "upper") return run.tokens.every(isUpperCase);
	if ([run.first, run.last].every(({ text }) => !/^\p{Ll}/u.test(text))) return true;
	// A search query is often typed in lower case.
	return reason === "namePart" && (isAfterTitle(run) || isCaseParty(run));
}

/** Decides whether a run, whose concatenated keys equal those of `term`, is a use of the term. */
export function isTermUse(term: Term, run: TokenRun): boolean {
	return (
		hasRequiredCase(term, run) &&
		isOnWordBoundaries(run) &&
		!isAccidentalSpelling(term, run) &&
		!isFunctionWordUse(term, run) &&
		!(term.isInflected && isWordEnding(run.text, run.last)) &&
		(!term.isTitleRequired || isAfterTitle(run)) &&
		(!term.isAdjective || isOrganisationWord(run.next?.key ?? ""))
	);
}
