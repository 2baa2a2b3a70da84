import type { Failure } from "@/src/services/app-error";
import type { Change } from "@/src/stores/changes";

/** In-memory progress, for display only. */
export interface JobProgress {
	/** From 0 to 1. */
	readonly fraction?: number;
	/** The text streamed so far. */
	readonly text?: string;
}

export interface JobExecution {
	readonly jobId: string;
	readonly targetId: string;
	/** Aborts on Stop, on lock, and when the target or one of its ancestors is deleted. */
	readonly signal: AbortSignal;
	reportProgress(progress: JobProgress): void;
	/** Sets the changes, such as partial text, that are committed if the job fails or is aborted. */
	setUnfinishedChanges(changes: Change[]): void;
}

export interface JobHandler<Context> {
	/** Stored in job records, so it must never change. */
	readonly kind: string;
	/** A resumable job runs again after a lock or a crash. Any other job fails instead. */
	readonly isResumable: boolean;
	/** If true, the job stays queued while the device is offline. */
	readonly requiresNetwork: boolean;
	/** Returns the final changes, which are committed together with the job's removal. */
	runJob(context: Context, execution: JobExecution): Promise<Change[]>;
	/** Returns the changes that record `failure` on the target. */
	createFailureChanges(targetId: string, failure: Failure): Change[];
}
