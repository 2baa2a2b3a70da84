import { Mutex } from "async-mutex";
import { v4 as createId } from "uuid";
import { parseWebUrl } from "@/src/network/address-policy";
import type { SearchResult } from "@/src/network/search/search-provider";
import { createSource, formatTitle } from "@/src/research/source-record";
import type { Clock } from "@/src/services/clock";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { type Change, insertRecord, updateRecord, writeContent } from "@/src/stores/changes";
import type { SearchRequest } from "@/src/stores/schemas/search";

const MAX_NOTE_COUNT = 10;

/** Queued searches finish together, and each must see the notes that the others saved. */
const mutex = new Mutex();

/** Equal for addresses that differ only in scheme, "www.", final slash, fragment or campaign tags. */
function getPageKey(address: string): string {
	const url = parseWebUrl(address);
	if (!url) return address;
	const params = [...url.searchParams].filter(([name]) => !name.startsWith("utm_"));
	return JSON.stringify([url.host.replace(/^www\./, ""), url.pathname.replace(/\/$/, ""), params]);
}

function createNoteChanges(
	clock: Clock,
	fields: { id: string; projectId: string },
	{ title, url, snippet, publicationDate }: SearchResult,
): Change[] {
	const source = createSource(clock, {
		...fields,
		kind: "note",
		title: formatTitle(title),
		origin: url,
		publicationDate,
		summary: snippet,
		state: "ready",
	});
	return [
		insertRecord("sources", source),
		writeContent("sources", fields.id, {
			segments: snippet ? [{ locator: "", text: snippet }] : [],
		}),
	];
}

/** Completes `request` with a cited note for each of the best results. A page keeps its earlier note. */
export function saveSearchResults(
	{ store, services }: UnlockedVault,
	{ id: requestId, projectId }: SearchRequest,
	results: readonly SearchResult[],
): Promise<void> {
	return mutex.runExclusive(async () => {
		const { records: sources } = await store.loadRecords("sources", projectId);
		const idsByPageKey = new Map(sources.map(({ id, origin }) => [getPageKey(origin), id]));
		const sourceIds = new Set<string>();
		const changes: Change[] = [];
		for (const result of results.slice(0, MAX_NOTE_COUNT)) {
			const pageKey = getPageKey(result.url);
			const existingId = idsByPageKey.get(pageKey);
			const id = existingId ?? createId();
			// Lists show the newest record first, so the best result is inserted last.
			if (!existingId)
				changes.unshift(...createNoteChanges(services.clock, { id, projectId }, result));
			idsByPageKey.set(pageKey, id);
			sourceIds.add(id);
		}
		await store.commitChanges([
			...changes,
			updateRecord("searchRequests", requestId, { state: "done", sourceIds: [...sourceIds] }),
		]);
	});
}
