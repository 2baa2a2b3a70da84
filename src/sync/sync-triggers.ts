import type { CancelTimer } from "@/src/services/clock";
import type { Unsubscribe } from "@/src/services/observable";
import type { LocalVault } from "./sync-context";

/** A run's whole-vault queries hold the database, so the first screens load before it starts. */
export const UNLOCK_DELAY_MS = 1_000;
/** The commits of this period share one pack. */
export const COMMIT_DELAY_MS = 10_000;
/** A provider does not announce new files. Polling also retries a run that failed. */
export const POLL_INTERVAL_MS = 60_000;

/** Calls `onSyncDue` after commits, periodically, and when connectivity or the app's state changes. */
export function subscribeToTriggers(
	{ documents, services, store }: LocalVault,
	onSyncDue: () => void,
): Unsubscribe {
	const { clock, isAppActive, isOnline } = services;
	let cancelCommitTimer: CancelTimer | undefined;
	let cancelPollTimer = clock.startTimer(onPollDue, POLL_INTERVAL_MS);

	function onPollDue(): void {
		cancelPollTimer = clock.startTimer(onPollDue, POLL_INTERVAL_MS);
		if (isAppActive.getValue()) onSyncDue();
	}

	const subscriptions = [
		store.subscribeToCommits(() => {
			cancelCommitTimer ??= clock.startTimer(() => {
				cancelCommitTimer = undefined;
				onSyncDue();
			}, COMMIT_DELAY_MS);
		}),
		isOnline.subscribe(onSyncDue),
		// On leaving the app, this publishes the last words before the system suspends it.
		isAppActive.subscribe(() => void documents.flushDocuments().then(onSyncDue)),
	];
	return () => {
		for (const unsubscribe of subscriptions) unsubscribe();
		cancelCommitTimer?.();
		cancelPollTimer();
	};
}
