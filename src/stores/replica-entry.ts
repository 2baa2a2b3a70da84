import { z } from "zod";
import { stringifyWithField } from "@/src/services/json";
import { revisionSchema } from "./revision";
import { countSchema, idSchema } from "./schemas/fields";
import { parseStoredRecord, type RecordFields, type StoredRecord } from "./stored-record";
import { isSyncedTable } from "./tables";

const PRIVACY_FLAGS = ["privileged", "protected", "keepResearchLocal"];

/** `table` may be one that only a newer release knows. */
const entryFields = { table: z.string(), id: idSchema, revision: revisionSchema };

const recordEntrySchema = z.object({
	type: z.literal("record"),
	...entryFields,
	sortOrder: countSchema,
	record: z.record(z.string(), z.unknown()),
	content: z.unknown().optional(),
});
export type RecordEntry = z.infer<typeof recordEntrySchema>;

/** An entry to publish or back up. Its content stays the JSON text that was stored. */
export interface RawRecordEntry extends Omit<RecordEntry, "content"> {
	readonly contentJson?: string;
}

export const tombstoneSchema = z.object({
	type: z.literal("tombstone"),
	...entryFields,
	/** The record that the user deleted: this one or an ancestor. */
	rootId: idSchema,
	/** The flags that were set, so that a stale device cannot restore the record without them. */
	privacyFlags: z.array(z.string()),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export const replicaEntrySchema = z.discriminatedUnion("type", [
	recordEntrySchema,
	tombstoneSchema,
]);

/** One revision of a record, as devices exchange it. No table's schema has been applied to it. */
export type ReplicaEntry = RecordEntry | Tombstone;

/** Returns one line of JSON that matches `replicaEntrySchema`. */
export function stringifyEntry(entry: ReplicaEntry | RawRecordEntry): string {
	if (!("contentJson" in entry) || !entry.contentJson) return JSON.stringify(entry);
	const { contentJson, ...fields } = entry;
	return stringifyWithField(fields, "content", contentJson);
}

/** Lists the privacy flags that are set in `record`. */
export function listPrivacyFlags(record: RecordFields): string[] {
	return PRIVACY_FLAGS.filter((flag) => record[flag] === true);
}

/** Throws if this release cannot store the entry's record. */
export function parseRecordEntry(entry: RecordEntry): StoredRecord {
	const { table, id, record, revision, sortOrder } = entry;
	if (!isSyncedTable(table)) throw new Error(`table ${table} is not synced`);
	if (record.id !== id) throw new Error(`record.id must be ${id}`);
	return parseStoredRecord(table, record, revision, sortOrder);
}
