import { z } from "zod";
import { AppError, hasErrorCode } from "@/src/services/app-error";
import type { Database } from "@/src/services/database";
import type { YieldIfDue } from "@/src/services/time-slicing";
import { ANY_PARENT_ID, type RecordKey } from "./record-cache";
import type { RecordCipher } from "./record-cipher";
import { revisionSchema } from "./revision";
import { parseStoredRecord, type StoredRecord } from "./stored-record";
import {
	type ContentTableName,
	type ContentTypes,
	getParentId,
	parseContent,
	TABLE_NAMES,
	type TableName,
} from "./tables";

/** The number of records that are read and decrypted at once. */
export const BATCH_SIZE = 100;

const SELECT_ROWS =
	"SELECT id, table_name AS tableName, parent_id AS parentId, sort_order AS sortOrder, ciphertext FROM records";

interface RecordRow<Table extends TableName = TableName> {
	id: string;
	tableName: Table;
	parentId: string;
	sortOrder: number;
	ciphertext: Uint8Array;
}

export interface SubtreeRecord extends RecordKey {
	/** It is `undefined` for an unreadable record. */
	readonly stored: z.infer<typeof recordPlaintextSchema> | undefined;
}

export const recordPlaintextSchema = z.object({
	revision: revisionSchema,
	record: z.record(z.string(), z.unknown()),
});

/** Reads and decrypts rows. It keeps no state. */
export class RecordReader {
	constructor(
		private readonly database: Pick<Database, "queryRows">,
		private readonly cipher: RecordCipher,
	) {}

	/** Lists ids, newest first, without decrypting. SQLite treats a negative limit as none. */
	async readChildIds(table: TableName, parentId: string, limit = -1): Promise<string[]> {
		const isFiltered = parentId !== ANY_PARENT_ID;
		// The result is one row, because converting a row for each id would block the thread.
		const [row] = await this.database.queryRows<{ json: string }>(
			`SELECT json_group_array(id ORDER BY sort_order DESC, id DESC) AS json FROM (
				SELECT id, sort_order FROM records WHERE table_name = ? ${isFiltered ? "AND parent_id = ?" : ""}
				ORDER BY sort_order DESC, id DESC LIMIT ?
			)`,
			isFiltered ? [table, parentId, limit] : [table, limit],
		);
		return JSON.parse(row?.json ?? "[]");
	}

	/** Returns 0 if there are no records. */
	async readMaxSortOrder(): Promise<number> {
		const [row] = await this.database.queryRows<{ sortOrder: number | null }>(
			// No index starts with `sort_order`, so a maximum over all tables at once scans every row.
			`SELECT MAX((SELECT MAX(sort_order) FROM records WHERE table_name = value)) AS sortOrder
			FROM json_each(?)`,
			[JSON.stringify(TABLE_NAMES)],
		);
		return row?.sortOrder ?? 0;
	}

	async hasRecord(id: string): Promise<boolean> {
		const rows = await this.database.queryRows("SELECT 1 FROM records WHERE id = ?", [id]);
		return rows.length > 0;
	}

	/** Returns those of `ids` that have a row in `sqlTable`. */
	async readStoredIds(sqlTable: "records" | "tombstones", ids: string[]): Promise<Set<string>> {
		if (ids.length === 0) return new Set();
		const rows = await this.database.queryRows<{ id: string }>(
			`SELECT id FROM ${sqlTable} WHERE id IN (SELECT value FROM json_each(?))`,
			[JSON.stringify(ids)],
		);
		return new Set(rows.map(({ id }) => id));
	}

	/** Rejects with `recordNotFound` or `recordUnreadable`. */
	async readRecord<Table extends TableName>(
		table: Table,
		id: string,
	): Promise<StoredRecord<Table>> {
		const [row] = await this.readRows(table, [id]);
		if (!row) throw createNotFoundError(id);
		return this.decryptRow(row);
	}

	/** Omits ids that do not exist, and returns `undefined` for each unreadable record. */
	async readRecords<Table extends TableName>(
		table: Table,
		ids: string[],
	): Promise<(StoredRecord<Table> | undefined)[]> {
		const rows = await this.readRows(table, ids);
		return Promise.all(rows.map((row) => this.decryptRow(row).catch(ignoreUnreadableRecord)));
	}

