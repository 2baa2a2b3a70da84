import type { YieldIfDue } from "@/src/services/time-slicing";

/** This many items make the overhead of a `yield` negligible. */
const ITEMS_PER_YIELD = 32;
/** Without a JIT, one `await` takes as long as the usual work between two yields. */
const YIELDS_PER_AWAIT = 8;

/** A computation that can suspend at each `yield`, so that it runs synchronously or in time slices. */
export type Coroutine<Result> = Generator<void, Result, void>;

export function runCoroutine<Result>(coroutine: Coroutine<Result>): Result {
	let iteration = coroutine.next();
	while (!iteration.done) iteration = coroutine.next();
	return iteration.value;
}

export async function runCoroutineInSlices<Result>(
	coroutine: Coroutine<Result>,
	yieldIfDue?: YieldIfDue,
): Promise<Result> {
	let iteration = coroutine.next();
	for (let yieldCount = 0; !iteration.done; yieldCount++) {
		if (yieldCount % YIELDS_PER_AWAIT === 0) await yieldIfDue?.();
		iteration = coroutine.next();
	}
	await yieldIfDue?.();
	return iteration.value;
}

/** True if a loop should yield after `itemCount` small items. */
export function isYieldPoint(itemCount: number): boolean {
	return itemCount % ITEMS_PER_YIELD === 0;
}

export function* visitItems<Item>(
	items: Iterable<Item>,
	visitItem: (item: Item, index: number) => void,
): Coroutine<void> {
	let index = 0;
	for (const item of items) {
		visitItem(item, index);
		if (isYieldPoint(++index)) yield;
	}
}
