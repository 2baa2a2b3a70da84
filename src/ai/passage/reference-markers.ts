import type { Node } from "@tiptap/pm/model";
import { listLowerCaseWords } from "@/src/documents/words";

const MARKER_PATTERN = /(?<!\\)\[\^(\d+)\]/g;
/** A full stop after a short capitalized word or "v", as in "Dr. Rao", does not end a sentence. */
const SENTENCE_END_PATTERN =
	/(?<!(?:^|\s)(?:\p{Lu}\p{Ll}{0,2}|v))[.!?]["'”’)*]*(?:\[\^\d+\])*(?= +[^\p{Ll}\d ])|。|\S(?= *$)/gmu;

export function formatMarker(referenceIndex: number): string {
	return `[^${referenceIndex + 1}]`;
}

/**
 * Returns `rewrite` with each marker of `original` exactly once. A dropped marker goes after the
 * sentence that is most like the one that it followed.
 */
export function restoreMarkers(rewrite: string, original: string): string {
	let text = rewrite;
	for (const { 0: marker, 1: number, index } of original.matchAll(MARKER_PATTERN)) {
		const alteredMarker = `[${number}]`;
		if (!text.includes(marker) && !original.includes(alteredMarker))
			text = text.replace(alteredMarker, marker);
		let occurrenceCount = 0;
		text = text.replace(MARKER_PATTERN, (match) =>
			match === marker && ++occurrenceCount > 1 ? "" : match,
		);
		if (occurrenceCount === 0)
			text = insertMarker(text, marker, splitSentences(original.slice(0, index)).at(-1) ?? "");
	}
	return text;
}

/** Makes the markers in `markup` stand for `newReferences`, and drops those that it lacks. */
export function renumberMarkers(
	markup: string,
	oldReferences: readonly Node[],
	newReferences: readonly Node[],
): string {
	const usedIndexes = new Set<number>();
	return markup.replace(MARKER_PATTERN, (marker, number) => {
		const reference = oldReferences[Number(number) - 1];
		if (!reference) return marker;
		const newIndex = newReferences.findIndex(
			(node, index) => !usedIndexes.has(index) && node.eq(reference),
		);
		usedIndexes.add(newIndex);
		return newIndex < 0 ? "" : formatMarker(newIndex);
	});
}

function insertMarker(text: string, marker: string, claim: string): string {
	const claimWords = collectWords(claim);
	const sentences = splitSentences(text);
	const scores = sentences.map((sentence) => measureOverlap(collectWords(sentence), claimWords));
	const bestIndex = scores.lastIndexOf(Math.max(...scores));
	const offset = sentences.slice(0, bestIndex + 1).join("").length;
	return text.slice(0, offset) + marker + text.slice(offset);
}

/** The sentences join to `text` without its trailing white space. */
function splitSentences(text: string): string[] {
	const ends = [...text.matchAll(SENTENCE_END_PATTERN)].map(
		(match) => match.index + match[0].length,
	);
	return ends.map((end, index) => text.slice(ends[index - 1] ?? 0, end));
}

function collectWords(text: string): Set<string> {
	return new Set(listLowerCaseWords(text.replace(MARKER_PATTERN, "")));
}

/** The Jaccard index of two sets. */
function measureOverlap(first: Set<string>, second: Set<string>): number {
	const sharedCount = [...first].filter((word) => second.has(word)).length;
	return sharedCount / Math.max(1, first.size + second.size - sharedCount);
}
