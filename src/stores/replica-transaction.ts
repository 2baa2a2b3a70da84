import type { SqlStatement } from "@/src/services/database";
import { encodeJson } from "@/src/services/json";
import { findCachedBytes } from "./content-json";
import type { RecordKey } from "./record-cache";
import type { SubtreeRecord } from "./record-reader";
import { parseRecordEntry, type RecordEntry, type ReplicaEntry } from "./replica-entry";
import {
	createContentStatement,
	createDeletionStatements,
	createRecordStatement,
	createTombstoneRemoval,
	createTombstoneStatement,
} from "./row-statements";
import type { Transaction, TransactionContext } from "./transaction-builder";

/** Stores entries with the revisions that they have. The caller decides which revision wins. */
export class ReplicaTransaction {
	private readonly entries = new Map<string, ReplicaEntry>();
	private readonly result: Transaction = { statements: [], writtenRecords: [], deletedKeys: [] };
	/** Many entries share a parent. */
	private readonly hasRowById = new Map<string, boolean>();
	private readonly reusedEntries = new Map<string, RecordEntry>();
	private unknownIds = new Set<string>();

	constructor(private readonly context: TransactionContext) {}

	/** Takes one query, which spares `findEntry` two for each of `ids` that is new to this device. */
	async prefetchUnknownIds(ids: string[]): Promise<void> {
		this.unknownIds = await this.context.replica.findUnknownIds(ids);
	}

	/** `findEntry` returns each of `entries`, which were read earlier, unless its record has changed. */
	async reuseEntries(entries: RecordEntry[]): Promise<void> {
		for (const entry of entries) {
			if (await this.context.replica.isCurrentEntry(entry)) this.reusedEntries.set(entry.id, entry);
		}
	}

	/** Sees this transaction's entries. Rejects with `recordUnreadable`. */
	async findEntry(id: string): Promise<ReplicaEntry | undefined> {
		if (this.unknownIds.has(id)) return this.entries.get(id);
		return (
			this.entries.get(id) ??
			this.reusedEntries.get(id) ??
			(await this.context.replica.findRecordEntry(id)) ??
			(await this.context.replica.findTombstone(id))
		);
	}

	/** Sees this transaction's entries. */
	async hasRecord(id: string): Promise<boolean> {
		const entry = this.entries.get(id);
		if (entry) return entry.type === "record";
		const hasRow = this.hasRowById.get(id) ?? (await this.context.reader.hasRecord(id));
		this.hasRowById.set(id, hasRow);
		return hasRow;
	}

	/** Returns the subtree as it was before this transaction. */
	readSubtree(id: string): Promise<SubtreeRecord[]> {
		return this.context.reader.readSubtree(id);
	}

	allocateSortOrder(): number {
		return this.context.allocateSortOrder();
	}

	/** A tombstone needs `deleteRows` too if its record is stored. */
	writeEntry(entry: ReplicaEntry): void {
		this.entries.set(entry.id, entry);
	}

	/** Deletes one record and its content, without its descendants. */
	deleteRows({ table, id }: RecordKey): void {
		this.result.deletedKeys.push({ table, id });
		this.result.statements.push(...createDeletionStatements([id]));
	}

	addStatement(statement: SqlStatement): void {
		this.result.statements.push(statement);
	}

	getWrittenEntries(): ReplicaEntry[] {
		return [...this.entries.values()];
	}

	async buildTransaction(): Promise<Transaction> {
		await Promise.all(
			this.getWrittenEntries().map(async (entry) => {
				if (entry.type === "record") await this.addRecordStatements(entry);
				else this.addStatement(await createTombstoneStatement(this.context.cipher, [entry]));
			}),
		);
		return this.result;
	}

	private async addRecordStatements(entry: RecordEntry): Promise<void> {
		const { cipher } = this.context;
		const { id, content } = entry;
		const stored = parseRecordEntry(entry);
		this.result.writtenRecords.push(stored);
		this.addStatement(createTombstoneRemoval(id));
		this.addStatement(await createRecordStatement(cipher, stored));
		if (content === undefined) return;
		const bytes = findCachedBytes(content) ?? encodeJson(content);
		this.addStatement(await createContentStatement(cipher, { table: stored.table, id }, bytes));
	}
}
