import type { SqlStatement } from "@/src/services/database";
import { encodeJson } from "@/src/services/json";
import type { Change, ContentChange, DeleteChange, InsertChange, UpdateChange } from "./changes";
import { findCachedBytes } from "./content-json";
import type { RecordCache, RecordKey } from "./record-cache";
import type { RecordCipher } from "./record-cipher";
import {
	createNotFoundError,
	ignoreUnreadableRecord,
	type RecordReader,
	type SubtreeRecord,
} from "./record-reader";
import { listPrivacyFlags, type Tombstone } from "./replica-entry";
import type { ReplicaReader } from "./replica-reader";
import {
	type Author,
	addFieldWrites,
	CONTENT_FIELD,
	createRevision,
	type Revision,
} from "./revision";
import {
	createContentStatement,
	createDeletionStatements,
	createRecordStatement,
	createTombstoneRemoval,
	createTombstoneStatement,
} from "./row-statements";
import { listChangedFields, type StoredRecord } from "./stored-record";
import {
	getParentId,
	isSyncedTable,
	parseContent,
	parseRecord,
	ROOT_ID,
	type TableName,
} from "./tables";

export interface TransactionContext {
	readonly cache: RecordCache;
	readonly cipher: RecordCipher;
	readonly reader: RecordReader;
	readonly replica: ReplicaReader;
	readonly author: Author;
	readonly time: number;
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
	/** Which of the inserted records and their parents the database has a row or a tombstone for. */
	private storedIds = new Set<string>();
	private tombstoneIds = new Set<string>();

	constructor(private readonly context: TransactionContext) {}

	async buildTransaction(changes: Change[]): Promise<Transaction> {
		await this.loadInsertedIds(changes.filter((change) => change.type === "insert"));
		for (const change of changes) await this.addChange(change);
		const writtenRecords = [...this.writtenRecords.values()];
		const recordStatements = await Promise.all(
			writtenRecords.map((stored) => createRecordStatement(this.context.cipher, stored)),
		);
		const deletionStatements = createDeletionStatements([...this.deletedKeys.keys()]);
		return {
			statements: [...recordStatements, ...this.statements, ...deletionStatements],
			writtenRecords,
			deletedKeys: [...this.deletedKeys.values()],
		};
	}

	/** Uses two queries for any number of `inserts`. */
	private async loadInsertedIds(inserts: InsertChange[]): Promise<void> {
		const { reader } = this.context;
		const ids = inserts.map(({ record }) => record.id);
		const parentIds = inserts.map(({ table, record }) => getParentId(table, record));
		this.storedIds = await reader.readStoredIds("records", [...ids, ...parentIds]);
		this.tombstoneIds = await reader.readStoredIds("tombstones", ids);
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
			parentId === ROOT_ID || this.writtenRecords.has(parentId) || this.storedIds.has(parentId);
		if (!hasParent || this.deletedKeys.has(parentId)) throw createNotFoundError(parentId);
		// Checked here, because the write queue would retry a constraint violation indefinitely.
		if (this.storedIds.has(record.id))
			throw new Error(`a record with id ${record.id} already exists`);
		const revision = this.createRevision(await this.removeTombstone(record.id));
		const sortOrder = this.context.allocateSortOrder();
		this.writtenRecords.set(record.id, { table, record, revision, sortOrder });
	}

	/** A derived id can be inserted again after its deletion. Returns the revision to supersede. */
	private async removeTombstone(id: string): Promise<Revision | undefined> {
		if (!this.tombstoneIds.has(id)) return undefined;
		const tombstone = await this.context.replica.findTombstone(id).catch(ignoreUnreadableRecord);
		if (tombstone) this.statements.push(createTombstoneRemoval(id));
		return tombstone?.revision;
	}

	private async addUpdate({ table, id, applyPatch }: UpdateChange): Promise<void> {
		const stored = await this.reviseRecord(table, id);
		const record = parseRecord(table, applyPatch(stored.record));
		if (record.id !== id || getParentId(table, record) !== getParentId(table, stored.record)) {
			throw new Error(`patch must not change the id or the parent of ${table}/${id}`);
		}
		const changedFields = listChangedFields(stored.record, record);
		const revision = addFieldWrites(stored.revision, this.context.author, changedFields);
		const verbatimFields = { ...stored.verbatimFields };
		for (const field of changedFields) delete verbatimFields[field];
		this.writtenRecords.set(id, { ...stored, record, revision, verbatimFields });
	}

	private async addContent({ table, id, content }: ContentChange): Promise<void> {
		const { author, cipher } = this.context;
		const stored = await this.reviseRecord(table, id);
		const revision = addFieldWrites(stored.revision, author, [CONTENT_FIELD]);
		this.writtenRecords.set(id, { ...stored, revision });
		const bytes = findCachedBytes(content) ?? encodeJson(parseContent(table, content));
		this.statements.push(await createContentStatement(cipher, { table, id }, bytes));
	}

	private async addDelete({ id: rootId }: DeleteChange): Promise<void> {
		await this.context.reader.visitSubtree(rootId, (batch) => this.addTombstones(batch, rootId));
		// The database lacks the records that this commit inserts. Each one follows its parent here.
		for (const [id, stored] of this.writtenRecords) {
			const { table, record } = stored;
			if (id === rootId || this.deletedKeys.has(getParentId(table, record))) {
				await this.addTombstones([{ table, id, stored }], rootId);
			}
		}
	}

	/** Marks them for deletion. Only a record that other devices may hold leaves a tombstone. */
	private async addTombstones(records: SubtreeRecord[], rootId: string): Promise<void> {
		for (const { table, id } of records) {
			this.writtenRecords.delete(id);
			this.deletedKeys.set(id, { table, id });
		}
		const tombstones = records
			.filter(({ table }) => isSyncedTable(table))
			.map((record) => this.createTombstone(record, rootId));
		if (tombstones.length > 0)
			this.statements.push(await createTombstoneStatement(this.context.cipher, tombstones));
	}

	private createTombstone({ table, id, stored }: SubtreeRecord, rootId: string): Tombstone {
		return {
			type: "tombstone",
			table,
			id,
			revision: { ...this.createRevision(stored?.revision), fieldWrites: {} },
			rootId,
			privacyFlags: listPrivacyFlags(stored?.record ?? {}),
		};
	}

	/** Rejects for an unreadable record, which is therefore never overwritten. */
	private async reviseRecord(table: TableName, id: string): Promise<StoredRecord> {
		if (this.deletedKeys.has(id)) throw createNotFoundError(id);
		const written = this.writtenRecords.get(id);
		if (written) return written;
		const { cache, reader } = this.context;
		const stored = cache.getStoredRecord(table, id) ?? (await reader.readRecord(table, id));
		return { ...stored, revision: this.createRevision(stored.revision) };
	}

	private createRevision(parent: Revision | undefined): Revision {
		return createRevision(parent, this.context.author.deviceId, this.context.time);
	}
}
