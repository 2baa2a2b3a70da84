import { ignoreUnreadableRecord } from "@/src/stores/record-reader";
import { PAGE_SIZE, type RecordStore } from "@/src/stores/record-store";
import { CONTENT_FIELD } from "@/src/stores/revision";
import type { Version } from "@/src/stores/schemas/version";

/** The rows that History adds at a time. One page usually holds them, even with several devices. */
export const HISTORY_ROW_COUNT = 12;

export interface HistoryQuery {
	readonly documentId: string;
	readonly kinds: readonly Version["kind"][];
	readonly rowCount: number;
}

/** Loads pages until the store holds the rows of `query`. Returns the number of unreadable Versions. */
export async function loadHistory(store: RecordStore, query: HistoryQuery): Promise<number> {
	const { documentId, rowCount } = query;
	await store.loadRecord("documents", documentId).catch(ignoreUnreadableRecord);
	for (let limit = PAGE_SIZE; ; limit *= 2) {
		const { records, unreadableCount } = await store.loadRecords("versions", documentId, limit);
		const lastRow = selectHistoryRows(records, query)[rowCount - 1];
		const hasAllRows =
			lastRow && lastRow.createdAt >= getMaxUnloadedTime(store, documentId, records);
		if (hasAllRows || records.length + unreadableCount < limit) return unreadableCount;
	}
}

/** Takes `versions` in the store's order, and returns the newest first. */
export function selectHistoryRows(
	versions: Version[],
	{ kinds, rowCount }: HistoryQuery,
): Version[] {
	return versions
		.filter(({ kind }) => kinds.includes(kind))
		.reverse()
		.sort((first, second) => second.createdAt - first.createdAt)
		.slice(0, rowCount);
}

/**
 * Pages are in order of time only within each device. A device's unloaded Versions are no newer than
 * its oldest in `pages`, or if it has none there, than its last write of the document.
 */
function getMaxUnloadedTime(store: RecordStore, documentId: string, pages: Version[]): number {
	const timesByDeviceId = { ...store.getRevision("documents", documentId)?.observedTimes };
	for (const { id, createdAt } of [...pages].reverse()) {
		// A Version that sync has kept has no such write, and does not follow its device's order.
		const write = store.getRevision("versions", id)?.fieldWrites[CONTENT_FIELD];
		if (write) timesByDeviceId[write.deviceId] = createdAt;
	}
	return Math.max(...Object.values(timesByDeviceId));
}
