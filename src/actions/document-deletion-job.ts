import { subscribeToAbort } from "@/src/services/abort-signal";
import { throwIfAborted } from "@/src/services/app-error";
import type { Clock } from "@/src/services/clock";
import type { VaultJobHandler } from "@/src/session/unlocked-vault";
import { deleteRecord } from "@/src/stores/changes";
import type { RecordStore } from "@/src/stores/record-store";
import type { Job } from "@/src/stores/schemas/job";

/** Longer than the time for which a toast offers Undo. */
export const DELETION_DELAY_MS = 12_000;

/**
 * Deletes a document after `DELETION_DELAY_MS`. Until then the job's record is what marks the
 * document as deleted, so deleting that record undoes the deletion.
 */
export const DOCUMENT_DELETION_HANDLER: VaultJobHandler = {
	kind: "documentDeletion",
	isResumable: true,
	requiresNetwork: false,
	async runJob({ store, services }, { targetId, signal }) {
		await waitForDeletionDelay(services.clock, signal);
		await store.commitChangesWithRetry([deleteRecord(targetId)]);
		await services.database.purgeDeletedPages();
		return [];
	},
	// After repeated crashes or on a full disk the runner skips `runJob`, but the deletion is still due.
	createFailureChanges: (documentId, { code }) =>
		code === "jobInterrupted" || code === "storageFull" ? [deleteRecord(documentId)] : [],
};

export function isDeletionJob({ kind }: Job): boolean {
	return kind === DOCUMENT_DELETION_HANDLER.kind;
}

/** Reads memory only, because unlocking loads every job. */
export function findDeletionJob(store: RecordStore, documentId: string): Job | undefined {
	return store.getRecords("jobs", documentId).find(isDeletionJob);
}

async function waitForDeletionDelay(clock: Clock, signal: AbortSignal): Promise<void> {
	await new Promise<void>((resolve) => {
		const cancelTimer = clock.startTimer(resolve, DELETION_DELAY_MS);
		subscribeToAbort(signal, () => {
			cancelTimer();
			resolve();
		});
	});
	throwIfAborted(signal);
}
