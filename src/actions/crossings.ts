import {
	containsQuery,
	createExcerpt,
	type Excerpt,
	findMatches,
} from "@/src/documents/text-search";
import { createTimeSlicer, type YieldIfDue } from "@/src/services/time-slicing";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { ignoreUnreadableRecord } from "@/src/stores/record-reader";
import type { Crossing } from "@/src/stores/schemas/crossing";

/** A payload is searched in overlapping windows, so that a large one does not block the UI. */
const WINDOW_LENGTH = 50_000;
const WINDOW_OVERLAP = 2_000;

export type CrossingStatus = "sent" | "received" | "blocked";

export interface CrossingMatch {
	readonly crossing: Crossing;
	/** The text around the payload's first match, if the payload has one. */
	readonly excerpt?: Excerpt;
}

export interface CrossingSearchProgress {
	readonly matches: readonly CrossingMatch[];
	readonly unreadableCount: number;
}

interface SearchOptions {
	readonly signal: AbortSignal;
	onProgress(progress: CrossingSearchProgress): void;
}

/** Loads a project's log, or its newest `limit` Crossings, newest first and without payloads. */
export async function loadCrossings(
	{ store }: UnlockedVault,
	projectId: string,
	limit?: number,
): Promise<{ crossings: Crossing[]; unreadableCount: number }> {
	const { records, unreadableCount } = await store.loadRecords("crossings", projectId, limit);
	return { crossings: records.reverse(), unreadableCount };
}

/** A blocked Crossing is outbound, but nothing was sent. */
export function getCrossingStatus({ direction, screenResult }: Crossing): CrossingStatus {
	if (screenResult === "blocked") return "blocked";
	return direction === "out" ? "sent" : "received";
}

export function countCrossings(crossings: readonly Crossing[]): Record<CrossingStatus, number> {
	const totals = { sent: 0, received: 0, blocked: 0 };
	for (const crossing of crossings) totals[getCrossingStatus(crossing)] += 1;
	return totals;
}

/** Searches each whole payload, with its destination and preview, in the order of `crossings`. */
export async function searchCrossings(
	{ store, services }: UnlockedVault,
	crossings: readonly Crossing[],
	query: string,
	{ signal, onProgress }: SearchOptions,
): Promise<CrossingSearchProgress> {
	const matches: CrossingMatch[] = [];
	let unreadableCount = 0;
	let reportedCount = 0;
	const yieldIfDue = createTimeSlicer(services.clock, signal, () => {
		if (matches.length > reportedCount) onProgress({ matches: [...matches], unreadableCount });
		reportedCount = matches.length;
	});
	for (const crossing of crossings) {
		await yieldIfDue();
		const content = await store.loadContent("crossings", crossing.id).catch(ignoreUnreadableRecord);
		if (!content) unreadableCount += 1;
		const [excerpt] = await findPayloadExcerpts(content?.payload ?? "", query, 1, yieldIfDue);
		const labels = [crossing.destination, crossing.preview];
		if (excerpt || labels.some((label) => containsQuery(label, query))) {
			matches.push({ crossing, excerpt });
		}
	}
	return { matches, unreadableCount };
}

/** Returns an excerpt for each of the first `maxCount` matches of `query`. */
export async function findPayloadExcerpts(
	payload: string,
	query: string,
	maxCount: number,
	yieldIfDue: YieldIfDue,
): Promise<Excerpt[]> {
	const excerpts: Excerpt[] = [];
	for (let offset = 0; offset < payload.length; offset += WINDOW_LENGTH) {
		const text = payload.slice(offset, offset + WINDOW_LENGTH + WINDOW_OVERLAP + query.length);
		for (const { start, end } of findMatches(text, query)) {
			// A match that starts in the overlap belongs to the next window.
			if (start >= WINDOW_LENGTH) break;
			excerpts.push(createExcerpt(payload, [{ start: offset + start, end: offset + end }]));
			if (excerpts.length === maxCount) return excerpts;
		}
		await yieldIfDue();
	}
	return excerpts;
}
