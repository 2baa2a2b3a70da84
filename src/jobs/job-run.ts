import { subscribeToAbort } from "@/src/services/abort-signal";
import {
	AppError,
	type ErrorCode,
	type Failure,
	throwIfAborted,
	toFailure,
} from "@/src/services/app-error";
import type { CancelTimer, Clock } from "@/src/services/clock";
import { type Change, deleteRecord, updateRecord } from "@/src/stores/changes";
import type { RecordStore } from "@/src/stores/record-store";
import type { Job } from "@/src/stores/schemas/job";
import type { JobHandler, JobProgress } from "./job-handler";

const MAX_CRASH_COUNT = 2;
/** A handler that is blocked in a native call must not block Stop or a lock. */
const ABORT_TIMEOUT_MS = 5_000;

export interface JobRunOptions<Context> {
	readonly store: RecordStore;
	readonly clock: Clock;
	getContext(): Context;
}

type ProgressListener = (progress: JobProgress) => void;

/** One attempt at a job, from counting it to storing its outcome. */
export class JobRun<Context> {
	private readonly abortController = new AbortController();
	private abortCode?: ErrorCode;
	private cancelAbortTimeout?: CancelTimer;
	private unfinishedChanges: Change[] = [];

	constructor(
		readonly job: Job,
		private readonly handler: JobHandler<Context>,
		private readonly options: JobRunOptions<Context>,
	) {}

	/** Runs the handler and stores its result or failure. Never rejects. */
	async completeRun(onProgress: ProgressListener): Promise<void> {
		try {
			await this.options.store.commitChangesWithRetry(await this.runHandler(onProgress));
		} catch (error) {
			const failure = this.abortCode ? { code: this.abortCode, params: {} } : toFailure(error);
			// This rejects only if the target is deleted or unreadable, so no record can hold the failure.
			await this.storeFailure(failure).catch(() => undefined);
		}
		this.cancelAbortTimeout?.();
	}

	abortRun(abortCode: ErrorCode): void {
		this.abortCode ??= abortCode;
		this.abortController.abort();
	}

	private async runHandler(onProgress: ProgressListener): Promise<Change[]> {
		const { id, targetId, unfinishedRunCount } = this.job;
		const { signal } = this.abortController;
		if (unfinishedRunCount >= (this.handler.isResumable ? MAX_CRASH_COUNT : 1)) {
			throw new AppError("jobInterrupted", `unfinishedRunCount reached ${unfinishedRunCount}`);
		}
		await this.options.store.commitChanges([
			updateRecord("jobs", id, { unfinishedRunCount: unfinishedRunCount + 1 }),
		]);
		throwIfAborted(signal);
		const result = this.handler.runJob(this.options.getContext(), {
			jobId: id,
			targetId,
			signal,
			reportProgress: (progress) => {
				if (!signal.aborted) onProgress(progress);
			},
			setUnfinishedChanges: (changes) => {
				this.unfinishedChanges = changes;
			},
		});
		const changes = await Promise.race([result, this.rejectAfterAbortTimeout()]);
		return [...changes, deleteRecord(id)];
	}

	private rejectAfterAbortTimeout(): Promise<never> {
		return new Promise((_resolve, reject) => {
			subscribeToAbort(this.abortController.signal, () => {
				this.cancelAbortTimeout = this.options.clock.startTimer(
					() => reject(new AppError("aborted", `runJob ignored signal for ${ABORT_TIMEOUT_MS} ms`)),
					ABORT_TIMEOUT_MS,
				);
			});
		});
	}

	private async storeFailure(failure: Failure): Promise<void> {
		const { store } = this.options;
		const failureChanges = createFailureChanges(this.job, this.handler, failure);
		try {
			await store.commitChangesWithRetry([...this.unfinishedChanges, ...failureChanges]);
		} catch {
			// Invalid `unfinishedChanges` must not leave the target in its running state.
			await store.commitChangesWithRetry(failureChanges);
		}
	}
}

/** Returns the job to the queue if it can run again later, and otherwise fails it. */
export function createFailureChanges<Context>(
	job: Job,
	handler: JobHandler<Context>,
	failure: Failure,
): Change[] {
	const isRequeued =
		(handler.isResumable && failure.code === "vaultLocked") ||
		(handler.requiresNetwork && failure.code === "offline");
	if (isRequeued)
		return [updateRecord("jobs", job.id, { unfinishedRunCount: job.unfinishedRunCount })];
	return [...handler.createFailureChanges(job.targetId, failure), deleteRecord(job.id)];
}
