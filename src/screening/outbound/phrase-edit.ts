import { isAmbiguousAffix } from "@/src/entities/common-words";
import { isNameSuffix, TITLES } from "@/src/entities/name-vocabulary";

/** The text on either side of a term. */
interface TermContext {
	readonly before: string;
	readonly after: string;
}

/** `before` is a prefix and `after` a suffix of the context that the edit was made from. */
interface PhraseEdit extends TermContext {
	readonly insertedText: string;
}

const LAST_WORD_PATTERN = /(?<![\p{L}\d])(?:([a-z]{2,4})\.|([a-z]+))[ \u00a0]$/iu;
const NEXT_WORD_PATTERN = /^(?:,| &)?[ \u00a0]([a-z]+)(?![\p{L}\d-])/iu;
const ARTICLE_PATTERN = /^(?:an?|the) /i;
const PRECEDING_INDEFINITE_PATTERN = /(?<![^\s("“])(?:[Aa]n?) $/;
const PRECEDING_ARTICLE_PATTERN = /(?<![^\s("“])(?:[Aa]n?|[Tt]he) $/;
const PRECEDING_DETERMINER_PATTERN = /(?<![^\s("“])(?:the|his|its|my|our|their|your) ["“‘]?$/i;
const POSSESSIVE_PATTERN = /^['’]s(?!\p{L})/iu;

function stripTitles(before: string): string {
	const match = LAST_WORD_PATTERN.exec(before);
	const word = match?.[1] ?? match?.[2] ?? "";
	if (!match || !TITLES.has(word.toLowerCase()) || isAmbiguousAffix(word)) return before;
	return stripTitles(before.slice(0, match.index));
}

function stripSuffixes(after: string): string {
	const [suffix = "", word = ""] = NEXT_WORD_PATTERN.exec(after) ?? [];
	if (!isNameSuffix(word.toLowerCase()) || isAmbiguousAffix(word)) return after;
	return stripSuffixes(stripAbbreviationPeriod(after.slice(suffix.length)));
}

/** Keeps a period that may also end the sentence. */
function stripAbbreviationPeriod(after: string): string {
	return after.replace(/^\.(?= [\p{Ll}(]|[,;:'’)])/u, "");
}

/** Removes what belongs to the term but lies outside its match. */
function stripAffixes(term: string, context: TermContext): TermContext {
	let { after } = context;
	if (/\([^)]*$/.test(term)) after = after.replace(/^\)/, "");
	if (/(?:^|[. ])\p{Lu}$|\s(?:Ltd|Inc|Co|Corp|Jr|Sr)$/u.test(term))
		after = stripAbbreviationPeriod(after);
	return {
		before: stripTitles(context.before).replace(/\p{Sc}$/u, ""),
		after: stripSuffixes(after),
	};
}

function createRemoval(context: TermContext, hasBarePossessive: boolean): PhraseEdit {
	let before = context.before;
	let after = hasBarePossessive
		? context.after.slice(1)
		: context.after.replace(POSSESSIVE_PATTERN, "");
	if (["()", "[]", '""', "“”", "‘’"].includes(before.slice(-1) + after.charAt(0))) {
		before = before.slice(0, -1);
		after = after.slice(1);
	}
	if (/^(?:$|[\n.,;:!?)\]”])/.test(after)) {
		before = before.replace(PRECEDING_ARTICLE_PATTERN, "").replace(/,? +$/, "");
	}
	if (/(?:^|[\s([“])$/.test(before)) after = after.replace(/^,? +/, "");
	return { before, after, insertedText: "" };
}

function startsSentence(term: string, { before, after }: TermContext): boolean {
	if (/\p{L}{3}[.!?]["”’]?\s+["“‘]?$/u.test(before)) return /^\P{Ll}/u.test(term);
	// A search query has no closing punctuation and stays in lower case.
	return /(?:^|\n)["“‘]?$/.test(before) && /^[^\n]*[.!?](?:\s|$)|^[^\n]{100}/.test(after);
}

/**
 * Replaces `term` with `phrase` and repairs the articles, possessive, capital and spacing
 * around it. An empty `phrase` removes the term.
 */
export function createPhraseEdit(
	term: string,
	phrase: string,
	termContext: TermContext,
): PhraseEdit {
	if (/(?::\/\/|www\.)\S*$/.test(termContext.before)) {
		const slug = phrase.replace(ARTICLE_PATTERN, "").replace(/[^\p{L}\d]+/gu, "-");
		return { ...termContext, insertedText: slug };
	}

	const context = stripAffixes(term, termContext);
	const hasBarePossessive =
		/s$/i.test(term) &&
		/^['’](?!\p{L})/u.test(context.after) &&
		!/(?:^|\s)['‘][^'’]*$/.test(context.before);
	if (phrase === "") return createRemoval(context, hasBarePossessive);

	let { before, after } = context;
	let insertedText = phrase;
	if (PRECEDING_DETERMINER_PATTERN.test(before)) {
		insertedText = phrase.replace(ARTICLE_PATTERN, "");
	} else if (ARTICLE_PATTERN.test(phrase)) {
		before = before.replace(PRECEDING_INDEFINITE_PATTERN, "");
	}
	if (startsSentence(term, { before, after })) {
		insertedText = insertedText.charAt(0).toUpperCase() + insertedText.slice(1);
	}
	if (hasBarePossessive && !phrase.endsWith("s")) {
		insertedText += `${after.charAt(0)}s`;
		after = after.slice(1);
	}
	return { before, after, insertedText };
}
