import { stemmer } from "stemmer";
import { eng as ENGLISH_STOP_WORDS } from "stopword";
import { isWordEnding, type Token, tokenizeText } from "@/src/entities/tokenizer";

/** The library's list lacks several words that are common in questions. */
const STOP_WORDS = new Set([
	...ENGLISH_STOP_WORDS,
	..."against does during its may no not shall she so vs when why will without".split(" "),
]);

export interface TopicTerm extends Token {
	/** Equal for the inflections of one word. */
	readonly stem: string;
}

export function findTopicTerms(text: string): TopicTerm[] {
	return tokenizeText(text)
		.filter(
			(token) => token.key.length > 1 && !STOP_WORDS.has(token.key) && !isWordEnding(text, token),
		)
		.map((token) => ({ ...token, stem: stemmer(token.key) }));
}
