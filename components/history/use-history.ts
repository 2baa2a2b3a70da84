import { useState } from "react";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { type PagedRecordList, useStoreSnapshot } from "@/hooks/use-records";
import { HISTORY_ROW_COUNT, loadHistory, selectHistoryRows } from "@/src/actions/versions-history";
import type { HistoryFilter } from "./history-filters";

/** Like `usePagedRecords`, for the Versions that match `filter`, in order of time. */
export function useHistory(
	documentId: string,
	{ label, kinds }: HistoryFilter,
): PagedRecordList<"versions"> {
	const { store } = useVault();
	const [rowCountsByLabel, setRowCountsByLabel] = useState<Record<string, number>>({});
	const rowCount = rowCountsByLabel[label] ?? HISTORY_ROW_COUNT;
	const query = { documentId, kinds, rowCount };
	const { value, failure, isLoading, reloadValue } = useAsyncValue(JSON.stringify(query), () =>
		loadHistory(store, query),
	);
	const versions = useStoreSnapshot("versions", () => store.getRecords("versions", documentId));
	const records = selectHistoryRows(versions, query);

	function loadMore(): void {
		if (records.length < rowCount) return;
		setRowCountsByLabel({ ...rowCountsByLabel, [label]: rowCount + HISTORY_ROW_COUNT });
	}

	return {
		records,
		unreadableCount: value ?? 0,
		isLoading,
		failure,
		loadMore,
		reloadRecords: reloadValue,
	};
}
