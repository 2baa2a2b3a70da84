import { formatKeyPhrase } from "@/src/ai/retrieval/key-phrase";
import type { SourcePassage } from "@/src/ai/retrieval/rank-passages";
import { loadSegments } from "@/src/ai/retrieval/source-segments";
import { takeStart } from "@/src/ai/text-excerpt";
import type { RecordStore } from "@/src/stores/record-store";
import type { Source } from "@/src/stores/schemas/source";

const MAX_OPENING_COUNT = 4;
const OPENING_LENGTH = 600;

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
	const openings = await Promise.all(
		sources
			.filter(({ id }) => !matchedPassages.some(({ sourceId }) => sourceId === id))
			.slice(-MAX_OPENING_COUNT)
			.map((source) => loadOpening(store, source)),
	);
	return [...new Set([...openings, ...matchedPassages, ...passages])].filter(
		(passage) => passage !== undefined,
	);
}

async function loadOpening(
	store: RecordStore,
	{ id: sourceId, title: sourceTitle }: Source,
): Promise<SourcePassage | undefined> {
	const segments = (await loadSegments(store, sourceId)) ?? [];
	const segmentIndex = segments.findIndex(({ text }) => text.trim() !== "");
	const segment = segments[segmentIndex];
	if (!segment) return undefined;
	const text = takeStart(segment.text, OPENING_LENGTH);
	return { ...segment, sourceId, sourceTitle, segmentIndex, start: 0, end: text.length, text };
}
