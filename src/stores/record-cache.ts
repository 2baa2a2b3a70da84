import { createIndexes } from "tinybase/indexes";
import { createStore } from "tinybase/store";
import { createObservable, type Observable, type Unsubscribe } from "@/src/services/observable";
import type { StoredRecord } from "./stored-record";
import { getParentId, type RecordTypes, type TableName } from "./tables";

/** Selects a table's records whatever their parent. */
export const ANY_PARENT_ID = "*";

const SORT_ORDER_DIGIT_COUNT = 16;

/** These are never pruned, so they hold most of a vault's records. They are read by parent only. */
const LOG_TABLES: readonly TableName[] = ["crossings", "versions"];

export interface RecordKey {
	readonly table: TableName;
	readonly id: string;
}

/**
 * The decrypted records loaded so far, in a TinyBase store. Getters return the same object until
 * the data changes, as `useSyncExternalStore` requires.
 */
export class RecordCache {
	private store = createStore();
	private indexes = createIndexes(this.store);
	private readonly recordSnapshots = new Map<string, unknown>();
	private readonly listSnapshots = new Map<string, unknown>();
	private readonly requestedListKeys = new Set<string>();
	private readonly changeCounts = new Map<TableName, Observable<number>>();

	getStoredRecord<Table extends TableName>(
		table: Table,
		id: string,
	): StoredRecord<Table> | undefined {
		// A list looks up each of its records, and `getCell` takes many times as long as a `Map`.
		const snapshot = this.recordSnapshots.get(id) as StoredRecord<Table> | undefined;
		if (snapshot?.table === table) return snapshot;
		const json = this.store.getCell(table, id, "json");
		if (typeof json !== "string") return undefined;
		return getSnapshot(this.recordSnapshots, id, () => JSON.parse(json));
	}

	/** Returns the cached children of `parentId`, oldest first. */
	getRecords<Table extends TableName>(table: Table, parentId: string): RecordTypes[Table][] {
		const listKey = getListKey(table, parentId);
		this.requestedListKeys.add(listKey);
		return getSnapshot(this.listSnapshots, listKey, () =>
			this.getChildIds(table, parentId).flatMap(
				(id) => this.getStoredRecord(table, id)?.record ?? [],
			),
		);
	}

	/** Applies all writes, then notifies each listener once. */
	applyWrites(writtenRecords: StoredRecord[], deletedKeys: RecordKey[]): void {
		this.store.transaction(() => {
			for (const stored of writtenRecords) {
				const { table, record, sortOrder } = stored;
				this.dropSnapshots(stored);
				// TinyBase rejects a string cell that starts with U+FFFD, so fields share one JSON cell.
				const json = JSON.stringify(stored);
				this.store.setRow(table, record.id, {
					parentId: getParentId(table, record),
					// Two devices can allocate the same `sortOrder`. The id breaks the tie, as it does in SQL.
					sortKey: String(sortOrder).padStart(SORT_ORDER_DIGIT_COUNT, "0") + record.id,
					json,
				});
			}
			for (const { table, id } of deletedKeys) {
				const stored = this.getStoredRecord(table, id);
				if (!stored) continue;
				this.dropSnapshots(stored);
				this.store.delRow(table, id);
			}
		});
		this.notifyListeners(new Set([...writtenRecords, ...deletedKeys].map(({ table }) => table)));
	}

	/**
	 * Like `applyWrites`, for a merge, which can write a whole vault. It adds a record of `LOG_TABLES`
	 * only to a list that `getRecords` has returned.
	 */
	applyMergedWrites(writtenRecords: StoredRecord[], deletedKeys: RecordKey[]): void {
		const neededRecords = writtenRecords.filter(
			({ table, record }) =>
				!LOG_TABLES.includes(table) ||
				this.store.hasRow(table, record.id) ||
				this.requestedListKeys.has(getListKey(table, getParentId(table, record))),
		);
		this.applyWrites(neededRecords, deletedKeys);
	}

	subscribeToTable(table: TableName, listener: () => void): Unsubscribe {
		const changeCount = this.changeCounts.get(table) ?? createObservable(0);
		this.changeCounts.set(table, changeCount);
		return changeCount.subscribe(listener);
	}

	clearRecords(): void {
		this.recordSnapshots.clear();
		this.listSnapshots.clear();
		this.requestedListKeys.clear();
		// `delTables` visits every cell, which would delay a lock by seconds after a large restore.
		this.store = createStore();
		this.indexes = createIndexes(this.store);
		this.notifyListeners(this.changeCounts.keys());
	}

	private notifyListeners(tables: Iterable<TableName>): void {
		for (const table of tables) {
			const changeCount = this.changeCounts.get(table);
			changeCount?.setValue(changeCount.getValue() + 1);
		}
	}

	private getChildIds(table: TableName, parentId: string): string[] {
		if (!this.indexes.hasIndex(table)) {
			this.indexes.setIndexDefinition(
				table,
				table,
				(getCell) => [String(getCell("parentId")), ANY_PARENT_ID],
				"sortKey",
			);
		}
		return this.indexes.getSliceRowIds(table, parentId);
	}

	private dropSnapshots({ table, record }: StoredRecord): void {
		this.recordSnapshots.delete(record.id);
		this.listSnapshots.delete(getListKey(table, getParentId(table, record)));
		this.listSnapshots.delete(getListKey(table, ANY_PARENT_ID));
	}
}

function getListKey(table: TableName, parentId: string): string {
	return `${table}/${parentId}`;
}

function getSnapshot<Value>(
	snapshots: Map<string, unknown>,
	key: string,
	createSnapshot: () => Value,
): Value {
	if (!snapshots.has(key)) snapshots.set(key, createSnapshot());
	return snapshots.get(key) as Value;
}
