import { useCallback, useContext, useState, useSyncExternalStore } from "react";
import { IsStorePausedContext } from "@/contexts/store-pause-context";
import { useVault } from "@/contexts/vault-context";
import type { Failure } from "@/src/services/app-error";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import { PAGE_SIZE, type RecordStore } from "@/src/stores/record-store";
import type { Job } from "@/src/stores/schemas/job";
import type { Settings } from "@/src/stores/schemas/settings";
import { getSettings } from "@/src/stores/settings";
import type { RecordTypes, TableName } from "@/src/stores/tables";
import { useAsyncValue } from "./use-async-value";

interface RecordResult<Table extends TableName> {
	readonly record: RecordTypes[Table] | undefined;
	/** Also set if the record is deleted later. While loading, both fields are `undefined`. */
	readonly failure: Failure | undefined;
}

interface RecordList<Table extends TableName> {
	readonly records: RecordTypes[Table][];
	readonly unreadableCount: number;
	readonly isLoading: boolean;
	readonly failure: Failure | undefined;
	reloadRecords(): void;
}

export interface PagedRecordList<Table extends TableName> extends RecordList<Table> {
	loadMore(): void;
}

const NOT_FOUND: Failure = { code: "recordNotFound", params: {} };

/** Renders again when `table` changes and `getSnapshot` returns a different value. */
export function useStoreSnapshot<Snapshot>(
	table: TableName,
	getSnapshot: (store: RecordStore) => Snapshot,
): Snapshot {
	const { store } = useVault();
	const isPaused = useContext(IsStorePausedContext);
	const subscribe = useCallback(
		(listener: () => void) =>
			isPaused ? () => undefined : store.subscribeToTable(table, listener),
		[store, table, isPaused],
	);
	return useSyncExternalStore(subscribe, () => getSnapshot(store));
}

export function useSettings(): Settings {
	return useStoreSnapshot("settings", getSettings);
}

/** Every job is loaded on unlock. */
export function useJobs(): Job[] {
	return useStoreSnapshot("jobs", (store) => store.getRecords("jobs", ANY_PARENT_ID));
}

export function useRecord<Table extends TableName>(table: Table, id: string): RecordResult<Table> {
	const { store } = useVault();
	const { failure, isLoading } = useAsyncValue(`${table}/${id}`, () => store.loadRecord(table, id));
	const record = useStoreSnapshot(table, () => store.getRecord(table, id));
	return { record, failure: record || isLoading ? undefined : (failure ?? NOT_FOUND) };
}

/** Loads and follows all children of `parentId`, oldest first. */
export function useRecords<Table extends TableName>(
	table: Table,
	parentId: string,
): RecordList<Table> {
	return useRecordList(table, parentId, undefined);
}

/** Like `useRecords`, but renders again only when the selected string changes. */
export function useRecordsSelector<Table extends TableName, Selected extends string | undefined>(
	table: Table,
	parentId: string,
	selectValue: (records: RecordTypes[Table][]) => Selected,
): Selected {
	const { store } = useVault();
	useAsyncValue(`${table}/${parentId}`, () => store.loadRecords(table, parentId));
	return useStoreSnapshot(table, () => selectValue(store.getRecords(table, parentId)));
}

/** Follows the children of `parentId`, newest first, and decrypts them one page at a time. */
export function usePagedRecords<Table extends TableName>(
	table: Table,
	parentId: string,
): PagedRecordList<Table> {
	const [limit, setLimit] = useState(PAGE_SIZE);
	const list = useRecordList(table, parentId, limit);
	// Beyond the loaded pages, the store holds only scattered records.
	const loadedLimit = list.isLoading ? limit - PAGE_SIZE : limit;
	const records = [...list.records].reverse().slice(0, loadedLimit);
	const hasMore = records.length + list.unreadableCount >= limit;

	function loadMore(): void {
		if (hasMore) setLimit(limit + PAGE_SIZE);
	}

	return { ...list, records, loadMore };
}

function useRecordList<Table extends TableName>(
	table: Table,
	parentId: string,
	limit: number | undefined,
): RecordList<Table> {
	const { store } = useVault();
	const { value, failure, isLoading, reloadValue } = useAsyncValue(
		`${table}/${parentId}/${limit}`,
		() => store.loadRecords(table, parentId, limit),
	);
	const records = useStoreSnapshot(table, () => store.getRecords(table, parentId));
	return {
		records,
		unreadableCount: value?.unreadableCount ?? 0,
		isLoading,
		failure,
		reloadRecords: reloadValue,
	};
}
