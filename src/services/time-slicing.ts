import { throwIfAborted } from "./app-error";
import type { Clock } from "./clock";

const TIME_SLICE_MS = 16;

/** Lets the UI run if the time slice is used up. Rejects with `aborted` once the task is aborted. */
export type YieldIfDue = () => Promise<void>;

/** Returns the function that a long task awaits between its steps. */
export function createTimeSlicer(
	clock: Clock,
	signal: AbortSignal,
	onYield?: () => void,
): YieldIfDue {
	let sliceStartTime = clock.getTime();
	return async () => {
		if (clock.getTime() - sliceStartTime >= TIME_SLICE_MS) {
			onYield?.();
			await new Promise<void>((resolve) => clock.startTimer(resolve, 0));
			sliceStartTime = clock.getTime();
		}
		throwIfAborted(signal);
	};
}
