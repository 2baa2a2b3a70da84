import type { Revision } from "./revision";
import { parseRecord, type RecordTypes, type TableName } from "./tables";

export type RecordFields = Record<string, unknown>;

export interface StoredRecord<Table extends TableName = TableName> {
	readonly table: Table;
	readonly record: RecordTypes[Table];
	/** The fields that parsing dropped or altered, as a newer release wrote them. */
	readonly verbatimFields?: RecordFields;
	readonly revision: Revision;
	/** Greater than that of every record which the inserting device held. */
	readonly sortOrder: number;
}

export function parseStoredRecord<Table extends TableName>(
	table: Table,
	fields: RecordFields,
	revision: Revision,
	sortOrder: number,
): StoredRecord<Table> {
	const record = parseRecord(table, fields);
	const verbatimFields = Object.fromEntries(
		listChangedFields(fields, record).map((field) => [field, fields[field]]),
	);
	return { table, record, verbatimFields, revision, sortOrder };
}

/** Inverts `parseStoredRecord`. */
export function getStoredFields({ record, verbatimFields }: StoredRecord): RecordFields {
	return { ...record, ...verbatimFields };
}

export function listChangedFields(first: RecordFields, second: RecordFields): string[] {
	return Object.keys({ ...first, ...second }).filter(
		(field) => !isJsonEqual(first[field], second[field]),
	);
}

export function isJsonEqual(first: unknown, second: unknown): boolean {
	return first === second || JSON.stringify(first) === JSON.stringify(second);
}
