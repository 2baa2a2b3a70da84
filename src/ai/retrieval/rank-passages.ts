import { takeStart } from "@/src/ai/text-excerpt";
import { findSentenceRanges } from "@/src/documents/sentences";
import { createTimeSlicer } from "@/src/services/time-slicing";
import { Bm25Ranker, takeItemsWithinLength } from "./bm25";
import type { RetrievalContext, RetrievalRequest } from "./retrieval-request";
import { loadSegments } from "./source-segments";

const MIN_PASSAGE_LENGTH = 200;
const MAX_PASSAGE_LENGTH = 600;

export interface SourcePassage {
	readonly sourceId: string;
	readonly sourceTitle: string;
	readonly locator: string;
	readonly segmentIndex: number;
	/** Offsets of `text` in the segment, with `end` exclusive. */
	readonly start: number;
	readonly end: number;
	/** As stored: it must pass through `sanitizeInboundText` before a model reads it. */
	readonly text: string;
}

/** Returns the passages most relevant to the query, best first. A corrupt source is skipped. */
export async function rankPassages(
	{ store, services }: RetrievalContext,
	request: RetrievalRequest & { readonly sourceIds: readonly string[] },
): Promise<SourcePassage[]> {
	const yieldIfDue = createTimeSlicer(services.clock, request.signal);
	const ranker = new Bm25Ranker<SourcePassage>(request.query);
	const { records } = await store.loadRecords("sources", request.projectId);
	const sources = records.filter(({ id }) => request.sourceIds.includes(id));
	const passageLength = Math.max(
		MIN_PASSAGE_LENGTH,
		Math.min(MAX_PASSAGE_LENGTH, request.maxLength),
	);

	for (const { id: sourceId, title: sourceTitle } of sources) {
		const segments = (await loadSegments(store, sourceId)) ?? [];
		for (const [segmentIndex, { locator, text }] of segments.entries()) {
			for (const passage of splitPassages(text, passageLength)) {
				ranker.addItem({ sourceId, sourceTitle, locator, segmentIndex, ...passage }, passage.text);
				await yieldIfDue();
			}
		}
	}
	return takeItemsWithinLength(ranker.rankItems(), request.maxLength);
}

/** Cuts between sentences, or between words in a sentence longer than `maxLength`. */
function* splitPassages(
	segmentText: string,
	maxLength: number,
): Generator<Pick<SourcePassage, "start" | "end" | "text">> {
	for (let offset = 0; offset < segmentText.length;) {
		const window = takeStart(segmentText.slice(offset, offset + maxLength + 1), maxLength);
		const isLast = offset + window.length === segmentText.length;
		const lastSentence = isLast ? undefined : findSentenceRanges(window).slice(1).at(-1);
		const chunk = window.slice(0, lastSentence?.start);
		const text = chunk.trim();
		const start = offset + chunk.indexOf(text);
		if (text) yield { start, end: start + text.length, text };
		offset += chunk.length;
	}
}
