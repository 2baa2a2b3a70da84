import { countTextWords } from "@/src/documents/word-count";
import { type Candidate, listCandidates } from "./passage-candidates";

/** A key sentence is typically this much longer than the mean sentence. */
const PASSAGE_LENGTH_FACTOR = 1.2;
/** A passage may take this multiple of its section's quota of the remaining words. */
const MAX_QUOTA_FACTOR = 1.5;
/** An opening sentence is often long, and says the most. */
const MIN_FIRST_SECTION_FRACTION = 0.5;
const USED_TERM_FACTOR = 0.5;
const MAX_TERM_OVERLAP_FRACTION = 0.65;
const MAX_EXTRA_PASSAGE_COUNT = 8;
const FACTORS_BY_SENTENCE_INDEX = [2, 1.3, 1.15];

/** Wording that makes a sentence more or less useful when it is read on its own. */
const WORDING_FACTORS: readonly (readonly [RegExp, number])[] = [
	[
		/\b(?:conclu(?:de|sion)|(?:held|holds|found|finds|show(?:s|ed)?|suggests?|ruled) that|alleged|complained|dismissed|upheld|quashed|convicted|sentenced|awarded|diagnosed|violation|significantly|announced|confirmed|in summary)/i,
		1.35,
	],
	[
		/^\W?(?:He|She|It|They|This|That|These|Those|Such|His|Her|Their|Its|But|And|Or|So|Then|Also|However|Instead|For (?:example|instance))\b/,
		0.65,
	],
	[/^["“‘a-z]/, 0.7],
	[/^[^“]*”|“[^“”]*$/, 0.6],
	[/[?？]\W?$/, 0.5],
];

interface RatedCandidate extends Candidate {
	/** The part of the score that does not depend on the passages already selected. */
	readonly factor: number;
}

function rateCandidate(candidate: Candidate, index: number): RatedCandidate {
	const factor = WORDING_FACTORS.reduce(
		(product, [pattern, value]) => (pattern.test(candidate.text) ? product * value : product),
		FACTORS_BY_SENTENCE_INDEX[index] ?? 1,
	);
	return { ...candidate, factor: factor / (candidate.wordCount + 10) ** 0.75 };
}

/** A term weighs more the more sentences use it. One that occurs once is not a topic. */
function computeTermWeights(candidates: readonly Candidate[]): Map<string, number> {
	const sentenceCounts = new Map<string, number>();
	for (const { terms } of candidates) {
		for (const term of terms) sentenceCounts.set(term, (sentenceCounts.get(term) ?? 0) + 1);
	}
	return new Map([...sentenceCounts].map(([term, count]) => [term, Math.log(count + 0.2)]));
}

function splitIntoSections<Item>(items: readonly Item[], sectionCount: number): Item[][] {
	const getBoundary = (index: number): number => Math.ceil((index * items.length) / sectionCount);
	return Array.from({ length: sectionCount }, (_, index) =>
		items.slice(getBoundary(index), getBoundary(index + 1)),
	);
}

class PassageSelection {
	readonly passages = new Set<Candidate>();
	private readonly usedTerms = new Set<string>();

	constructor(
		private readonly termWeights: Map<string, number>,
		public remainingWordCount: number,
	) {}

	/** Adds the best of `candidates` that has at most `maxWordCount` words and says something new. */
	addBestPassage(candidates: readonly RatedCandidate[], maxWordCount: number): void {
		let best: { candidate: Candidate; score: number } | undefined;
		for (const candidate of candidates) {
			if (candidate.wordCount > maxWordCount || this.passages.has(candidate)) continue;
			const score = this.scoreCandidate(candidate);
			if (score > (best?.score ?? -1) && !this.isRedundant(candidate)) best = { candidate, score };
		}
		if (!best) return;
		this.passages.add(best.candidate);
		this.remainingWordCount -= best.candidate.wordCount;
		for (const term of best.candidate.terms) {
			this.usedTerms.add(term);
			this.termWeights.set(term, (this.termWeights.get(term) ?? 0) * USED_TERM_FACTOR);
		}
	}

	private scoreCandidate({ terms, factor }: RatedCandidate): number {
		return factor * terms.reduce((sum, term) => sum + (this.termWeights.get(term) ?? 0), 0);
	}

	private isRedundant({ terms }: Candidate): boolean {
		const sharedCount = terms.filter((term) => this.usedTerms.has(term)).length;
		return sharedCount > MAX_TERM_OVERLAP_FRACTION * terms.length;
	}
}

function truncateText(text: string, maxWordCount: number): string {
	const words = text.split(" ", maxWordCount).join(" ");
	return `${countTextWords(words) <= maxWordCount ? words : words.slice(0, maxWordCount - 1)}…`;
}

/**
 * Returns the sentences that best represent `text`, in its order, with at most `maxWordCount` words
 * in all. Each equal section of the text contributes one, and the best of the rest fill what
 * remains. If no sentence fits, the result is the start of the first.
 */
export function selectKeyPassages(text: string, maxWordCount: number): string[] {
	const candidates = listCandidates(text).map(rateCandidate);
	const [firstCandidate] = candidates;
	if (!firstCandidate || maxWordCount < 1) return [];

	const selection = new PassageSelection(computeTermWeights(candidates), maxWordCount);
	const totalWordCount = candidates.reduce((sum, { wordCount }) => sum + wordCount, 0);
	const passageWordCount = (PASSAGE_LENGTH_FACTOR * totalWordCount) / candidates.length;
	const passageCount = Math.max(1, Math.floor(maxWordCount / passageWordCount));
	const sections = splitIntoSections(candidates, Math.min(passageCount, candidates.length));
	sections.forEach((section, index) => {
		const minFraction = index === 0 ? MIN_FIRST_SECTION_FRACTION : 0;
		const fraction = Math.min(
			1,
			Math.max(minFraction, MAX_QUOTA_FACTOR / (sections.length - index)),
		);
		selection.addBestPassage(section, fraction * selection.remainingWordCount);
	});
	for (let count = 0; count < MAX_EXTRA_PASSAGE_COUNT; count++) {
		// The last few words would admit only a sentence that is short, not one that matters.
		if (selection.remainingWordCount < Math.min(passageWordCount, maxWordCount) / 2) break;
		selection.addBestPassage(candidates, selection.remainingWordCount);
	}

	if (selection.passages.size === 0) return [truncateText(firstCandidate.text, maxWordCount)];
	return [...selection.passages]
		.sort((left, right) => left.start - right.start)
		.map((passage) => passage.text);
}
