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

export interface Transaction {
	readonly statements: SqlStatement[];
	readonly writtenRecords: StoredRecord[];
	readonly deletedKeys: RecordKey[];
}

/** Validates and encrypts the changes of one commit. Each changed record gets one new revision. */
export class TransactionBuilder {
	private readonly statements: SqlStatement[] = [];
	private readonly writtenRecords = new Map<string, StoredRecord>();
	private readonly deletedKeys = new Map<string, RecordKey>();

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
			deletedKeys: [...this.deletedKeys.values()],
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
		if (!hasParent || this.deletedKeys.has(parentId)) throw createNotFoundError(parentId);
		// Checked here, because the write queue would retry a constraint violation indefinitely.
		if (await this.context.reader.hasRecord(record.id))
			throw new Error(`a record with id ${record.id} already exists`);
		const revision = this.context.createRevision(undefined);
		const sortOrder = this.context.allocateSortOrder();
		this.writtenRecords.set(record.id, { table, record, revision, sortOrder });
	}

	private async addUpdate({ table, id, applyPatch }: UpdateChange): Promise<void> {
		const stored = await this.reviseRecord(table, id);
		const record = parseRecord(table, applyPatch(stored.record));
		if (record.id !== id || getParentId(table, record) !== getParentId(table, stored.record)) {
			throw new Error(`patch must not change the id or the parent of ${table}/${id}`);
		}
		this.writtenRecords.set(id, { ...stored, record });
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
			await this.addTombstone({ table, id }, revision);
		}
		// The database lacks the records that this commit inserts. Each one follows its parent here.
		for (const [id, { table, record }] of this.writtenRecords) {
			if (id === subtreeRootId || this.deletedKeys.has(getParentId(table, record))) {
				await this.addTombstone({ table, id }, undefined);
			}
		}
	}

	private async addTombstone(
		{ table, id }: RecordKey,
		parent: Revision | undefined,
	): Promise<void> {
		const ciphertext = await this.context.cipher.encryptValue(
			{ table, id, part: "tombstone" },
			{ revision: this.context.createRevision(parent) },
		);
		this.writtenRecords.delete(id);
		this.deletedKeys.set(id, { table, id });
		this.statements.push(
			{ sql: "DELETE FROM records WHERE id = ?", params: [id] },
			{ sql: "DELETE FROM contents WHERE id = ?", params: [id] },
			{
				sql: "REPLACE INTO tombstones (id, table_name, ciphertext) VALUES (?, ?, ?)",
				params: [id, table, ciphertext],
			},
		);
	}

	/** Rejects for an unreadable record, which is therefore never overwritten. */
	private async reviseRecord(table: TableName, id: string): Promise<StoredRecord> {
		if (this.deletedKeys.has(id)) throw createNotFoundError(id);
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
				ON CONFLICT (id) DO UPDATE SET ciphertext = excluded.ciphertext`,
			params: [sortOrder, id, table, getParentId(table, record), ciphertext],
		};
	}
}
