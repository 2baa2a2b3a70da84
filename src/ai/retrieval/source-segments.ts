import { hasErrorCode } from "@/src/services/app-error";
import { ignoreUnreadableRecord } from "@/src/stores/record-reader";
import type { RecordStore } from "@/src/stores/record-store";

export interface Segment {
	readonly locator: string;
	readonly text: string;
}

/** Returns no segments for a source that has not been read yet, and `undefined` for a corrupt one. */
export function loadSegments(store: RecordStore, sourceId: string): Promise<Segment[] | undefined> {
	return store.loadContent("sources", sourceId).then(
		({ segments }) => segments,
		(error) => (hasErrorCode(error, "recordNotFound") ? [] : ignoreUnreadableRecord(error)),
	);
}
