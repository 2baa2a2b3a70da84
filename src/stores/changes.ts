import {
	type ContentTableName,
	type ContentTypes,
	parseRecord,
	type RecordTypes,
	type TableName,
} from "./tables";

export interface InsertChange {
	readonly type: "insert";
	readonly table: TableName;
	readonly record: RecordTypes[TableName];
}

export interface UpdateChange {
	readonly type: "update";
	readonly table: TableName;
	readonly id: string;
	readonly applyPatch: (record: unknown) => unknown;
}

export interface ContentChange {
	readonly type: "content";
	readonly table: ContentTableName;
	readonly id: string;
	readonly content: unknown;
}

export interface DeleteChange {
	readonly type: "delete";
	readonly id: string;
}

/** A description of one write. It takes effect when passed to `RecordStore.commitChanges`. */
export type Change = InsertChange | UpdateChange | ContentChange | DeleteChange;

type Patch<Record> = Partial<Record> | ((record: Record) => Partial<Record>);

export function insertRecord<Table extends TableName>(
	table: Table,
	record: RecordTypes[Table],
): Change {
	return { type: "insert", table, record };
}

/**
 * Merges `patch` into the record as it is at commit time, so concurrent updates of other fields are
 * kept. A function `patch` can throw to cancel the whole commit.
 */
export function updateRecord<Table extends TableName>(
	table: Table,
	id: string,
	patch: Patch<RecordTypes[Table]>,
): Change {
	const applyPatch = (value: unknown): unknown => {
		const record = parseRecord(table, value);
		return { ...record, ...(typeof patch === "function" ? patch(record) : patch) };
	};
	return { type: "update", table, id, applyPatch };
}

/** Replaces the content of a record that exists or that an earlier change inserts. */
export function writeContent<Table extends ContentTableName>(
	table: Table,
	id: string,
	content: ContentTypes[Table],
): Change {
	return { type: "content", table, id, content };
}

/** Deletes a stored record with its content and all its descendants. An unknown `id` is ignored. */
export function deleteRecord(id: string): Change {
	return { type: "delete", id };
}
