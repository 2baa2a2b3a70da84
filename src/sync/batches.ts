/** These bound the time for which one batch holds the thread. Autosave can run between batches. */
const BATCH_BYTE_COUNT = 128_000;
const BATCH_ITEM_COUNT = 32;

/** Keeps the order of `items`. An item of any size fits in a batch. */
export function* splitIntoBatches<Item>(
	items: readonly Item[],
	getByteCount: (item: Item) => number,
): Generator<Item[]> {
	let batch: Item[] = [];
	let byteCount = 0;
	for (const item of items) {
		batch.push(item);
		byteCount += getByteCount(item);
		if (byteCount < BATCH_BYTE_COUNT && batch.length < BATCH_ITEM_COUNT) continue;
		yield batch;
		batch = [];
		byteCount = 0;
	}
	if (batch.length > 0) yield batch;
}
