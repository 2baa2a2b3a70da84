import type { Mutex } from "async-mutex";
import type { RecordCache } from "./record-cache";
import { BATCH_SIZE, type RecordReader } from "./record-reader";
import type { TableName } from "./tables";

/** Decrypts records into the cache. `mutex` is the one that commits hold. */
export class RecordLoader {
	constructor(
		private readonly cache: RecordCache,
		private readonly reader: RecordReader,
		private readonly mutex: Mutex,
	) {}

	/** Loads those of `ids` that the cache lacks. Returns the number of unreadable records. */
	async loadMissingRecords(table: TableName, ids: string[]): Promise<number> {
		const missingIds = this.selectMissingIds(table, ids);
		let unreadableCount = 0;
		// Commits can run between batches, so a long list does not delay autosave.
		for (let index = 0; index < missingIds.length; index += BATCH_SIZE)
			unreadableCount += await this.loadBatch(table, missingIds.slice(index, index + BATCH_SIZE));
		return unreadableCount;
	}

	private loadBatch(table: TableName, ids: string[]): Promise<number> {
		return this.mutex.runExclusive(async () => {
			// A concurrent call may have loaded some of `ids` by the time that the mutex is free.
			const results = await this.reader.readRecords(table, this.selectMissingIds(table, ids));
			const readableRecords = results.filter((stored) => stored !== undefined);
			this.cache.applyWrites(readableRecords, []);
			return results.length - readableRecords.length;
		});
	}

	private selectMissingIds(table: TableName, ids: string[]): string[] {
		return ids.filter((id) => !this.cache.getStoredRecord(table, id));
	}
}
