import { formatKeyPhrase } from "@/src/ai/retrieval/key-phrase";
import type { SourcePassage } from "@/src/ai/retrieval/rank-passages";
import { loadSegments } from "@/src/ai/retrieval/source-segments";
import { takeStart } from "@/src/ai/text-excerpt";
import type { RecordStore } from "@/src/stores/record-store";
import type { Source } from "@/src/stores/schemas/source";

const MAX_FIRST_PASSAGE_COUNT = 4;
const FIRST_PASSAGE_LENGTH = 600;

export function listNamedSources(sources: readonly Source[], query: string): Source[] {
	const queryPhrase = formatKeyPhrase(query);
	return sources.filter(({ title }) => queryPhrase.includes(formatKeyPhrase(title)));
}

/**
 * Moves the passages of `sources` to the front. A request for a summary shares no words with a
 * source's text, so the newest of `sources` that have no passage contribute their start.
 */
export async function prioritizeSources(
	store: RecordStore,
	passages: readonly SourcePassage[],
	sources: readonly Source[],
): Promise<SourcePassage[]> {
	const matchedPassages = passages.filter(({ sourceId }) =>
		sources.some(({ id }) => id === sourceId),
	);
	const firstPassages = await Promise.all(
		sources
			.filter(({ id }) => !matchedPassages.some(({ sourceId }) => sourceId === id))
			.slice(-MAX_FIRST_PASSAGE_COUNT)
			.map((source) => loadFirstPassage(store, source)),
	);
	return [...new Set([...firstPassages, ...matchedPassages, ...passages])].filter(
		(passage) => passage !== undefined,
	);
}

async function loadFirstPassage(
	store: RecordStore,
	{ id: sourceId, title: sourceTitle }: Source,
): Promise<SourcePassage | undefined> {
	const segments = (await loadSegments(store, sourceId)) ?? [];
	const segmentIndex = segments.findIndex(({ text }) => text.trim() !== "");
	const segment = segments[segmentIndex];
	if (!segment) return undefined;
	const text = takeStart(segment.text, FIRST_PASSAGE_LENGTH);
	return { ...segment, sourceId, sourceTitle, segmentIndex, start: 0, end: text.length, text };
}
