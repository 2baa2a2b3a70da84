import type { TextMatch } from "@/src/documents/text-search";
import type { TypedCitation } from "@/src/documents/typed-citations";
import { findTopicTerms } from "@/src/screening/topic-terms";
import type { Check } from "./check";
import { PAGE_PATTERN } from "./locators";
import type { TextWindow } from "./text-window";
import { compactText, matchWords, type PatternWord, splitWords } from "./words";

/** How far from a citation's identifier its parties, year or section may be. */
const QUALIFIER_DISTANCE = 300;

interface ScoredMatch extends TextMatch {
	/** The number of context words that the statement and the match share. */
	readonly score: number;
}

type Matcher = (window: TextWindow) => ScoredMatch[];

export function createMatcher({ query, context }: Check): Matcher {
	switch (query.type) {
		case "words":
			return createWordMatcher(query.pattern);
		case "typedCitation":
			return createCitationMatcher(query.citation);
		case "value":
			return createValueMatcher(query.key, context, query.needsContext);
		case "source":
			return () => [];
	}
}

function createWordMatcher(pattern: readonly PatternWord[]): Matcher {
	const phrases = pattern
		.map(({ key, maxGap, isPrefix }) => `${maxGap ? "\n" : ""}${key}${isPrefix ? "\n" : ""}`)
		.join("")
		.split("\n")
		.map(compactText);
	return (window) =>
		phrases.every((phrase) => window.hasCompactPhrase(phrase))
			? matchWords(window.getWords(), pattern).map((match) => ({ ...match, score: 0 }))
			: [];
}

function createValueMatcher(key: string, context: string, needsContext: boolean): Matcher {
	// The stem of "delivery" is "deliveri", which is a prefix of the word only without its "i".
	const stems = findTopicTerms(context).map(({ stem }) => stem.replace(/i$/, ""));
	const prefixes = [...new Set(stems)].filter((stem) => stem.length > 2);
	const minScore = needsContext && prefixes.length > 0 ? 1 : 0;
	return (window) =>
		window.findValues(key).flatMap(({ start, end, foldedContext }) => {
			const score = prefixes.filter((prefix) => foldedContext.includes(prefix)).length;
			return score >= minScore ? { start, end, score } : [];
		});
}

function createCitationMatcher(citation: Omit<TypedCitation, "start" | "end">): Matcher {
	const matchIdentifier = createWordMatcher(splitWords(citation.identifier));
	if (citation.kind === "url" || citation.kind === "doi") {
		// The start or the end of a longer address is another address.
		return (window) =>
			matchIdentifier(window).filter(
				({ start, end }) =>
					!/^[/._-]?\w/.test(window.text.slice(end, end + 2)) &&
					!/\w(?<!www)\.$/.test(window.text.slice(Math.max(0, start - 4), start)),
			);
	}
	const qualifiers = listQualifiers(citation);
	return (window) =>
		matchIdentifier(window).filter(({ start, end }) => {
			const nearbyWords = window
				.getWords()
				.filter(
					(word) => word.end > start - QUALIFIER_DISTANCE && word.start < end + QUALIFIER_DISTANCE,
				);
			return qualifiers.every((qualifier) => nearbyWords.some(({ key }) => key === qualifier));
		});
}

/** Returns the words that tie an identifier to this citation: each party's first word, or the numbers. */
function listQualifiers({
	kind,
	text,
	identifier,
}: Omit<TypedCitation, "start" | "end">): string[] {
	if (kind === "case") {
		const parties = text
			.slice(0, text.indexOf(identifier))
			.split(/ vs?\.? (?:the )?|^(?:In r|R)e /);
		return parties.length > 1 ? parties.flatMap((party) => splitWords(party)[0]?.key ?? []) : [];
	}
	return splitWords(text.replace(identifier, " ").replace(PAGE_PATTERN, "").replace(/:.*/, ""))
		.map(({ key }) => key)
		.filter((key) => /^\d/.test(key));
}
