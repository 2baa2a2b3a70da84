import { Mutex } from "async-mutex";
import { createObservable, type Unsubscribe } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import type { YieldIfDue } from "@/src/services/time-slicing";
import { type Change, deleteRecord } from "./changes";
import { RecordCache } from "./record-cache";
import type { RecordCipher } from "./record-cipher";
import { RecordLoader } from "./record-loader";
import { RecordReader } from "./record-reader";
import { ReplicaReader } from "./replica-reader";
import { ReplicaTransaction } from "./replica-transaction";
import type { Revision } from "./revision";
import type { ContentTableName, ContentTypes, RecordTypes, TableName } from "./tables";
import {
	type Transaction,
	TransactionBuilder,
	type TransactionContext,
} from "./transaction-builder";
import type { WriteQueue } from "./write-queue";

/** A paged list decrypts this many records before its first row. They fill the tallest screen. */
export const PAGE_SIZE = 20;

interface RecordStoreOptions {
	readonly services: Pick<Services, "clock" | "database" | "syncDirectory">;
	readonly cipher: RecordCipher;
	readonly deviceId: string;
	readonly writeQueue: WriteQueue;
}

interface LoadedRecords<Table extends TableName> {
	/** Oldest first. */
	readonly records: RecordTypes[Table][];
	/** The number of corrupt records that `records` omits. They stay in the database. */
	readonly unreadableCount: number;
}

/** The encrypted records of an unlocked vault. `load*` decrypts on demand; `get*` reads memory. */
export class RecordStore {
	readonly replica: ReplicaReader;
	private readonly commitCount = createObservable(0);
	private readonly cache = new RecordCache();
	private readonly mutex = new Mutex();
	private readonly reader: RecordReader;
	private readonly loader: RecordLoader;
	private lastSortOrder = 0;

	private constructor(private readonly options: RecordStoreOptions) {
		this.reader = new RecordReader(options.writeQueue, options.cipher);
		this.loader = new RecordLoader(this.cache, this.reader, this.mutex);
		this.replica = new ReplicaReader(options.services.database, options.cipher);
	}

	static async openStore(options: RecordStoreOptions): Promise<RecordStore> {
		const store = new RecordStore(options);
		store.lastSortOrder = await store.reader.readMaxSortOrder();
		return store;
	}

	/** Stores all `changes` in one transaction, then notifies subscribers. If it rejects, nothing changed. */
	commitChanges(changes: Change[]): Promise<void> {
		return this.commitTransaction(() => this.buildTransaction(changes));
	}

	/**
	 * Like committing `deleteRecord(id)`, for a large subtree: loads and other commits can run while its
	 * tombstones are encrypted. If one of them changes the subtree, the tombstones are built again.
	 */
	async commitDeletion(id: string): Promise<void> {
		const changes = [deleteRecord(id)];
		const revisionIds = await this.reader.readSubtreeColumn(id, "revision_id");
		const transaction = await this.buildTransaction(changes);
		await this.commitTransaction(async () => {
			const isCurrent = revisionIds === (await this.reader.readSubtreeColumn(id, "revision_id"));
			return isCurrent ? transaction : this.buildTransaction(changes);
		});
	}

	/** For the last commits before a lock: if storage fails, the ciphertext is kept and retried. */
	commitChangesWithRetry(changes: Change[]): Promise<void> {
		return this.mutex.runExclusive(async () => {
			const transaction = await this.buildTransaction(changes);
			await this.options.writeQueue.writeStatementsWithRetry(transaction.statements);
			this.completeCommit(transaction);
		});
	}

	/** Like `commitChanges`, for other devices' revisions. No commit runs during `writeEntries`. */
	commitEntries<Result>(
		writeEntries: (transaction: ReplicaTransaction) => Promise<Result>,
	): Promise<Result> {
		const { writeQueue } = this.options;
		return this.mutex.runExclusive(async () => {
			await writeQueue.writeStatements([]);
			const transaction = new ReplicaTransaction(this.createTransactionContext());
			const result = await writeEntries(transaction);
			const { statements, writtenRecords, deletedKeys } = await transaction.buildTransaction();
			await writeQueue.writeStatements(statements);
			this.cache.applyMergedWrites(writtenRecords, deletedKeys);
			for (const { sortOrder } of writtenRecords)
				this.lastSortOrder = Math.max(this.lastSortOrder, sortOrder);
			return result;
		});
	}