	/** Lists a record and its descendants. No table's schema is applied to them. */
	async readSubtree(id: string): Promise<SubtreeRecord[]> {
		const records: SubtreeRecord[] = [];
		await this.visitSubtree(id, (batch) => records.push(...batch));
		return records;
	}

	/** Like `readSubtree`. The thread is free during the query that precedes each batch. */
	async visitSubtree(id: string, visitBatch: (records: SubtreeRecord[]) => unknown): Promise<void> {
		const ids: string[] = JSON.parse(await this.readSubtreeColumn(id, "id"));
		for (let index = 0; index < ids.length; index += BATCH_SIZE) {
			const rows = await this.readRowsById(ids.slice(index, index + BATCH_SIZE));
			await visitBatch(await Promise.all(rows.map((row) => this.decryptSubtreeRow(row))));
		}
	}

	/** Returns a JSON array of `column` for a record and its descendants, without decrypting. */
	async readSubtreeColumn(id: string, column: "id" | "revision_id"): Promise<string> {
		const [result] = await this.database.queryRows<{ json: string }>(
			`WITH RECURSIVE subtree (id, value) AS (
				SELECT id, ${column} FROM records WHERE id = ?
				UNION SELECT records.id, records.${column} FROM records JOIN subtree ON parent_id = subtree.id
			) SELECT json_group_array(value) AS json FROM subtree`,
			[id],
		);
		return result?.json ?? "[]";
	}

	/** Rejects with `recordNotFound` or `recordUnreadable`. */
	async readContent<Table extends ContentTableName>(
		table: Table,
		id: string,
		yieldIfDue?: YieldIfDue,
	): Promise<ContentTypes[Table]> {
		const [row] = await this.database.queryRows<{ ciphertext: Uint8Array }>(
			"SELECT ciphertext FROM contents WHERE id = ?",
			[id],
		);
		if (!row) throw createNotFoundError(id);
		return this.cipher.decryptValue(
			{ table, id, part: "content" },
			row.ciphertext,
			(json) => parseContent(table, json),
			yieldIfDue,
		);
	}

	private async readRows<Table extends TableName>(
		table: Table,
		ids: string[],
	): Promise<RecordRow<Table>[]> {
		const rows = await this.readRowsById<Table>(ids);
		return rows.filter(({ tableName }) => tableName === table);
	}

	private readRowsById<Table extends TableName>(ids: string[]): Promise<RecordRow<Table>[]> {
		const placeholders = ids.map(() => "?").join(", ");
		return this.database.queryRows(`${SELECT_ROWS} WHERE id IN (${placeholders})`, ids);
	}

	private async decryptSubtreeRow({
		id,
		tableName: table,
		ciphertext,
	}: RecordRow): Promise<SubtreeRecord> {
		const stored = await this.cipher
			.decryptValue({ table, id, part: "record" }, ciphertext, recordPlaintextSchema.parse)
			.catch(ignoreUnreadableRecord);
		return { table, id, stored };
	}

	private decryptRow<Table extends TableName>({
		id,
		tableName: table,
		parentId,
		sortOrder,
		ciphertext,
	}: RecordRow<Table>): Promise<StoredRecord<Table>> {
		return this.cipher.decryptValue({ table, id, part: "record" }, ciphertext, (json) => {
			const { record, revision } = recordPlaintextSchema.parse(json);
			const stored = parseStoredRecord(table, record, revision, sortOrder);
			// The column is not authenticated, and a wrong value would list the record in another project.
			if (getParentId(table, stored.record) !== parentId)
				throw new Error(`parent_id of ${id} is wrong`);
			return stored;
		});
	}
}

export function createNotFoundError(id: string): AppError {
	return new AppError("recordNotFound", `no record has id ${id}`);
}

/** A `catch` handler that converts `recordUnreadable` to `undefined` and rethrows anything else. */
export function ignoreUnreadableRecord(error: unknown): undefined {
	if (!hasErrorCode(error, "recordUnreadable")) throw error;
	return undefined;
}
