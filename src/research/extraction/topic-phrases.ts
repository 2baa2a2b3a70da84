import { eng as ENGLISH_STOP_WORDS } from "stopword";
import { VALUES_BY_WORD } from "@/src/ai/verification/figure-vocabulary";

/** A noun phrase starts after one of these. */
const PHRASE_START_WORDS = new Set(
	`a an the his her its their our your my this these those any no of for
	on in with by from under against about without into between during`.split(/\s+/),
);

/** Words that end a noun phrase: function words, irregular verbs, and words too vague to search for. */
const BOUNDARY_WORDS = new Set([
	...ENGLISH_STOP_WORDS,
	...PHRASE_START_WORDS,
	...VALUES_BY_WORD.keys(),
	...`she not shall will may does cannot when why whether whose whom upon within until
		so nor either neither thus therefore further above below following concerning regarding including
		according pursuant inter alia vis-à-vis herself himself itself themselves again already once
		first second third last next several various
		certain present previous former latter relevant particular whole own new gave given took taken
		held found told left went gone brought sent knew known shown seen put set met paid kept began
		became saw heard born due able likely day days week weeks month months year years time times case
		fact part way point account regard respect basis view applicant applicants case-law per via
		off down across towards among throughout near later earlier prior unless although though
		laid made sought whereby approximately aforementioned unspecified total allows applies appears
		becomes comes contains depends exists fails follows gives goes holds includes lies makes means
		occurs provides relies remains requires says seems shows suggests takes`.split(/\s+/),
]);

const WORD_PATTERN = /\p{L}[\p{L}\p{M}'’-]*|[^\s\p{L}]/gu;
const MAX_PHRASE_WORD_COUNT = 3;
const ABSTRACT_NOUN_PATTERN =
	/(?:ion|ment|ity|ness|[ae]nce|dom|ure|ship|th|ach|use|loss|duty|right|risk|den)s?$/;

/**
 * Returns the English noun phrases of two or more words, such as "summary judgment" and "breach of
 * contract". A capitalized word ends a phrase, which keeps names out of suggested searches.
 */
export function findTopicPhrases(text: string): string[] {
	const words = text.match(WORD_PATTERN) ?? [];
	return words.flatMap((word, index) => {
		if (!PHRASE_START_WORDS.has(word.toLowerCase()) && !/['’]s$/.test(word)) return [];
		const head = readNounPhrase(words, index + 1);
		const nextIndex = index + 1 + head.length;
		const hasComplement =
			words[nextIndex] === "of" && ABSTRACT_NOUN_PATTERN.test(head.at(-1) ?? "");
		const complement = hasComplement ? readNounPhrase(words, nextIndex + 1) : [];
		const phrase = complement.length > 0 ? [...head, "of", ...complement] : head;
		return phrase.length > 1 ? phrase.join(" ") : [];
	});
}

function readNounPhrase(words: readonly string[], startIndex: number): string[] {
	const phrase: string[] = [];
	for (const word of words.slice(startIndex, startIndex + MAX_PHRASE_WORD_COUNT)) {
		if (!/^\p{Ll}[\p{Ll}-]{2,}$/u.test(word) || BOUNDARY_WORDS.has(word)) break;
		if (phrase.length > 0 && isPredicate(word, words[startIndex + phrase.length + 1] ?? "")) break;
		phrase.push(word);
		// A plural is the head of its phrase.
		if (/[^isu]s$/.test(word)) break;
	}
	return phrase;
}

/** Guesses from its ending whether a word that follows a noun is a verb, an adverb or an adjective. */
function isPredicate(word: string, nextWord: string): boolean {
	if (word.endsWith("ing")) return !/^(?:and|or|was|is|\P{L}?)$/u.test(nextWord);
	if (word.endsWith("s")) return /^(?:an?|the|that|him|her|his)$/.test(nextWord);
	return /[^e]ed$|[^ibp]ly$|ible$/.test(word);
}
