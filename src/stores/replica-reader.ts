import type { Database } from "@/src/services/database";
import type { RecordCipher } from "./record-cipher";
import { recordPlaintextSchema } from "./record-reader";
import { type RecordEntry, type Tombstone, tombstoneSchema } from "./replica-entry";

interface Row {
	tableName: string;
	ciphertext: Uint8Array;
}

interface RecordRow extends Row {
	sortOrder: number;
	contentCiphertext: Uint8Array | null;
}

/** Reads rows as entries, bypassing the cache. Each method can reject with `recordUnreadable`. */
export class ReplicaReader {
	constructor(
		private readonly database: Database,
		private readonly cipher: RecordCipher,
	) {}

	/** Uses one query, so that the record and its content belong to the same revision. */
	async findRecordEntry(id: string): Promise<RecordEntry | undefined> {
		const [row] = await this.database.queryRows<RecordRow>(
			`SELECT table_name AS tableName, sort_order AS sortOrder, records.ciphertext,
				contents.ciphertext AS contentCiphertext
			FROM records LEFT JOIN contents USING (id) WHERE id = ?`,
			[id],
		);
		if (!row) return undefined;
		const { tableName: table, sortOrder, ciphertext, contentCiphertext } = row;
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
}
