import type { Database } from "@/src/services/database";
import type { RecordCipher } from "./record-cipher";
import { ignoreUnreadableRecord, recordPlaintextSchema } from "./record-reader";
import { type RecordEntry, type Tombstone, tombstoneSchema } from "./replica-entry";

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

	async findRecordEntry(id: string): Promise<RecordEntry | undefined> {
		const [row] = await this.readRecordRows([id]);
		return row && this.decryptRecordRow(row);
	}

	/** Keeps the order of `ids`. It omits the records that are missing or unreadable. */
	async readRecordEntries(ids: string[]): Promise<RecordEntry[]> {
		const rows = await this.readRecordRows(ids);
		const entries = await Promise.all(
			rows.map((row) => this.decryptRecordRow(row).catch(ignoreUnreadableRecord)),
		);
		return entries.filter((entry) => entry !== undefined);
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

	private async decryptRecordRow(row: RecordRow): Promise<RecordEntry> {
		const { id, tableName: table, sortOrder, ciphertext, contentCiphertext } = row;
		const { revision, record } = await this.cipher.decryptValue(
			{ table, id, part: "record" },
			ciphertext,
			recordPlaintextSchema.parse,
		);
		const entry: RecordEntry = { type: "record", table, id, revision, sortOrder, record };
		if (!contentCiphertext) return entry;
		const content = await this.cipher.decryptValue(
			{ table, id, part: "content" },
			contentCiphertext,
			(json) => json,
		);
		return { ...entry, content };
	}
}
