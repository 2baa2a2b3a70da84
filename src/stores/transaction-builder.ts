import type { SqlStatement } from "@/src/services/database";
import type { Change, ContentChange, DeleteChange, InsertChange, UpdateChange } from "./changes";
import type { RecordCache, RecordKey, StoredRecord } from "./record-cache";
import type { RecordCipher } from "./record-cipher";
import { createNotFoundError, type RecordReader } from "./record-reader";
import type { Revision } from "./revision";
import { getParentId, parseContent, parseRecord, ROOT_ID, type TableName } from "./tables";

interface TransactionContext {
	readonly cache: RecordCache;
	readonly cipher: RecordCipher;
	readonly reader: RecordReader;
	createRevision(parent: Revision | undefined): Revision;
	allocateSortOrder(): number;
}

interface Transaction {
	readonly statements: SqlStatement[];
	readonly writtenRecords: StoredRecord[];
	readonly deletedKeys: RecordKey[];
}

/** Validates and encrypts the changes of one commit. Each changed record gets one new revision. */
export class TransactionBuilder {
	private readonly statements: SqlStatement[] = [];
	private readonly writtenRecords = new Map<string, StoredRecord>();
	private readonly deletedKeys: RecordKey[] = [];

	constructor(private readonly context: TransactionContext) {}

	async buildTransaction(changes: Change[]): Promise<Transaction> {
		for (const change of changes) await this.addChange(change);
		const writtenRecords = [...this.writtenRecords.values()];
		const recordStatements = await Promise.all(
			writtenRecords.map((stored) => this.createRecordStatement(stored)),
		);
		return {
			statements: [...recordStatements, ...this.statements],
			writtenRecords,
			deletedKeys: this.deletedKeys,
		};
	}

	private addChange(change: Change): Promise<void> {
		switch (change.type) {
			case "insert":
				return this.addInsert(change);
			case "update":
				return this.addUpdate(change);
			case "content":
				return this.addContent(change);
			case "delete":
				return this.addDelete(change);
		}
	}

	private async addInsert({ table, record: value }: InsertChange): Promise<void> {
		const record = parseRecord(table, value);
		const parentId = getParentId(table, record);
		const hasParent =
			parentId === ROOT_ID ||
			this.writtenRecords.has(parentId) ||
			(await this.context.reader.hasRecord(parentId));
		if (!hasParent) throw createNotFoundError(parentId);
		const revision = this.context.createRevision(undefined);
		const sortOrder = this.context.allocateSortOrder();
		this.writtenRecords.set(record.id, { table, record, revision, sortOrder });
	}

	private async addUpdate({ table, id, applyPatch }: UpdateChange): Promise<void> {
		const stored = await this.reviseRecord(table, id);
		this.writtenRecords.set(id, {
			...stored,
			record: parseRecord(table, applyPatch(stored.record)),
		});
	}

	private async addContent({ table, id, content }: ContentChange): Promise<void> {
		this.writtenRecords.set(id, await this.reviseRecord(table, id));
		const ciphertext = await this.context.cipher.encryptValue(
			{ table, id, part: "content" },
			parseContent(table, content),
		);
		this.statements.push({
			sql: "REPLACE INTO contents (id, ciphertext) VALUES (?, ?)",
			params: [id, ciphertext],
		});
	}

	private async addDelete({ id: subtreeRootId }: DeleteChange): Promise<void> {
		for (const { table, id, revision } of await this.context.reader.readSubtree(subtreeRootId)) {
			const tombstone = { revision: this.context.createRevision(revision) };
			const ciphertext = await this.context.cipher.encryptValue(
				{ table, id, part: "tombstone" },
				tombstone,
			);
			this.deletedKeys.push({ table, id });
			this.statements.push(
				{ sql: "DELETE FROM records WHERE id = ?", params: [id] },
				{ sql: "DELETE FROM contents WHERE id = ?", params: [id] },
				{
					sql: "REPLACE INTO tombstones (id, table_name, ciphertext) VALUES (?, ?, ?)",
					params: [id, table, ciphertext],
				},
			);
		}
	}

	/** Rejects for an unreadable record, which is therefore never overwritten. */
	private async reviseRecord(table: TableName, id: string): Promise<StoredRecord> {
		const written = this.writtenRecords.get(id);
		if (written) return written;
		const { cache, reader } = this.context;
		const stored = cache.getStoredRecord(table, id) ?? (await reader.readRecord(table, id));
		return { ...stored, revision: this.context.createRevision(stored.revision) };
	}

	private async createRecordStatement({
		table,
		record,
		revision,
		sortOrder,
	}: StoredRecord): Promise<SqlStatement> {
		const { id } = record;
		const ciphertext = await this.context.cipher.encryptValue(
			{ table, id, part: "record" },
			{ revision, record },
		);
		return {
			sql: `INSERT INTO records (sort_order, id, table_name, parent_id, ciphertext) VALUES (?, ?, ?, ?, ?)
				ON CONFLICT (sort_order) DO UPDATE SET ciphertext = excluded.ciphertext`,
			params: [sortOrder, id, table, getParentId(table, record), ciphertext],
		};
	}
}
