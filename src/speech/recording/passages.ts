import { findSentenceRanges } from "@/src/documents/sentences";
import type { SegmentTranscript, TimedWord } from "@/src/services/speech-recognition";

const MIN_PASSAGE_MS = 8_000;

interface Passage {
	/** The offset from the start of the segment. */
	readonly startMs: number;
	readonly text: string;
}

/** Groups whole sentences into timed passages. Without word times, the segment is one passage. */
export function splitIntoPassages({ text, words = [] }: SegmentTranscript): Passage[] {
	if (text.trim() === "") return [];
	let lastStartMs = words[0]?.startMs ?? 0;
	const starts = [{ offset: 0, startMs: lastStartMs }];
	for (const { start: offset } of findSentenceRanges(text)) {
		const startMs = findWordAt(words, text, offset)?.startMs ?? 0;
		if (startMs - lastStartMs < MIN_PASSAGE_MS) continue;
		starts.push({ offset, startMs });
		lastStartMs = startMs;
	}
	return starts.map(({ offset, startMs }, index) => ({
		startMs,
		text: text.slice(offset, starts[index + 1]?.offset).trim(),
	}));
}

/** Matches by proportion, because `text` may have "14" where `words` has "fourteen". */
function findWordAt(
	words: readonly TimedWord[],
	text: string,
	offset: number,
): TimedWord | undefined {
	const scale =
		countAlphanumerics(words.map((word) => word.text).join("")) / countAlphanumerics(text);
	let remainingCount = countAlphanumerics(text.slice(0, offset)) * scale;
	for (const word of words) {
		remainingCount -= countAlphanumerics(word.text);
		if (remainingCount < 0) return word;
	}
	return undefined;
}

function countAlphanumerics(text: string): number {
	return text.replace(/[^\p{L}\p{N}]/gu, "").length;
}
