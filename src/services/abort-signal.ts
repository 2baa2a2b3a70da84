import type { Unsubscribe } from "./observable";

/** Calls `listener` when `signal` aborts, or at once if it already has. */
export function subscribeToAbort(
	signal: AbortSignal | undefined,
	listener: () => void,
): Unsubscribe {
	if (signal?.aborted) listener();
	else signal?.addEventListener("abort", listener);
	return () => signal?.removeEventListener("abort", listener);
}
