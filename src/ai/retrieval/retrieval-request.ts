import type { Services } from "@/src/services/services";
import type { RecordStore } from "@/src/stores/record-store";

/** The part of an unlocked vault that retrieval uses. */
export interface RetrievalContext {
	readonly store: RecordStore;
	readonly services: Pick<Services, "clock">;
}

export interface RetrievalRequest {
	/** An id that belongs to any other project is ignored. */
	readonly projectId: string;
	readonly query: string;
	/** The limit for the total length of the results' `text`, in UTF-16 code units. */
	readonly maxLength: number;
	readonly signal: AbortSignal;
}
