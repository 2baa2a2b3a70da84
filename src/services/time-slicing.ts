import { throwIfAborted } from "./app-error";
import type { Clock } from "./clock";
import type { Services } from "./services";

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

/** For a task that must continue in the background, where Android fires no timers. */
export function createForegroundSlicer({
	clock,
	isAppActive,
}: Pick<Services, "clock" | "isAppActive">): YieldIfDue {
	const yieldIfDue = createTimeSlicer(clock);
	return async () => {
		if (isAppActive.getValue()) await yieldIfDue();
	};
}
