import { throwIfAborted } from "./app-error";
import type { Clock } from "./clock";

const TIME_SLICE_MS = 16;

/** Lets the UI run if the time slice is used up. Rejects with `aborted` once the task is aborted. */
export type YieldIfDue = () => Promise<void>;

/**
 * Returns the function that a long task awaits between its steps. Concurrent parts of the task share
 * one slice and one pause.
 */
export function createTimeSlicer(
	clock: Clock,
	signal?: AbortSignal,
	onYield?: () => void,
): YieldIfDue {
	let sliceStartTime = clock.getMonotonicTime();
	let pause: Promise<void> | undefined;

	async function pauseTask(): Promise<void> {
		onYield?.();
		await new Promise<void>((resolve) => clock.startTimer(resolve, 0));
		sliceStartTime = clock.getMonotonicTime();
		pause = undefined;
	}

	return async () => {
		if (clock.getMonotonicTime() - sliceStartTime >= TIME_SLICE_MS) {
			pause ??= pauseTask();
			await pause;
		}
		if (signal) throwIfAborted(signal);
	};
}
