import type { SqlStatement } from "@/src/services/database";
import type { RecordKey } from "./record-cache";
import type { RecordCipher } from "./record-cipher";
import type { Tombstone } from "./replica-entry";
import { getStoredFields, type StoredRecord } from "./stored-record";
import { getParentId } from "./tables";

export async function createRecordStatement(
	cipher: RecordCipher,
	stored: StoredRecord,
): Promise<SqlStatement> {
	const { table, record, revision, sortOrder } = stored;
	const { id } = record;
	const ciphertext = await cipher.encryptValue(
		{ table, id, part: "record" },
		{ revision, record: getStoredFields(stored) },
	);
	return {
		sql: `REPLACE INTO records (id, table_name, parent_id, sort_order, revision_id, ciphertext)
			VALUES (?, ?, ?, ?, ?, ?)`,
		params: [id, table, getParentId(table, record), sortOrder, revision.revisionId, ciphertext],
	};
}

export async function createContentStatement(
	cipher: RecordCipher,
	{ table, id }: RecordKey,
	jsonBytes: Uint8Array,
): Promise<SqlStatement> {
	const ciphertext = await cipher.encryptJson({ table, id, part: "content" }, jsonBytes);
	return { sql: "REPLACE INTO contents (id, ciphertext) VALUES (?, ?)", params: [id, ciphertext] };
}

/** One statement for all `tombstones`, because each statement takes three native calls on a phone. */
export async function createTombstoneStatement(
	cipher: RecordCipher,
	tombstones: Tombstone[],
): Promise<SqlStatement> {
	const rows = await Promise.all(
		tombstones.map(async (tombstone) => {
			const { table, id, rootId, revision } = tombstone;
			const ciphertext = await cipher.encryptValue({ table, id, part: "tombstone" }, tombstone);
			return [id, table, rootId, revision.revisionId, ciphertext];
		}),
	);
	return {
		sql: `REPLACE INTO tombstones (id, table_name, root_id, revision_id, ciphertext)
			VALUES ${rows.map(() => "(?, ?, ?, ?, ?)").join(", ")}`,
		params: rows.flat(),
	};
}

export function createTombstoneRemoval(id: string): SqlStatement {
	return { sql: "DELETE FROM tombstones WHERE id = ?", params: [id] };
}

export function createDeletionStatements(ids: string[]): SqlStatement[] {
	if (ids.length === 0) return [];
	const params = [JSON.stringify(ids)];
	return [
		{ sql: "DELETE FROM records WHERE id IN (SELECT value FROM json_each(?))", params },
		{ sql: "DELETE FROM contents WHERE id IN (SELECT value FROM json_each(?))", params },
	];
}
