import type { Body, BodyRange } from "@/src/documents/body";
import {
	type FlatBlock,
	flattenBody,
	formatBlockText,
	toBodyRange,
} from "@/src/documents/flat-body";
import { findSentenceRanges } from "@/src/documents/sentences";
import { splitIntoChunks } from "@/src/documents/text-chunks";

/** Far below Android's limit, and spoken within the shortest auto-lock timeout at any speed. */
const MAX_SENTENCE_LENGTH = 500;
const SPEAKABLE_PATTERN = /[\p{L}\p{N}]/u;

export interface Sentence extends BodyRange {
	/** Omits footnotes and citations. */
	readonly text: string;
}

/** The sentences within `range`. A block is split only when it is reached. */
export class SentenceSequence {
	private readonly blocks: FlatBlock[];
	private readonly sentencesByBlock = new Map<FlatBlock, Sentence[]>();

	constructor(
		readonly body: Body,
		private readonly range: BodyRange = { from: 0, to: body.content.size },
	) {
		this.blocks = flattenBody(body).map((block) => clipBlock(block, range));
	}

	/** Returns the sentence that contains `position`, or else the next one. */
	findSentenceFrom(position: number): Sentence | undefined {
		for (const block of this.blocks) {
			if (block.position + block.text.length <= position) continue;
			const sentence = this.getSentences(block).find(({ to }) => to > position);
			if (sentence) return sentence;
		}
		return undefined;
	}

	findSentenceBefore(position: number): Sentence | undefined {
		const precedingBlocks = this.blocks.filter((block) => block.position < position);
		for (const block of precedingBlocks.reverse()) {
			const sentence = this.getSentences(block).findLast(({ to }) => to <= position);
			if (sentence) return sentence;
		}
		return undefined;
	}

	/** Returns the fraction of the range that precedes `position`. */
	getProgress(position: number): number {
		return (position - this.range.from) / (this.range.to - this.range.from);
	}

	private getSentences(block: FlatBlock): Sentence[] {
		const sentences = this.sentencesByBlock.get(block) ?? splitBlock(block);
		this.sentencesByBlock.set(block, sentences);
		return sentences;
	}
}

export interface PlaybackStart {
	readonly sequence: SentenceSequence;
	readonly sentence: Sentence;
}

/**
 * Starts with the selected text if there is any, or else with the cursor's sentence. A cursor after
 * the last sentence starts from the top. Returns `undefined` if `body` has no words.
 */
export function findPlaybackStart(body: Body, selection: BodyRange): PlaybackStart | undefined {
	const { from, to } = selection;
	const hasSelection = from < to;
	const sequence = new SentenceSequence(body, hasSelection ? selection : undefined);
	const sentence = sequence.findSentenceFrom(from) ?? sequence.findSentenceFrom(0);
	if (sentence) return { sequence, sentence };
	return hasSelection ? findPlaybackStart(body, { from, to: from }) : undefined;
}

function clipBlock(block: FlatBlock, { from, to }: BodyRange): FlatBlock {
	const start = Math.max(from - block.position, 0);
	const end = Math.max(to - block.position, 0);
	return { ...block, position: block.position + start, text: block.text.slice(start, end) };
}

function splitBlock(block: FlatBlock): Sentence[] {
	const sentences: Sentence[] = [];
	for (const range of findSentenceRanges(block.text)) {
		const text = block.text.slice(range.start, range.end);
		let { from } = toBodyRange(block, range);
		for (const chunk of splitIntoChunks(text, MAX_SENTENCE_LENGTH)) {
			sentences.push({ from, to: from + chunk.length, text: formatBlockText(chunk) });
			from += chunk.length;
		}
	}
	return sentences.filter(({ text }) => SPEAKABLE_PATTERN.test(text));
}
