import { AppError, throwIfAborted } from "@/src/services/app-error";
import type { CancelTimer } from "@/src/services/clock";
import type { GenerationRequest } from "@/src/services/model-route";
import type { Services } from "@/src/services/services";

/** The longest permitted interval between two tokens. */
export const STALL_TIMEOUT_MS = 60_000;

export type OutputStream = Pick<GenerationRequest, "signal" | "onTextDelta">;

/**
 * Runs `operation` with a monitored copy of `stream`. After an abort or a timeout it rejects at
 * once, whether or not `operation` ever settles. An empty delta only restarts the timeout.
 */
export async function runWithStallTimeout<Result>(
	{ clock, isAppActive }: Pick<Services, "clock" | "isAppActive">,
	stream: OutputStream,
	firstTokenTimeoutMs: number,
	operation: (stream: OutputStream) => Promise<Result>,
): Promise<Result> {
	throwIfAborted(stream.signal);
	const controller = new AbortController();
	const abortOperation = (): void => controller.abort();
	let timeoutMs = firstTokenTimeoutMs;
	let cancelTimer: CancelTimer | undefined;

	// The system suspends the model with the app, so time in the background does not count.
	function restartTimer(): void {
		cancelTimer?.();
		if (isAppActive.getValue()) cancelTimer = clock.startTimer(abortOperation, timeoutMs);
	}

	function onTextDelta(textDelta: string): void {
		if (controller.signal.aborted) return;
		timeoutMs = STALL_TIMEOUT_MS;
		restartTimer();
		if (textDelta) stream.onTextDelta(textDelta);
	}

	function createAbortError(): AppError {
		return stream.signal.aborted
			? new AppError("aborted", "signal was aborted")
			: new AppError("modelStalled", `no output within ${timeoutMs} ms`);
	}

	const unsubscribe = isAppActive.subscribe(restartTimer);
	stream.signal.addEventListener("abort", abortOperation);
	restartTimer();
	try {
		return await new Promise((resolve, reject) => {
			controller.signal.addEventListener("abort", () => reject(createAbortError()));
			operation({ signal: controller.signal, onTextDelta }).then(resolve, reject);
		});
	} finally {
		cancelTimer?.();
		unsubscribe();
		stream.signal.removeEventListener("abort", abortOperation);
	}
}
