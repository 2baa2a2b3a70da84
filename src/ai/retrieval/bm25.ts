import { stemmer } from "stemmer";
import { getTokenKeys, hasUnspacedScript } from "@/src/entities/tokenizer";
import { findTopicTerms } from "@/src/screening/topic-terms";

/** BM25's `k1` and `b`, at their usual values. */
const TERM_SATURATION = 1.2;
const LENGTH_NORMALIZATION = 0.75;

interface Candidate<Item> {
	readonly item: Item;
	readonly tokenCount: number;
	readonly countsByStem: ReadonlyMap<string, number>;
}

/** Ranks items for one query in a single pass. It keeps only those that share a stem with it. */
export class Bm25Ranker<Item> {
	private readonly queryStems: ReadonlySet<string>;
	/** `null` marks a word whose stem the query lacks. */
	private readonly queryStemsByWord = new Map<string, string | null>();
	private readonly itemCountsByStem = new Map<string, number>();
	private readonly candidates: Candidate<Item>[] = [];
	private itemCount = 0;
	private tokenCount = 0;

	constructor(query: string) {
		this.queryStems = new Set([
			...findTopicTerms(query).map(({ stem }) => stem),
			...getTokenKeys(query).filter(hasUnspacedScript),
		]);
	}

	addItem(item: Item, text: string): void {
		const words = getTokenKeys(text);
		const countsByStem = new Map<string, number>();
		for (const word of words) {
			const stem = this.findQueryStem(word);
			if (stem !== null) incrementCount(countsByStem, stem);
		}
		for (const stem of countsByStem.keys()) incrementCount(this.itemCountsByStem, stem);
		if (countsByStem.size > 0)
			this.candidates.push({ item, tokenCount: words.length, countsByStem });
		this.itemCount += 1;
		this.tokenCount += words.length;
	}

	/** Returns the best first. Equal scores keep the order in which the items were added. */
	rankItems(): Item[] {
		return this.candidates
			.map((candidate, index) => ({ item: candidate.item, index, score: this.getScore(candidate) }))
			.sort((first, second) => second.score - first.score || first.index - second.index)
			.map(({ item }) => item);
	}

	private findQueryStem(word: string): string | null {
		const cachedStem = this.queryStemsByWord.get(word);
		if (cachedStem !== undefined) return cachedStem;
		const stem = stemmer(word);
		const queryStem = this.queryStems.has(stem) ? stem : null;
		this.queryStemsByWord.set(word, queryStem);
		return queryStem;
	}

	private getScore({ tokenCount, countsByStem }: Candidate<Item>): number {
		const relativeLength = (tokenCount * this.itemCount) / this.tokenCount;
		const damping =
			TERM_SATURATION * (1 - LENGTH_NORMALIZATION + LENGTH_NORMALIZATION * relativeLength);
		let score = 0;
		for (const [stem, count] of countsByStem) {
			const matchCount = this.itemCountsByStem.get(stem) ?? 0;
			const inverseFrequency = Math.log(
				1 + (this.itemCount - matchCount + 0.5) / (matchCount + 0.5),
			);
			score += (inverseFrequency * count * (TERM_SATURATION + 1)) / (count + damping);
		}
		return score;
	}
}

/** Takes `items` in order, except duplicates and any that would take the total over `maxLength`. */
export function takeItemsWithinLength<Item extends { readonly text: string }>(
	items: readonly Item[],
	maxLength: number,
): Item[] {
	const itemsByText = new Map<string, Item>();
	let remainingLength = maxLength;
	for (const item of items) {
		if (item.text.length > remainingLength || itemsByText.has(item.text)) continue;
		itemsByText.set(item.text, item);
		remainingLength -= item.text.length;
	}
	return [...itemsByText.values()];
}

function incrementCount(counts: Map<string, number>, key: string): void {
	counts.set(key, (counts.get(key) ?? 0) + 1);
}
