import type { Database } from "@/src/services/database";
import type { YieldIfDue } from "@/src/services/time-slicing";
import type { RecordCipher } from "./record-cipher";
import { ignoreUnreadableRecord, recordPlaintextSchema } from "./record-reader";
import {
	type RawRecordEntry,
	type RecordEntry,
	type Tombstone,
	tombstoneSchema,
} from "./replica-entry";

interface Row {
	tableName: string;
	ciphertext: Uint8Array;
}

interface RecordRow extends Row {
	id: string;
	sortOrder: number;
	contentCiphertext: Uint8Array | null;
}

/** Reads rows as entries, bypassing the cache. Finding one entry can reject with `recordUnreadable`. */
export class ReplicaReader {
	constructor(
		private readonly database: Database,
		private readonly cipher: RecordCipher,
	) {}

	async findRecordEntry(id: string, yieldIfDue?: YieldIfDue): Promise<RecordEntry | undefined> {
		const [row] = await this.readRecordRows([id]);
		if (!row) return undefined;
		const entry = await this.decryptRecord(row);
		if (!row.contentCiphertext) return entry;
		const content = await this.cipher.decryptValue(
			{ table: row.tableName, id, part: "content" },
			row.contentCiphertext,
			(json) => json,
			yieldIfDue,
		);
		return { ...entry, content };
	}

	/** Keeps the order of `ids`. It omits the records that are missing or unreadable. */
	async readRawEntries(ids: string[]): Promise<RawRecordEntry[]> {
		const rows = await this.readRecordRows(ids);
		const entries = await Promise.all(
			rows.map((row) => this.decryptRawEntry(row).catch(ignoreUnreadableRecord)),
		);
		return entries.filter((entry) => entry !== undefined);
	}

	/** True if the stored record still has the revision of `entry`. */
	async isCurrentEntry({ id, revision }: RecordEntry): Promise<boolean> {
		const rows = await this.database.queryRows(
			"SELECT 1 FROM records WHERE id = ? AND revision_id = ?",
			[id, revision.revisionId],
		);
		return rows.length > 0;
	}

	/** Returns those of `ids` that have neither a record nor a tombstone. */
	async findUnknownIds(ids: string[]): Promise<Set<string>> {
		const rows = await this.database.queryRows<{ id: string }>(
			`SELECT value AS id FROM json_each(?)
			WHERE value NOT IN (SELECT id FROM records) AND value NOT IN (SELECT id FROM tombstones)`,
			[JSON.stringify(ids)],
		);
		return new Set(rows.map(({ id }) => id));
	}

	async findTombstone(id: string): Promise<Tombstone | undefined> {
		const [row] = await this.database.queryRows<Row>(
			"SELECT table_name AS tableName, ciphertext FROM tombstones WHERE id = ?",
			[id],
		);
		if (!row) return undefined;
		return this.cipher.decryptValue(
			{ table: row.tableName, id, part: "tombstone" },
			row.ciphertext,
			tombstoneSchema.parse,
		);
	}

	/** Uses one query, so that a record and its content belong to the same revision. */
	private readRecordRows(ids: string[]): Promise<RecordRow[]> {
		return this.database.queryRows<RecordRow>(
			`SELECT records.id, table_name AS tableName, sort_order AS sortOrder, records.ciphertext,
				contents.ciphertext AS contentCiphertext
			FROM json_each(?) AS ids JOIN records ON records.id = ids.value
			LEFT JOIN contents ON contents.id = records.id ORDER BY ids.key`,
			[JSON.stringify(ids)],
		);
	}

	private async decryptRawEntry(row: RecordRow): Promise<RawRecordEntry> {
		const entry = await this.decryptRecord(row);
		if (!row.contentCiphertext) return entry;
		const contentJson = await this.cipher.decryptJson(
			{ table: row.tableName, id: row.id, part: "content" },
			row.contentCiphertext,
		);
		return { ...entry, contentJson };
	}

	private async decryptRecord(row: RecordRow): Promise<Omit<RecordEntry, "content">> {
		const { id, tableName: table, sortOrder, ciphertext } = row;
		const { revision, record } = await this.cipher.decryptValue(
			{ table, id, part: "record" },
			ciphertext,
			recordPlaintextSchema.parse,
		);
		return { type: "record", table, id, revision, sortOrder, record };
	}
}
