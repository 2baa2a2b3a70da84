import { useState } from "react";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useStoreSnapshot } from "@/hooks/use-records";
import { loadCrossings } from "@/src/actions/crossings";
import type { Failure } from "@/src/services/app-error";
import { PAGE_SIZE } from "@/src/stores/record-store";
import type { Crossing } from "@/src/stores/schemas/crossing";

export interface CrossingLog {
	/** Newest first. Until `isComplete`, only the pages loaded so far. */
	readonly crossings: readonly Crossing[];
	readonly unreadableCount: number;
	readonly isComplete: boolean;
	readonly failure: Failure | undefined;
	loadMore(): void;
	reloadLog(): void;
}

/** Loads the newest page first, and then the whole log, which totals, filters and search need. */
export function useCrossingLog(projectId: string): CrossingLog {
	const vault = useVault();
	const [limit, setLimit] = useState(PAGE_SIZE);
	const newestId = useStoreSnapshot(
		"crossings",
		(store) => store.getRecords("crossings", projectId).at(-1)?.id,
	);
	const pages = useAsyncValue(`${newestId}/${limit}`, () => loadCrossings(vault, projectId, limit));
	const hasFirstPage = pages.value !== undefined;
	const wholeLog = useAsyncValue(`${newestId}/${hasFirstPage}`, async () =>
		hasFirstPage ? loadCrossings(vault, projectId) : undefined,
	);
	const isComplete = wholeLog.value !== undefined;
	return {
		...(wholeLog.value ?? pages.value ?? { crossings: [], unreadableCount: 0 }),
		isComplete,
		failure: pages.failure ?? wholeLog.failure,
		loadMore: () => {
			if (!isComplete && !pages.isLoading) setLimit(limit + PAGE_SIZE);
		},
		reloadLog: () => {
			pages.reloadValue();
			wholeLog.reloadValue();
		},
	};
}
