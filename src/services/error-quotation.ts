import { eng as ENGLISH_STOP_WORDS } from "stopword";
import type { ErrorParams } from "./errors/message-table";

export const MAX_MESSAGE_LENGTH = 300;

/** A prompt can share these with an error message by chance, so one alone is no quotation. */
const COMMON_WORDS = new Set([
	...ENGLISH_STOP_WORDS,
	...`access account again api available bad balance billing check content context credit current
	error exceed exceeded exceeds failed found incorrect input internal invalid key later length limit
	long low maximum memory message messages model no not organization per plan please prompt provided
	quota rate reached removed request requests requires server service size system
	token tokens try`.split(/\s+/),
]);
/** This many consecutive words of the prompt are a quotation, however common each one is. */
const MIN_PHRASE_WORD_COUNT = 3;

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
/** A letter or small number, as in a model's name or version, occurs in nearly every prompt. */
const TRIVIAL_WORD_PATTERN = /^(?:[a-z]|\d{1,2})$/;
/** A JSON, URL or HTML escape, or base64, can hold words that no comparison would find. */
const ENCODED_TEXT_PATTERN = /\\|%[\da-f]{2}|&#|[a-z\d]{32}/i;
/** Ends after a punctuation mark that precedes a space. */
const CLAUSE_PATTERN = /.+?(?:[.,:;!?](?=\s)|$)/gs;

/** Truncates each text among the `params` of a model's error where it may quote `prompt`. */
export function truncateErrorParams(params: ErrorParams, prompt: string): ErrorParams {
	return Object.fromEntries(
		Object.entries(params).map(([name, value]) => [
			name,
			typeof value === "string"
				? truncateAtQuotation(value.slice(0, MAX_MESSAGE_LENGTH), prompt)
				: value,
		]),
	);
}

/** Returns `message` up to its first clause that may quote `confidentialText`, then an ellipsis. */
export function truncateAtQuotation(message: string, confidentialText: string): string {
	const normalizedText = splitWords(confidentialText).join(" ");
	for (const { 0: clause, index } of message.matchAll(CLAUSE_PATTERN)) {
		if (!mayQuoteText(clause, normalizedText)) continue;
		return index === 0 ? "" : `${message.slice(0, index)} …`;
	}
	return message;
}

/** It compares substrings, because a quotation can be cut inside a word or have no spaces. */
function mayQuoteText(clause: string, normalizedText: string): boolean {
	const words = splitWords(clause);
	const distinctiveWords = words.filter(
		(word) => !COMMON_WORDS.has(word) && !TRIVIAL_WORD_PATTERN.test(word),
	);
	const phrases = words
		.slice(MIN_PHRASE_WORD_COUNT - 1)
		.map((_, index) => words.slice(index, index + MIN_PHRASE_WORD_COUNT).join(" "));
	return (
		ENCODED_TEXT_PATTERN.test(clause) ||
		[...distinctiveWords, ...phrases].some((text) => normalizedText.includes(text))
	);
}

function splitWords(text: string): string[] {
	return text.normalize("NFKC").toLowerCase().match(WORD_PATTERN) ?? [];
}
