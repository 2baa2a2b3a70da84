import { stemmer } from "stemmer";
import { deu, eng, fra, ita, nld, por, rus, spa } from "stopword";
import { findSentenceRanges } from "@/src/documents/sentences";
import { countTextWords } from "@/src/documents/word-count";

export interface Candidate {
	/** The offset in the source. */
	readonly start: number;
	readonly text: string;
	readonly wordCount: number;
	/** Distinct stems, without stop words. */
	readonly terms: readonly string[];
}

const MIN_PROSE_WORD_COUNT = 6;
const LANGUAGE_SAMPLE_LENGTH = 10_000;
/** Han and kana, which have no spaces, count in pairs. */
const TERM_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]{2}|[a-zß-öø-\u1fff\uac00-\ud7af]{2,}/g;
const SENTENCE_END_PATTERN = /[.!?。！？؟۔।]["'”’“»«」)\]\d[¹²³⁰⁴-⁹]*$/;
const BOILERPLATE_PATTERN =
	/©|https?:\/\/|www\.|\b(?:doi:|all rights reserved|uses? cookies|(?:our|the) newsletter|click here|follow (?:us|me)|subscribe (?:to our|now|for)|sign up (?:for our|now)|downloaded from|(?:photo|image) (?:by|credit)|getty images|reporting by|originally (?:published|appeared)|retrieved \d)|\(credit/;
/** Volume and page numbers, or an author list such as "Okafor, J.; Lind, P.". */
const REFERENCE_PATTERN =
	/\d\s?(?:\(\d+\))?: ?\d+[–-]\d+\.|^[\^↑]|^(?:\S+ ){0,3}\S+, [A-Z]\.[,; A-Z]/;

function listWords(text: string): string[] {
	return text.toLowerCase().match(TERM_PATTERN) ?? [];
}

/** One language's stop word is another's topic: "war" and "die" in German. */
function selectStopWords(text: string): ReadonlySet<string> {
	const sample = listWords(text.slice(0, LANGUAGE_SAMPLE_LENGTH));
	return [eng, deu, fra, spa, ita, por, nld, rus]
		.map((words) => new Set(words))
		.map((words) => ({ words, hitCount: sample.filter((word) => words.has(word)).length }))
		.reduce((best, other) => (other.hitCount > best.hitCount ? other : best)).words;
}

/** Joins wrapped lines, and drops a leading list marker and trailing references such as "[3]". */
function trimSentence(sentence: string): string {
	return sentence
		.replace(/\s{2,}|[^\S ]/g, " ")
		.replace(/^(?:\d{1,3}\.|[-*•]) /, "")
		.replace(/\.(?:\[\d{1,3}\]){1,8}$/, ".");
}

/** Headings, citations and table rows consist mostly of capitalised words and numbers. */
function isProse({ text, wordCount }: Candidate): boolean {
	if (wordCount < MIN_PROSE_WORD_COUNT || !SENTENCE_END_PATTERN.test(text.slice(-24))) return false;
	const labelCount = text.match(/ [([]?[A-Z\d§|]/g)?.length ?? 0;
	const isTitleCase = labelCount >= 0.4 * wordCount && !/ [a-z]{4}/.test(text);
	return (
		!isTitleCase &&
		labelCount < 0.6 * wordCount &&
		!/[{}]/.test(text) &&
		!REFERENCE_PATTERN.test(text) &&
		!BOILERPLATE_PATTERN.test(text.toLowerCase())
	);
}

/** Returns the distinct prose sentences of `text`, or all of them if it has no prose, as in a list. */
export function listCandidates(text: string): Candidate[] {
	const stopWords = selectStopWords(text);
	const stemsByWord = new Map<string, string>();
	function getStem(word: string): string {
		const stem = stemsByWord.get(word) ?? stemmer(word);
		stemsByWord.set(word, stem);
		return stem;
	}

	const candidatesByText = new Map<string, Candidate>();
	const occurrenceCounts = new Map<string, number>();
	for (const { start, end } of findSentenceRanges(text)) {
		const sentence = trimSentence(text.slice(start, end));
		occurrenceCounts.set(sentence, (occurrenceCounts.get(sentence) ?? 0) + 1);
		if (candidatesByText.has(sentence)) continue;
		const words = listWords(sentence).filter((word) => !stopWords.has(word));
		const terms = [...new Set(words.map(getStem))];
		candidatesByText.set(sentence, {
			start,
			text: sentence,
			wordCount: countTextWords(sentence),
			terms,
		});
	}

	const candidates = [...candidatesByText.values()];
	// A sentence that occurs three times or more is a running header or footer.
	const prose = candidates.filter(
		(candidate) => (occurrenceCounts.get(candidate.text) ?? 0) < 3 && isProse(candidate),
	);
	return prose.length > 0 ? prose : candidates;
}