	/** Rejects with `recordNotFound` or `recordUnreadable`. */
	loadRecord<Table extends TableName>(table: Table, id: string): Promise<RecordTypes[Table]> {
		return this.mutex.runExclusive(async () => {
			const cachedRecord = this.getRecord(table, id);
			if (cachedRecord) return cachedRecord;
			const stored = await this.reader.readRecord(table, id);
			this.cache.applyWrites([stored], []);
			return stored.record;
		});
	}

	/** Loads the children of `parentId`, or only the newest `limit` of them. */
	async loadRecords<Table extends TableName>(
		table: Table,
		parentId: string,
		limit?: number,
	): Promise<LoadedRecords<Table>> {
		return this.loadRecordsById(table, await this.listRecordIds(table, parentId, limit));
	}

	/** Keeps the order of `ids`, and omits those that `table` does not have. */
	async loadRecordsById<Table extends TableName>(
		table: Table,
		ids: string[],
	): Promise<LoadedRecords<Table>> {
		const unreadableCount = await this.loader.loadMissingRecords(table, ids);
		// A lock empties the cache, which must not look like a list with no records.
		this.options.cipher.getDataKey();
		return { records: ids.flatMap((id) => this.getRecord(table, id) ?? []), unreadableCount };
	}

	/** Lists ids, oldest first, without decrypting anything. */
	async listRecordIds(table: TableName, parentId: string, limit?: number): Promise<string[]> {
		return (await this.reader.readChildIds(table, parentId, limit)).reverse();
	}

	/** Content is never cached. Rejects with `recordNotFound` or `recordUnreadable`. */
	loadContent<Table extends ContentTableName>(
		table: Table,
		id: string,
		yieldIfDue?: YieldIfDue,
	): Promise<ContentTypes[Table]> {
		return this.reader.readContent(table, id, yieldIfDue);
	}

	getRecord<Table extends TableName>(table: Table, id: string): RecordTypes[Table] | undefined {
		return this.cache.getStoredRecord(table, id)?.record;
	}

	getRevision(table: TableName, id: string): Revision | undefined {
		return this.cache.getStoredRecord(table, id)?.revision;
	}

	/** Returns the loaded children of `parentId`, oldest first. */
	getRecords<Table extends TableName>(table: Table, parentId: string): RecordTypes[Table][] {
		return this.cache.getRecords(table, parentId);
	}

	subscribeToTable(table: TableName, listener: () => void): Unsubscribe {
		return this.cache.subscribeToTable(table, listener);
	}

	/** Calls `listener` after each commit of this device's own changes. */
	subscribeToCommits(listener: () => void): Unsubscribe {
		return this.commitCount.subscribe(listener);
	}

	/** Waits for queued commits, then drops the key and all plaintext. Later calls reject with `vaultLocked`. */
	closeStore(): Promise<void> {
		return this.mutex.runExclusive(() => {
			this.options.cipher.dropDataKey();
			this.cache.clearRecords();
		});
	}

	private commitTransaction(getTransaction: () => Promise<Transaction>): Promise<void> {
		const { writeQueue } = this.options;
		return this.mutex.runExclusive(async () => {
			// The builder reads the database, which must first hold any pending rows.
			await writeQueue.writeStatements([]);
			const transaction = await getTransaction();
			await writeQueue.writeStatements(transaction.statements);
			this.completeCommit(transaction);
		});
	}

	private completeCommit({ statements, writtenRecords, deletedKeys }: Transaction): void {
		this.cache.applyWrites(writtenRecords, deletedKeys);
		if (statements.length > 0) this.commitCount.setValue(this.commitCount.getValue() + 1);
	}

	private buildTransaction(changes: Change[]): Promise<Transaction> {
		return new TransactionBuilder(this.createTransactionContext()).buildTransaction(changes);
	}

	private createTransactionContext(): TransactionContext {
		const { cipher, deviceId, services } = this.options;
		return {
			cache: this.cache,
			cipher,
			reader: this.reader,
			replica: this.replica,
			author: { deviceId, deviceName: services.syncDirectory.getDeviceName() },
			time: services.clock.getTime(),
			allocateSortOrder: () => ++this.lastSortOrder,
		};
	}
}
