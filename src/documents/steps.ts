import type { YieldIfDue } from "@/src/services/time-slicing";

/** A step has a cost of its own, which this many items make negligible. */
const ITEMS_PER_STEP = 32;
/** Without a JIT, one `await` takes as long as a usual step. */
const STEPS_PER_AWAIT = 8;

/** A computation that can pause at each `yield`, so that it runs either at once or in time slices. */
export type Steps<Result> = Generator<void, Result, void>;

export function runSteps<Result>(steps: Steps<Result>): Result {
	let step = steps.next();
	while (!step.done) step = steps.next();
	return step.value;
}

export async function runStepsInSlices<Result>(
	steps: Steps<Result>,
	yieldIfDue?: YieldIfDue,
): Promise<Result> {
	let step = steps.next();
	for (let stepCount = 0; !step.done; stepCount++) {
		if (stepCount % STEPS_PER_AWAIT === 0) await yieldIfDue?.();
		step = steps.next();
	}
	await yieldIfDue?.();
	return step.value;
}

/** True if a loop should pause after `itemCount` small items. */
export function endsStep(itemCount: number): boolean {
	return itemCount % ITEMS_PER_STEP === 0;
}

export function* visitInSteps<Item>(
	items: Iterable<Item>,
	visitItem: (item: Item, index: number) => void,
): Steps<void> {
	let index = 0;
	for (const item of items) {
		visitItem(item, index);
		if (endsStep(++index)) yield;
	}
}
