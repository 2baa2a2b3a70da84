import { isCommonWord, isDistinctiveWord } from "./common-words";
import {
	COMPANY_SUFFIXES,
	FUNCTION_WORDS,
	isOrganisationWord,
	NAME_PARTICLES,
	TITLES,
} from "./name-vocabulary";
import { isCapitalized, isWordEnding, type Token, tokenizeText } from "./tokenizer";

const WORD_GAP_PATTERN = /^(?:[ \u00a0]{0,2}|[-‑'’]|['’] | ?& ?)$/;
const ABBREVIATION_GAP_PATTERN = /^\.[- \u00a0]?$/;
const MAX_ABBREVIATED_TITLE_LENGTH = 4;

function areInOneName(text: string, left: Token, right: Token): boolean {
	if (TITLES.has(right.key) && !TITLES.has(left.key) && left.key !== "of") return false;
	const gap = text.slice(left.end, right.start);
	if (gap === ", ") return COMPANY_SUFFIXES.has(right.key);
	const isAbbreviation = TITLES.has(left.key)
		? left.key.length <= MAX_ABBREVIATED_TITLE_LENGTH
		: left.key.length === 1 && !isWordEnding(text, left);
	return WORD_GAP_PATTERN.test(gap) || (isAbbreviation && ABBREVIATION_GAP_PATTERN.test(gap));
}

/** Whether the lower-case `token` can stand inside a name: "Bank of Ghana", "Ada van Dijk". */
function isConnector(previous: Token, token: Token): boolean {
	return NAME_PARTICLES.has(token.key) || (token.key === "of" && isOrganisationWord(previous.key));
}

function isLowerCaseNameWord({ key }: Token): boolean {
	return (
		(TITLES.has(key) && !isCommonWord(key)) || isOrganisationWord(key) || isDistinctiveWord(key)
	);
}

/**
 * Returns the runs of capitalized words in `text`. Without `isCased`, as for a query typed in
 * lower case, it returns the runs of titles, organisation words and uncommon words.
 */
export function findNamePhrases(text: string, isCased: boolean): Token[][] {
	const isNameWord = isCased ? isCapitalized : isLowerCaseNameWord;
	const phrases: Token[][] = [];
	let phrase: Token[] = [];
	let connectors: Token[] = [];
	for (const token of tokenizeText(text)) {
		const previous = connectors.at(-1) ?? phrase.at(-1);
		const isAdjacent = previous !== undefined && areInOneName(text, previous, token);
		if (isAdjacent && isNameWord(token)) {
			phrase.push(...connectors, token);
			connectors = [];
		} else if (isAdjacent && isConnector(previous, token)) {
			connectors.push(token);
		} else {
			const isFunctionWord = FUNCTION_WORDS.has(token.key) && text[token.end] !== ".";
			phrase = isNameWord(token) && !isFunctionWord ? [token] : [];
			connectors = [];
			if (phrase.length > 0) phrases.push(phrase);
		}
	}
	return phrases;
}
