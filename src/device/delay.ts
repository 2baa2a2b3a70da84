import type { Clock } from "@/src/services/clock";

/** Resolves after `delayMs`, or as soon as `stopSignal` is aborted. */
export function waitForDelay(
	clock: Clock,
	delayMs: number,
	stopSignal?: AbortSignal,
): Promise<void> {
	if (stopSignal?.aborted) return Promise.resolve();
	return new Promise((resolve) => {
		function abortDelay(): void {
			cancelTimer();
			resolve();
		}

		const cancelTimer = clock.startTimer(() => {
			stopSignal?.removeEventListener("abort", abortDelay);
			resolve();
		}, delayMs);
		stopSignal?.addEventListener("abort", abortDelay);
	});
}
